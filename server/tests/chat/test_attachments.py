from urllib.parse import quote
from uuid import UUID

from behalfly.files.cleanup import delete_unused_files
from behalfly.files.models import StoredFile
from behalfly.files.uploads import MAX_FILE_BYTES
from tests.support.chat import PDF_UPLOAD, get_conversation, post_message, upload_attachment

PDF_CONTENT = PDF_UPLOAD["file"][1]


async def test_participant_downloads_the_attachment(client_api, recruiter_api, send_attachment):
    message = await send_attachment(recruiter_api)

    response = await client_api.get(f"/messages/{message['id']}/attachment")

    assert (response.headers["Content-Type"], response.content) == ("application/pdf", PDF_CONTENT)


async def test_attachment_keeps_a_name_with_quotes_accents_and_non_latin_letters(
    client_api, send_attachment
):
    name = 'Résumé "final" 履歴書.pdf'

    message = await send_attachment(client_api, {"file": (quote(name), PDF_CONTENT)})

    assert message["attachment"]["name"] == name


async def test_content_that_is_no_pdf_or_image_returns_415(client_api, conversation_id):
    files = {"file": ("page.pdf", b"<html></html>", "application/pdf")}

    assert (await upload_attachment(client_api, conversation_id, files)).status_code == 415


async def test_file_over_the_limit_returns_413(client_api, conversation_id):
    files = {"file": ("large.pdf", PDF_CONTENT.ljust(MAX_FILE_BYTES + 1))}

    assert (await upload_attachment(client_api, conversation_id, files)).status_code == 413


async def test_another_users_upload_cannot_be_attached(
    client_api, other_client_api, conversation_id
):
    upload = (await upload_attachment(client_api, conversation_id)).json()
    other_conversation = await get_conversation(other_client_api)

    response = await post_message(
        other_client_api, other_conversation["id"], attachmentRef=upload["attachmentRef"]
    )

    assert (response.status_code, response.json()["code"]) == (422, "upload_not_found")


async def test_attachment_of_a_deleted_message_returns_404(client_api, send_attachment):
    message = await send_attachment(client_api)

    await client_api.delete(f"/messages/{message['id']}")

    assert (await client_api.get(f"/messages/{message['id']}/attachment")).status_code == 404


async def test_cleanup_erases_the_file_of_a_deleted_message(
    client_api, send_attachment, session_factory, gateways
):
    message = await send_attachment(client_api)
    await client_api.delete(f"/messages/{message['id']}")

    await delete_unused_files(session_factory, gateways.storage)

    async with session_factory() as session:
        assert await session.get(StoredFile, UUID(message["attachmentRef"])) is None
