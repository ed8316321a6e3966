"""Probes for the load balancer and the process supervisor."""

from marshmallow import fields, validate
from redis import RedisError
from sqlalchemy import select

from saywell.api import PublicBlueprint
from saywell.database import db
from saywell.extensions import get_redis
from saywell.schemas import BaseSchema

blueprint = PublicBlueprint("health", __name__)


class HealthSchema(BaseSchema):
    status = fields.String(required=True, validate=validate.OneOf(["ok", "degraded"]))


@blueprint.route("/health")
@blueprint.doc(security=[])
@blueprint.response(200, HealthSchema)
def get_health() -> dict[str, str]:
    """Liveness: the process answers."""
    return {"status": "ok"}


@blueprint.route("/ready")
@blueprint.doc(security=[])
@blueprint.response(200, HealthSchema)
def get_readiness() -> dict[str, str]:
    """Readiness: 503 without PostgreSQL; `degraded` without Redis, which only streams need."""
    db.session.execute(select(1))
    try:
        get_redis().ping()
    except RedisError:
        return {"status": "degraded"}
    return {"status": "ok"}
