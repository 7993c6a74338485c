from tests.access.rules import OTHER_CLIENT, Route

APPLICATION_FIELDS = {"company": "Fernway", "roleTitle": "Designer"}
CONFIRMATION_UPLOAD = {"files": {"file": ("receipt.pdf", b"%PDF-1.7")}}


async def create_application(context, **fields):
    response = await context.recruiter_api.post(
        f"/clients/{context.client.id}/applications", json=APPLICATION_FIELDS | fields
    )
    return {"application_id": response.json()["id"]}


async def create_proposal(context):
    return await create_application(context, requestApproval=True)


async def create_status_change(context):
    parameters = await create_application(context)
    response = await context.recruiter_api.post(
        f"/applications/{parameters['application_id']}/status-changes", json={"to": "applied"}
    )
    return parameters | {"change_id": response.json()["revertibleChangeId"]}


async def create_confirmed_application(context):
    response = await context.recruiter_api.post(
        f"/clients/{context.client.id}/application-confirmations", **CONFIRMATION_UPLOAD
    )
    return await create_application(context, confirmationId=response.json()["id"])


ROUTES = [
    Route("GET /clients/{client_id}/applications"),
    Route(
        "POST /clients/{client_id}/applications",
        request={"json": APPLICATION_FIELDS},
        is_staff_only=True,
    ),
    Route("GET /clients/{client_id}/application-counts"),
    Route("GET /clients/{client_id}/application-check", is_staff_only=True),
    Route(
        "POST /clients/{client_id}/application-confirmations",
        request=CONFIRMATION_UPLOAD,
        is_staff_only=True,
    ),
    Route("GET /applications/{application_id}", setup=create_application),
    Route(
        "PATCH /applications/{application_id}",
        setup=create_application,
        request={"json": {"notes": "Referral"}},
        is_staff_only=True,
    ),
    Route("GET /applications/{application_id}/confirmation", setup=create_confirmed_application),
    Route(
        "POST /applications/{application_id}/status-changes",
        setup=create_application,
        request={"json": {"to": "applied"}},
        is_staff_only=True,
    ),
    Route(
        "POST /applications/{application_id}/status-changes/{change_id}/revert",
        setup=create_status_change,
        is_staff_only=True,
    ),
    Route(
        "PUT /applications/{application_id}/approval-request",
        setup=create_application,
        is_staff_only=True,
    ),
    Route(
        "PUT /applications/{application_id}/approval",
        setup=create_proposal,
        request={"json": {"decision": "approved"}},
        allowed="client",
    ),
    Route(
        "PUT /me/approval-requirement",
        request={"json": {"requiresApproval": False}},
        open_to=OTHER_CLIENT,
        allowed="client",
    ),
    Route("GET /clients/{client_id}/preferences"),
    Route("PATCH /clients/{client_id}/preferences", request={"json": {"locations": ["Leeds"]}}),
]
