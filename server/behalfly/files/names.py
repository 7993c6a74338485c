import re
from urllib.parse import quote

from behalfly.files.content_types import EXTENSIONS

# Phones' file systems allow 255 bytes for a name.
MAX_STEM_BYTES = 240
DEFAULT_STEM = "file"

PATH_SEPARATOR_PATTERN = re.compile(r"[/\\]")
# Control characters, and the bidirectional overrides that can disguise an extension.
INVISIBLE_CHARACTER_PATTERN = re.compile(r"[\x00-\x1f\x7f-\x9f\u202a-\u202e\u2066-\u2069]")
EXTENSION_PATTERN = re.compile(r"\.(pdf|docx|jpe?g|png|gif|webp|avif|hei[cf])$", re.IGNORECASE)


def normalize_file_name(name: str, content_type: str) -> str:
    """Return `name` as one path segment whose extension matches `content_type`."""
    name = PATH_SEPARATOR_PATTERN.sub("_", INVISIBLE_CHARACTER_PATTERN.sub("", name)).strip()
    stem = EXTENSION_PATTERN.sub("", name)
    extension = name.removeprefix(stem)
    if extension.lower() not in EXTENSIONS[content_type]:
        extension = EXTENSIONS[content_type][0]
    stem = stem.lstrip(".").encode()[:MAX_STEM_BYTES].decode(errors="ignore")
    return (stem or DEFAULT_STEM) + extension


def format_content_disposition(name: str) -> str:
    """Return the RFC 6266 header value that downloads a file as `name`."""
    return f"attachment; filename*=UTF-8''{quote(name, safe='')}"
