import uuid
from typing import Any

from saywell.api import AuthenticatedBlueprint
from saywell.auth.session import get_current_user_id
from saywell.database import db
from saywell.extensions import limiter
from saywell.reflections import service
from saywell.reflections.models import ReflectionReportReason
from saywell.reflections.schemas import (
    CloudReflectionRequestSchema,
    CloudReflectionSchema,
    ReflectionReportSchema,
)
from saywell.reflections.writers.interface import Observation, WriterInput
from saywell.wallet.service import read_wallet

blueprint = AuthenticatedBlueprint("reflections", __name__)


@blueprint.route("/reflections/cloud", methods=["POST"])
@limiter.limit("60/hour")
@blueprint.arguments(CloudReflectionRequestSchema)
@blueprint.response(200, CloudReflectionSchema)
def create_cloud_reflection(body: dict[str, Any]) -> dict[str, object]:
    """Write and charge for a reflection, once per refId. A repeated request replays it."""
    user_id = get_current_user_id()
    take = WriterInput(
        prompt_text=body["prompt"]["text"],
        prompt_kind=body["prompt"]["kind"],
        language=body["language"],
        transcript=body["transcript"],
        duration_sec=body["duration_sec"],
        metrics=body["metrics"],
        observations=[Observation(**observation) for observation in body["observations"]],
        style_hint=body["style_hint"],
    )
    reflection = service.create_cloud_reflection(
        user_id, body["ref_id"], body["take_id"], body["sent_at"], take
    )
    db.session.commit()
    return {"reflection": reflection, "wallet": read_wallet(user_id)}


@blueprint.route("/reflections/<uuid:reflectionId>/reports", methods=["POST"])
@limiter.limit("30/hour")
@blueprint.arguments(ReflectionReportSchema, as_kwargs=True)
@blueprint.response(204)
def report_reflection(reflection_id: uuid.UUID, reason: ReflectionReportReason) -> None:
    """Send one of the caller's cloud reflections to the moderators."""
    service.report_reflection(get_current_user_id(), reflection_id, reason)
    db.session.commit()
