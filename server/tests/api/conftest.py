import pytest
from sqlalchemy import delete

from dev.fake_push import ClosingStreamRegistry
from dewline.auth.models import AttemptCounter
from tests.support.course_records import CourseRecords


@pytest.fixture
def records(factory):
    return CourseRecords(factory)


@pytest.fixture
def other_records(factory):
    return CourseRecords(factory)


@pytest.fixture(autouse=True)
def finite_streams(client, monkeypatch):
    monkeypatch.setattr(client.app.state, "streams", ClosingStreamRegistry())


@pytest.fixture(autouse=True)
def cleared_rate_limits(database):
    yield
    database.execute(delete(AttemptCounter))
