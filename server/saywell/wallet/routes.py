import uuid
from functools import partial

from flask import Response
from flask_jwt_extended import get_jwt

from saywell.api import AuthenticatedBlueprint
from saywell.auth.session import get_current_user_id, skip_user_lookup
from saywell.database import db
from saywell.extensions import limiter
from saywell.wallet import service
from saywell.wallet.events import format_wallet_event, get_wallet_channel
from saywell.wallet.prices import Item
from saywell.wallet.schemas import DebitSchema, LedgerPageSchema, LedgerQuerySchema, WalletSchema
from saywell.wallet.snapshot import WalletSnapshot
from saywell.wallet.stream import generate_events, get_stream_hub

blueprint = AuthenticatedBlueprint("wallet", __name__)


@blueprint.route("/wallet")
@blueprint.response(200, WalletSchema)
@skip_user_lookup
def get_wallet() -> WalletSnapshot:
    """Read the wallet, applying the monthly grant when it is due."""
    return service.read_wallet(get_current_user_id())


@blueprint.route("/wallet/stream")
@limiter.limit("30/minute")
@blueprint.response(200, {"type": "string"}, content_type="text/event-stream")
@skip_user_lookup
def stream_wallet() -> Response:
    """Follow the wallet as server-sent events.

    Each `wallet` event holds a Wallet as JSON, and the first is the current one. A comment is
    sent every 15 seconds. The stream ends when the session expires.
    """
    user_id = get_current_user_id()
    hub, channel = get_stream_hub(), get_wallet_channel(user_id)
    queue = hub.subscribe(channel)  # Before the read, so that no change falls between the two.
    try:
        first_event = format_wallet_event(service.read_wallet(user_id))
    except BaseException:
        hub.unsubscribe(channel, queue)
        raise
    response = Response(
        generate_events(queue, first_event, expires_at=get_jwt()["exp"]),
        mimetype="text/event-stream",
        headers={"Cache-Control": "no-cache, no-store", "X-Accel-Buffering": "no"},
    )
    response.call_on_close(partial(hub.unsubscribe, channel, queue))
    return response


@blueprint.route("/wallet/debits", methods=["POST"])
@limiter.limit("120/minute")
@blueprint.arguments(DebitSchema, as_kwargs=True)
@blueprint.response(200, WalletSchema)
@skip_user_lookup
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
