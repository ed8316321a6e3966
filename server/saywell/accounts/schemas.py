from marshmallow import fields

from saywell.accounts.models import Language, ReflectionMode, Tier
from saywell.schemas import BaseSchema


class ProfileSchema(BaseSchema):
    id = fields.UUID(required=True)
    created_at = fields.DateTime(required=True)
    tier = fields.Enum(Tier, by_value=fields.String, required=True)
    reflection_mode = fields.Enum(ReflectionMode, by_value=fields.String, required=True)
    language = fields.Enum(Language, by_value=fields.String, required=True)
    anon_handle = fields.String(required=True)


class ProfileUpdateSchema(BaseSchema):
    language = fields.Enum(Language, by_value=fields.String)
    reflection_mode = fields.Enum(ReflectionMode, by_value=fields.String)


class IdempotencyHeaderSchema(BaseSchema):
    idempotency_key = fields.UUID(required=True, data_key="Idempotency-Key")
