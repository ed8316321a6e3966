from marshmallow import ValidationError, fields

from saywell.prompts.pool import PROMPTS_BY_ID, PromptKind
from saywell.schemas import BaseSchema


def validate_prompt_id(prompt_id: str) -> None:
    if prompt_id not in PROMPTS_BY_ID:
        raise ValidationError("Not the id of a daily prompt.")


class DailyPromptQuerySchema(BaseSchema):
    date = fields.Date(required=True, metadata={"description": "The caller's local date."})


class DailyPromptSchema(BaseSchema):
    id = fields.String(required=True)
    text = fields.String(required=True)
    kind = fields.Enum(PromptKind, by_value=fields.String, required=True)
    date = fields.Date(required=True)
