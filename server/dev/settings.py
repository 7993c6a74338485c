"""Settings for development and tests."""

import os
from pathlib import Path

from pydantic import SecretStr

from behalfly.core.settings import Settings

DATABASE_URL = os.environ.get("DATABASE_URL") or "postgresql://postgres@127.0.0.1:5432/behalfly_dev"
PUBLIC_URL = os.environ.get("PUBLIC_URL") or "http://127.0.0.1:8000"
DATA_DIRECTORY = Path(__file__).parents[1] / ".data"
STORAGE_URL = (DATA_DIRECTORY / "files").as_uri()

# The password of every seeded and generated account.
TEST_PASSWORD = "behalfly-dev"
# bcrypt's minimum, which takes about 1 ms.
PASSWORD_HASH_ROUNDS = 4


def create_dev_settings(
    database_url: str = DATABASE_URL, storage_url: str = STORAGE_URL, public_url: str = PUBLIC_URL
) -> Settings:
    return Settings(
        database_url=database_url,
        database_pool_size=10,
        jwt_secret=SecretStr("development-secret-that-protects-nothing"),
        password_hash_rounds=PASSWORD_HASH_ROUNDS,
        storage_url=storage_url,
        public_url=public_url,
    )
