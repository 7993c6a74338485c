"""Both tables are unlogged. A crash or a failover empties both, which voids every checkpoint."""

from uuid import UUID

from sqlalchemy import ARRAY, BigInteger
from sqlalchemy.orm import Mapped, mapped_column

from behalfly.core.models import Base, CreationTime, UuidPrimaryKey

# The `recipient_id` of an event that every user receives.
BROADCAST_RECIPIENT_ID = UUID(int=0)


class EventLogEntry(Base):
    """Records that a transaction published one or more events to a user."""

    __tablename__ = "realtime_event_log"
    __table_args__ = ({"prefixes": ["UNLOGGED"]},)

    recipient_id: Mapped[UUID] = mapped_column(primary_key=True)
    transaction_id: Mapped[int] = mapped_column(BigInteger, primary_key=True)


class Checkpoint(Base):
    """A PostgreSQL snapshot: the transactions that had not finished at one instant."""

    __tablename__ = "realtime_checkpoints"
    __table_args__ = ({"prefixes": ["UNLOGGED"]},)

    id: Mapped[UuidPrimaryKey]
    # No transaction with this id or a higher one had finished.
    next_transaction_id: Mapped[int] = mapped_column(BigInteger)
    # The unfinished transactions with a lower id.
    running_transaction_ids: Mapped[list[int]] = mapped_column(ARRAY(BigInteger))
    created_at: Mapped[CreationTime]
