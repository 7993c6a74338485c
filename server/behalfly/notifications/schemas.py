from pydantic import Field

from behalfly.core.schemas import Schema
from behalfly.gateways.push import ApnsEnvironment, DevicePlatform


class PushTokenRegistration(Schema):
    token: str = Field(max_length=1024, pattern=r"^[A-Za-z0-9_-][A-Za-z0-9_:.-]*$")
    platform: DevicePlatform
    environment: ApnsEnvironment = ApnsEnvironment.PRODUCTION
