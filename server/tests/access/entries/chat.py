from uuid import uuid4

from tests.access.rules import SIGNED_IN, Route
from tests.support.chat import PDF_UPLOAD, get_conversation, post_message, upload_attachment


async def find_conversation(context):
    return {"conversation_id": (await get_conversation(context.client_api))["id"]}


async def create_message(context):
    api = context.recruiter_api
    conversation_id = (await get_conversation(api))["id"]
    attachment_ref = (await upload_attachment(api, conversation_id)).json()["attachmentRef"]
    response = await post_message(api, conversation_id, attachmentRef=attachment_ref)
    return {"message_id": response.json()["id"]}


async def create_send_request(context):
    return {"json": {"id": str(uuid4()), "text": "Hello"}}


ROUTES = [
    Route("GET /conversations", open_to=SIGNED_IN),
    Route("GET /conversations/{conversation_id}", find_conversation),
    Route("GET /conversations/{conversation_id}/messages", find_conversation),
    Route("POST /conversations/{conversation_id}/messages", find_conversation, create_send_request),
    Route(
        "GET /conversations/{conversation_id}/message-changes",
        find_conversation,
        {"params": {"afterRevision": 0}},
    ),
    Route("PUT /conversations/{conversation_id}/read-mark", find_conversation),
    Route(
        "POST /conversations/{conversation_id}/attachments",
        find_conversation,
        {"files": PDF_UPLOAD},
    ),
    Route("PATCH /messages/{message_id}", create_message, {"json": {"text": "Edited"}}),
    Route("DELETE /messages/{message_id}", create_message),
    Route("GET /messages/{message_id}/attachment", create_message),
]
