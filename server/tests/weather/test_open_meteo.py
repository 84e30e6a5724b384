import asyncio
from dataclasses import replace
from datetime import timedelta
from uuid import uuid4

import httpx2
import pytest
from pydantic import SecretStr

from dev.fake_open_meteo import build_forecast_body, count_calls, create_open_meteo_provider
from dewline.weather import open_meteo
from dewline.weather.provider import ForecastRequest, WeatherProviderError

REQUEST = ForecastRequest(uuid4(), 41.324317, -73.892104, "America/New_York", past_days=2)


def fetch_forecast(handle_request, **options):
    provider = create_open_meteo_provider(handle_request, **options)
    return asyncio.run(provider.fetch_forecast(REQUEST))


def fetch_with_hourly(**columns):
    def handle_request(request):
        body = build_forecast_body(request)
        body["hourly"] |= columns
        return httpx2.Response(200, json=body)

    return fetch_forecast(handle_request)


def capture_query(**options):
    queries = []

    def handle_request(request):
        queries.append(request.url.params)
        return httpx2.Response(200, json=build_forecast_body(request))

    fetch_forecast(handle_request, **options)
    return queries[0]


def test_request_has_the_exact_coordinates():
    query = capture_query()

    assert (query["latitude"], query["longitude"]) == ("41.324317", "-73.892104")


def test_request_asks_for_gmt():
    assert capture_query()["timezone"] == "GMT"


@pytest.mark.parametrize(("api_key", "expected"), [(SecretStr("key-1"), "key-1"), (None, None)])
def test_api_key_is_sent_only_when_set(api_key, expected):
    assert capture_query(api_key=api_key).get("apikey") == expected


def test_rain_is_assigned_to_the_hour_in_which_it_falls():
    hours = fetch_with_hourly(precipitation=[0, 3.5, *[0] * 286]).hours

    assert [hour.precip_mm for hour in hours[:2]] == [3.5, 0]


@pytest.mark.parametrize(
    ("columns", "expected_message"),
    [
        ({"precipitation": [0]}, "precipitation has 1 values, expected 288"),
        ({"temperature_2m": [None] * 288}, "temperature_2m has no values"),
        ({"temperature_2m": ["warm"] * 288}, "hourly.temperature_2m.0"),
        ({"relative_humidity_2m": [-999] * 288}, "humidity: Input should be greater"),
    ],
    ids=["short column", "only nulls", "text", "out of range"],
)
def test_malformed_column_is_rejected_with_the_cause(columns, expected_message):
    with pytest.raises(WeatherProviderError, match=expected_message):
        fetch_with_hourly(**columns)


def test_error_status_is_reported_with_the_reason():
    response = httpx2.Response(400, json={"error": True, "reason": "Latitude must be in range"})

    with pytest.raises(WeatherProviderError, match=r"status 400.*Latitude must be in range"):
        fetch_forecast(lambda _request: response)


def test_response_that_never_arrives_times_out(monkeypatch):
    monkeypatch.setattr(open_meteo, "TIMEOUT_SECONDS", 0)

    with pytest.raises(WeatherProviderError, match="TimeoutError"):
        fetch_forecast(lambda _request: asyncio.Event().wait())


@pytest.mark.parametrize("past_days", [2, 92])
def test_request_interval_stays_under_600_calls_a_minute(past_days):
    provider = create_open_meteo_provider(lambda _request: httpx2.Response(200))
    request = replace(REQUEST, past_days=past_days)

    request_count = timedelta(minutes=1) // provider.get_request_interval(request) + 1

    assert request_count * count_calls(httpx2.Request("GET", provider.build_url(request))) <= 600
