from marshmallow import fields

from saywell.community.models import ReportReason
from saywell.schemas import BaseSchema


class NewReportSchema(BaseSchema):
    public_take_id = fields.UUID(required=True)
    reason = fields.Enum(ReportReason, by_value=fields.String, required=True)
