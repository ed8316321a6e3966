"""The base of every request and response schema."""

import re
from typing import Any

from marshmallow import EXCLUDE, Schema, ValidationError, fields, validates_schema
from pydantic.alias_generators import to_camel

# PostgreSQL text holds neither NUL nor an unpaired surrogate; JSON can express both.
UNSTORABLE_CHARACTER = re.compile("[\x00\ud800-\udfff]")


def has_unstorable_text(value: object) -> bool:
    if isinstance(value, str):
        return UNSTORABLE_CHARACTER.search(value) is not None
    if isinstance(value, dict):
        return any(map(has_unstorable_text, value.items()))
    return isinstance(value, list | tuple) and any(map(has_unstorable_text, value))


class BaseSchema(Schema):
    """snake_case in Python, camelCase on the wire. Fields of newer clients are ignored."""

    class Meta:
        unknown = EXCLUDE

    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        field_obj.data_key = field_obj.data_key or to_camel(field_name)

    @validates_schema
    def validate_text(self, data: dict[str, Any], **_: Any) -> None:
        for field_name, value in data.items():
            if has_unstorable_text(value):
                raise ValidationError("Contains a NUL or an unpaired surrogate.", field_name)


class ErrorDetailSchema(BaseSchema):
    code = fields.String(required=True)
    message = fields.String(required=True)
    field_messages = fields.Dict(
        keys=fields.String(), values=fields.List(fields.String()), data_key="fields"
    )


class ErrorSchema(BaseSchema):
    error = fields.Nested(ErrorDetailSchema, required=True)
