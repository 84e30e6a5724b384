"""Notifies a course's managers once when a risk crosses its threshold."""

from datetime import timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dewline.clock import get_current_time
from dewline.courses.models import Course
from dewline.notifications.payloads import RiskAlertPayload
from dewline.notifications.service import notify
from dewline.settings import Settings
from dewline.turf_models.guidance import get_next_morning_date
from dewline.users.service import list_manager_ids
from dewline.weather.models import RiskAlertState
from dewline.weather.queries import read_days


async def list_active_alerts(
    session: AsyncSession, *, course: Course, settings: Settings
) -> list[RiskAlertPayload]:
    """Return the current date's daily risks, and the overnight risks of the next morning."""
    local_time = get_current_time().astimezone(ZoneInfo(course.timezone))
    current_date, morning_date = local_time.date(), get_next_morning_date(local_time)
    days = await read_days(
        session, course=course, from_date=current_date, to_date=morning_date, settings=settings
    )
    alerts = []
    for day in days:
        if day.date == current_date and day.dollar_spot_alert:
            alerts.append(RiskAlertPayload(date=day.date, risk="dollarSpot"))
        if day.date == current_date and day.brown_patch_alert:
            alerts.append(RiskAlertPayload(date=day.date, risk="brownPatch"))
        if day.date == morning_date and day.pythium_alert:
            alerts.append(RiskAlertPayload(date=day.date, risk="pythium"))
        if day.date == morning_date and day.frost_alert:
            alerts.append(RiskAlertPayload(date=day.date, risk="frost"))
    return alerts


async def notify_new_risks(session: AsyncSession, *, course: Course, settings: Settings) -> None:
    """Notify each risk that was not already over its threshold on its date or the day before."""
    alerts = await list_active_alerts(session, course=course, settings=settings)
    if not alerts:
        return
    manager_ids = await list_manager_ids(session, course_id=course.id)
    states = await session.scalars(
        select(RiskAlertState).where(RiskAlertState.course_id == course.id)
    )
    last_dates = {state.risk: state.date for state in states}
    for alert in alerts:
        last_date = last_dates.get(alert.risk)
        if last_date is None or alert.date - last_date > timedelta(days=1):
            notify(session, course_id=course.id, user_ids=manager_ids, payload=alert)
        await session.merge(RiskAlertState(course_id=course.id, risk=alert.risk, date=alert.date))
