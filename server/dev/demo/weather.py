from sqlalchemy.ext.asyncio import AsyncSession

from dev.fake_weather import build_forecast
from dev.weather_scenarios import WeatherScenario, get_growing_season_day
from dewline.courses.models import Course
from dewline.weather.schedule import record_fetch_attempt
from dewline.weather.storage import store_forecast


async def seed_weather(
    session: AsyncSession, *, course: Course, scenario: WeatherScenario = get_growing_season_day
) -> None:
    """Store what the course's next fetch would return under scenario."""
    request = await record_fetch_attempt(session, course=course)
    await store_forecast(session, request=request, forecast=build_forecast(request, scenario))
