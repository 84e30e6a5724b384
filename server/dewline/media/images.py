"""Decodes an upload and encodes it again: upright, bounded in size and without metadata."""

from dataclasses import dataclass
from io import BytesIO

from PIL import Image, ImageOps

from dewline.errors import ApiError, InvalidInputError
from dewline.media.models import ImageFormat

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP", "GIF")
MAX_IMAGE_BYTES = 15 * 1024 * 1024
MAX_PIXEL_COUNT = 50_000_000
MAX_EDGE_PX = 2048
THUMBNAIL_EDGE_PX = 512
JPEG_QUALITY = 85


class InvalidImageError(InvalidInputError):
    code = "invalid_image"


class ImageTooLargeError(ApiError):
    status_code = 413
    code = "image_too_large"


@dataclass(frozen=True)
class ProcessedImage:
    format: ImageFormat
    width: int
    height: int
    content: bytes
    thumbnail_content: bytes


def decode_image(content: bytes) -> Image.Image:
    """Return the upright pixels of content. The pixel count is checked before decoding."""
    try:
        image = Image.open(BytesIO(content), formats=ACCEPTED_FORMATS)
        if image.width * image.height > MAX_PIXEL_COUNT:
            raise ImageTooLargeError(f"image size {image.size} exceeds {MAX_PIXEL_COUNT} pixels")
        # A JPEG can be decoded at a half, a quarter or an eighth of its size.
        divisor = max(1, max(image.size) // MAX_EDGE_PX)
        image.draft(None, (max(1, image.width // divisor), max(1, image.height // divisor)))
        ImageOps.exif_transpose(image, in_place=True)
    except Image.DecompressionBombError as error:
        raise ImageTooLargeError(f"image exceeds {MAX_PIXEL_COUNT} pixels") from error
    except (OSError, SyntaxError, ValueError) as error:
        formats = ", ".join(ACCEPTED_FORMATS)
        raise InvalidImageError(f"file is not a complete image in one of {formats}") from error
    return image


def convert_to_rgb(image: Image.Image) -> Image.Image:
    """Return image as RGBA if any pixel is transparent, and as RGB otherwise."""
    if image.mode == "I;16":
        # convert clips 16-bit values instead of scaling them.
        image = image.point(lambda value: value / 256).convert("L")
    if image.has_transparency_data:
        image = image.convert("RGBA")
        if image.getchannel("A").getextrema() != (255, 255):
            return image
    return image if image.mode == "RGB" else image.convert("RGB")


def encode_image(image: Image.Image, image_format: ImageFormat) -> bytes:
    output = BytesIO()
    image.save(output, image_format, quality=JPEG_QUALITY)
    return output.getvalue()


def process_image(content: bytes) -> ProcessedImage:
    if len(content) > MAX_IMAGE_BYTES:
        raise ImageTooLargeError(f"file size {len(content)} exceeds {MAX_IMAGE_BYTES} bytes")
    image = convert_to_rgb(decode_image(content))
    # The encoders would otherwise copy comments, XMP and colour profiles from info.
    image.info.clear()
    image.thumbnail((MAX_EDGE_PX, MAX_EDGE_PX))
    thumbnail = image.copy()
    thumbnail.thumbnail((THUMBNAIL_EDGE_PX, THUMBNAIL_EDGE_PX))
    image_format = ImageFormat.PNG if image.mode == "RGBA" else ImageFormat.JPEG
    return ProcessedImage(
        format=image_format,
        width=image.width,
        height=image.height,
        content=encode_image(image, image_format),
        thumbnail_content=encode_image(thumbnail, image_format),
    )
