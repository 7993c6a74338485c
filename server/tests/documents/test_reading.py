from urllib.parse import quote, unquote
from uuid import uuid4

import pytest

from tests.support.documents import PDF_CONTENT


@pytest.fixture
async def list_documents(upload_document, client_api, client):
    await upload_document()
    await upload_document(kind="cover_letter", title="Northwind")
    await upload_document(kind="cover_letter", title="Lumen")
    await upload_document()

    async def get_page(**params):
        return (await client_api.get(f"/clients/{client.id}/documents", params=params)).json()

    return get_page


def get_version_names(page):
    return [f"{item['title']} {item['version']}" for item in page["items"]]


@pytest.mark.parametrize(
    ("params", "expected_names"),
    [
        ({}, ["Resume 2", "Lumen 1", "Northwind 1", "Resume 1"]),
        ({"latest": True}, ["Resume 2", "Lumen 1", "Northwind 1"]),
        ({"kind": "resume"}, ["Resume 2", "Resume 1"]),
        ({"kind": "cover_letter", "title": "Lumen"}, ["Lumen 1"]),
    ],
)
async def test_list_is_filtered_and_newest_first(list_documents, params, expected_names):
    assert get_version_names(await list_documents(**params)) == expected_names


async def test_cursor_continues_the_list(list_documents):
    first_page = await list_documents(limit=3)

    assert get_version_names(await list_documents(cursor=first_page["nextCursor"])) == ["Resume 1"]


async def test_earlier_version_downloads_its_own_content(upload_document, client_api):
    first_version = (await upload_document()).json()
    await upload_document(content=PDF_CONTENT + b" revised")

    response = await client_api.get(f"/documents/{first_version['id']}/file")

    assert response.content == PDF_CONTENT


async def test_file_downloads_under_its_name(upload_document, client_api):
    name = 'Résumé "final" 简历.pdf'
    document = (await upload_document(name=quote(name))).json()

    response = await client_api.get(f"/documents/{document['id']}/file")

    assert unquote(response.headers["Content-Disposition"]).endswith(f"UTF-8''{name}")


async def test_unknown_document_returns_404(client_api):
    assert (await client_api.get(f"/documents/{uuid4()}")).status_code == 404
