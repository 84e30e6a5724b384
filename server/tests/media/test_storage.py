import os
from uuid import uuid4

import pytest

from tests.support.media import build_jpeg, download_image, post_media, upload_image


@pytest.fixture
def course_directory(settings, course):
    return settings.media_directory / str(course.id)


def test_colleague_can_download_an_image(crew, other_crew):
    response = other_crew.get(f"/media/{upload_image(crew)}")

    assert (response.status_code, response.headers["Content-Type"]) == (200, "image/jpeg")


def test_another_course_cannot_download_an_image(crew, other_course_admin):
    assert other_course_admin.get(f"/media/{upload_image(crew)}").status_code == 404


def test_download_requires_a_session(client, crew):
    assert client.get(f"/media/{upload_image(crew)}").status_code == 401


def test_malformed_key_is_not_found(crew):
    assert crew.get("/media/photo.jpeg").status_code == 404


def test_missing_file_is_not_found(crew, course_directory):
    key = upload_image(crew)
    (course_directory / f"{key}.jpeg").unlink()

    assert crew.get(f"/media/{key}").status_code == 404


def test_client_generated_id_becomes_the_key(crew):
    media_id = str(uuid4())

    assert post_media(crew, build_jpeg(), id=media_id).json()["key"] == media_id


def test_repeated_id_returns_the_first_image(crew):
    key = upload_image(crew, build_jpeg((64, 48)))

    response = post_media(crew, build_jpeg((10, 10)), id=key)

    assert response.json() == {"key": key, "width": 64, "height": 48}


def test_another_user_cannot_replace_an_image(crew, other_crew):
    key = upload_image(crew, build_jpeg((64, 48)))

    response = post_media(other_crew, build_jpeg((10, 10)), id=key)

    assert (response.status_code, download_image(crew, key).size) == (409, (64, 48))


def test_failed_write_leaves_no_partial_file(crew, course_directory, monkeypatch):
    def raise_disk_full(_descriptor):
        raise OSError("No space left on device")

    monkeypatch.setattr(os, "fsync", raise_disk_full)

    with pytest.raises(OSError, match="No space"):
        upload_image(crew)

    assert list(course_directory.iterdir()) == []
