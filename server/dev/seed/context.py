from dataclasses import dataclass
from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from behalfly.gateways import Gateways
from behalfly.users.models import User


@dataclass(frozen=True)
class SeedContext:
    """The transaction and the accounts on which each domain's seed builds."""

    session: AsyncSession
    gateways: Gateways
    now: datetime
    admin: User
    recruiter: User
    writer: User
    coach: User
    maya: User
    jonas: User
    rosa: User
    new_client: User
