from saywell.api import AuthenticatedBlueprint
from saywell.auth.session import get_current_user_id
from saywell.billing import service
from saywell.billing.products import ProductId
from saywell.billing.schemas import PurchaseReceiptSchema, VerifiedPurchaseSchema
from saywell.billing.stores.interface import Store
from saywell.extensions import limiter
from saywell.wallet.service import read_wallet

blueprint = AuthenticatedBlueprint("billing", __name__)


@blueprint.route("/entitlements/verify", methods=["POST"])
@limiter.limit("30/minute")
@blueprint.arguments(PurchaseReceiptSchema, as_kwargs=True)
@blueprint.response(200, VerifiedPurchaseSchema)
def verify_purchase(store: Store, product_id: ProductId, receipt: str) -> dict[str, object]:
    """Check a purchase with its store and credit it, once."""
    user_id = get_current_user_id()
    outcome = service.verify_purchase(user_id, store, product_id, receipt)
    return {"outcome": outcome, "wallet": read_wallet(user_id)}
