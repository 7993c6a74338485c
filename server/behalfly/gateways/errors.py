"""Gateway errors. Their messages are logged, so they hold no token, address or message text."""

from datetime import timedelta


class TransientDeliveryError(Exception):
    """The mail or push was not accepted, and a later attempt may succeed."""

    def __init__(self, message: str, retry_after: timedelta = timedelta(0)) -> None:
        super().__init__(message)
        self.retry_after = retry_after


class PermanentDeliveryError(Exception):
    """The mail or push was rejected, and every later attempt would be rejected too."""


class UnregisteredTokenError(PermanentDeliveryError):
    """The push service no longer knows the device token."""


class StorageUnavailableError(Exception):
    """The file store failed or did not respond in time."""
