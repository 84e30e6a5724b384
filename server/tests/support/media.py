"""Builds and uploads images."""

from io import BytesIO

from PIL import Image


def encode_image(image, image_format="JPEG", **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def build_jpeg(size=(64, 48), **options):
    return encode_image(Image.new("RGB", size, "green"), **options)


def post_media(user, content, **form_fields):
    return user.post("/media", files={"file": ("photo.jpg", content)}, data=form_fields)


def upload_image(user, content=None):
    """Upload content, or a small JPEG, and return its key."""
    return post_media(user, content or build_jpeg()).raise_for_status().json()["key"]


def download_image(user, key, **params):
    return Image.open(BytesIO(user.get(f"/media/{key}", params=params).raise_for_status().content))
