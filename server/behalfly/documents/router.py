from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Request

from behalfly.auth.dependencies import CurrentUser, StaffUser
from behalfly.core.database import DatabaseSession
from behalfly.core.pagination import Page
from behalfly.documents import service
from behalfly.documents.schemas import (
    DocumentCreate,
    DocumentDetail,
    DocumentFilters,
    DocumentSummary,
)
from behalfly.files.content_types import PDF_OR_DOCX
from behalfly.files.dependencies import Storage
from behalfly.files.downloads import FileDownload, stream_file
from behalfly.files.service import store_file
from behalfly.files.uploads import MAX_UPLOAD_BODY_BYTES, build_upload_openapi, receive_upload
from behalfly.users.access import require_client_access

router = APIRouter(tags=["documents"])


@router.get("/clients/{client_id}/documents")
async def list_documents(
    client_id: UUID,
    filters: Annotated[DocumentFilters, Query()],
    session: DatabaseSession,
    user: CurrentUser,
) -> Page[DocumentSummary]:
    return await service.list_documents(session, user, client_id, filters)


@router.post(
    "/clients/{client_id}/documents",
    status_code=201,
    max_body_size=MAX_UPLOAD_BODY_BYTES,
    openapi_extra=build_upload_openapi(DocumentCreate),
)
async def create_document(
    client_id: UUID, request: Request, session: DatabaseSession, storage: Storage, user: StaffUser
) -> DocumentDetail:
    await require_client_access(session, user, client_id)
    async with receive_upload(request, session) as upload:
        fields = upload.parse_fields(DocumentCreate)
        file = await store_file(
            session,
            storage,
            upload.content,
            name=upload.name,
            accepted_types=PDF_OR_DOCX,
            client_id=client_id,
            uploader_id=user.id,
        )
    document = await service.create_document(session, user, client_id, fields, file)
    return DocumentDetail.model_validate(document)


@router.get("/documents/{document_id}")
async def get_document(
    document_id: UUID, session: DatabaseSession, user: CurrentUser
) -> DocumentDetail:
    return DocumentDetail.model_validate(await service.get_document(session, user, document_id))


@router.get("/documents/{document_id}/file", response_class=FileDownload)
async def download_document(
    document_id: UUID, session: DatabaseSession, storage: Storage, user: CurrentUser
) -> FileDownload:
    document = await service.get_document(session, user, document_id)
    return await stream_file(session, storage, document.file)
