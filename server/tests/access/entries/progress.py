from tests.access.rules import Route

ROUTES = [
    Route("GET /clients/{client_id}/progress", allowed="client"),
    Route(
        "PUT /clients/{client_id}/weekly-target",
        request={"json": {"weeklyTarget": 10}},
        is_staff_only=True,
    ),
]
