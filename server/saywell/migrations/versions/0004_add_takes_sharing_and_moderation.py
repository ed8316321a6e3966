"""Add takes, sharing and moderation"""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_table(
        "audio_deletions",
        sa.Column("audio_key", sa.Text(), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("audio_key", name=op.f("pk_audio_deletions")),
    )
    op.create_index(op.f("ix_audio_deletions_due_at"), "audio_deletions", ["due_at"], unique=False)
    op.create_table(
        "moderator_alerts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("anon_handle", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_moderator_alerts")),
    )
    op.create_table(
        "moderators",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=False),
        sa.Column("is_active", sa.Boolean(), nullable=False),
        sa.Column("session_token", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_moderators")),
        sa.UniqueConstraint("email", name=op.f("uq_moderators_email")),
        sa.UniqueConstraint("session_token", name=op.f("uq_moderators_session_token")),
    )
    op.create_table(
        "blocks",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("blocker_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("public_take_id", sa.Uuid(), nullable=False),
        sa.Column("anon_handle", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["author_id"], ["users.id"], name=op.f("fk_blocks_author_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["blocker_id"], ["users.id"], name=op.f("fk_blocks_blocker_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_blocks")),
        sa.UniqueConstraint(
            "blocker_id", "public_take_id", name=op.f("uq_blocks_blocker_id_public_take_id")
        ),
    )
    op.create_index(
        op.f("ix_blocks_author_id_blocker_id"), "blocks", ["author_id", "blocker_id"], unique=False
    )
    op.create_table(
        "moderation_actions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "auto_hide",
                "hide",
                "keep",
                "restore",
                "remove",
                "review_reflection",
                name="actionkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("moderator_id", sa.Uuid(), nullable=True),
        sa.Column("subject_id", sa.Uuid(), nullable=False),
        sa.Column("anon_handle", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["moderator_id"], ["moderators.id"], name=op.f("fk_moderation_actions_moderator_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_moderation_actions")),
    )
    op.create_index(
        op.f("ix_moderation_actions_created_at"), "moderation_actions", ["created_at"], unique=False
    )
    op.create_table(
        "takes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("prompt_id", sa.Text(), nullable=True),
        sa.Column("duration_sec", sa.Integer(), nullable=False),
        sa.Column("waveform_peaks", sa.LargeBinary(), nullable=False),
        sa.Column(
            "purpose",
            sa.Enum("cloud", "share", name="takepurpose", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("audio_key", sa.Text(), nullable=True),
        sa.Column("audio_size_bytes", sa.Integer(), nullable=False),
        sa.Column("audio_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_takes_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_takes")),
    )
    op.create_index(
        op.f("ix_takes_audio_expires_at"),
        "takes",
        ["audio_expires_at"],
        unique=False,
        postgresql_where=sa.text("audio_expires_at IS NOT NULL"),
    )
    op.create_index(op.f("ix_takes_user_id"), "takes", ["user_id"], unique=False)
    op.create_table(
        "public_takes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("take_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("prompt_id", sa.Text(), nullable=False),
        sa.Column("anon_handle", sa.Text(), nullable=False),
        sa.Column("duration_sec", sa.Integer(), nullable=False),
        sa.Column("waveform_peaks", sa.LargeBinary(), nullable=False),
        sa.Column("is_shared", sa.Boolean(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("live", "hidden", "removed", name="sharestatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("published_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["take_id"], ["takes.id"], name=op.f("fk_public_takes_take_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_public_takes_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_public_takes")),
        sa.UniqueConstraint("take_id", name=op.f("uq_public_takes_take_id")),
    )
    op.create_index(
        "ix_public_takes_feed",
        "public_takes",
        ["prompt_id", "published_at", "id"],
        unique=False,
        postgresql_where=sa.text("is_shared AND status = 'live'"),
    )
    op.create_index(
        "ix_public_takes_hidden",
        "public_takes",
        ["published_at"],
        unique=False,
        postgresql_where=sa.text("is_shared AND status = 'hidden'"),
    )
    op.create_index(op.f("ix_public_takes_user_id"), "public_takes", ["user_id"], unique=False)
    op.create_table(
        "reports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("public_take_id", sa.Uuid(), nullable=False),
        sa.Column("reporter_id", sa.Uuid(), nullable=False),
        sa.Column(
            "reason",
            sa.Enum(
                "abuse",
                "personal_info",
                "spam",
                "other",
                name="reportreason",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("resolved_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["public_take_id"],
            ["public_takes.id"],
            name=op.f("fk_reports_public_take_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["reporter_id"], ["users.id"], name=op.f("fk_reports_reporter_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reports")),
        sa.UniqueConstraint(
            "public_take_id", "reporter_id", name=op.f("uq_reports_public_take_id_reporter_id")
        ),
    )
    op.create_index(
        "ix_reports_open",
        "reports",
        ["public_take_id"],
        unique=False,
        postgresql_where=sa.text("resolved_at IS NULL"),
    )
    op.create_index(op.f("ix_reports_reporter_id"), "reports", ["reporter_id"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_reports_reporter_id"), table_name="reports")
    op.drop_index(
        "ix_reports_open", table_name="reports", postgresql_where=sa.text("resolved_at IS NULL")
    )
    op.drop_table("reports")
    op.drop_index(op.f("ix_public_takes_user_id"), table_name="public_takes")
    op.drop_index(
        "ix_public_takes_hidden",
        table_name="public_takes",
        postgresql_where=sa.text("is_shared AND status = 'hidden'"),
    )
    op.drop_index(
        "ix_public_takes_feed",
        table_name="public_takes",
        postgresql_where=sa.text("is_shared AND status = 'live'"),
    )
    op.drop_table("public_takes")
    op.drop_index(op.f("ix_takes_user_id"), table_name="takes")
    op.drop_index(
        op.f("ix_takes_audio_expires_at"),
        table_name="takes",
        postgresql_where=sa.text("audio_expires_at IS NOT NULL"),
    )
    op.drop_table("takes")
    op.drop_index(op.f("ix_moderation_actions_created_at"), table_name="moderation_actions")
    op.drop_table("moderation_actions")
    op.drop_index(op.f("ix_blocks_author_id_blocker_id"), table_name="blocks")
    op.drop_table("blocks")
    op.drop_table("moderators")
    op.drop_table("moderator_alerts")
    op.drop_index(op.f("ix_audio_deletions_due_at"), table_name="audio_deletions")
    op.drop_table("audio_deletions")
