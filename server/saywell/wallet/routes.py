import uuid

from saywell.api import AuthenticatedBlueprint
from saywell.auth.session import get_current_user_id
from saywell.database import db
from saywell.extensions import limiter
from saywell.wallet import service
from saywell.wallet.prices import Item
from saywell.wallet.schemas import DebitSchema, LedgerPageSchema, LedgerQuerySchema, WalletSchema
from saywell.wallet.snapshot import WalletSnapshot

blueprint = AuthenticatedBlueprint("wallet", __name__)


@blueprint.route("/wallet")
@blueprint.response(200, WalletSchema)
def get_wallet() -> WalletSnapshot:
    """Read the wallet, applying the monthly grant when it is due."""
    return service.read_wallet(get_current_user_id())


@blueprint.route("/wallet/debits", methods=["POST"])
@limiter.limit("120/minute")
@blueprint.arguments(DebitSchema, as_kwargs=True)
@blueprint.response(200, WalletSchema)
def create_debit(item: str, ref_id: uuid.UUID) -> WalletSnapshot:
    """Charge for a device reflection or a rewrite, once per refId."""
    snapshot = service.apply_debit(get_current_user_id(), Item(item), ref_id)
    db.session.commit()
    return snapshot


@blueprint.route("/wallet/ledger")
@blueprint.arguments(LedgerQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, LedgerPageSchema)
def list_ledger(cursor: str | None, limit: int) -> dict[str, object]:
    """List the changes of the balance, newest first."""
    entries, next_cursor = service.list_ledger_entries(get_current_user_id(), cursor, limit)
    return {"entries": entries, "next_cursor": next_cursor}
