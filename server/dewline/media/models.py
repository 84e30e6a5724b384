from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from dewline.clock import get_current_time
from dewline.scoping import CourseRecord


class ImageFormat(StrEnum):
    """Each value is a Pillow format, a file extension and a MIME subtype."""

    JPEG = "jpeg"
    PNG = "png"


class Media(CourseRecord):
    """An uploaded image. Its files are in the media directory, and never change."""

    __tablename__ = "media"

    uploader_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    format: Mapped[ImageFormat]
    width: Mapped[int]
    height: Mapped[int]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    @property
    def key(self) -> str:
        return str(self.id)
