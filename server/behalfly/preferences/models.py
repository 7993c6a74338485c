from uuid import UUID

from sqlalchemy import ARRAY, ForeignKey, Text
from sqlalchemy.orm import Mapped, mapped_column

from behalfly.core.models import Base


class SearchPreferences(Base):
    __tablename__ = "search_preferences"

    client_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    target_roles: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    locations: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    work_arrangements: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    # Text, because it includes the currency and the period: "£85,000", "$70 an hour".
    minimum_salary: Mapped[str] = mapped_column(default="")
    excluded_companies: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    # The number of times that the columns above have been saved.
    version: Mapped[int] = mapped_column(default=0)
    requires_approval: Mapped[bool] = mapped_column(default=False)
