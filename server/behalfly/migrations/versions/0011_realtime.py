"""Create the tables for replaying realtime events."""

import sqlalchemy as sa
from alembic import op

revision = "0011"
down_revision = "0010"


def upgrade() -> None:
    op.create_table(
        "realtime_event_log",
        sa.Column("recipient_id", sa.Uuid, primary_key=True),
        sa.Column("sequence", sa.BigInteger, sa.Identity(), primary_key=True),
        sa.Column("transaction_id", sa.BigInteger, nullable=False),
        sa.Column("event", sa.JSON, nullable=False),
        prefixes=["UNLOGGED"],
    )
    op.create_table(
        "realtime_checkpoints",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("next_transaction_id", sa.BigInteger, nullable=False),
        sa.Column("running_transaction_ids", sa.ARRAY(sa.BigInteger), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        prefixes=["UNLOGGED"],
    )


def downgrade() -> None:
    op.drop_table("realtime_checkpoints")
    op.drop_table("realtime_event_log")
