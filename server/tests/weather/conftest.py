from datetime import UTC, datetime

import pytest
import time_machine
from sqlalchemy import update

from dewline.courses.models import Course
from dewline.weather.refresh import refresh_due_courses


@pytest.fixture(autouse=True)
def clock():
    """05:00 on 15 June 2021 in the test course's timezone."""
    with time_machine.travel(datetime(2021, 6, 15, 9, tzinfo=UTC)) as traveller:
        yield traveller


@pytest.fixture(autouse=True)
def cleared_locations(database):
    """Keeps the courses of earlier tests out of the refresh job."""
    database.execute(update(Course).values(lat=None, lon=None).where(Course.lat.is_not(None)))
    database.commit()


@pytest.fixture
def run_refresh_job(client, session_factory, settings):
    return lambda provider: client.portal.call(
        refresh_due_courses, session_factory, provider, settings
    )
