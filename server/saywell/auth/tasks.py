import logging
from contextlib import suppress
from datetime import timedelta

from celery import shared_task
from cryptography.fernet import InvalidToken
from sqlalchemy import select

from saywell.adapters import get_adapters
from saywell.auth.encryption import decrypt_token
from saywell.auth.identity import IdentityProviderUnavailableError, InvalidIdentityError
from saywell.auth.models import PendingRevocation
from saywell.database import db, get_utc_now

logger = logging.getLogger(__name__)

MAX_REVOCATIONS_PER_RUN = 50
RETRY_DELAY = timedelta(minutes=5)


@shared_task
def revoke_apple_tokens() -> None:
    """Revoke the tokens that are due. Workers can run this concurrently."""
    for _ in range(MAX_REVOCATIONS_PER_RUN):
        revocation = db.session.scalar(
            select(PendingRevocation)
            .where(PendingRevocation.next_attempt_at <= get_utc_now())
            .order_by(PendingRevocation.next_attempt_at)
            .limit(1)
            .with_for_update(skip_locked=True)
        )
        if revocation is None:
            return
        _attempt_revocation(revocation)
        db.session.commit()


def _attempt_revocation(revocation: PendingRevocation) -> None:
    try:
        with suppress(InvalidIdentityError):  # The person has already revoked it at Apple.
            get_adapters().apple_identity.revoke_token(decrypt_token(revocation.encrypted_token))
    except (IdentityProviderUnavailableError, InvalidToken):
        logger.exception("Revocation %s failed and will be retried", revocation.id)
        revocation.next_attempt_at = get_utc_now() + RETRY_DELAY
    else:
        db.session.delete(revocation)
