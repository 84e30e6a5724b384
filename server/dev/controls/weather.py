"""Fixes the weather of one course."""

from uuid import UUID

from fastapi import APIRouter, Request

from dev.app import FakeAdapters
from dev.weather_scenarios import DayConditions
from dewline.schemas import ApiModel

router = APIRouter()


class FixedWeatherRequest(ApiModel):
    course_id: UUID
    conditions: DayConditions


@router.post("/weather", status_code=204)
async def set_fixed_weather(request: Request, body: FixedWeatherRequest) -> None:
    """Repeat body.conditions every day, from the fetch that setting the location starts."""
    fakes: FakeAdapters = request.app.state.fakes
    fakes.weather_provider.scenarios[body.course_id] = lambda _day_offset: body.conditions
