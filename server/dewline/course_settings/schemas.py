from typing import Annotated, Self
from uuid import UUID
from zoneinfo import available_timezones

from pydantic import AfterValidator, StringConstraints, model_validator

from dewline.courses.models import GrassType, UnitSystem
from dewline.geojson import Geometry
from dewline.media.schemas import MediaKey
from dewline.schemas import (
    NO_NUL_PATTERN,
    OMITTED,
    ApiModel,
    IsoWeekday,
    Latitude,
    Longitude,
    Name,
    ShortText,
)

# Some systems list these two files among the zones, but no phone knows them.
TIMEZONES = available_timezones() - {"localtime", "Factory"}
TIMEZONE_REGIONS = {
    *("Africa", "America", "Antarctica", "Arctic", "Asia"),
    *("Atlantic", "Australia", "Europe", "Indian", "Pacific"),
}
# Leaves out legacy names such as "US/Eastern" and fixed offsets such as "Etc/GMT+5".
CITY_TIMEZONES = sorted(name for name in TIMEZONES if name.split("/")[0] in TIMEZONE_REGIONS)


def validate_timezone(timezone: str) -> str:
    if timezone not in TIMEZONES:
        raise ValueError(f"timezone {timezone!r} is not an IANA name such as Europe/Berlin")
    return timezone


Timezone = Annotated[Name, AfterValidator(validate_timezone)]
HexColor = Annotated[str, StringConstraints(pattern=r"^#[0-9A-Fa-f]{6}$")]
UnitLabel = Annotated[
    str,
    StringConstraints(strip_whitespace=True, min_length=1, max_length=20, pattern=NO_NUL_PATTERN),
]


class CourseUpdate(ApiModel):
    name: Name = OMITTED
    address: ShortText = OMITTED
    lat: Latitude = OMITTED
    lon: Longitude = OMITTED
    boundary: Geometry | None = None
    timezone: Timezone = OMITTED
    grass_type: GrassType = OMITTED
    units: UnitSystem = OMITTED
    first_day_of_week: IsoWeekday = OMITTED
    firmness_unit: UnitLabel = OMITTED
    logo_key: MediaKey | None = None
    brand_color: HexColor = OMITTED

    @model_validator(mode="after")
    def require_complete_location(self) -> Self:
        if len(self.model_fields_set & {"lat", "lon"}) == 1:
            raise ValueError("lat and lon must be sent together")
        return self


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
