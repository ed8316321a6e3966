import logging
from enum import StrEnum

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from saywell.accounts.models import User
from saywell.adapters import get_adapters
from saywell.auth.encryption import encrypt_token
from saywell.auth.identity import IdentityProviderUnavailableError, InvalidIdentityError
from saywell.database import db
from saywell.errors import ApiError
from saywell.wallet.service import create_wallet

logger = logging.getLogger(__name__)


class Provider(StrEnum):
    APPLE = "apple"
    GOOGLE = "google"


def sign_in(
    provider: Provider, identity_token: str, nonce: str | None, authorization_code: str | None
) -> User:
    """Verify the token and return its user. Outside calls end before the transaction begins."""
    subject = _verify_identity(provider, identity_token, nonce)
    apple_token = None
    if provider is Provider.APPLE and authorization_code:
        apple_token = _exchange_apple_code(authorization_code)
    user = find_or_create_user(f"{provider}:{subject}")
    if apple_token is not None:
        user.encrypted_apple_token = encrypt_token(apple_token)
    return user


def find_or_create_user(auth_subject: str) -> User:
    """Of concurrent first sign-ins one inserts; the others wait for it and read its row."""
    new_user = db.session.scalar(
        insert(User).values(auth_subject=auth_subject).on_conflict_do_nothing().returning(User)
    )
    if new_user is None:
        return db.session.scalars(select(User).where(User.auth_subject == auth_subject)).one()
    create_wallet(new_user)
    return new_user


def _verify_identity(provider: Provider, identity_token: str, nonce: str | None) -> str:
    adapters = get_adapters()
    verifier = adapters.apple_identity if provider is Provider.APPLE else adapters.google_identity
    try:
        return verifier.verify_token(identity_token, nonce)
    except InvalidIdentityError as error:
        logger.info("Sign-in refused: provider=%s reason=%s", provider, error)
        raise ApiError(
            401, "invalid_identity", "We couldn’t sign you in. Please try again."
        ) from error
    except IdentityProviderUnavailableError as error:
        logger.warning("Sign-in unavailable: provider=%s reason=%s", provider, error)
        raise ApiError(
            503, "identity_unavailable", "Sign-in isn’t available right now. Please try again."
        ) from error


def _exchange_apple_code(authorization_code: str) -> str | None:
    """The token serves only account deletion, so a failed exchange does not block sign-in."""
    try:
        return get_adapters().apple_identity.exchange_code(authorization_code)
    except (InvalidIdentityError, IdentityProviderUnavailableError):
        logger.exception("Apple authorization code was not exchanged")
        return None
