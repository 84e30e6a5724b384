from typing import Annotated, Self
from uuid import UUID, uuid4

from pydantic import Field, model_validator

from dewline.areas.models import AreaKind
from dewline.courses.outlines import MAX_SIZE_M2, MIN_SIZE_M2
from dewline.geojson import Geometry
from dewline.schemas import OMITTED, ApiModel, Name

MAX_AREA_COUNT = 5000
MAX_HOLE_NUMBER = 99

HoleNumber = Annotated[int, Field(ge=1, le=MAX_HOLE_NUMBER)]
SizeM2 = Annotated[float, Field(ge=MIN_SIZE_M2, le=MAX_SIZE_M2)]
MemberIds = Annotated[list[UUID], Field(max_length=MAX_AREA_COUNT)]


class AreaCreate(ApiModel):
    """An area has a polygon. A group has memberIds, which determine its kind and size."""

    id: UUID = Field(default_factory=uuid4)
    name: Name
    kind: AreaKind = AreaKind.OTHER
    polygon: Geometry | None = None
    surveyed_size_m2: SizeM2 | None = None
    hole_number: HoleNumber | None = None
    member_ids: MemberIds = Field(default_factory=list)

    @model_validator(mode="after")
    def require_polygon_or_members(self) -> Self:
        if bool(self.polygon) == bool(self.member_ids):
            raise ValueError("exactly one of polygon and memberIds is required")
        return self


class AreaUpdate(ApiModel):
    name: Name = OMITTED
    kind: AreaKind = OMITTED
    polygon: Geometry = OMITTED
    surveyed_size_m2: SizeM2 | None = None
    hole_number: HoleNumber | None = None
    member_ids: MemberIds = OMITTED
    active: bool = OMITTED


class AreaRead(ApiModel):
    id: UUID
    course_id: UUID
    name: str
    kind: AreaKind
    polygon: Geometry | None
    size_m2: float
    surveyed_size_m2: float | None
    hole_number: int | None
    member_ids: list[UUID]
    active: bool
