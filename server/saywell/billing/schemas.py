from marshmallow import fields, validate

from saywell.billing.products import ProductId
from saywell.billing.service import Outcome
from saywell.billing.stores.interface import Store
from saywell.schemas import BaseSchema
from saywell.wallet.schemas import WalletSchema

MAX_RECEIPT_LENGTH = 2000


class PurchaseReceiptSchema(BaseSchema):
    store = fields.Enum(Store, by_value=fields.String, required=True)
    product_id = fields.Enum(ProductId, by_value=fields.String, required=True)
    receipt = fields.String(
        required=True,
        validate=validate.Length(1, MAX_RECEIPT_LENGTH),
        metadata={"description": "The App Store transaction id or the Google Play purchase token."},
    )


class VerifiedPurchaseSchema(BaseSchema):
    outcome = fields.Enum(Outcome, by_value=fields.String, required=True)
    wallet = fields.Nested(WalletSchema, required=True)
