import pytest

from behalfly.applications.requisition_ids import extract_requisition_key


@pytest.mark.parametrize(
    ("notes", "expected"),
    [
        ("Link: REQ-2291", "2291"),
        ("Applied to req #2291.", "2291"),
        ("Req ID: R-2291", "2291"),
        ("req 7", "7"),
        ("Requisition 2291, via Sam", "2291"),
        ("Job ID 2291", "2291"),
        ("Job #2291", "2291"),
        ("London team (JR0002291)", "2291"),
        ("Ref. no. ENG/26/114", "eng26114"),
        ("Like REQ-17\nRequisition ID: AB 12", "ab12"),
    ],
)
def test_requisition_key_is_extracted_from_notes(notes, expected):
    assert extract_requisition_key(notes) == expected


@pytest.mark.parametrize(
    "notes",
    [
        "",
        "Requires 5 years",
        "Referred on 2026-03-01",
        "Reference 2 is Sam",
        "R2 on Monday",
        "£85000",
    ],
)
def test_ordinary_notes_have_no_requisition_key(notes):
    assert extract_requisition_key(notes) is None
