from uuid import uuid4, uuid5

from sqlalchemy.ext.asyncio import AsyncSession

from behalfly.applications.imports import import_applications
from behalfly.applications.service import get_max_applied_date
from behalfly.core.errors import InvalidFieldError
from behalfly.spreadsheets.parser_process import parse_in_process
from behalfly.spreadsheets.parsing.rows import ParsedRow
from behalfly.spreadsheets.schemas import ImportOptions, ImportResult, ImportRow
from behalfly.users.models import User


async def import_file(
    session: AsyncSession, user: User, client: User, content: bytes, options: ImportOptions
) -> ImportResult:
    parsed = await parse_in_process(content, options, get_max_applied_date(client))
    if parsed.layout.missing_fields and not options.dry_run:
        raise InvalidFieldError(
            "columns",
            f"Required columns were not found: fields={', '.join(parsed.layout.missing_fields)}",
            code="import_missing_columns",
        )
    allowed_lines = set(options.allow_duplicate_lines or [])
    import_id = options.id or uuid4()
    is_new_by_row = await import_applications(
        session,
        user,
        client,
        [row.application for row in parsed.rows],
        dry_run=options.dry_run,
        # Repeats in an export are applications that the team saved with `allowDuplicate`.
        keep_repeats=parsed.is_own_export,
        allowed_duplicate_ids={
            index: uuid5(import_id, f"{client.id}/{parsed.layout.sheet_name}/{row.line}")
            for index, row in enumerate(parsed.rows)
            if row.line in allowed_lines
        },
    )
    result = ImportResult(layout=parsed.layout, added=[], existing=[], errors=parsed.errors)
    for row, is_new in zip(parsed.rows, is_new_by_row, strict=True):
        (result.added if is_new else result.existing).append(summarize_row(row))
    return result


def summarize_row(row: ParsedRow) -> ImportRow:
    return ImportRow(
        line=row.line,
        company=row.application.company,
        role_title=row.application.role_title,
        status=row.application.status,
        applied_at=row.application.applied_at,
        is_link_moved_to_notes=row.is_link_moved_to_notes,
        has_unreadable_link=row.has_unreadable_link,
    )
