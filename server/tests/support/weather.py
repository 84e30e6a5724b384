"""Stores weather for a test's course."""

from dataclasses import replace

from dev.fake_weather import build_forecast
from dewline.weather.schedule import record_fetch_attempt
from dewline.weather.storage import store_forecast

LAT, LON = 41.3243, -73.8921


def set_location(factory, course, lat=LAT, lon=LON):
    course.lat, course.lon = lat, lon
    factory.insert_record(course)


def store_weather(factory, course, conditions, *, overrides=None, past_days=8):
    """Store conditions for every day. overrides maps an offset from today to other conditions."""
    if course.lat is None:
        set_location(factory, course)

    async def store():
        async with factory.client.app.state.session_factory.begin() as session:
            request = await record_fetch_attempt(session, course=course)
            forecast = build_forecast(
                replace(request, past_days=past_days),
                lambda day_offset: (overrides or {}).get(day_offset, conditions),
            )
            await store_forecast(session, request=request, forecast=forecast)

    factory.client.portal.call(store)
