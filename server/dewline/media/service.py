import asyncio
import re
from pathlib import Path
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from dewline.errors import ConflictError, NotFoundError
from dewline.media.images import process_image
from dewline.media.models import Media
from dewline.media.schemas import MEDIA_KEY_PATTERN
from dewline.media.storage import get_media_paths, write_media_files
from dewline.scoping import get_course_record, get_course_records
from dewline.users.models import User


def parse_media_key(key: str) -> UUID:
    if not re.fullmatch(MEDIA_KEY_PATTERN, key):
        raise NotFoundError(f"media has no key {key!r}")
    return UUID(key)


async def get_course_media(session: AsyncSession, *, course_id: UUID, key: str) -> Media:
    return await get_course_record(
        session, Media, course_id=course_id, record_id=parse_media_key(key)
    )


async def validate_media_keys(session: AsyncSession, *, course_id: UUID, keys: list[str]) -> None:
    media_ids = {parse_media_key(key) for key in keys}
    await get_course_records(session, Media, course_id=course_id, record_ids=media_ids)


async def create_media(
    session: AsyncSession, *, user: User, media_id: UUID, content: bytes, media_directory: Path
) -> Media:
    """Store content as media_id. The uploader's repeat of media_id returns the first image."""
    if existing_media := await session.get(Media, media_id):
        if existing_media.uploader_id != user.id:
            raise ConflictError(f"media id {media_id} is in use")
        return existing_media
    image = await asyncio.to_thread(process_image, content)
    media = Media(
        id=media_id,
        course_id=user.course_id,
        uploader_id=user.id,
        format=image.format,
        width=image.width,
        height=image.height,
    )
    session.add(media)
    # The row claims media_id first, so a concurrent upload cannot replace these files.
    await session.flush()
    await asyncio.to_thread(write_media_files, get_media_paths(media_directory, media), image)
    return media
