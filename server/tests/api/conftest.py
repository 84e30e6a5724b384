import asyncio
from contextlib import nullcontext

import pytest
from sqlalchemy import delete

from dewline.auth.models import AttemptCounter
from dewline.notifications.streams import StreamSignal
from tests.support.course_records import CourseRecords


@pytest.fixture
def records(factory):
    return CourseRecords(factory)


@pytest.fixture
def other_records(factory):
    return CourseRecords(factory)


@pytest.fixture(autouse=True)
def finite_streams(client, monkeypatch):
    """The test client returns a response only once its body has ended."""

    def subscribe_closed(_push_token):
        signals = asyncio.Queue()
        signals.put_nowait(StreamSignal.CLOSE)
        return nullcontext(signals)

    monkeypatch.setattr(client.app.state.streams, "subscribe", subscribe_closed)


@pytest.fixture(autouse=True)
def cleared_rate_limits(database):
    yield
    database.execute(delete(AttemptCounter))
