"""Deletion of a history or a whole account. Each is one transaction, committed by the caller."""

import uuid

from sqlalchemy import delete, update

from saywell.accounts.models import HistoryDeletion, User, lock_user
from saywell.auth.models import PendingRevocation
from saywell.auth.tasks import revoke_apple_tokens
from saywell.billing.service import anonymize_entitlements
from saywell.database import db
from saywell.reflections.deletion import delete_user_reflections
from saywell.takes.service import delete_user_takes
from saywell.tasks import enqueue_after_commit
from saywell.wallet.events import close_streams_after_commit
from saywell.wallet.models import TokenLedger


def delete_history(user_id: uuid.UUID, idempotency_key: uuid.UUID) -> None:
    """A repeated `idempotency_key` deletes nothing, so a retry spares takes recorded since."""
    lock_user(user_id)
    if db.session.get(HistoryDeletion, (user_id, idempotency_key)) is None:
        db.session.add(HistoryDeletion(user_id=user_id, idempotency_key=idempotency_key))
        _delete_content(user_id)


def delete_account(user_id: uuid.UUID) -> None:
    """Delete the user, which ends their sessions. Only anonymous billing rows stay."""
    user = lock_user(user_id)
    _delete_content(user_id)
    anonymize_entitlements(user_id)
    db.session.execute(
        update(TokenLedger).where(TokenLedger.user_id == user_id).values(user_id=None, ref_id=None)
    )
    if user.encrypted_apple_token is not None:
        db.session.add(PendingRevocation(encrypted_token=user.encrypted_apple_token))
        enqueue_after_commit(revoke_apple_tokens)
    db.session.execute(delete(User).where(User.id == user_id))
    close_streams_after_commit(user_id)


def _delete_content(user_id: uuid.UUID) -> None:
    delete_user_takes(user_id)
    delete_user_reflections(user_id)
