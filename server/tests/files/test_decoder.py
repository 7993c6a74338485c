import zipfile

import pytest
from PIL import ExifTags, Image, ImageCms
from pillow_heif import register_heif_opener

from behalfly.files import decoder
from behalfly.files.content_types import DOCX, JPEG, PNG
from behalfly.files.decoder import decode_upload

register_heif_opener()

LOCATION_XMP = b'<x:xmpmeta xmlns:x="adobe:ns:meta/">GPSLatitude 51,30.0N</x:xmpmeta>'


@pytest.fixture
def path(tmp_path):
    return tmp_path / "upload"


@pytest.mark.parametrize(
    ("image_format", "expected_type"),
    [("JPEG", JPEG), ("HEIF", JPEG), ("WEBP", JPEG), ("AVIF", JPEG), ("PNG", PNG), ("GIF", PNG)],
)
def test_image_becomes_a_type_that_every_phone_displays(path, image_format, expected_type):
    Image.new("RGB", (64, 48), "teal").save(path, image_format)

    assert decode_upload(path) == {"content_type": expected_type, "width": 64, "height": 48}
    assert Image.open(path).get_format_mimetype() == expected_type


@pytest.mark.parametrize("image_format", ["JPEG", "HEIF", "WEBP", "PNG"])
def test_location_is_removed(path, image_format):
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (51, 30, 0)}
    Image.new("RGB", (64, 48)).save(path, image_format, exif=exif.tobytes(), xmp=LOCATION_XMP)
    assert Image.open(path).getexif().get_ifd(ExifTags.IFD.GPSInfo)

    decode_upload(path)

    assert not Image.open(path).getexif()
    assert b"GPSLatitude" not in path.read_bytes()


@pytest.mark.parametrize("image_format", ["JPEG", "HEIF"])
def test_portrait_photo_stays_upright(path, image_format):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    Image.new("RGB", (64, 48)).save(path, image_format, exif=exif.tobytes())

    assert decode_upload(path) == {"content_type": JPEG, "width": 48, "height": 64}


def test_colour_profile_is_kept(path):
    icc_profile = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()
    Image.new("RGB", (64, 48)).save(path, "JPEG", icc_profile=icc_profile)

    decode_upload(path)

    assert Image.open(path).info["icc_profile"] == icc_profile


def test_transparency_is_kept(path):
    Image.new("P", (8, 8)).save(path, "PNG", transparency=0)

    decode_upload(path)

    assert Image.open(path).getchannel("A").getextrema() == (0, 0)


def test_16_bit_grey_keeps_its_brightness(path):
    Image.new("I;16", (8, 8), 20_000).save(path, "PNG")

    decode_upload(path)

    assert Image.open(path).getpixel((0, 0)) == 20_000


def test_image_over_the_output_limit_is_scaled_down(path, monkeypatch):
    monkeypatch.setattr(decoder, "MAX_OUTPUT_PIXELS", 32 * 24)
    Image.new("RGB", (64, 48)).save(path, "JPEG")

    assert decode_upload(path) == {"content_type": JPEG, "width": 32, "height": 24}


def test_truncated_image_is_refused(path):
    Image.effect_noise((64, 48), 50).save(path, "PNG")
    path.write_bytes(path.read_bytes()[:200])

    assert decode_upload(path) == {"content_type": None}


@pytest.mark.parametrize("content", [b"", b"<svg onload='alert(1)'/>", b"MZ\x90\x00"])
def test_other_content_is_refused(path, content):
    path.write_bytes(content)

    assert decode_upload(path) == {"content_type": None}


@pytest.mark.parametrize(
    ("part_name", "expected_type"),
    [("word/document.xml", DOCX), ("word/document2.xml", DOCX), ("xl/workbook.xml", None)],
)
def test_archive_is_docx_only_with_a_word_document_part(path, part_name, expected_type):
    with zipfile.ZipFile(path, "w") as archive:
        archive.writestr("[Content_Types].xml", "<Types/>")
        archive.writestr(part_name, "<document/>")

    assert decode_upload(path) == {"content_type": expected_type}
