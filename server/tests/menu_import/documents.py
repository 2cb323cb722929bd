"""Builders of the pages, photos and PDF files that the tests import."""

import io

from PIL import Image, ImageDraw, ImageFont

from noonish.menu_import.extraction import extract_menu

PAGE_WIDTH, PAGE_HEIGHT = 600, 400
PHOTO_SCALE = 2

# Texts are (x, baseline y, font size, text), in points from the top left corner.
TWO_COLUMN_TEXTS = [
    (40, 60, 22, "Starters"),
    (40, 100, 14, "Garlic bread"),
    (220, 100, 14, "4.50"),
    (40, 116, 10, "toasted with herb butter"),
    (40, 146, 14, "Tomato soup"),
    (220, 146, 14, "5.90"),
    (40, 176, 14, "Chicken wings"),
    (220, 176, 14, "7.20"),
    (320, 60, 22, "Desserts"),
    (320, 100, 14, "Apple crumble"),
    (510, 100, 14, "6.40"),
    (320, 146, 14, "Lemon sorbet"),
    (510, 146, 14, "3.80"),
]
TWO_COLUMN_PRICES = {
    "Garlic bread": 450,
    "Tomato soup": 590,
    "Chicken wings": 720,
    "Apple crumble": 640,
    "Lemon sorbet": 380,
}


def extract_items(content):
    return extract_menu(content.encode() if isinstance(content, str) else content).items


def extract_prices(content):
    return {item.name: item.price_cents for item in extract_items(content)}


def draw_flyer(texts, background="white", foreground="black", stroke_width=0):
    image = Image.new("RGB", (PAGE_WIDTH * PHOTO_SCALE, PAGE_HEIGHT * PHOTO_SCALE), background)
    for x, y, size, text in texts:
        font = ImageFont.load_default(size * PHOTO_SCALE)
        position = (x * PHOTO_SCALE, y * PHOTO_SCALE)
        ImageDraw.Draw(image).text(position, text, foreground, font, anchor="ls", stroke_width=stroke_width)
    return image


def encode_image(image, image_format="JPEG", **options):
    output = io.BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def encode_inline_image(image):
    """Return the PDF operators that draw image over the whole page."""
    parameters = f"/W {image.width} /H {image.height} /BPC 8 /CS /RGB /F [/AHx /DCT]"
    return f"q {PAGE_WIDTH} 0 0 {PAGE_HEIGHT} 0 0 cm BI {parameters} ID {encode_image(image).hex()}>\nEI Q\n"


def build_pdf(texts, page_count=1, background=None):
    stream = encode_inline_image(background) if background else ""
    stream += "".join(f"BT /F {size} Tf {x} {PAGE_HEIGHT - y} Td ({text}) Tj ET\n" for x, y, size, text in texts)
    page_references = " ".join(f"{5 + index} 0 R" for index in range(page_count))
    objects = [
        "<</Type/Catalog/Pages 2 0 R>>",
        f"<</Type/Pages/Count {page_count}/Kids[{page_references}]/MediaBox[0 0 {PAGE_WIDTH} {PAGE_HEIGHT}]>>",
        "<</Type/Font/Subtype/Type1/BaseFont/Helvetica/Encoding/WinAnsiEncoding>>",
        f"<</Length {len(stream)}>>\nstream\n{stream}endstream",
        *["<</Type/Page/Parent 2 0 R/Contents 4 0 R/Resources<</Font<</F 3 0 R>>>>>>"] * page_count,
    ]
    body, offsets = "%PDF-1.4\n", "0000000000 65535 f \n"
    for number, definition in enumerate(objects, 1):
        offsets += f"{len(body):010} 00000 n \n"
        body += f"{number} 0 obj\n{definition}\nendobj\n"
    size = len(objects) + 1
    trailer = f"trailer\n<</Size {size}/Root 1 0 R>>\nstartxref\n{len(body)}\n%%EOF"
    return f"{body}xref\n0 {size}\n{offsets}{trailer}".encode("cp1252")
