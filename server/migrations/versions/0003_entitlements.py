"""Create the purchase tables"""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"

STORE = sa.Enum("APPLE", "GOOGLE", name="store")
TIMESTAMP = sa.DateTime(timezone=True)


def upgrade() -> None:
    op.create_table(
        "purchase",
        sa.Column("store", STORE, primary_key=True),
        sa.Column("id", sa.String(), primary_key=True),
        sa.Column("product_id", sa.String(), nullable=False),
        sa.Column("period_started_at", TIMESTAMP, nullable=False),
        sa.Column("reported_at", TIMESTAMP, nullable=False),
        sa.Column("expires_at", TIMESTAMP),
        sa.Column("grace_expires_at", TIMESTAMP),
        sa.Column("order_id", sa.String()),
        sa.Column("needs_acknowledgement", sa.Boolean(), nullable=False),
        sa.Column("account_id", sa.Uuid(), sa.ForeignKey("account.id", ondelete="SET NULL"), index=True),
    )
    op.create_index("ix_purchase_unacknowledged", "purchase", ["id"], postgresql_where=sa.text("needs_acknowledgement"))
    op.create_table("play_revocation", sa.Column("id", sa.String(), primary_key=True))


def downgrade() -> None:
    op.drop_table("play_revocation")
    op.drop_table("purchase")
    STORE.drop(op.get_bind())
