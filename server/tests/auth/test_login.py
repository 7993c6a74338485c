import asyncio
from dataclasses import replace
from uuid import uuid4

import pytest

from behalfly.auth import login
from behalfly.auth.passwords import hash_password, verify_password


async def test_login_returns_tokens_for_the_user(client, log_in, get_profile):
    body = (await log_in(client.email)).json()

    assert body["user"]["id"] == str(client.id)
    assert (await get_profile(body["accessToken"])).json() == body["user"]


async def test_email_is_trimmed_and_case_insensitive(client, log_in):
    assert (await log_in(f"  {client.email.upper()} ")).status_code == 200


@pytest.mark.parametrize("password", ["wrong password", "", "nul\x00byte"])
async def test_wrong_password_returns_401(client, log_in, password):
    response = await log_in(client.email, password)

    assert response.status_code == 401
    assert response.json() == {
        "code": "invalid_credentials",
        "detail": "Email or password is incorrect",
    }


async def test_five_failures_lock_the_account(client, log_in, fail_logins):
    failures = await fail_logins(client.email, 5)

    response = await log_in(client.email)

    assert [failure.status_code for failure in failures] == [401] * 5
    assert (response.status_code, response.json()["code"]) == (423, "account_locked")


@pytest.mark.parametrize(("minutes", "expected_status"), [(14, 423), (15, 200)])
async def test_lockout_lasts_15_minutes(
    client, log_in, fail_logins, advance_clock, minutes, expected_status
):
    await fail_logins(client.email, 5)

    advance_clock(minutes=minutes)

    assert (await log_in(client.email)).status_code == expected_status


async def test_failure_count_restarts_after_a_lockout(client, log_in, fail_logins, advance_clock):
    await fail_logins(client.email, 5)
    advance_clock(minutes=15)

    await fail_logins(client.email, 4)

    assert (await log_in(client.email)).status_code == 200


async def test_failure_count_restarts_after_a_success(client, log_in, fail_logins):
    await fail_logins(client.email, 4)
    await log_in(client.email)

    await fail_logins(client.email, 4)

    assert (await log_in(client.email)).status_code == 200


async def test_unknown_email_gets_the_responses_of_a_known_one(client, fail_logins):
    known = await fail_logins(client.email, 6)
    unknown = await fail_logins(f"{uuid4()}@example.com", 6)

    assert [response.json() for response in unknown] == [response.json() for response in known]


async def test_simultaneous_wrong_passwords_get_only_five_verdicts(client, log_in):
    responses = await asyncio.gather(*(log_in(client.email, "wrong password") for _ in range(12)))

    assert sorted(response.status_code for response in responses) == [401] * 5 + [423] * 7


async def test_simultaneous_correct_passwords_all_succeed(client, log_in):
    responses = await asyncio.gather(*(log_in(client.email) for _ in range(12)))

    assert {response.status_code for response in responses} == {200}


async def test_password_bytes_after_the_72nd_are_significant():
    password_hash = await hash_password("x" * 100 + "a", rounds=4)

    assert not await verify_password("x" * 100 + "b", password_hash, rounds=4)


class TestAddressLimit:
    @pytest.fixture(autouse=True)
    def lower_limit(self, monkeypatch):
        limit = replace(login.FAILED_LOGIN_LIMIT, max_count=6)
        monkeypatch.setattr(login, "FAILED_LOGIN_LIMIT", limit)

    @pytest.fixture
    async def exhausted_limit(self, lower_limit, log_in):
        for _ in range(6):
            await log_in(f"{uuid4()}@example.com")

    async def test_failures_across_emails_return_429(self, exhausted_limit, client, log_in):
        response = await log_in(client.email)

        assert (response.status_code, response.json()["code"]) == (429, "rate_limited")
        assert 0 < int(response.headers["Retry-After"]) <= 600

    async def test_other_address_behind_the_proxy_is_unaffected(
        self, exhausted_limit, client, log_in, proxied_api
    ):
        proxied_api.headers["X-Forwarded-For"] = "192.0.2.1"

        assert (await log_in(client.email)).status_code == 200

    async def test_address_that_the_caller_prepends_is_ignored(
        self, exhausted_limit, client, log_in, proxied_api
    ):
        headers = proxied_api.headers
        headers["X-Forwarded-For"] = f"192.0.2.1, {headers['X-Forwarded-For']}"

        assert (await log_in(client.email)).status_code == 429

    async def test_successes_do_not_count(self, client, log_in):
        assert {(await log_in(client.email)).status_code for _ in range(8)} == {200}

    async def test_one_locked_account_does_not_lock_out_its_office(
        self, client, other_client, log_in, fail_logins
    ):
        await fail_logins(other_client.email, 10)

        assert (await log_in(client.email)).status_code == 200
