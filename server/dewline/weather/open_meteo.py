"""The client of Open-Meteo's forecast endpoint."""

import asyncio
from datetime import timedelta

import httpx2
from pydantic import SecretStr

from dewline.weather.open_meteo_response import CURRENT_VARIABLES, VARIABLES, parse_forecast
from dewline.weather.provider import FORECAST_DAYS, Forecast, ForecastRequest, WeatherProviderError

TIMEOUT_SECONDS = 20
MAX_RETRY_AFTER_SECONDS = 24 * 60 * 60
MAX_LOGGED_BODY_LENGTH = 200

# The provider allows 600 calls a minute, and counts a larger request as several calls.
CALLS_PER_MINUTE = 540
VARIABLES_PER_CALL = 10
DAYS_PER_CALL = 14


def parse_retry_after(response: httpx2.Response) -> timedelta | None:
    seconds = response.headers.get("Retry-After", "")
    if not seconds.isdecimal():
        return None
    return timedelta(seconds=min(int(seconds), MAX_RETRY_AFTER_SECONDS))


class OpenMeteoProvider:
    def __init__(self, client: httpx2.AsyncClient, *, url: str, api_key: SecretStr | None) -> None:
        self.client = client
        self.url = url
        self.api_key = api_key

    def get_request_interval(self, request: ForecastRequest) -> timedelta:
        variable_factor = (len(VARIABLES) + len(CURRENT_VARIABLES)) / VARIABLES_PER_CALL
        day_factor = max(1, (request.past_days + FORECAST_DAYS) / DAYS_PER_CALL)
        return timedelta(minutes=variable_factor * day_factor / CALLS_PER_MINUTE)

    def build_url(self, request: ForecastRequest) -> httpx2.URL:
        parameters: dict[str, str | float] = {
            "latitude": request.lat,
            "longitude": request.lon,
            "hourly": ",".join(variable.name for variable in VARIABLES),
            "current": ",".join(variable.name for variable in CURRENT_VARIABLES),
            "past_days": request.past_days,
            "forecast_days": FORECAST_DAYS,
            # In any other timezone, one UTC offset is applied across a clock change.
            "timezone": "GMT",
        }
        if self.api_key:
            parameters["apikey"] = self.api_key.get_secret_value()
        return httpx2.URL(self.url).copy_merge_params(parameters)

    async def fetch_forecast(self, request: ForecastRequest) -> Forecast:
        try:
            # The client's own timeout applies to each read, so it would not end a slow body.
            async with asyncio.timeout(TIMEOUT_SECONDS):
                response = await self.client.get(self.build_url(request), timeout=None)
        except (httpx2.HTTPError, TimeoutError) as error:
            raise WeatherProviderError(f"request failed with {error!r}") from error
        if not response.is_success:
            raise WeatherProviderError(
                f"status {response.status_code}: {response.text[:MAX_LOGGED_BODY_LENGTH]!r}",
                retry_after=parse_retry_after(response),
            )
        return await asyncio.to_thread(parse_forecast, response.content)
