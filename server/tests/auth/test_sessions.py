import asyncio

import pytest
from pydantic import SecretStr
from sqlalchemy import select

from behalfly.auth.cleanup import delete_expired_credentials
from behalfly.auth.models import AuthSession
from behalfly.auth.tokens import decode_access_token, encode_access_token


@pytest.fixture
async def tokens(client, sign_in):
    return await sign_in(client)


@pytest.fixture
def refresh_session(anonymous_api):
    async def post_refresh(refresh_token):
        return await anonymous_api.post("/auth/refresh", json={"refreshToken": refresh_token})

    return post_refresh


@pytest.fixture
def log_out(anonymous_api, tokens):
    async def post_logout():
        return await anonymous_api.post("/auth/logout", json={"refreshToken": tokens.refresh_token})

    return post_logout


@pytest.mark.parametrize(("minutes", "expected_status"), [(14, 200), (15, 401)])
async def test_access_token_lasts_15_minutes(
    tokens, get_profile, advance_clock, minutes, expected_status
):
    advance_clock(minutes=minutes)

    assert (await get_profile(tokens.access_token)).status_code == expected_status


async def test_access_token_signed_with_another_secret_returns_401(tokens, settings, get_profile):
    claims = decode_access_token(settings, tokens.access_token)
    other_settings = settings.model_copy(update={"jwt_secret": SecretStr("x" * 32)})

    assert (await get_profile(encode_access_token(other_settings, claims))).status_code == 401


@pytest.mark.parametrize(("days", "expected_status"), [(29, 200), (30, 401)])
async def test_refresh_token_lasts_30_days(
    tokens, refresh_session, advance_clock, days, expected_status
):
    advance_clock(days=days)

    assert (await refresh_session(tokens.refresh_token)).status_code == expected_status


async def test_refresh_replaces_an_expired_access_token(
    tokens, refresh_session, get_profile, advance_clock
):
    advance_clock(minutes=16)

    body = (await refresh_session(tokens.refresh_token)).json()

    assert (await get_profile(body["accessToken"])).status_code == 200


async def test_refresh_token_stays_valid_when_its_response_is_lost(tokens, refresh_session):
    await refresh_session(tokens.refresh_token)

    assert (await refresh_session(tokens.refresh_token)).status_code == 200


async def test_refresh_token_is_invalid_once_its_successor_is_used(tokens, refresh_session):
    successor = (await refresh_session(tokens.refresh_token)).json()["refreshToken"]

    await refresh_session(successor)

    assert (await refresh_session(tokens.refresh_token)).status_code == 401


async def test_simultaneous_refreshes_return_one_valid_successor(tokens, refresh_session):
    responses = await asyncio.gather(*(refresh_session(tokens.refresh_token) for _ in range(5)))

    [successor] = {response.json()["refreshToken"] for response in responses}
    assert (await refresh_session(successor)).status_code == 200


async def test_refresh_token_is_stored_hashed(client, tokens, session_factory):
    async with session_factory() as session:
        result = await session.execute(select(AuthSession.__table__).filter_by(user_id=client.id))

    assert tokens.refresh_token not in tuple(result.one())


async def test_logout_revokes_both_tokens(tokens, log_out, get_profile, refresh_session):
    await log_out()

    assert (await get_profile(tokens.access_token)).status_code == 401
    assert (await refresh_session(tokens.refresh_token)).status_code == 401


async def test_logout_without_a_body_revokes_the_access_token(client_api):
    await client_api.post("/auth/logout")

    assert (await client_api.get("/me")).status_code == 401


async def test_logout_is_idempotent(log_out):
    assert [(await log_out()).status_code for _ in range(2)] == [204, 204]


async def test_logout_closes_the_socket_on_another_instance(
    client, tokens, log_out, open_socket, second_base_url
):
    socket = await open_socket(client, second_base_url, tokens.access_token)

    await log_out()

    assert await socket.receive_close_code() == 4401


async def test_logout_leaves_other_devices_signed_in(
    client, client_api, log_out, open_socket, drain_events
):
    socket = await open_socket(client)

    await log_out()

    assert await drain_events(socket, "ready")
    assert (await client_api.get("/me")).status_code == 200


async def test_cleanup_deletes_only_expired_sessions(
    client, tokens, sign_in, advance_clock, session_factory, settings
):
    advance_clock(days=30)
    claims = decode_access_token(settings, (await sign_in(client)).access_token)

    # Not committed, because other tests' sessions have expired too at this time.
    async with session_factory() as session:
        await delete_expired_credentials(session)
        session_ids = await session.scalars(select(AuthSession.id).filter_by(user_id=client.id))

    assert session_ids.all() == [claims.session_id]
