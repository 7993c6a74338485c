from enum import StrEnum
from functools import cached_property
from typing import Annotated
from uuid import UUID

from pydantic import Field

from behalfly.core.fields import constrain_text
from behalfly.core.schemas import PatchSchema, Schema, declare_omissible
from behalfly.preferences.normalization import CompanySet

Entry = Annotated[str, constrain_text(200, min_length=1)]
EntryList = Annotated[list[Entry], Field(max_length=50)]


class WorkArrangement(StrEnum):
    REMOTE = "remote"
    HYBRID = "hybrid"
    ON_SITE = "on_site"


class SearchPreferencesUpdate(PatchSchema):
    target_roles: EntryList = declare_omissible()
    locations: EntryList = declare_omissible()
    work_arrangements: Annotated[list[WorkArrangement], Field(max_length=3)] = declare_omissible()
    minimum_salary: Annotated[str, constrain_text(100)] = declare_omissible()
    excluded_companies: EntryList = declare_omissible()
    version: int | None = Field(
        default=None,
        exclude=True,
        description="The version that the edit is based on. Any other current version is a 409.",
    )


class SearchPreferencesDetail(Schema):
    client_id: UUID
    target_roles: list[str] = Field(default_factory=list)
    locations: list[str] = Field(default_factory=list)
    work_arrangements: list[WorkArrangement] = Field(default_factory=list)
    minimum_salary: str = ""
    excluded_companies: list[str] = Field(default_factory=list)
    version: int = 0
    requires_approval: bool = False

    def excludes_company(self, company: str) -> bool:
        return company in self._excluded_company_set

    @cached_property
    def _excluded_company_set(self) -> CompanySet:
        return CompanySet(self.excluded_companies)
