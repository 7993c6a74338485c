from collections.abc import AsyncIterator
from pathlib import Path
from typing import Protocol


class FileStorage(Protocol):
    """Every method raises StorageUnavailableError when the store fails or times out."""

    async def save_object(self, key: str, source_path: Path) -> None: ...

    async def open_object(self, key: str) -> AsyncIterator[bytes]:
        """Returns the object's chunks once the store has begun to answer."""

    async def delete_object(self, key: str) -> None:
        """Succeeds also when `key` does not exist."""
