import asyncio
import re
from dataclasses import replace
from uuid import uuid4

import pytest
from sqlalchemy import select

from behalfly.password_reset import service
from behalfly.password_reset.models import ResetCode

NEW_PASSWORD = "a new password"


def get_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06}"


@pytest.fixture
def post_forgot(proxied_api):
    async def post(email):
        return await proxied_api.post("/auth/forgot", json={"email": email})

    return post


@pytest.fixture
def request_code(client, post_forgot, deliver_mail):
    async def request():
        await post_forgot(client.email)
        [mail] = await deliver_mail()
        assert mail.to == client.email
        return re.search(r"\d{6}", mail.text).group()

    return request


@pytest.fixture
def post_reset(client, proxied_api):
    async def post(code, password=NEW_PASSWORD, email=client.email):
        body = {"email": email, "code": code, "password": password}
        return await proxied_api.post("/auth/reset", json=body)

    return post


async def test_reset_replaces_the_password(client, request_code, post_reset, log_in):
    await post_reset(await request_code())

    assert (await log_in(client.email)).status_code == 401
    assert (await log_in(client.email, NEW_PASSWORD)).status_code == 200


async def test_reset_revokes_every_session(
    client, client_api, open_socket, request_code, post_reset
):
    socket = await open_socket(client)

    await post_reset(await request_code())

    assert (await client_api.get("/me")).status_code == 401
    assert await socket.receive_close_code() == 4401


async def test_reset_ends_a_lockout(client, request_code, post_reset, log_in, fail_logins):
    await fail_logins(client.email, 5)

    await post_reset(await request_code())

    assert (await log_in(client.email, NEW_PASSWORD)).status_code == 200


async def test_code_is_single_use(request_code, post_reset):
    code = await request_code()

    responses = await asyncio.gather(*(post_reset(code) for _ in range(3)))

    assert sorted(response.status_code for response in responses) == [204, 422, 422]


@pytest.mark.parametrize(("minutes", "expected_status"), [(14, 204), (15, 422)])
async def test_code_lasts_15_minutes(
    request_code, post_reset, advance_clock, minutes, expected_status
):
    code = await request_code()

    advance_clock(minutes=minutes)

    assert (await post_reset(code)).status_code == expected_status


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 204), (5, 422)])
async def test_code_allows_five_attempts(request_code, post_reset, failure_count, expected_status):
    code = await request_code()

    await asyncio.gather(*(post_reset(get_wrong_code(code)) for _ in range(failure_count)))

    assert (await post_reset(code)).status_code == expected_status


async def test_new_code_voids_the_previous_one(request_code, post_reset, monkeypatch):
    random_values = iter([1, 2])
    monkeypatch.setattr("secrets.randbelow", lambda limit: next(random_values))
    previous_code, new_code = await request_code(), await request_code()

    assert (await post_reset(previous_code)).json()["code"] == "invalid_reset_code"
    assert (await post_reset(new_code)).status_code == 204


async def test_code_is_invalid_for_another_account(other_client, request_code, post_reset):
    assert (await post_reset(await request_code(), email=other_client.email)).status_code == 422


async def test_code_is_stored_hashed(client, request_code, session_factory):
    code = await request_code()

    async with session_factory() as session:
        result = await session.execute(select(ResetCode.__table__).filter_by(user_id=client.id))

    assert code not in tuple(result.one())


@pytest.mark.parametrize("length", [9, 129])
async def test_password_of_invalid_length_names_the_field(post_reset, length):
    response = await post_reset("123456", password="x" * length)

    assert [error["field"] for error in response.json()["fields"]] == ["password"]


@pytest.mark.parametrize("is_known", [True, False])
async def test_sixth_code_of_a_day_returns_429(client, post_forgot, is_known):
    email = client.email if is_known else f"{uuid4()}@example.com"

    assert [(await post_forgot(email)).status_code for _ in range(6)] == [204] * 5 + [429]


async def test_unknown_email_gets_no_mail(post_forgot, deliver_mail):
    await post_forgot(f"{uuid4()}@example.com")

    assert await deliver_mail() == []


async def test_unknown_email_gets_the_response_of_a_wrong_code(request_code, post_reset):
    wrong_code = get_wrong_code(await request_code())

    response = await post_reset(wrong_code, email=f"{uuid4()}@example.com")

    assert response.json() == (await post_reset(wrong_code)).json()


async def test_requests_from_one_address_are_limited(post_forgot, post_reset, monkeypatch):
    monkeypatch.setattr(service, "REQUEST_LIMIT", replace(service.REQUEST_LIMIT, max_count=2))
    await post_forgot(f"{uuid4()}@example.com")
    await post_reset("123456")

    assert (await post_forgot(f"{uuid4()}@example.com")).status_code == 429
