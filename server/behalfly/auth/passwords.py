"""Password hashing, off the event loop."""

import asyncio
import os
from concurrent.futures import ThreadPoolExecutor
from functools import cache

from passlib.context import CryptContext

# Half of the cores at most, so that a burst of sign-ins leaves CPU time for other requests.
HASH_EXECUTOR = ThreadPoolExecutor(
    max_workers=2 if (os.cpu_count() or 1) >= 4 else 1, thread_name_prefix="password-hash"
)


@cache
def get_crypt_context(rounds: int) -> CryptContext:
    return CryptContext(schemes=["bcrypt_sha256"], bcrypt_sha256__default_rounds=rounds)


async def hash_password(password: str, rounds: int) -> str:
    return await asyncio.wrap_future(HASH_EXECUTOR.submit(get_crypt_context(rounds).hash, password))


async def verify_password(password: str, password_hash: str | None, rounds: int) -> bool:
    """Return whether `password` matches. A None `password_hash` fails in the same time."""
    return await asyncio.wrap_future(
        HASH_EXECUTOR.submit(get_crypt_context(rounds).verify, password, password_hash)
    )
