"""An employer's id for a job. An application has no field for it, so it is kept in the notes."""

import re

_NOTE_LABEL = "Requisition ID: "
_NOTE_LINE = re.compile(rf"^{_NOTE_LABEL}(.+)", re.MULTILINE)
# `Job ID: 4471`, `req #A-12` or `Ref 2026/114`. A label alone is also an ordinary word.
_LABELLED_ID = re.compile(
    r"\b(?:(?:job|posting|position|vacancy) ?(?:id|number|no|code|#)"
    r"|(?:requisition|req|reference|ref)\.?(?: ?(?:id|number|no))?)"
    r"(?![a-z])[ .:#]*(?=[a-z_/-]{0,20}\d)(\w[\w/-]{2,})",
    re.IGNORECASE,
)
# `REQ-2291`, `JR0012345` or `R-10432`.
_PREFIXED_ID = re.compile(
    r"\b(req[-_ #]*\d[\w-]*|(?:jr|job)[-_]?\d[\w-]*|r[-_]?\d{3}[\w-]*)", re.IGNORECASE
)
_PREFIX = re.compile(r"^(?:req|jr|job|r)?0*(?=\d)")


def format_requisition_note(requisition_id: str) -> str:
    return f"{_NOTE_LABEL}{requisition_id}"


def remove_requisition_note(notes: str) -> str:
    return _NOTE_LINE.sub("", notes)


def has_requisition_id(text: str) -> bool:
    return extract_requisition_key(text) is not None


def extract_requisition_key(notes: str) -> str | None:
    """Return a key that is equal for the spellings of one id, such as `REQ-0291` and `Ref 291`."""
    for pattern in (_NOTE_LINE, _LABELLED_ID, _PREFIXED_ID):
        if match := pattern.search(notes):
            return _PREFIX.sub("", re.sub(r"[\W_]", "", match[1].casefold())) or None
    return None
