"""Reads the body of an Open-Meteo forecast response."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

from pydantic import BaseModel, ConfigDict, Field, NaiveDatetime, ValidationError

from dewline.weather.provider import Forecast, WeatherProviderError, WeatherSample

SECONDS_PER_DAY = 24 * 60 * 60


@dataclass(frozen=True)
class Variable:
    """name is the provider's; field is the WeatherSample field that it fills."""

    name: str
    field: str
    unit: str
    # A self-hosted instance may lack a variable. Only the required ones feed the published models.
    is_required: bool = False
    is_current: bool = False
    covers_preceding_hour: bool = False


VARIABLES = (
    Variable("temperature_2m", "temp_c", "°C", is_required=True, is_current=True),
    Variable("relative_humidity_2m", "humidity", "%", is_required=True, is_current=True),
    Variable("precipitation", "precip_mm", "mm", is_required=True, covers_preceding_hour=True),
    Variable("wind_speed_10m", "wind_kph", "km/h", is_required=True, is_current=True),
    Variable("wind_direction_10m", "wind_direction_deg", "°", is_current=True),
    Variable("wind_gusts_10m", "gust_kph", "km/h", covers_preceding_hour=True),
    Variable("weather_code", "weather_code", "wmo code", is_current=True),
    Variable("dew_point_2m", "dew_point_c", "°C"),
    Variable("soil_temperature_6cm", "soil_temp_c", "°C"),
    Variable(
        "et0_fao_evapotranspiration", "evapotranspiration_mm", "mm", covers_preceding_hour=True
    ),
)
CURRENT_VARIABLES = tuple(variable for variable in VARIABLES if variable.is_current)


class CurrentSection(BaseModel):
    model_config = ConfigDict(extra="allow")

    time: NaiveDatetime


class HourlySection(BaseModel):
    model_config = ConfigDict(extra="allow")
    __pydantic_extra__: dict[str, list[float | None]] = Field(init=False)

    time: list[NaiveDatetime]


class ForecastResponse(BaseModel):
    utc_offset_seconds: int = Field(gt=-SECONDS_PER_DAY, lt=SECONDS_PER_DAY)
    hourly_units: dict[str, str]
    hourly: HourlySection
    current_units: dict[str, str] = {}
    current: CurrentSection | None = None

    def convert_to_utc(self, local_time: datetime) -> datetime:
        return local_time.replace(tzinfo=UTC) - timedelta(seconds=self.utc_offset_seconds)


def validate_units(units: dict[str, str]) -> None:
    for variable in VARIABLES:
        unit = units.get(variable.name)
        # A variable that the weather model lacks has the unit "undefined" and only nulls.
        if unit not in (variable.unit, "undefined", None):
            raise WeatherProviderError(
                f"{variable.name} has unit {unit!r}, expected {variable.unit!r}"
            )


def read_column(hourly: HourlySection, variable: Variable) -> list[float | None]:
    """Return variable's value for the hour that starts at each of hourly.time."""
    values: list[float | None] | None = getattr(hourly, variable.name, None)
    if values is None:
        if variable.is_required:
            raise WeatherProviderError(f"hourly variable {variable.name} is missing")
        return [None] * len(hourly.time)
    if len(values) != len(hourly.time):
        raise WeatherProviderError(
            f"{variable.name} has {len(values)} values, expected {len(hourly.time)}"
        )
    return [*values[1:], None] if variable.covers_preceding_hour else values


def read_hours(response: ForecastResponse) -> list[WeatherSample]:
    columns = {variable.field: read_column(response.hourly, variable) for variable in VARIABLES}
    if all(value is None for value in columns["temp_c"]):
        raise WeatherProviderError("hourly variable temperature_2m has no values")
    return [
        WeatherSample.model_validate(
            {field: values[index] for field, values in columns.items()}
            | {"time": response.convert_to_utc(local_time)}
        )
        for index, local_time in enumerate(response.hourly.time)
    ]


def read_current(response: ForecastResponse) -> WeatherSample | None:
    current = response.current
    if current is None:
        return None
    sample = WeatherSample.model_validate(
        {variable.field: getattr(current, variable.name, None) for variable in CURRENT_VARIABLES}
        | {"time": response.convert_to_utc(current.time)}
    )
    return None if sample.temp_c is None else sample


def parse_forecast(body: bytes) -> Forecast:
    """Return the forecast in body, or raise WeatherProviderError with the cause."""
    try:
        response = ForecastResponse.model_validate_json(body)
        validate_units(response.hourly_units)
        validate_units(response.current_units)
        return Forecast(current=read_current(response), hours=read_hours(response))
    except ValidationError as error:
        detail = error.errors()[0]
        path = ".".join(map(str, detail["loc"])) or "body"
        raise WeatherProviderError(f"{path}: {detail['msg']}") from error
