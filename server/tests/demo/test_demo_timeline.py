"""Seeds the demo course, then starts it again at later times."""

import asyncio
from datetime import datetime

import psycopg
import pytest
import time_machine

from dev.databases import drop_database, get_database_url, recreate_database
from dev.demo.seed import seed_demo_course

# Course-local start times, in order, and how many of the crew are at work at each.
CLOCKED_IN_COUNTS = {
    "2031-03-09T03:10-04:00": 0,  # a Sunday, just after the clocks change
    "2031-03-09T08:00-04:00": 4,
    "2031-03-09T22:30-04:00": 0,
    "2031-03-12T06:42-04:00": 12,  # one of 13 is absent
}
SELECT_EVENTS = """
    SELECT user_id, clock_in AS at FROM time_entries
    UNION ALL SELECT user_id, clock_out FROM time_entries
    UNION ALL SELECT assignee_id, started_at FROM tasks
    UNION ALL SELECT assignee_id, finished_at FROM tasks
    UNION ALL SELECT user_id, created_at FROM machine_logs
    UNION ALL SELECT user_id, end_at FROM application_records
    UNION ALL SELECT user_id, taken_at FROM measurements
    UNION ALL SELECT reporter_id, created_at FROM issues
    UNION ALL SELECT user_id, at FROM audit_entries
"""


@pytest.fixture(scope="module")
def demo_settings(settings, worker_id):
    database_url = get_database_url(f"_demo_{worker_id}")
    recreate_database(database_url)
    yield settings.model_copy(update={"database_url": database_url})
    drop_database(database_url)


def count_events(connection, condition):
    statement = f"SELECT FROM ({SELECT_EVENTS}) events JOIN users ON id = user_id WHERE {condition}"
    return connection.execute(statement).rowcount


def read_counts(connection, start_time):
    connection.execute("SET timezone = 'America/New_York'")
    select_open_shifts = (
        f"SELECT user_id FROM time_entries WHERE clock_out IS NULL AND work_date = '{start_time}'"
    )
    return {
        "future_events": count_events(connection, f"at > '{start_time}'"),
        "night_events": count_events(connection, "at::time NOT BETWEEN '05:00' AND '19:00'"),
        "day_off_events": count_events(connection, "extract(isodow FROM at) <> ALL(working_days)"),
        "open_shifts": connection.execute(select_open_shifts).rowcount,
        "running_tasks_without_shift": connection.execute(
            f"SELECT FROM tasks WHERE status = 'inProgress'"
            f" AND assignee_id NOT IN ({select_open_shifts})"
        ).rowcount,
    }


@pytest.fixture(scope="module")
def counts_by_start(demo_settings):
    counts = []
    for start_time in CLOCKED_IN_COUNTS:
        with time_machine.travel(datetime.fromisoformat(start_time), tick=False):
            asyncio.run(seed_demo_course(demo_settings, course_file=None, is_snapshot=False))
        with psycopg.connect(demo_settings.database_url) as connection:
            counts.append(read_counts(connection, start_time))
    return counts


@pytest.mark.parametrize(
    "count_name", ["future_events", "night_events", "day_off_events", "running_tasks_without_shift"]
)
def test_no_record_is_implausible(counts_by_start, count_name):
    assert [counts[count_name] for counts in counts_by_start] == [0, 0, 0, 0]


def test_crew_are_clocked_in_only_during_their_shifts(counts_by_start):
    assert [counts["open_shifts"] for counts in counts_by_start] == list(CLOCKED_IN_COUNTS.values())
