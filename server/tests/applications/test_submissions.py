import pytest
from sqlalchemy import delete

from behalfly.users.models import User

PDF_CONTENT = b"%PDF-1.7 confirmation"


@pytest.fixture
def create_document(upload_document, admin_api, client):
    async def create(kind, owner=client):
        return (await upload_document(admin_api, owner, kind=kind)).json()["id"]

    return create


@pytest.fixture
def upload_confirmation(recruiter_api, client):
    async def upload(api=recruiter_api, owner=client):
        response = await api.post(
            f"/clients/{owner.id}/application-confirmations",
            files={"file": ("receipt.pdf", PDF_CONTENT)},
        )
        return response.json()["id"]

    return upload


async def test_sending_records_the_sender_and_the_time(create_application, writer_api, writer):
    application = await create_application()

    response = await writer_api.post(
        f"/applications/{application['id']}/status-changes", json={"to": "applied"}
    )

    sent = response.json()
    assert sent["submission"]["sentBy"]["id"] == str(writer.id)
    assert sent["submission"]["sentAt"] == sent["statusChanges"][-1]["at"]


async def test_resume_defaults_to_the_latest_version_at_sending(
    create_document, create_application, change_status, get_application
):
    await create_document("resume")
    application = await create_application()
    await create_document("resume")

    await change_status(application, "applied")
    await create_document("resume")

    assert (await get_application(application))["submission"]["resume"]["version"] == 2


async def test_chosen_versions_are_recorded(create_document, create_application):
    resume_id = await create_document("resume")
    cover_letter_id = await create_document("cover_letter")
    await create_document("resume")

    application = await create_application(
        status="applied", resumeId=resume_id, coverLetterId=cover_letter_id
    )

    assert application["submission"]["resume"]["id"] == resume_id
    assert application["submission"]["coverLetter"]["id"] == cover_letter_id


async def test_another_clients_resume_is_refused(create_document, post_application, other_client):
    response = await post_application(resumeId=await create_document("resume", other_client))

    assert (response.status_code, response.json()["fields"][0]["field"]) == (422, "resumeId")


async def test_resume_is_refused_as_a_cover_letter(create_document, post_application):
    response = await post_application(coverLetterId=await create_document("resume"))

    assert (response.status_code, response.json()["fields"][0]["field"]) == (422, "coverLetterId")


async def test_client_downloads_the_confirmation(
    upload_confirmation, create_application, patch_application, client_api
):
    application = await create_application(status="applied")
    await patch_application(application, confirmationId=await upload_confirmation())

    response = await client_api.get(f"/applications/{application['id']}/confirmation")

    assert response.content == PDF_CONTENT


async def test_another_clients_confirmation_is_refused(
    upload_confirmation, post_application, admin_api, other_client
):
    file_id = await upload_confirmation(admin_api, other_client)

    response = await post_application(confirmationId=file_id)

    assert (response.status_code, response.json()["fields"][0]["field"]) == (422, "confirmationId")


async def test_deleting_the_client_deletes_an_application_that_references_documents(
    create_document, create_application, session_factory, admin_api, client
):
    application = await create_application(resumeId=await create_document("resume"))

    async with session_factory.begin() as session:
        await session.execute(delete(User).where(User.id == client.id))

    assert (await admin_api.get(f"/applications/{application['id']}")).status_code == 404


async def test_backdated_application_does_not_claim_a_later_resume(
    create_document, create_application
):
    await create_document("resume")

    application = await create_application(status="applied", appliedAt="2026-03-02")

    assert application["submission"]["resume"] is None


async def test_edit_after_sending_is_recorded_with_the_previous_values(
    create_document, create_application, patch_application
):
    await create_document("resume")
    application = await create_application(company="Fernway", status="applied")

    response = await patch_application(
        application, company="Other Corp", resumeId=await create_document("resume"), notes="Call"
    )

    assert {entry["field"]: entry["previousValue"] for entry in response.json()["corrections"]} == {
        "company": "Fernway",
        "resume_id": "Resume, version 1",
    }


async def test_edit_before_sending_is_not_a_correction(create_application, patch_application):
    response = await patch_application(await create_application(), company="Other Corp")

    assert response.json()["corrections"] == []


async def test_revert_keeps_a_corrected_resume_and_date(
    create_document, create_application, change_status, patch_application, post_revert
):
    resume_id = await create_document("resume")
    await create_document("resume")
    application = await change_status(await create_application(), "applied")
    await patch_application(application, resumeId=resume_id, appliedAt="2026-03-02")

    reverted = (await post_revert(application)).json()

    assert (reverted["submission"]["resume"]["id"], reverted["appliedAt"]) == (
        resume_id,
        "2026-03-02",
    )
