from dataclasses import dataclass
from typing import Protocol


@dataclass(frozen=True)
class Mail:
    to: str
    subject: str
    text: str


class Mailer(Protocol):
    async def send_mail(self, mail: Mail) -> None:
        """Raises TransientDeliveryError or PermanentDeliveryError unless `mail` is accepted."""
