import asyncio
from io import BytesIO
from zipfile import ZipFile

import pytest

from tests.support.documents import PDF_CONTENT


async def test_upload_returns_first_version_with_author_and_notes(upload_document, writer):
    response = await upload_document(notes="**Draft**")

    document = response.json()
    assert response.status_code == 201
    assert (document["title"], document["version"], document["notes"]) == ("Resume", 1, "**Draft**")
    assert document["author"]["name"] == writer.name


async def test_same_title_in_another_case_adds_a_version(upload_document):
    await upload_document(title="Design roles")

    document = (await upload_document(title=" design ROLES ")).json()

    assert (document["title"], document["version"]) == ("Design roles", 2)


@pytest.mark.parametrize("fields", [{"title": "Lumen"}, {"kind": "resume"}])
async def test_another_title_or_kind_starts_a_history(upload_document, fields):
    first_fields = {"kind": "cover_letter", "title": "Northwind"}
    await upload_document(**first_fields)

    assert (await upload_document(**first_fields | fields)).json()["version"] == 1


async def test_versions_count_per_client(upload_document, admin_api, other_client):
    await upload_document()

    assert (await upload_document(api=admin_api, client=other_client)).json()["version"] == 1


async def test_simultaneous_uploads_get_distinct_versions(upload_document):
    responses = await asyncio.gather(*(upload_document() for _ in range(4)))

    assert sorted(response.json()["version"] for response in responses) == [1, 2, 3, 4]


async def test_docx_is_accepted(upload_document):
    content = BytesIO()
    with ZipFile(content, "w") as archive:
        archive.writestr("word/document.xml", "<document/>")

    response = await upload_document(name="resume.docx", content=content.getvalue())

    assert response.json()["file"]["contentType"].endswith("wordprocessingml.document")


async def test_other_content_with_a_pdf_name_returns_415(upload_document):
    response = await upload_document(content=b"<html></html>")

    assert response.status_code == 415


async def test_file_over_10_mb_returns_413(upload_document):
    response = await upload_document(content=PDF_CONTENT.ljust(10 * 1024 * 1024 + 1))

    assert response.status_code == 413


@pytest.mark.parametrize(
    ("field", "value"),
    [("kind", "memo"), ("title", "x" * 121), ("title", "a\x00b"), ("notes", "x" * 10_001)],
    ids=["unknown kind", "long title", "NUL in title", "long notes"],
)
async def test_invalid_field_returns_422_with_its_name(upload_document, field, value):
    response = await upload_document(**{field: value})

    assert response.status_code == 422
    assert response.json()["fields"][0]["field"] == field


async def test_upload_reaches_the_client_socket(upload_document, client, open_socket):
    socket = await open_socket(client)

    document = (await upload_document()).json()

    assert (await socket.receive_event("document.created"))["documentId"] == document["id"]


async def test_upload_queues_a_push_for_the_client(upload_document, client, get_queued_pushes):
    document = (await upload_document()).json()

    [push] = await get_queued_pushes(client)
    assert push.data == {"type": "document", "documentId": document["id"]}
