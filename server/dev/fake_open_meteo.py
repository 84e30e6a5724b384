"""Answers Open-Meteo requests in process, so that the real client can run without a network."""

from collections.abc import Callable, Coroutine
from datetime import timedelta

import httpx2
from pydantic import SecretStr

from dewline.clock import get_current_time
from dewline.database import JsonObject
from dewline.weather.open_meteo import OpenMeteoProvider

FORECAST_URL = "https://open-meteo.invalid/v1/forecast"
TIME_FORMAT = "%Y-%m-%dT%H:%M"
# The unit and the constant value of each variable.
VARIABLES = {
    "temperature_2m": ("°C", 20.0),
    "relative_humidity_2m": ("%", 60),
    "precipitation": ("mm", 0.0),
    "wind_speed_10m": ("km/h", 8.0),
    "wind_direction_10m": ("°", 270),
    "wind_gusts_10m": ("km/h", 14.0),
    "weather_code": ("wmo code", 2),
    "dew_point_2m": ("°C", 12.0),
    "soil_temperature_6cm": ("°C", 18.0),
    "et0_fao_evapotranspiration": ("mm", 0.15),
}

RequestHandler = (
    Callable[[httpx2.Request], httpx2.Response]
    | Callable[[httpx2.Request], Coroutine[None, None, httpx2.Response]]
)


def build_forecast_body(request: httpx2.Request, **values: float | None) -> JsonObject:
    """Return the variables and days that request asks for. values replaces their constants."""
    query = request.url.params
    values = {name: values.get(name, constant) for name, (_unit, constant) in VARIABLES.items()}
    hourly_names, current_names = query["hourly"].split(","), query["current"].split(",")
    current_time = get_current_time()
    midnight = current_time.replace(hour=0, minute=0)
    offsets = range(-24 * int(query["past_days"]), 24 * int(query["forecast_days"]))
    times = [(midnight + timedelta(hours=offset)).strftime(TIME_FORMAT) for offset in offsets]
    return {
        "utc_offset_seconds": 0,
        "current_units": {name: VARIABLES[name][0] for name in current_names},
        "current": {
            "time": current_time.strftime(TIME_FORMAT),
            **{name: values[name] for name in current_names},
        },
        "hourly_units": {name: VARIABLES[name][0] for name in hourly_names},
        "hourly": {"time": times, **{name: [values[name]] * len(times) for name in hourly_names}},
    }


def create_open_meteo_provider(
    handle_request: RequestHandler, *, api_key: SecretStr | None = None
) -> OpenMeteoProvider:
    client = httpx2.AsyncClient(transport=httpx2.MockTransport(handle_request), trust_env=False)
    return OpenMeteoProvider(client, url=FORECAST_URL, api_key=api_key)


def count_calls(request: httpx2.Request) -> float:
    """Return the number of calls that Open-Meteo counts for request against its rate limits."""
    query = request.url.params
    variable_count = len(f"{query['hourly']},{query['current']}".split(","))
    day_count = int(query["past_days"]) + int(query["forecast_days"])
    return max(1, variable_count / 10, variable_count / 10 * day_count / 14)
