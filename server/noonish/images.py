"""Decodes uploaded images within the input limits. CPU-bound: call it off the event loop."""

from io import BytesIO

from PIL import Image, ImageOps

from noonish.errors import ApiError, ErrorCode
from noonish.limits import MAX_IMAGE_PIXELS

IMAGE_FORMATS = ["JPEG", "PNG", "WEBP"]


def decode_image(content: bytes, max_side_pixels: int) -> Image.Image:
    """Return an upright RGB image without metadata, scaled down to max_side_pixels, with transparency as white."""
    try:
        image = Image.open(BytesIO(content), formats=IMAGE_FORMATS)
        if image.width * image.height > MAX_IMAGE_PIXELS:
            raise Image.DecompressionBombError
        image.thumbnail((max_side_pixels, max_side_pixels))
        upright_image = ImageOps.exif_transpose(image).convert("RGBA")
    except Image.DecompressionBombError as error:
        raise ApiError(ErrorCode.IMAGE_TOO_LARGE, f"image exceeds the limit of {MAX_IMAGE_PIXELS} pixels") from error
    except (OSError, SyntaxError, ValueError) as error:
        raise ApiError(ErrorCode.IMAGE_INVALID, f"content is not a valid image in {IMAGE_FORMATS}") from error
    output_image = Image.new("RGB", upright_image.size, "white")
    output_image.paste(upright_image, mask=upright_image)
    return output_image
