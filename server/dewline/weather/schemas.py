import datetime as dt

from pydantic import Field

from dewline.schemas import ApiModel, LocalDate, LocalTime
from dewline.turf_models.guidance import SprayRating
from dewline.weather.codes import CompassPoint
from dewline.weather.models import SkyCondition


class WeatherQuery(ApiModel):
    """from and to are course-local dates, both inclusive."""

    from_date: LocalDate | None = Field(None, alias="from")
    to_date: LocalDate | None = Field(None, alias="to")


class ConditionsRead(ApiModel):
    """Weather model output for time. windDir is where the wind comes from."""

    time: dt.datetime
    temp_c: float | None
    humidity: float | None
    wind_kph: float | None
    wind_dir: CompassPoint | None
    sky: SkyCondition | None


class WeatherHourRead(ConditionsRead):
    """precipMm, gustKph and sprayRating cover the hour that starts at time."""

    precip_mm: float | None
    gust_kph: float | None
    dew_point_c: float | None
    soil_temp_c: float | None
    frost_alert: bool
    spray_rating: SprayRating | None


class WeatherDayRead(ApiModel):
    """A value is null when its input is missing or outside its model's range."""

    date: dt.date
    t_max: float | None
    t_min: float | None
    t_mean: float | None
    humidity: float | None
    precip_mm: float | None
    wind_kph: float | None = Field(description="The highest hourly value")
    evapotranspiration_mm: float | None
    sky: SkyCondition | None
    fetched_at: dt.datetime
    morning_min_c: float | None = Field(description="The lowest temperature before 10:00")
    frost_end: LocalTime | None = Field(description="Null without frost, or if it lasts all day")
    pythium_alert: bool | None = Field(description="For the 24 hours that end at noon on date")
    frost_alert: bool = False
    growth_potential: float | None = Field(default=None, description="0 to 1")
    dollar_spot_risk: float | None = Field(default=None, description="0 to 1")
    dollar_spot_alert: bool = False
    brown_patch_index: float | None = None
    brown_patch_alert: bool = False
    water_balance_mm: float | None = Field(
        default=None, description="Rain minus evapotranspiration over the 7 days that end on date"
    )


class WeatherRead(ApiModel):
    """fetchedAt is null, and days is empty, until the first successful fetch."""

    current_conditions: ConditionsRead | None
    days: list[WeatherDayRead]
    fetched_at: dt.datetime | None
    is_stale: bool
