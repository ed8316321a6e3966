from typing import Any

from marshmallow import fields, validate

from saywell.prompts.schemas import validate_prompt_id
from saywell.schemas import BaseSchema
from saywell.takes.audio_store import AUDIO_MIME_TYPE
from saywell.takes.models import (
    MAX_DURATION_SEC,
    MAX_WAVEFORM_PEAK,
    MIN_DURATION_SEC,
    WAVEFORM_PEAK_COUNT,
    TakePurpose,
)

AUDIO_CONTENT = {AUDIO_MIME_TYPE: {"schema": {"type": "string", "format": "binary"}}}


class WaveformPeaks(fields.List[int]):
    def __init__(self) -> None:
        super().__init__(
            fields.Integer(validate=validate.Range(0, MAX_WAVEFORM_PEAK)),
            required=True,
            validate=validate.Length(equal=WAVEFORM_PEAK_COUNT),
        )

    def _serialize(self, value: Any, attr: str | None, obj: Any, **kwargs: Any) -> list[int]:
        # A feed page holds over a thousand peaks; List would dump each through its inner field.
        return list(value)


class NewTakeSchema(BaseSchema):
    take_id = fields.UUID(required=True, data_key="id")
    prompt_id = fields.String(required=True, allow_none=True, validate=validate_prompt_id)
    duration_sec = fields.Integer(
        required=True, validate=validate.Range(MIN_DURATION_SEC, MAX_DURATION_SEC)
    )
    waveform_peaks = WaveformPeaks()
    purpose = fields.Enum(TakePurpose, by_value=fields.String, required=True)


class RemoteTakeSchema(BaseSchema):
    id = fields.UUID(required=True)
    has_audio = fields.Boolean(required=True)
