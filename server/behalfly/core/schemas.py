"""Base classes of request and response bodies."""

from typing import Any

from pydantic import BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel


class Schema(BaseModel):
    """A body whose JSON field names are camelCase."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        hide_input_in_errors=True,
        json_schema_serialization_defaults_required=True,
    )


class PatchSchema(Schema):
    def get_changes(self) -> dict[str, Any]:
        """Return the fields that the request contained, by attribute name."""
        return self.model_dump(exclude_unset=True, by_alias=False)


def declare_omissible() -> Any:
    """Declare a `PatchSchema` field that may be absent but not null."""
    return Field(default_factory=lambda: None)
