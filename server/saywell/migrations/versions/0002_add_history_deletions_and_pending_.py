"""Add history deletions and pending revocations"""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "pending_revocations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("encrypted_token", sa.LargeBinary(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_pending_revocations")),
    )
    op.create_index(
        op.f("ix_pending_revocations_next_attempt_at"),
        "pending_revocations",
        ["next_attempt_at"],
        unique=False,
    )
    op.create_table(
        "history_deletions",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("idempotency_key", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_history_deletions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "idempotency_key", name=op.f("pk_history_deletions")),
    )


def downgrade() -> None:
    op.drop_table("history_deletions")
    op.drop_index(op.f("ix_pending_revocations_next_attempt_at"), table_name="pending_revocations")
    op.drop_table("pending_revocations")
