import asyncio
from uuid import UUID

from fastapi import APIRouter, Request, Response

from behalfly.auth.dependencies import CurrentUser, StaffUser
from behalfly.core.database import DatabaseSession
from behalfly.files.uploads import MAX_FORM_OVERHEAD_BYTES, build_upload_openapi, receive_upload
from behalfly.spreadsheets.export import export_applications
from behalfly.spreadsheets.imports import import_file
from behalfly.spreadsheets.limits import MAX_FILE_BYTES
from behalfly.spreadsheets.schemas import ImportOptions, ImportResult
from behalfly.users.access import require_client_access

router = APIRouter(tags=["spreadsheets"])


class CsvResponse(Response):
    media_type = "text/csv"


@router.post(
    "/clients/{client_id}/application-imports",
    status_code=201,
    responses={200: {"model": ImportResult, "description": "The result of a dry run"}},
    max_body_size=MAX_FILE_BYTES + MAX_FORM_OVERHEAD_BYTES,
    openapi_extra=build_upload_openapi(ImportOptions),
)
async def create_application_import(
    client_id: UUID, request: Request, response: Response, session: DatabaseSession, user: StaffUser
) -> ImportResult:
    client = await require_client_access(session, user, client_id)
    async with receive_upload(request, session, max_bytes=MAX_FILE_BYTES) as upload:
        options = upload.parse_fields(ImportOptions)
        content = await asyncio.to_thread(upload.content.read)
    if options.dry_run:
        response.status_code = 200
    return await import_file(session, user, client, content, options)


@router.get("/clients/{client_id}/applications.csv", response_class=CsvResponse)
async def download_applications_csv(
    client_id: UUID, session: DatabaseSession, user: CurrentUser
) -> CsvResponse:
    client = await require_client_access(session, user, client_id)
    return CsvResponse(
        await export_applications(session, client),
        headers={"Content-Disposition": 'attachment; filename="applications.csv"'},
    )
