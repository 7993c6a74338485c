import pytest

PDF_CONTENT = b"%PDF-1.7\nresume\n%%EOF"


@pytest.fixture
def upload_document(writer_api, client):
    """Upload a document through the API and return the response."""

    async def upload(
        api=writer_api, client=client, name="resume.pdf", content=PDF_CONTENT, **fields
    ):
        return await api.post(
            f"/clients/{client.id}/documents",
            files={"file": (name, content)},
            data={"kind": "resume", **fields},
        )

    return upload
