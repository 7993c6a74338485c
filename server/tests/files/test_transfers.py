"""Upload and download behaviour that all file routes share, tested on the document routes."""

import asyncio
from email.message import EmailMessage
from urllib.parse import quote, urlsplit

import pytest
import time_machine

from behalfly.core.dates import get_now
from behalfly.files.uploads import MAX_FILE_BYTES, MAX_UPLOAD_BODY_BYTES, UPLOAD_RATE_LIMIT
from behalfly.gateways.errors import StorageUnavailableError
from behalfly.rate_limits.service import enforce_rate_limit

PDF_CONTENT = b"%PDF-1.7\n"
MULTIPART_HEADERS = {"Content-Type": "multipart/form-data; boundary=boundary"}


@pytest.fixture
def upload_file(writer_api, client):
    async def upload(content=PDF_CONTENT, name="resume.pdf"):
        return await writer_api.post(
            f"/clients/{client.id}/documents",
            data={"kind": "resume"},
            files={"file": (name, content, "application/pdf")},
        )

    return upload


@pytest.fixture
async def start_upload(base_url, client):
    """Send only the headers of an upload. The status is 100 once the server reads the body."""
    writers = []

    async def start(access_token, content_length):
        address = urlsplit(base_url)
        reader, writer = await asyncio.open_connection(address.hostname, address.port)
        writers.append(writer)
        writer.write(
            f"POST /clients/{client.id}/documents HTTP/1.1\r\n"
            f"Host: {address.netloc}\r\n"
            f"Authorization: Bearer {access_token}\r\n"
            "Content-Type: multipart/form-data; boundary=boundary\r\n"
            "Expect: 100-continue\r\n"
            f"Content-Length: {content_length}\r\n\r\n".encode()
        )
        status_line = await asyncio.wait_for(reader.readline(), 15)
        return int(status_line.split()[1])

    yield start
    for writer in writers:
        writer.close()


async def test_file_at_the_limit_downloads_unchanged(upload_file, client_api):
    content = PDF_CONTENT.ljust(MAX_FILE_BYTES, b"x")
    document = (await upload_file(content)).json()

    response = await client_api.get(f"/documents/{document['id']}/file")

    assert response.headers["content-type"] == "application/pdf"
    assert response.content == content


async def test_file_one_byte_over_the_limit_returns_413(upload_file):
    response = await upload_file(PDF_CONTENT.ljust(MAX_FILE_BYTES + 1, b"x"))

    assert (response.status_code, response.json()["code"]) == (413, "content_too_large")


async def test_oversized_body_is_refused_before_it_is_read(start_upload, sign_in, writer):
    access_token = (await sign_in(writer)).access_token

    assert await start_upload(access_token, content_length=2 * MAX_FILE_BYTES) == 413


async def test_chunked_body_over_the_limit_returns_413(writer_api, client):
    async def generate_body():
        yield b'--boundary\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n'
        yield bytes(MAX_UPLOAD_BODY_BYTES)

    response = await writer_api.post(
        f"/clients/{client.id}/documents", content=generate_body(), headers=MULTIPART_HEADERS
    )

    assert response.status_code == 413


async def test_malformed_body_does_not_block_the_next_upload(writer_api, client, upload_file):
    response = await writer_api.post(
        f"/clients/{client.id}/documents", content=b"no boundary", headers=MULTIPART_HEADERS
    )

    assert response.status_code == 422
    assert (await upload_file()).status_code == 201


async def test_stalled_upload_does_not_block_another(start_upload, sign_in, writer, upload_file):
    await start_upload((await sign_in(writer)).access_token, content_length=MAX_FILE_BYTES)

    assert (await upload_file()).status_code == 201


async def test_unauthenticated_body_is_refused_before_it_is_read(start_upload):
    assert await start_upload("invalid", content_length=MAX_FILE_BYTES) == 401


async def test_slow_uploads_hold_no_database_connection(
    start_upload, sign_in, writer, settings, client_api
):
    access_token = (await sign_in(writer)).access_token

    for _ in range(settings.database_pool_size):
        assert await start_upload(access_token, content_length=MAX_FILE_BYTES) == 100

    assert (await client_api.get("/me")).status_code == 200


async def test_type_is_taken_from_the_content(upload_file):
    response = await upload_file(b"<html></html>", name="resume.pdf")

    assert (response.status_code, response.json()["code"]) == (415, "unsupported_file_type")


async def test_request_without_a_file_returns_422(writer_api, client):
    response = await writer_api.post(f"/clients/{client.id}/documents", json={"kind": "resume"})

    assert response.status_code == 422
    assert response.json()["fields"][0]["field"] == "file"


@pytest.mark.parametrize("encode_name", [str, quote], ids=["browser", "react-native"])
@pytest.mark.parametrize("name", ['My "best" CV; 100%.pdf', "Résumé Zoë.pdf", "履歴書 резюме.pdf"])
async def test_file_downloads_under_its_name(upload_file, client_api, name, encode_name):
    document = (await upload_file(name=encode_name(name))).json()

    response = await client_api.get(f"/documents/{document['id']}/file")

    headers = EmailMessage()
    headers["Content-Disposition"] = response.headers["content-disposition"]
    assert headers.get_filename() == name


async def test_upload_over_the_rate_limit_returns_429(session_factory, writer, upload_file):
    with time_machine.travel(get_now(), tick=False):
        async with session_factory.begin() as session:
            for _ in range(UPLOAD_RATE_LIMIT.max_count - 1):
                await enforce_rate_limit(session, UPLOAD_RATE_LIMIT, str(writer.id))

        status_codes = [(await upload_file()).status_code for _ in range(2)]

    assert status_codes == [201, 429]


async def test_storage_outage_returns_503(upload_file, gateways, monkeypatch):
    async def fail_to_save(key, content):
        raise StorageUnavailableError

    monkeypatch.setattr(gateways.storage, "save_object", fail_to_save)

    assert (await upload_file()).status_code == 503
