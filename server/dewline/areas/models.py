from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index, Uuid
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from dewline.database import JsonObject
from dewline.scoping import CourseRecord


class AreaKind(StrEnum):
    GREEN = "green"
    TEE = "tee"
    FAIRWAY = "fairway"
    ROUGH = "rough"
    BUNKER = "bunker"
    OTHER = "other"


class HoleRange(StrEnum):
    ALL = "all"
    FRONT_NINE = "frontNine"
    BACK_NINE = "backNine"


class Area(CourseRecord):
    """A polygon on the course, or a group: an Area with member_ids and no polygon."""

    __tablename__ = "areas"
    __table_args__ = (Index(None, "course_id", "import_fingerprint", unique=True),)

    name: Mapped[str]
    kind: Mapped[AreaKind]
    polygon: Mapped[JsonObject | None]
    # The surveyed size if there is one, else the geodesic size. A group sums its members.
    size_m2: Mapped[float]
    surveyed_size_m2: Mapped[float | None]
    hole_number: Mapped[int | None]
    # Active areas only, and never another group.
    member_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default=list)
    active: Mapped[bool] = mapped_column(default=True)
    # Set on a standard group such as "Front nine greens": new areas of its kind and holes join it.
    hole_range: Mapped[HoleRange | None]
    # Hash of the outline as imported, so a repeated import recognises the area after any edit.
    import_fingerprint: Mapped[str | None]

    @property
    def is_group(self) -> bool:
        return self.polygon is None
