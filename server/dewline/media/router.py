import asyncio
from typing import Annotated
from uuid import UUID, uuid4

from fastapi import Form, UploadFile
from fastapi.responses import FileResponse

from dewline.auth.dependencies import CurrentUser
from dewline.auth.routing import create_router
from dewline.database import DatabaseSession
from dewline.errors import NotFoundError
from dewline.media import service
from dewline.media.schemas import MediaRead
from dewline.media.storage import get_media_paths
from dewline.settings import AppSettings

router = create_router("media")

IMAGE_HEADERS = {
    "Cache-Control": "private, max-age=31536000, immutable",
    "Vary": "Authorization",
    "X-Content-Type-Options": "nosniff",
}


@router.post("/media", status_code=201)
async def upload_media(
    session: DatabaseSession,
    user: CurrentUser,
    settings: AppSettings,
    file: UploadFile,
    id: Annotated[UUID | None, Form(description="Becomes the key; generated if omitted")] = None,
) -> MediaRead:
    media = await service.create_media(
        session,
        user=user,
        media_id=id or uuid4(),
        content=await file.read(),
        media_directory=settings.media_directory,
    )
    return MediaRead.model_validate(media)


@router.get("/media/{key}", response_class=FileResponse)
async def download_media(
    session: DatabaseSession,
    user: CurrentUser,
    settings: AppSettings,
    key: str,
    thumbnail: bool = False,
) -> FileResponse:
    media = await service.get_course_media(session, course_id=user.course_id, key=key)
    paths = get_media_paths(settings.media_directory, media)
    path = paths.thumbnail if thumbnail else paths.image
    if not await asyncio.to_thread(path.is_file):
        raise NotFoundError(f"media directory has no file for key {key}")
    return FileResponse(path, media_type=f"image/{media.format}", headers=IMAGE_HEADERS)
