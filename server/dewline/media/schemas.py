from typing import Annotated

from pydantic import StringConstraints

from dewline.schemas import ApiModel

MEDIA_KEY_PATTERN = r"^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$"

MediaKey = Annotated[str, StringConstraints(pattern=MEDIA_KEY_PATTERN)]


class MediaRead(ApiModel):
    key: str
    width: int
    height: int
