from typing import Annotated

from pydantic import StringConstraints

from behalfly.core.fields import TimeZoneName
from behalfly.core.schemas import PatchSchema, declare_omissible

# An ISO 3166-1 country with an optional ISO 3166-2 subdivision, such as US or GB-SCT.
RegionCode = Annotated[str, StringConstraints(pattern=r"^[A-Z]{2}(-[A-Z0-9]{1,3})?$")]


class ProfileUpdate(PatchSchema):
    timezone: TimeZoneName = declare_omissible()
    region: RegionCode = declare_omissible()
