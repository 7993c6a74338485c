from unittest.mock import patch

from dev.settings import TEST_PASSWORD
from tests.access.rules import EVERYONE, SIGNED_IN, Route


async def create_login_request(context):
    return {"json": {"email": context.client.email, "password": TEST_PASSWORD}}


async def create_refresh_token_request(context):
    response = await context.client_api.post("/auth/login", **await create_login_request(context))
    return {"json": {"refreshToken": response.json()["refreshToken"]}}


async def create_forgot_request(context):
    return {"json": {"email": context.client.email}}


async def create_reset_request(context):
    with patch("secrets.randbelow", return_value=123456):
        await context.client_api.post("/auth/forgot", **await create_forgot_request(context))
    return {"json": {"email": context.client.email, "code": "123456", "password": TEST_PASSWORD}}


ROUTES = [
    Route("GET /health", open_to=EVERYONE),
    Route("POST /auth/login", request=create_login_request, open_to=EVERYONE),
    Route("POST /auth/refresh", request=create_refresh_token_request, open_to=EVERYONE),
    Route("POST /auth/logout", request=create_refresh_token_request, open_to=EVERYONE),
    Route("POST /auth/forgot", request=create_forgot_request, open_to=EVERYONE),
    Route("POST /auth/reset", request=create_reset_request, open_to=EVERYONE),
    Route("GET /me", open_to=SIGNED_IN),
    Route("PATCH /me", request={"json": {"region": "GB"}}, open_to=SIGNED_IN),
    Route("POST /me/deletion-request", open_to=SIGNED_IN),
]
