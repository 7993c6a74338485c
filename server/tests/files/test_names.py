import pytest

from behalfly.files.content_types import JPEG, PDF
from behalfly.files.names import normalize_file_name


@pytest.mark.parametrize(
    ("name", "content_type", "expected_name"),
    [
        ('Zoë "final" 履歴書.PDF', PDF, 'Zoë "final" 履歴書.PDF'),
        ("photo.jpeg", JPEG, "photo.jpeg"),
        ("IMG_0042.HEIC", JPEG, "IMG_0042.jpg"),
        ("Resume v2.1", PDF, "Resume v2.1.pdf"),
        ("invoice.html", PDF, "invoice.html.pdf"),
        ("../a\\b.pdf", PDF, "_a_b.pdf"),
        ("a\x00\r\n\u202eb.pdf", PDF, "ab.pdf"),
        ("", PDF, "file.pdf"),
        ("a" + "語" * 200 + ".pdf", PDF, "a" + "語" * 79 + ".pdf"),
    ],
)
def test_name_becomes_one_path_segment_with_a_true_extension(name, content_type, expected_name):
    assert normalize_file_name(name, content_type) == expected_name
