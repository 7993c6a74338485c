from tests.access.rules import EVERYONE, SIGNED_IN, Route

ROUTES = [
    Route("GET /health", open_to=EVERYONE),
    Route("POST /auth/login", open_to=EVERYONE),
    Route("POST /auth/refresh", open_to=EVERYONE),
    Route("POST /auth/logout", open_to=EVERYONE),
    Route("POST /auth/forgot", open_to=EVERYONE),
    Route("POST /auth/reset", open_to=EVERYONE),
    Route("GET /me", open_to=SIGNED_IN),
    Route("PATCH /me", request={"json": {"region": "GB"}}, open_to=SIGNED_IN),
    Route("POST /me/deletion-request", open_to=SIGNED_IN),
]
