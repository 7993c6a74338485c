from datetime import datetime
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import Field

from behalfly.core.fields import constrain_text
from behalfly.core.pagination import PageParams
from behalfly.core.schemas import Schema
from behalfly.documents.models import DocumentKind
from behalfly.files.schemas import FileInfo
from behalfly.users.schemas import UserSummary

DocumentTitle = Annotated[str, constrain_text(120)]


class DocumentCreate(Schema):
    id: UUID = Field(default_factory=uuid4, description="A repeated id returns the stored version.")
    kind: DocumentKind
    title: DocumentTitle = Field(default="", description="Defaults to the name of the kind.")
    notes: Annotated[str, constrain_text(10_000)] = ""


class DocumentFilters(PageParams):
    kind: DocumentKind | None = None
    title: DocumentTitle | None = None
    latest: bool = Field(default=False, description="List only the latest version of each history.")


class DocumentSummary(Schema):
    id: UUID
    client_id: UUID
    kind: DocumentKind
    title: str
    version: int
    file_ref: UUID
    file: FileInfo
    created_by: UUID
    author: UserSummary
    created_at: datetime


class DocumentDetail(DocumentSummary):
    notes: str
