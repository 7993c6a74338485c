from uuid import uuid4


async def test_repeated_upload_returns_the_stored_version(upload_document):
    document_id = str(uuid4())
    first = await upload_document(id=document_id)

    second = await upload_document(id=document_id)

    assert (second.status_code, second.json()) == (201, first.json())


async def test_id_of_another_clients_document_returns_409(upload_document, admin_api, other_client):
    document = (await upload_document(api=admin_api, client=other_client)).json()

    assert (await upload_document(id=document["id"])).status_code == 409
