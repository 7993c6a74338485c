import struct
from datetime import timedelta
from io import BytesIO

import pytest
import time_machine
from PIL import Image
from sqlalchemy import delete

from behalfly.core.dates import get_now
from behalfly.core.errors import ContentTooLargeError, InvalidFieldError, UnsupportedMediaTypeError
from behalfly.files import inspection
from behalfly.files.cleanup import delete_unused_files
from behalfly.files.content_types import JPEG, PDF_OR_DOCX, PDF_OR_IMAGE
from behalfly.files.service import get_own_upload, release_file, store_file
from behalfly.gateways.errors import StorageUnavailableError
from behalfly.gateways.object_storage import ObjectStorage
from behalfly.users.models import User


@pytest.fixture
def storage(tmp_path):
    return ObjectStorage(tmp_path.as_uri())


@pytest.fixture
def store_content(session_factory, storage, client, recruiter):
    async def store(content=b"%PDF-1.7\n", name="offer.pdf", accepted_types=PDF_OR_IMAGE):
        async with session_factory() as session:
            return await store_file(
                session,
                storage,
                BytesIO(content),
                name=name,
                accepted_types=accepted_types,
                client_id=client.id,
                uploader_id=recruiter.id,
            )

    return store


@pytest.fixture
def count_objects_after_cleanup(session_factory, storage, tmp_path):
    async def count_objects(elapsed=timedelta(0)):
        with time_machine.travel(get_now() + elapsed):
            await delete_unused_files(session_factory, storage)
        return len(list(tmp_path.iterdir()))

    return count_objects


@pytest.fixture
def webp_content():
    content = BytesIO()
    Image.new("RGB", (64, 48)).save(content, "WEBP")
    return content.getvalue()


async def test_record_describes_the_converted_image(store_content, webp_content, tmp_path):
    stored_file = await store_content(webp_content, name="photo.webp")

    assert (stored_file.name, stored_file.content_type) == ("photo.jpg", JPEG)
    assert (stored_file.width, stored_file.height) == (64, 48)
    assert Image.open(tmp_path / stored_file.storage_key).format == "JPEG"
    assert stored_file.size_bytes == (tmp_path / stored_file.storage_key).stat().st_size


@pytest.mark.parametrize("side_length", [9_000, 11_000, 20_000])
async def test_image_over_the_pixel_limit_is_refused_without_log_output(
    store_content, capfd, side_length
):
    gif = BytesIO()
    Image.new("P", (1, 1)).save(gif, "GIF")
    # The canvas size follows the 6-byte signature.
    gif.getbuffer()[6:10] = struct.pack("<HH", side_length, side_length)

    with pytest.raises(ContentTooLargeError) as raised:
        await store_content(gif.getvalue())

    assert raised.value.code == "image_too_large"
    assert capfd.readouterr().err == ""


async def test_file_on_which_the_decoder_times_out_is_refused(
    store_content, webp_content, monkeypatch
):
    monkeypatch.setattr(inspection, "DECODER_TIMEOUT_SECONDS", 0)

    with pytest.raises(UnsupportedMediaTypeError):
        await store_content(webp_content)


async def test_image_is_refused_as_a_document(store_content, webp_content):
    with pytest.raises(UnsupportedMediaTypeError):
        await store_content(webp_content, accepted_types=PDF_OR_DOCX)


@pytest.mark.parametrize("mismatched_field", ["uploader_id", "client_id"])
async def test_upload_of_another_user_or_client_cannot_be_referenced(
    session_factory, store_content, client, recruiter, other_client, mismatched_field
):
    stored_file = await store_content()
    owner = {"uploader_id": recruiter.id, "client_id": client.id, mismatched_field: other_client.id}

    async with session_factory() as session:
        with pytest.raises(InvalidFieldError):
            await get_own_upload(session, stored_file.id, **owner)


async def test_unused_upload_is_deleted_after_24_hours(store_content, count_objects_after_cleanup):
    await store_content()

    assert await count_objects_after_cleanup(timedelta(hours=23)) == 1
    assert await count_objects_after_cleanup(timedelta(hours=25)) == 0


async def test_released_file_is_deleted_at_once(
    session_factory, store_content, count_objects_after_cleanup
):
    stored_file = await store_content()
    async with session_factory.begin() as session:
        await release_file(session, stored_file.id)

    assert await count_objects_after_cleanup() == 0


async def test_files_of_a_deleted_client_are_deleted_at_once(
    session_factory, client, store_content, count_objects_after_cleanup
):
    await store_content()
    async with session_factory.begin() as session:
        await session.execute(delete(User).where(User.id == client.id))

    assert await count_objects_after_cleanup() == 0


async def test_failed_deletion_is_repeated_by_the_next_run(
    storage, store_content, count_objects_after_cleanup, monkeypatch
):
    async def fail_to_delete(key):
        raise StorageUnavailableError

    await store_content()
    with monkeypatch.context() as patch:
        patch.setattr(storage, "delete_object", fail_to_delete)
        with pytest.raises(StorageUnavailableError):
            await count_objects_after_cleanup(timedelta(hours=25))

    assert await count_objects_after_cleanup(timedelta(hours=25)) == 0


async def test_referenced_file_is_kept(session_factory, gateways, writer_api, client):
    response = await writer_api.post(
        f"/clients/{client.id}/documents", data={"kind": "resume"}, files={"file": b"%PDF-1.7\n"}
    )

    with time_machine.travel(get_now() + timedelta(days=2)):
        await delete_unused_files(session_factory, gateways.storage)

    download = await writer_api.get(f"/documents/{response.json()['id']}/file")
    assert download.content == b"%PDF-1.7\n"
