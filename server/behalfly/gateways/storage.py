from collections.abc import AsyncIterator
from typing import BinaryIO, Protocol


class FileStorage(Protocol):
    """Every method raises StorageUnavailableError when the store fails or times out."""

    async def save_object(self, key: str, content: BinaryIO) -> None: ...

    async def open_object(self, key: str) -> AsyncIterator[bytes]:
        """Returns the object's chunks once the store has begun to answer."""

    async def delete_object(self, key: str) -> None:
        """Succeeds also when `key` does not exist."""
