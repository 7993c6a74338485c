from tests.access.rules import OTHER_CLIENT, UNASSIGNED_MEMBER, Route

ROUTES = [
    Route("GET /home", open_to=OTHER_CLIENT, allowed="client"),
    Route("GET /team-home", open_to=UNASSIGNED_MEMBER, is_staff_only=True),
    Route("GET /attention-items", open_to=UNASSIGNED_MEMBER, is_staff_only=True),
    Route("GET /clients", open_to=UNASSIGNED_MEMBER, is_staff_only=True),
    Route("GET /clients/{client_id}", is_staff_only=True),
]
