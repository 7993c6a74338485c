from tests.access.rules import Route

UPLOAD = {"files": {"file": ("resume.pdf", b"%PDF-1.7")}, "data": {"kind": "resume"}}


async def create_document(context):
    response = await context.recruiter_api.post(f"/clients/{context.client.id}/documents", **UPLOAD)
    return {"document_id": response.json()["id"]}


ROUTES = [
    Route("GET /clients/{client_id}/documents"),
    Route("POST /clients/{client_id}/documents", request=UPLOAD, is_staff_only=True),
    Route("GET /documents/{document_id}", create_document),
    Route("GET /documents/{document_id}/file", create_document),
]
