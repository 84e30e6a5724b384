"""The files of the media directory: one subdirectory per course."""

import os
from dataclasses import dataclass
from pathlib import Path
from uuid import uuid4

from dewline.media.images import ProcessedImage
from dewline.media.models import Media


@dataclass(frozen=True)
class MediaPaths:
    image: Path
    thumbnail: Path


def get_media_paths(media_directory: Path, media: Media) -> MediaPaths:
    course_directory = media_directory / str(media.course_id)
    return MediaPaths(
        image=course_directory / f"{media.key}.{media.format}",
        thumbnail=course_directory / f"{media.key}.thumbnail.{media.format}",
    )


def write_file_atomically(path: Path, content: bytes) -> None:
    """Write content so that path is either complete or absent, also after a crash."""
    temporary_path = path.with_name(f".{uuid4()}.tmp")
    try:
        with temporary_path.open("wb") as file:
            file.write(content)
            file.flush()
            os.fsync(file.fileno())
        temporary_path.replace(path)
    finally:
        temporary_path.unlink(missing_ok=True)


def write_media_files(paths: MediaPaths, image: ProcessedImage) -> None:
    paths.image.parent.mkdir(parents=True, exist_ok=True)
    write_file_atomically(paths.image, image.content)
    write_file_atomically(paths.thumbnail, image.thumbnail_content)
