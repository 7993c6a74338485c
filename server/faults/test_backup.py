import asyncio

import psycopg
import pytest
from obstore.store import S3Store

from faults.deployment import BUCKET_PATH
from faults.invariants import assert_recovered
from faults.services import SERVER_DIRECTORY
from tests.support.records import read_all_records

BACKUP_SCRIPT = SERVER_DIRECTORY / "deploy" / "backup.sh"
RESTORE_SCRIPT = SERVER_DIRECTORY / "deploy" / "restore.sh"
EXCLUDED_RECORDS = {"realtime_checkpoints": [], "realtime_event_log": []}


@pytest.fixture
def bucket(deployment):
    return S3Store.from_url(
        deployment.environment["STORAGE_URL"], client_options={"allow_http": True}
    )


def read_all_objects(bucket):
    keys = [entry["path"] for entry in bucket.list().collect()]
    return {key: bytes(bucket.get(key).bytes()) for key in keys}


async def test_restore_gives_back_every_record_and_file(deployment, workload, bucket, tmp_path):
    backup_directory = tmp_path / "backup"
    await workload.wait_for_writes()
    await asyncio.gather(*(process.stop() for process in deployment.application_processes))
    records, objects = read_all_records(deployment.database_url), read_all_objects(bucket)

    await deployment.run_command(BACKUP_SCRIPT, BUCKET_PATH, backup_directory)
    await deployment.recreate_database()
    bucket.delete(list(objects))
    assert read_all_objects(bucket) == {}
    await deployment.run_command(RESTORE_SCRIPT, backup_directory, BUCKET_PATH)

    assert read_all_records(deployment.database_url) == records | EXCLUDED_RECORDS
    assert read_all_objects(bucket) == objects
    await asyncio.gather(*(process.start() for process in deployment.application_processes))
    await assert_recovered(deployment, workload)


async def test_restore_refuses_a_store_with_a_file_that_the_backup_lacks(
    deployment, workload, tmp_path
):
    backup_directory = tmp_path / "backup"
    await deployment.run_command(BACKUP_SCRIPT, BUCKET_PATH, backup_directory)
    await workload.wait_for_writes()

    with pytest.raises(RuntimeError, match="FILES must hold no file that the backup lacks"):
        await deployment.run_command(RESTORE_SCRIPT, backup_directory, BUCKET_PATH)


async def test_backup_of_a_live_system_has_earlier_messages_and_every_referenced_file(
    deployment, workload, tmp_path
):
    backup_directory, files_directory = tmp_path / "backup", tmp_path / "files"
    restored_url = f"{deployment.database_url}_restored"
    await workload.wait_for_writes()
    earlier_ids = {each for ids in workload.sent_message_ids.values() for each in ids}

    await deployment.run_command(BACKUP_SCRIPT, BUCKET_PATH, backup_directory)
    await assert_recovered(deployment, workload)
    await deployment.run_command(
        "createdb", f"--maintenance-db={deployment.database_url}", "behalfly_restored"
    )
    await deployment.run_command(
        "env", f"DATABASE_URL={restored_url}", RESTORE_SCRIPT, backup_directory, files_directory
    )

    with psycopg.connect(restored_url) as connection:
        file_ids = dict(
            connection.execute("SELECT id::text, attachment_id::text FROM messages").fetchall()
        )
    assert file_ids.keys() >= earlier_ids
    for message_id in file_ids.keys() & workload.attachment_contents.keys():
        restored_content = (files_directory / file_ids[message_id]).read_bytes()
        assert restored_content == workload.attachment_contents[message_id]
