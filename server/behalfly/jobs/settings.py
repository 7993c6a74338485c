from pydantic import Field
from pydantic_settings import SettingsConfigDict

from behalfly.core.settings import DatabaseSettings
from behalfly.gateways.apns import ApnsSettings
from behalfly.gateways.fcm import FcmSettings


class WorkerSettings(DatabaseSettings):
    # With this, APNS_KEY_FILE sets `apns.key_file`, and an incomplete group fails validation.
    model_config = SettingsConfigDict(env_nested_delimiter="_", env_nested_max_split=1)

    broker_url: str = Field(pattern=r"^rediss?://", repr=False)
    smtp_url: str = Field(repr=False)
    mail_from: str
    storage_url: str
    apns: ApnsSettings | None = None
    fcm: FcmSettings | None = None
