import uuid

from saywell.accounts import deletion, service
from saywell.accounts.models import Language, ReflectionMode, User
from saywell.accounts.schemas import IdempotencyHeaderSchema, ProfileSchema, ProfileUpdateSchema
from saywell.api import AuthenticatedBlueprint
from saywell.auth.session import get_current_user, get_current_user_id, skip_user_lookup
from saywell.database import db
from saywell.extensions import limiter

blueprint = AuthenticatedBlueprint("accounts", __name__)


@blueprint.route("/me")
@blueprint.response(200, ProfileSchema)
@skip_user_lookup
def get_profile() -> User:
    """Read the signed-in user's profile."""
    return get_current_user()


@blueprint.route("/me", methods=["PATCH"])
@limiter.limit("60/minute")
@blueprint.arguments(ProfileUpdateSchema, as_kwargs=True)
@blueprint.response(200, ProfileSchema)
def update_profile(
    language: Language | None = None, reflection_mode: ReflectionMode | None = None
) -> User:
    """Change the language or the reflection mode. Cloud mode needs a paid tier."""
    user = service.update_profile(get_current_user_id(), language, reflection_mode)
    db.session.commit()
    return user


@blueprint.route("/me/history", methods=["DELETE"])
@limiter.limit("20/minute")
@blueprint.arguments(IdempotencyHeaderSchema, location="headers", as_kwargs=True)
@blueprint.response(204)
def delete_history(idempotency_key: uuid.UUID) -> None:
    """Delete all takes, shares, cloud reflections and audio. The ledger and purchases stay."""
    deletion.delete_history(get_current_user_id(), idempotency_key)
    db.session.commit()


@blueprint.route("/me", methods=["DELETE"])
@blueprint.response(204)
def delete_account() -> None:
    """Delete the account and its history, and end its sessions."""
    deletion.delete_account(get_current_user_id())
    db.session.commit()
