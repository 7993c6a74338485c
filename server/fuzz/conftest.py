"""Generated requests and frames: `python -m pytest fuzz`. Every run uses the same inputs."""

import pytest
from hypothesis import HealthCheck, Phase, settings

pytest_plugins = ["tests.conftest"]

# Requests change the server's state, so a failure cannot be shrunk by repeating it.
settings.register_profile(
    "fuzz",
    derandomize=True,
    database=None,
    deadline=None,
    max_examples=15,
    phases=[Phase.generate],
    suppress_health_check=list(HealthCheck),
)
settings.register_profile("thorough", settings.get_profile("fuzz"), max_examples=200)
settings.load_profile("fuzz")


@pytest.fixture(autouse=True)
def disable_limits(monkeypatch):
    """A 423 or a 429 would keep the remaining inputs from reaching the handler."""
    monkeypatch.setattr("behalfly.auth.lockout.MAX_FAILURE_COUNT", 1_000_000)
    monkeypatch.setattr("behalfly.rate_limits.service.check_request_count", lambda *_: None)
