"""Create users, wallets and the ledger"""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("auth_subject", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "tier",
            sa.Enum(
                "free",
                "pro_monthly",
                "pro_annual",
                "lifetime",
                name="tier",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "reflection_mode",
            sa.Enum("device", "cloud", name="reflectionmode", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "language",
            sa.Enum("en", "hinglish", name="language", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("anon_handle", sa.Text(), nullable=False),
        sa.Column("encrypted_apple_token", sa.LargeBinary(), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("auth_subject", name=op.f("uq_users_auth_subject")),
    )
    op.create_table(
        "charges",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("ref_id", sa.Uuid(), nullable=False),
        sa.Column(
            "item",
            sa.Enum(
                "device_reflection",
                "cloud_reflection",
                "rewrite",
                name="item",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_charges_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "ref_id", name=op.f("pk_charges")),
    )
    op.create_table(
        "token_ledger",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("wallet_version", sa.BigInteger(), nullable=False),
        sa.Column("delta", sa.Integer(), nullable=False),
        sa.Column(
            "reason",
            sa.Enum(
                "monthly_grant",
                "upgrade_grant",
                "pack_purchase",
                "reflection",
                "cloud_reflection",
                "rewrite",
                "refund",
                "store_refund",
                name="ledgerreason",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("ref_id", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_token_ledger_user_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_token_ledger")),
    )
    op.create_index(
        op.f("ix_token_ledger_user_id_wallet_version"),
        "token_ledger",
        ["user_id", "wallet_version"],
        unique=True,
    )
    op.create_table(
        "wallets",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("balance", sa.Integer(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("last_grant_month", sa.String(length=7), nullable=False),
        sa.Column("last_grant_amount", sa.Integer(), nullable=False),
        sa.Column("applied_ref_ids", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("has_purchased", sa.Boolean(), nullable=False),
        sa.Column("plan_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint("balance >= 0", name=op.f("ck_wallets_balance_not_negative")),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_wallets_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_wallets")),
    )


def downgrade() -> None:
    op.drop_table("wallets")
    op.drop_index(op.f("ix_token_ledger_user_id_wallet_version"), table_name="token_ledger")
    op.drop_table("token_ledger")
    op.drop_table("charges")
    op.drop_table("users")
