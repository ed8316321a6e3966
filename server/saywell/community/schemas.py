from marshmallow import fields, validate

from saywell.community.models import ShareStatus
from saywell.prompts.schemas import validate_prompt_id
from saywell.schemas import BaseSchema
from saywell.takes.schemas import WaveformPeaks

DEFAULT_FEED_PAGE_SIZE = 20
MAX_FEED_PAGE_SIZE = 50


class NewShareSchema(BaseSchema):
    take_id = fields.UUID(required=True)
    accepted_rules = fields.Boolean(required=True, validate=validate.Equal(True))


class ShareSchema(BaseSchema):
    id = fields.UUID(required=True)
    take_id = fields.UUID(required=True)
    prompt_id = fields.String(required=True)
    anon_handle = fields.String(required=True)
    status = fields.Enum(ShareStatus, by_value=fields.String, required=True)
    published_at = fields.DateTime(required=True)


class ShareListSchema(BaseSchema):
    shares = fields.List(fields.Nested(ShareSchema), required=True)


class FeedQuerySchema(BaseSchema):
    prompt_id = fields.String(required=True, validate=validate_prompt_id)
    cursor = fields.String(load_default=None)
    limit = fields.Integer(
        load_default=DEFAULT_FEED_PAGE_SIZE, validate=validate.Range(1, MAX_FEED_PAGE_SIZE)
    )


class FeedItemSchema(BaseSchema):
    id = fields.UUID(required=True)
    anon_handle = fields.String(required=True)
    duration_sec = fields.Integer(required=True)
    waveform_peaks = WaveformPeaks()
    is_own = fields.Boolean(required=True)


class FeedPageSchema(BaseSchema):
    items = fields.List(fields.Nested(FeedItemSchema), required=True)
    next_cursor = fields.String(required=True, allow_none=True)


class NewBlockSchema(BaseSchema):
    public_take_id = fields.UUID(required=True)


class BlockSchema(BaseSchema):
    id = fields.UUID(required=True)
    anon_handle = fields.String(required=True)
    created_at = fields.DateTime(required=True)


class BlockListSchema(BaseSchema):
    blocks = fields.List(fields.Nested(BlockSchema), required=True)
