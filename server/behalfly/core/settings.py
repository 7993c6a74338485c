"""Settings, read from the environment."""

from typing import Annotated, cast

from fastapi import Depends, Request
from pydantic import AfterValidator, Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class DatabaseSettings(BaseSettings):
    """The subset that migrations and operator commands need."""

    # A validation error would otherwise print secrets and URLs with passwords.
    model_config = SettingsConfigDict(hide_input_in_errors=True, env_ignore_empty=True)

    database_url: str = Field(pattern=r"^postgres(ql)?://", repr=False)


class PasswordSettings(DatabaseSettings):
    password_hash_rounds: int = Field(default=12, ge=4, le=31)


class Settings(PasswordSettings):
    """The settings of an API process."""

    database_pool_size: int = Field(default=20, ge=1)
    jwt_secret: SecretStr = Field(min_length=32)
    storage_url: str = Field(pattern=r"^(file|s3)://")
    public_url: Annotated[
        str, Field(pattern=r"^https?://"), AfterValidator(lambda url: url.rstrip("/"))
    ]
    max_messages_per_minute: int = Field(default=3000, ge=1)


async def get_settings(request: Request) -> Settings:
    return cast(Settings, request.app.state.settings)


AppSettings = Annotated[Settings, Depends(get_settings)]
