"""Both tables are unlogged. A crash or a failover empties both, which voids every checkpoint."""

from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, JSON, BigInteger, Identity
from sqlalchemy.orm import Mapped, mapped_column

from behalfly.core.models import Base, CreationTime, UuidPrimaryKey

# The `recipient_id` of an event that every user receives.
BROADCAST_RECIPIENT_ID = UUID(int=0)


class EventLogEntry(Base):
    """One published event for one recipient. Like the NOTIFY payload, it holds no user's text."""

    __tablename__ = "realtime_event_log"
    __table_args__ = ({"prefixes": ["UNLOGGED"]},)

    recipient_id: Mapped[UUID] = mapped_column(primary_key=True)
    sequence: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    transaction_id: Mapped[int] = mapped_column(BigInteger)
    event: Mapped[dict[str, Any]] = mapped_column(JSON)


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
