from types import SimpleNamespace

import pytest


@pytest.fixture
def route_context(client, recruiter, admin, client_api, recruiter_api, admin_api, session_factory):
    return SimpleNamespace(
        client=client,
        recruiter=recruiter,
        admin=admin,
        client_api=client_api,
        recruiter_api=recruiter_api,
        admin_api=admin_api,
        session_factory=session_factory,
    )
