import pytest
from PIL import ExifTags, Image, PngImagePlugin

from tests.support.media import build_jpeg, download_image, encode_image, post_media, upload_image


def build_exif(**tags):
    exif = Image.Exif()
    for name, value in tags.items():
        exif[ExifTags.Base[name]] = value
    return exif


def test_photo_with_orientation_6_ends_upright_at_1536_by_2048(crew):
    photo = Image.new("L", (4000, 3000), 0)
    # With orientation 6, the stored left edge is the top of the scene.
    photo.paste(255, (0, 0, 1000, 3000))

    key = upload_image(crew, encode_image(photo, exif=build_exif(Orientation=6)))

    image = download_image(crew, key).convert("L")
    assert image.size == (1536, 2048)
    assert (image.getpixel((768, 100)), image.getpixel((768, 1900))) == (255, 0)


def test_small_photo_is_not_enlarged(crew):
    key = upload_image(crew, build_jpeg((640, 480)))

    assert download_image(crew, key).size == (640, 480)


def test_thumbnail_is_512_pixels_on_its_longer_edge(crew):
    key = upload_image(crew, build_jpeg((1600, 1200)))

    assert download_image(crew, key, thumbnail=True).size == (512, 384)


def test_jpeg_metadata_is_removed(crew):
    content = build_jpeg(exif=build_exif(Artist="SECRET"), comment="SECRET", xmp=b"SECRET")

    key = upload_image(crew, content)

    assert b"SECRET" not in crew.get(f"/media/{key}").content


def test_png_metadata_is_removed(crew):
    text_chunks = PngImagePlugin.PngInfo()
    text_chunks.add_text("Author", "SECRET")
    options = {"pnginfo": text_chunks, "exif": build_exif(Artist="SECRET")}

    key = upload_image(crew, encode_image(Image.new("RGBA", (8, 8)), "PNG", **options))

    assert b"SECRET" not in crew.get(f"/media/{key}").content


def test_transparent_logo_stays_transparent(admin):
    key = upload_image(admin, encode_image(Image.new("RGBA", (8, 8), (0, 0, 0, 0)), "PNG"))

    assert download_image(admin, key).getpixel((0, 0)) == (0, 0, 0, 0)


@pytest.mark.parametrize(
    ("mode", "gray", "image_format"),
    [
        ("L", 128, "JPEG"),
        ("CMYK", (0, 0, 0, 127), "JPEG"),
        ("I;16", 32768, "PNG"),
        ("RGBA", (128, 128, 128, 255), "PNG"),
        ("P", (128, 128, 128), "GIF"),
        ("RGB", (128, 128, 128), "WEBP"),
    ],
)
def test_opaque_image_keeps_its_colour_as_a_jpeg(crew, mode, gray, image_format):
    key = upload_image(crew, encode_image(Image.new(mode, (16, 16), gray), image_format))

    image = download_image(crew, key)
    assert (image.format, image.getpixel((8, 8))) == ("JPEG", (128, 128, 128))


def test_photo_with_corrupt_exif_is_accepted(crew):
    with pytest.warns(UserWarning, match="EXIF"):
        response = post_media(crew, build_jpeg(exif=b"Exif\0\0II*\0\x08\0\0\0\xff\xff"))

    assert response.status_code == 201


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(b"", id="empty"),
        pytest.param(b"%PDF-1.7", id="pdf"),
        pytest.param(b'<svg xmlns="http://www.w3.org/2000/svg"/>', id="svg"),
        pytest.param(build_jpeg((640, 480))[:1000], id="truncated"),
    ],
)
def test_file_that_is_not_a_complete_image_is_rejected(crew, content):
    response = post_media(crew, content)

    assert (response.status_code, response.json()["code"]) == (422, "invalid_image")


def test_file_over_15_megabytes_is_rejected(crew):
    response = post_media(crew, build_jpeg().ljust(15 * 1024 * 1024 + 1, b"\0"))

    assert (response.status_code, response.json()["code"]) == (413, "image_too_large")


@pytest.mark.parametrize("size", [(10_000, 5_001), (14_000, 14_000)])
def test_image_over_50_megapixels_is_rejected(crew, size):
    response = post_media(crew, encode_image(Image.new("1", size), "PNG"))

    assert (response.status_code, response.json()["code"]) == (413, "image_too_large")
