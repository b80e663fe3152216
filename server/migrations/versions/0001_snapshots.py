"""Create the snapshot tables"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "published_snapshot",
        sa.Column("id", sa.String(), primary_key=True),
        sa.Column("published_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_sample", sa.Boolean(), nullable=False),
        sa.Column("outline_version", sa.String(), nullable=False),
        sa.Column("priced_building_ids", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("median_rent_aed_year", sa.Float()),
        sa.Column("median_buy_aed", sa.Float()),
        sa.Column("gzip_body", sa.LargeBinary(), nullable=False),
        sa.Column("brotli_body", sa.LargeBinary(), nullable=False),
    )
    op.create_table(
        "area_history",
        sa.Column("area_id", sa.String(), primary_key=True),
        sa.Column("series", JSONB(), nullable=False),
    )
    op.create_table(
        "building_history",
        sa.Column("building_id", sa.String(), primary_key=True),
        sa.Column("area_id", sa.String(), nullable=False),
        sa.Column("series", JSONB(), nullable=False),
    )
    op.create_table(
        "daily_runs",
        sa.Column("day", sa.Date(), primary_key=True),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("status", sa.String(), nullable=False),
        sa.Column("detail", sa.String()),
    )


def downgrade() -> None:
    for table_name in ("daily_runs", "building_history", "area_history", "published_snapshot"):
        op.drop_table(table_name)
