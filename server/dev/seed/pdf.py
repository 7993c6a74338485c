import textwrap
from io import BytesIO

from PIL import Image, ImageDraw

DOTS_PER_INCH = 200
A4_SIZE_PIXELS = (1654, 2339)
MARGIN_PIXELS = 160


def render_pdf(heading: str, body: str) -> BytesIO:
    """Return a one-page PDF of a few kilobytes. `body` must be ASCII and fit on the page."""
    page = Image.new("1", A4_SIZE_PIXELS, "white")
    drawing = ImageDraw.Draw(page)
    drawing.text((MARGIN_PIXELS, MARGIN_PIXELS), heading, fill="black", font_size=64)
    wrapped_body = "\n".join(textwrap.fill(line, width=84) for line in body.splitlines())
    drawing.text((MARGIN_PIXELS, 280), wrapped_body, fill="black", font_size=32, spacing=18)
    content = BytesIO()
    page.save(content, "PDF", resolution=DOTS_PER_INCH, title=heading)
    content.seek(0)
    return content
