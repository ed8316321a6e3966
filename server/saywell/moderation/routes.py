import uuid

from saywell.api import AuthenticatedBlueprint
from saywell.auth.session import get_current_user_id
from saywell.community.models import ReportReason
from saywell.database import db
from saywell.extensions import limiter
from saywell.moderation import service
from saywell.moderation.schemas import NewReportSchema

blueprint = AuthenticatedBlueprint("moderation", __name__)

REPORTS_PER_HOUR = 30


@blueprint.route("/reports", methods=["POST"])
@limiter.limit(f"{REPORTS_PER_HOUR}/hour")
@blueprint.arguments(NewReportSchema, as_kwargs=True)
@blueprint.response(204)
def report_take(public_take_id: uuid.UUID, reason: ReportReason) -> None:
    """Report a public take, once per account. The third report hides it."""
    service.report_take(get_current_user_id(), public_take_id, reason)
    db.session.commit()
