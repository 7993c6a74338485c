from tests.access.rules import Route

ROUTES = [
    Route(
        "POST /clients/{client_id}/application-imports",
        request={"files": {"file": ("jobs.csv", b"Company,Role\nDunmore,Analyst\n")}},
        is_staff_only=True,
    ),
    Route("GET /clients/{client_id}/applications.csv", allowed="client"),
]
