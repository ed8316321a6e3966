from typing import Any

from marshmallow import fields, validate

from saywell.accounts.models import Language
from saywell.prompts.pool import PromptKind
from saywell.reflections.models import ReflectionReportReason
from saywell.reflections.writers.interface import ObservationRole, StyleHint
from saywell.schemas import BaseSchema
from saywell.wallet.schemas import WalletSchema

MAX_TRANSCRIPT_LENGTH = 6000
MAX_PROMPT_LENGTH = 200
MAX_OBSERVATION_COUNT = 12
MAX_OBSERVATION_LENGTH = 600
MAX_IDENTIFIER_LENGTH = 64
MAX_FILLER_KIND_COUNT = 32
MAX_DURATION_SEC = 125
MAX_MEASUREMENT = 1000


def create_count_field(**options: Any) -> fields.Integer:
    return fields.Integer(validate=validate.Range(0, MAX_MEASUREMENT), **options)


class ReflectionPromptSchema(BaseSchema):
    text = fields.String(required=True, validate=validate.Length(1, MAX_PROMPT_LENGTH))
    kind = fields.Enum(PromptKind, by_value=fields.String, required=True)


class ReflectionMetricsSchema(BaseSchema):
    wpm = fields.Float(required=True, allow_none=True, validate=validate.Range(0, MAX_MEASUREMENT))
    pause_count = create_count_field(required=True)
    longest_pause_sec = fields.Float(required=True, validate=validate.Range(0, MAX_DURATION_SEC))
    energy_db = fields.Float(
        required=True, validate=validate.Range(-MAX_MEASUREMENT, MAX_MEASUREMENT)
    )
    filler_count = create_count_field(required=True, allow_none=True)
    fillers = fields.Dict(
        keys=fields.String(validate=validate.Length(1, MAX_IDENTIFIER_LENGTH)),
        values=create_count_field(),
        required=True,
        validate=validate.Length(max=MAX_FILLER_KIND_COUNT),
    )


class ObservationSchema(BaseSchema):
    kind = fields.String(required=True, validate=validate.Length(1, MAX_IDENTIFIER_LENGTH))
    role = fields.Enum(ObservationRole, by_value=fields.String, required=True)
    text = fields.String(required=True, validate=validate.Length(1, MAX_OBSERVATION_LENGTH))


class CloudReflectionRequestSchema(BaseSchema):
    ref_id = fields.UUID(required=True)
    take_id = fields.UUID(required=True)
    sent_at = fields.AwareDateTime(
        required=True,
        metadata={"description": "The phone's time. A later history deletion voids the request."},
    )
    prompt = fields.Nested(ReflectionPromptSchema, required=True)
    language = fields.Enum(Language, by_value=fields.String, required=True)
    transcript = fields.String(required=True, validate=validate.Length(max=MAX_TRANSCRIPT_LENGTH))
    duration_sec = fields.Float(required=True, validate=validate.Range(0, MAX_DURATION_SEC))
    metrics = fields.Nested(ReflectionMetricsSchema, required=True)
    observations = fields.List(
        fields.Nested(ObservationSchema),
        required=True,
        validate=validate.Length(max=MAX_OBSERVATION_COUNT),
    )
    style_hint = fields.Enum(StyleHint, by_value=fields.String, required=True)


class CloudReflectionSchema(BaseSchema):
    id = fields.UUID(required=True, attribute="reflection.id")
    worked = fields.String(required=True, attribute="reflection.worked")
    pattern = fields.String(required=True, attribute="reflection.pattern")
    try_next = fields.String(required=True, attribute="reflection.try_next")
    surprise = fields.String(required=True, attribute="reflection.surprise")
    wallet = fields.Nested(WalletSchema, required=True)


class ReflectionReportSchema(BaseSchema):
    reason = fields.Enum(ReflectionReportReason, by_value=fields.String, required=True)
