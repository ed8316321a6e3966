from marshmallow import fields, validate

from saywell.accounts.schemas import ProfileSchema
from saywell.auth.service import Provider
from saywell.schemas import BaseSchema
from saywell.wallet.schemas import WalletSchema


class SignInSchema(BaseSchema):
    provider = fields.Enum(Provider, by_value=fields.String, required=True)
    identity_token = fields.String(required=True, validate=validate.Length(1, 4096))
    nonce = fields.String(allow_none=True, validate=validate.Length(max=256))
    authorization_code = fields.String(allow_none=True, validate=validate.Length(max=1024))


class SessionSchema(BaseSchema):
    token = fields.String(required=True)
    profile = fields.Nested(ProfileSchema, required=True)
    wallet = fields.Nested(WalletSchema, required=True)
