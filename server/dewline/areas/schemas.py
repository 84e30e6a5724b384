from uuid import UUID

from dewline.areas.models import AreaKind
from dewline.geojson import Geometry
from dewline.schemas import ApiModel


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
