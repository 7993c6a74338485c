from tests.access.rules import SIGNED_IN, Route

ROUTES = [
    Route(
        "PUT /me/push-token",
        request={"json": {"token": "a1b2c3", "platform": "ios"}},
        open_to=SIGNED_IN,
    ),
]
