import pytest

from behalfly.applications.statuses import ApplicationStatus, get_next_statuses


@pytest.mark.parametrize(
    ("status", "expected"),
    [
        ("planned", ("applied", "screening", "interview", "offer", "rejected", "withdrawn")),
        ("applied", ("screening", "interview", "offer", "rejected", "withdrawn")),
        ("screening", ("interview", "offer", "rejected", "withdrawn")),
        ("interview", ("offer", "rejected", "withdrawn")),
        ("offer", ()),
        ("rejected", ("withdrawn",)),
        ("withdrawn", ("rejected",)),
    ],
)
def test_next_statuses(status, expected):
    assert get_next_statuses(ApplicationStatus(status)) == expected
