"""A program that identifies an uploaded file and, if it is an image, re-encodes it in place.

Usage: python -m behalfly.files.decoder PATH

It prints a JSON object with `content_type` (null for unsupported or corrupt content), and for an
image `width` and `height`; or `is_too_large` for an image over MAX_INPUT_PIXELS.

It is a separate process because a decoded photo takes 100 MB or more, which an API process would
not give back, and because a crash in a codec must not end the API.
"""

import json
import math
import os
import sys
import zipfile

from PIL import Image, ImageOps
from pillow_heif import register_heif_opener

from behalfly.files.content_types import DOCX, JPEG, PNG

IMAGE_FORMATS = ["JPEG", "PNG", "GIF", "WEBP", "AVIF", "HEIF"]
LOSSLESS_FORMATS = {"PNG", "GIF"}
MAX_INPUT_PIXELS = 65_000_000
MAX_OUTPUT_PIXELS = 12_500_000
JPEG_QUALITY = 88


def decode_upload(path: str) -> dict[str, str | int | None]:
    try:
        if _is_docx(path):
            return {"content_type": DOCX}
        image = Image.open(path, formats=IMAGE_FORMATS)
        if image.width * image.height > MAX_INPUT_PIXELS:
            return {"is_too_large": True}
        return _encode_without_metadata(image, path)
    except Image.DecompressionBombError:
        return {"is_too_large": True}
    # The codecs report corrupt input with many exception types, SyntaxError among them.
    except Exception:
        return {"content_type": None}


def _is_docx(path: str) -> bool:
    if not zipfile.is_zipfile(path):
        return False
    with zipfile.ZipFile(path) as archive:
        # Word for the web can name the main part word/document2.xml.
        return any(name.startswith("word/document") for name in archive.namelist())


def _encode_without_metadata(image: Image.Image, path: str) -> dict[str, str | int | None]:
    is_png = image.format in LOSSLESS_FORMATS or image.has_transparency_data
    # The colour profile is the only metadata kept. That of a CMYK or grey image does not fit RGB.
    icc_profile = image.info.get("icc_profile") if image.mode in ("RGB", "RGBA", "P") else None

    scale = math.sqrt(MAX_OUTPUT_PIXELS / (image.width * image.height))
    image.thumbnail((image.width * scale, image.height * scale), reducing_gap=1)
    ImageOps.exif_transpose(image, in_place=True)
    # Conversion would clip 16-bit grey to white, and PNG can store it as it is.
    if not (is_png and image.mode == "I;16"):
        image = image.convert("RGBA" if image.has_transparency_data else "RGB")
    image.info.clear()

    if is_png:
        image.save(path, "PNG", icc_profile=icc_profile)
    else:
        image.save(path, "JPEG", icc_profile=icc_profile, quality=JPEG_QUALITY)
    return {"content_type": PNG if is_png else JPEG, "width": image.width, "height": image.height}


if __name__ == "__main__":
    os.nice(5)
    register_heif_opener()
    json.dump(decode_upload(sys.argv[1]), sys.stdout)
