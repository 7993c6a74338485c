import asyncio

import pytest
from obstore.store import S3Store

from faults.deployment import BUCKET_PATH
from faults.invariants import assert_recovered
from faults.services import SERVER_DIRECTORY


@pytest.fixture
def bucket(deployment):
    return S3Store.from_url(
        deployment.environment["STORAGE_URL"], client_options={"allow_http": True}
    )


async def read_all_records(deployment):
    tables = await deployment.fetch_rows(
        "SELECT tablename FROM pg_tables WHERE schemaname = 'public'"
    )
    return {
        table: await deployment.fetch_rows(f"SELECT entry::text FROM {table} AS entry ORDER BY 1")
        for (table,) in tables
    }


def read_all_objects(bucket):
    keys = [entry["path"] for entry in bucket.list().collect()]
    return {key: bytes(bucket.get(key).bytes()) for key in keys}


async def test_restore_gives_back_every_record_and_file(deployment, workload, bucket, tmp_path):
    backup_directory = tmp_path / "backup"
    await workload.wait_for_writes()
    await asyncio.gather(*(process.stop() for process in deployment.application_processes))
    records, objects = await read_all_records(deployment), read_all_objects(bucket)

    await deployment.run_command(
        SERVER_DIRECTORY / "deploy/backup.sh", BUCKET_PATH, backup_directory
    )
    await deployment.recreate_database()
    bucket.delete(list(objects))
    assert read_all_objects(bucket) == {}
    await deployment.run_command(
        SERVER_DIRECTORY / "deploy/restore.sh", backup_directory, BUCKET_PATH
    )

    assert await read_all_records(deployment) == records
    assert read_all_objects(bucket) == objects
    await asyncio.gather(*(process.start() for process in deployment.application_processes))
    await assert_recovered(deployment, workload)
