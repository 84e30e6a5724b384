"""The interface of a weather provider, and the values that it returns."""

from dataclasses import dataclass
from datetime import timedelta
from typing import Protocol
from uuid import UUID

from pydantic import AwareDatetime, BaseModel, ConfigDict, Field

# Counted in UTC days from the current one. Ten leave 7 full local days ahead in every timezone.
FORECAST_DAYS = 10


class WeatherSample(BaseModel):
    """Conditions at time. Rain, gusts and evapotranspiration cover the hour that starts then."""

    model_config = ConfigDict(allow_inf_nan=False, from_attributes=True)

    time: AwareDatetime
    temp_c: float | None = Field(default=None, ge=-100, le=70)
    humidity: float | None = Field(default=None, ge=0, le=100)
    precip_mm: float | None = Field(default=None, ge=0)
    wind_kph: float | None = Field(default=None, ge=0)
    wind_direction_deg: float | None = Field(default=None, ge=0, le=360)
    gust_kph: float | None = Field(default=None, ge=0)
    weather_code: int | None = Field(default=None, ge=0, le=99)  # WMO code table 4677
    dew_point_c: float | None = None
    soil_temp_c: float | None = None
    evapotranspiration_mm: float | None = None


@dataclass(frozen=True)
class ForecastRequest:
    course_id: UUID
    lat: float
    lon: float
    timezone: str
    past_days: int


@dataclass(frozen=True)
class Forecast:
    current: WeatherSample | None
    hours: list[WeatherSample]


class WeatherProviderError(Exception):
    """The provider gave no usable forecast. retry_after is the delay that it asked for."""

    def __init__(self, message: str, *, retry_after: timedelta | None = None) -> None:
        super().__init__(message)
        self.retry_after = retry_after


class WeatherProvider(Protocol):
    async def fetch_forecast(self, request: ForecastRequest) -> Forecast:
        """Return request.past_days and FORECAST_DAYS of hours, or raise WeatherProviderError."""

    def get_request_interval(self, request: ForecastRequest) -> timedelta:
        """Return the delay after request that keeps the next one within the rate limit."""
