"""Add entitlements and cloud reflections"""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "cloud_reflections",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("ref_id", sa.Uuid(), nullable=False),
        sa.Column("take_id", sa.Uuid(), nullable=False),
        sa.Column("worked", sa.LargeBinary(), nullable=False),
        sa.Column("pattern", sa.LargeBinary(), nullable=False),
        sa.Column("try_next", sa.LargeBinary(), nullable=False),
        sa.Column("surprise", sa.LargeBinary(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_cloud_reflections_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_cloud_reflections")),
        sa.UniqueConstraint("user_id", "ref_id", name=op.f("uq_cloud_reflections_user_id_ref_id")),
    )
    op.create_table(
        "entitlements",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column(
            "store",
            sa.Enum("app_store", "google_play", name="store", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("purchase_key", sa.Text(), nullable=False),
        sa.Column(
            "product_id",
            sa.Enum(
                "monthly",
                "annual",
                "lifetime",
                "pack_600",
                "pack_1800",
                "pack_4500",
                name="productid",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("quantity", sa.Integer(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "active",
                "pending",
                "expired",
                "refunded",
                name="purchasestate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("is_final", sa.Boolean(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("checked_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("next_check_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_entitlements_user_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_entitlements")),
        sa.UniqueConstraint(
            "store", "purchase_key", name=op.f("uq_entitlements_store_purchase_key")
        ),
    )
    op.create_index(
        op.f("ix_entitlements_next_check_at"), "entitlements", ["next_check_at"], unique=False
    )
    op.create_index(op.f("ix_entitlements_user_id"), "entitlements", ["user_id"], unique=False)
    op.create_table(
        "pending_reflections",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("take_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_pending_reflections_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_pending_reflections")),
    )
    op.create_index(
        op.f("ix_pending_reflections_user_id"), "pending_reflections", ["user_id"], unique=False
    )
    op.create_table(
        "reflection_reports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("reflection_id", sa.Uuid(), nullable=False),
        sa.Column(
            "reason",
            sa.Enum(
                "inaccurate",
                "offensive",
                "other",
                name="reflectionreportreason",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("resolved_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["reflection_id"],
            ["cloud_reflections.id"],
            name=op.f("fk_reflection_reports_reflection_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reflection_reports")),
        sa.UniqueConstraint("reflection_id", name=op.f("uq_reflection_reports_reflection_id")),
    )


def downgrade() -> None:
    op.drop_table("reflection_reports")
    op.drop_index(op.f("ix_pending_reflections_user_id"), table_name="pending_reflections")
    op.drop_table("pending_reflections")
    op.drop_index(op.f("ix_entitlements_user_id"), table_name="entitlements")
    op.drop_index(op.f("ix_entitlements_next_check_at"), table_name="entitlements")
    op.drop_table("entitlements")
    op.drop_table("cloud_reflections")
