"""Create the account and watchlist tables"""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"

PROVIDER = sa.Enum("APPLE", "GOOGLE", "EMAIL", name="provider")
TIMESTAMP = sa.DateTime(timezone=True)


def upgrade() -> None:
    op.create_table(
        "account",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("email", sa.String(), unique=True),
        sa.Column("provider", PROVIDER, nullable=False),
        sa.Column("created_at", TIMESTAMP, nullable=False),
    )
    op.create_table(
        "identity",
        sa.Column("provider", PROVIDER, primary_key=True),
        sa.Column("subject", sa.String(), primary_key=True),
        sa.Column("account_id", sa.Uuid(), sa.ForeignKey("account.id", ondelete="CASCADE"), nullable=False, index=True),
        sa.Column("apple_refresh_token", sa.String()),
    )
    op.create_table(
        "account_session",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("account_id", sa.Uuid(), sa.ForeignKey("account.id", ondelete="CASCADE"), nullable=False, index=True),
        sa.Column("expires_at", TIMESTAMP, nullable=False, index=True),
    )
    op.create_table(
        "email_code",
        sa.Column("email_hash", sa.String(), primary_key=True),
        sa.Column("code_hash", sa.String(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", TIMESTAMP, nullable=False),
    )
    op.create_table(
        "used_nonce",
        sa.Column("nonce_hash", sa.String(), primary_key=True),
        sa.Column("expires_at", TIMESTAMP, nullable=False),
    )
    op.create_table(
        "rate_limit_counter",
        sa.Column("key_hash", sa.String(), primary_key=True),
        sa.Column("request_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", TIMESTAMP, nullable=False),
    )
    op.create_table(
        "apple_revocation",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("refresh_token", sa.String(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", TIMESTAMP, nullable=False),
    )
    op.create_table(
        "watchlist_item",
        sa.Column("account_id", sa.Uuid(), sa.ForeignKey("account.id", ondelete="CASCADE"), primary_key=True),
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("building_id", sa.String()),
        sa.Column("added_at", TIMESTAMP),
    )
    op.create_index(
        "ix_watchlist_item_live",
        "watchlist_item",
        ["account_id", "building_id"],
        postgresql_where=sa.text("building_id IS NOT NULL"),
    )


def downgrade() -> None:
    op.drop_table("watchlist_item")
    op.drop_table("apple_revocation")
    op.drop_table("rate_limit_counter")
    op.drop_table("used_nonce")
    op.drop_table("email_code")
    op.drop_table("account_session")
    op.drop_table("identity")
    op.drop_table("account")
    PROVIDER.drop(op.get_bind())
