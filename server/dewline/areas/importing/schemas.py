from enum import StrEnum
from typing import Annotated

from pydantic import Field

from dewline.areas.models import AreaKind
from dewline.geojson import Geometry
from dewline.schemas import ApiModel


class BoundaryAction(StrEnum):
    """What to do when the course has a boundary and the file has a different one."""

    KEEP = "keep"
    REPLACE = "replace"
    MERGE = "merge"


class SkipReason(StrEnum):
    NOT_POLYGON = "notPolygon"
    UNSUPPORTED_TAG = "unsupportedTag"
    INVALID_OUTLINE = "invalidOutline"
    TOO_MANY_POSITIONS = "tooManyPositions"
    SIZE_OUT_OF_RANGE = "sizeOutOfRange"
    OUTSIDE_COURSE = "outsideCourse"
    DUPLICATE = "duplicate"


class CourseImportQuery(ApiModel):
    dry_run: bool = False
    course_index: Annotated[int, Field(ge=0)] | None = None
    boundary_action: BoundaryAction = BoundaryAction.KEEP


class ImportCourseOption(ApiModel):
    name: str
    area_count: int


class ImportedArea(ApiModel):
    name: str
    kind: AreaKind
    hole_number: int | None
    polygon: Geometry
    size_m2: float


class AreaKindTotal(ApiModel):
    kind: AreaKind
    count: int
    size_m2: float


class SkippedFeatures(ApiModel):
    """Features skipped for one reason. label is their shared name or tag, and may be empty."""

    reason: SkipReason
    label: str
    count: int


class CourseImportResult(ApiModel):
    """What the file holds for the selected course, and what of it is new.

    A dry run of a file with several courses and no courseIndex returns only courses.
    """

    courses: list[ImportCourseOption]
    course_index: int | None = None
    boundary: Geometry | None = None
    has_boundary_conflict: bool = False
    areas: list[ImportedArea] = Field(default_factory=list)
    kind_totals: list[AreaKindTotal] = Field(default_factory=list)
    new_area_count: int = 0
    new_group_count: int = 0
    skipped: list[SkippedFeatures] = Field(default_factory=list)
    skipped_count: int = 0
