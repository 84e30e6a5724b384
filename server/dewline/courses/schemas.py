from uuid import UUID

from dewline.courses.models import GrassType, UnitSystem
from dewline.geojson import Geometry
from dewline.schemas import ApiModel, IsoWeekday


class CourseRead(ApiModel):
    id: UUID
    name: str
    address: str
    lat: float | None
    lon: float | None
    boundary: Geometry | None
    timezone: str
    grass_type: GrassType
    units: UnitSystem
    first_day_of_week: IsoWeekday
    firmness_unit: str
    logo_url: str | None
    brand_color: str
