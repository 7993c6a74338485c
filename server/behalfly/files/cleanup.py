"""Deletes the files that no record uses."""

from uuid import UUID

from sqlalchemy import Select, delete, exists, select

from behalfly.core.database import SessionFactory
from behalfly.core.dates import get_now
from behalfly.core.discovery import import_domain_modules
from behalfly.core.models import Base
from behalfly.files.models import StoredFile
from behalfly.gateways.storage import FileStorage


async def delete_unused_files(session_factory: SessionFactory, storage: FileStorage) -> None:
    import_domain_modules("models")
    async with session_factory() as session:
        file_ids = (await session.scalars(_select_unused_file_ids())).all()
    for file_id in file_ids:
        locked_id = (
            _select_unused_file_ids()
            .where(StoredFile.id == file_id)
            .with_for_update(skip_locked=True)
        )
        async with session_factory.begin() as session:
            # The row goes first, so that foreign keys protect the object of a file that is in use.
            # It is committed last, so that a failure of the store leaves it for the next run.
            stored_file = await session.scalar(
                delete(StoredFile).where(StoredFile.id.in_(locked_id)).returning(StoredFile)
            )
            if stored_file is not None:
                await storage.delete_object(stored_file.storage_key)


def _select_unused_file_ids() -> Select[UUID]:
    referencing_columns = [
        foreign_key.parent
        for table in Base.metadata.tables.values()
        for foreign_key in table.foreign_keys
        if foreign_key.column.table is StoredFile.__table__
    ]
    return select(StoredFile.id).where(
        (StoredFile.retained_until <= get_now()) | StoredFile.client_id.is_(None),
        *(~exists().where(column == StoredFile.id) for column in referencing_columns),
    )
