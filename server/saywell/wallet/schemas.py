from marshmallow import fields, validate

from saywell.accounts.models import Tier
from saywell.schemas import BaseSchema
from saywell.wallet.models import LedgerReason
from saywell.wallet.prices import Item

MAX_LEDGER_PAGE_SIZE = 100


class WalletSchema(BaseSchema):
    balance = fields.Integer(required=True)
    version = fields.Integer(required=True)
    applied_ref_ids = fields.List(fields.String(), required=True)
    tier = fields.Enum(Tier, by_value=fields.String, required=True)
    has_purchased = fields.Boolean(required=True)
    plan_expires_at = fields.DateTime(required=True, allow_none=True)
    next_grant_date = fields.Date(required=True)
    next_grant_amount = fields.Integer(required=True)


class DebitSchema(BaseSchema):
    item = fields.String(
        required=True, validate=validate.OneOf([Item.DEVICE_REFLECTION.value, Item.REWRITE.value])
    )
    ref_id = fields.UUID(required=True)


class LedgerQuerySchema(BaseSchema):
    cursor = fields.String(load_default=None, validate=validate.Regexp(r"^[0-9]{1,18}$"))
    limit = fields.Integer(load_default=30, validate=validate.Range(1, MAX_LEDGER_PAGE_SIZE))


class LedgerEntrySchema(BaseSchema):
    id = fields.UUID(required=True)
    delta = fields.Integer(required=True)
    reason = fields.Enum(LedgerReason, by_value=fields.String, required=True)
    created_at = fields.DateTime(required=True)


class LedgerPageSchema(BaseSchema):
    entries = fields.List(fields.Nested(LedgerEntrySchema), required=True)
    next_cursor = fields.String(required=True, allow_none=True)
