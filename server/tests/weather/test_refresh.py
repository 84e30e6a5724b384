import asyncio
from datetime import timedelta

import httpx2
import pytest

from dev.fake_open_meteo import build_forecast_body, create_open_meteo_provider
from dewline.database import create_database_engine, create_session_factory
from dewline.jobs import list_jobs
from dewline.scheduler import run_job_exclusively
from dewline.weather.open_meteo import OpenMeteoProvider
from dewline.weather.provider import ForecastRequest
from dewline.weather.refresh import refresh_course
from tests.support.weather import LAT, LON, set_location


@pytest.fixture(autouse=True)
def zero_request_interval(monkeypatch):
    monkeypatch.setattr(OpenMeteoProvider, "get_request_interval", lambda *_: timedelta())


@pytest.fixture
def course(factory):
    return factory.create_course(lat=LAT, lon=LON)


@pytest.fixture
def queries():
    """The query parameters of each request that a provider from create_provider has sent."""
    return []


@pytest.fixture
def create_provider(queries):
    def create(response=None, **values):
        def handle_request(request):
            queries.append(request.url.params)
            if isinstance(response, Exception):
                raise response
            return response or httpx2.Response(200, json=build_forecast_body(request, **values))

        return create_open_meteo_provider(handle_request)

    return create


def list_means(user, **params):
    return [day["tMean"] for day in user.get("/weather", params=params).json()["days"]]


def test_first_fetch_backfills_92_days(crew, run_refresh_job, create_provider):
    run_refresh_job(create_provider())

    assert list_means(crew, **{"from": "2021-03-15", "to": "2021-06-14"}) == [20] * 92


def test_course_without_a_location_is_skipped(factory, run_refresh_job, create_provider, queries):
    factory.create_course()

    run_refresh_job(create_provider())

    assert queries == []


@pytest.mark.parametrize(("elapsed_minutes", "expected_count"), [(179, 1), (181, 2)])
def test_course_is_fetched_every_3_hours(
    course, clock, run_refresh_job, create_provider, queries, elapsed_minutes, expected_count
):
    run_refresh_job(create_provider())
    clock.shift(timedelta(minutes=elapsed_minutes))

    run_refresh_job(create_provider())

    assert len(queries) == expected_count


def test_later_fetch_replaces_the_forecast(crew, clock, run_refresh_job, create_provider):
    run_refresh_job(create_provider())
    clock.shift(timedelta(hours=4))

    run_refresh_job(create_provider(temperature_2m=12))

    assert list_means(crew) == [12] * 8


def test_fetch_after_downtime_fills_the_gap(crew, clock, run_refresh_job, create_provider):
    run_refresh_job(create_provider())
    clock.shift(timedelta(days=30))

    run_refresh_job(create_provider(temperature_2m=12))

    assert list_means(crew, **{"from": "2021-06-15", "to": "2021-07-14"}) == [12] * 30


@pytest.mark.parametrize("change", [{"lat": 52.2, "lon": 6.9}, {"timezone": "America/Chicago"}])
def test_changed_location_is_backfilled_at_once(admin, run_refresh_job, create_provider, change):
    run_refresh_job(create_provider())
    admin.patch("/course", json=change).raise_for_status()

    run_refresh_job(create_provider(temperature_2m=12))

    assert list_means(admin, **{"from": "2021-04-01"}) == [12] * 8


def test_late_response_for_a_previous_location_is_discarded(
    client, session_factory, settings, course, crew, run_refresh_job, create_provider
):
    run_refresh_job(create_provider())
    request = ForecastRequest(course.id, 52.2, 6.9, course.timezone, past_days=2)

    provider = create_provider(temperature_2m=12)
    client.portal.call(refresh_course, session_factory, provider, settings, request)

    assert list_means(crew) == [20] * 8


@pytest.mark.parametrize(
    "failure",
    [
        {"response": httpx2.ReadTimeout("timed out")},
        {"response": httpx2.Response(429, json={"error": True, "reason": "Limit exceeded"})},
        {"response": httpx2.Response(200, text='{"utc_offset_seconds":0,"hourly":{"time":["20')},
        {"temperature_2m": None},
    ],
    ids=["timeout", "429", "truncated", "nulls"],
)
def test_failed_fetch_changes_nothing(crew, clock, run_refresh_job, create_provider, failure):
    run_refresh_job(create_provider())
    clock.shift(timedelta(hours=4))
    expected = crew.get("/weather").json()

    run_refresh_job(create_provider(**failure))

    assert crew.get("/weather").json() == expected


def test_null_keeps_the_stored_value(crew, clock, run_refresh_job, create_provider):
    run_refresh_job(create_provider(relative_humidity_2m=75))
    clock.shift(timedelta(hours=4))

    run_refresh_job(create_provider(temperature_2m=12, relative_humidity_2m=None))

    day = crew.get("/weather").json()["days"][0]
    assert (day["tMean"], day["humidity"]) == (12, 75)


def test_null_is_not_stored_as_zero(crew, run_refresh_job, create_provider):
    run_refresh_job(create_provider(precipitation=None))

    assert crew.get("/weather").json()["days"][0]["precipMm"] is None


@pytest.mark.parametrize("error", [httpx2.ReadTimeout("timed out"), RuntimeError("unexpected")])
def test_failure_does_not_stop_other_courses(
    factory, course, other_course_admin, run_refresh_job, crew, error
):
    set_location(factory, other_course_admin.user.course)
    errors = [error]

    def fail_first_request(request):
        if errors:
            raise errors.pop()
        return httpx2.Response(200, json=build_forecast_body(request))

    run_refresh_job(create_open_meteo_provider(fail_first_request))

    assert sorted([list_means(crew), list_means(other_course_admin)]) == [[], [20] * 8]


def test_retries_back_off(course, clock, run_refresh_job, create_provider, queries):
    provider = create_provider(httpx2.Response(503))
    request_counts = []

    for _ in range(5):
        run_refresh_job(provider)
        request_counts.append(len(queries))
        clock.shift(timedelta(minutes=2))

    assert request_counts == [1, 2, 2, 2, 3]


@pytest.mark.parametrize(("elapsed_minutes", "expected_count"), [(29, 1), (31, 2)])
def test_retry_waits_for_retry_after(
    course, clock, run_refresh_job, create_provider, queries, elapsed_minutes, expected_count
):
    provider = create_provider(httpx2.Response(429, headers={"Retry-After": "1800"}))
    run_refresh_job(provider)
    clock.shift(timedelta(minutes=elapsed_minutes))

    run_refresh_job(provider)

    assert len(queries) == expected_count


def test_two_servers_fetch_each_course_once(factory, settings, fakes, create_provider, queries):
    for lat in (10.0, 20.0, 30.0):
        factory.create_course(lat=lat, lon=LON)

    async def run_server_job():
        engine = create_database_engine(settings.database_url)
        session_factory = create_session_factory(engine)
        jobs = list_jobs(
            session_factory,
            settings,
            push_sender=fakes.push_sender,
            weather_provider=create_provider(),
        )
        [job] = [job for job in jobs if job.name == "refresh_weather"]
        await run_job_exclusively(session_factory, job)
        await engine.dispose()

    async def run_both_servers():
        await asyncio.gather(run_server_job(), run_server_job())

    asyncio.run(run_both_servers())

    assert sorted(query["latitude"] for query in queries) == ["10.0", "20.0", "30.0"]
