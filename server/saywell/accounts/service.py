import uuid

from saywell.accounts.models import Language, ReflectionMode, Tier, User, lock_user
from saywell.errors import PaidTierRequiredError


def update_profile(
    user_id: uuid.UUID, language: Language | None, reflection_mode: ReflectionMode | None
) -> User:
    user = lock_user(user_id)
    if reflection_mode is ReflectionMode.CLOUD and user.tier is Tier.FREE:
        raise PaidTierRequiredError
    user.language = language or user.language
    user.reflection_mode = reflection_mode or user.reflection_mode
    return user
