from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from behalfly.core.models import Base


class RateLimitWindow(Base):
    """A counter that all API processes share. Unlogged, because losing it is harmless."""

    __tablename__ = "rate_limit_windows"
    __table_args__ = ({"prefixes": ["UNLOGGED"]},)

    name: Mapped[str] = mapped_column(primary_key=True)
    key: Mapped[str] = mapped_column(primary_key=True)
    request_count: Mapped[int]
    expires_at: Mapped[datetime]
