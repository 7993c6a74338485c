from io import BytesIO

import pytest
from PIL import Image

from behalfly.files.uploads import MAX_FILE_BYTES


@pytest.fixture
async def client(sign_in_pair):
    client, _ = await sign_in_pair()
    return client


async def upload_attachment(client, content):
    path = f"{client.conversation_path}/attachments"
    return await client.send_request("POST", path, files={"file": content})


async def test_largest_file_passes_through_the_proxy_and_the_bucket(client):
    content = b"%PDF-1.7\n".ljust(MAX_FILE_BYTES, b"x")

    upload = (await upload_attachment(client, content)).json()
    message = await client.send_message(attachmentRef=upload["attachmentRef"])

    download = await client.send_request("GET", f"/messages/{message['id']}/attachment")
    assert download.content == content


async def test_download_returns_503_while_the_file_store_hangs(deployment, client):
    upload = (await upload_attachment(client, b"%PDF-1.7\n")).json()
    message = await client.send_message(attachmentRef=upload["attachmentRef"])

    with deployment.file_store.suspend():
        response = await client.http.get(f"/messages/{message['id']}/attachment")

    assert response.status_code == 503


async def test_installed_wheel_converts_an_image(client):
    content = BytesIO()
    Image.new("RGB", (64, 48)).save(content, "WEBP")

    response = await upload_attachment(client, content.getvalue())

    assert response.json()["contentType"] == "image/jpeg"


async def test_proxy_refuses_an_oversized_body_with_the_error_code_of_the_api(client):
    response = await upload_attachment(client, bytes(2 * MAX_FILE_BYTES))

    assert (response.status_code, response.json()["code"]) == (413, "content_too_large")
