from datetime import UTC, date, datetime, timedelta

from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st
from sqlalchemy import func, select

from dewline.pagination import RecordFilter
from dewline.time_entries.totals import select_counted_minutes
from dewline.users.models import Role
from tests.support.time_entries import create_shift, post_clock_in

MAY = {"from_date": date(2026, 5, 1), "to_date": date(2026, 5, 31)}
JUNE = {"from_date": date(2026, 6, 1), "to_date": date(2026, 6, 30)}


def sum_minutes(database, user, **filter_fields):
    entries = select_counted_minutes(user=user.user, record_filter=RecordFilter(**filter_fields))
    return database.scalar(select(func.coalesce(func.sum(entries.c.counted_minutes), 0)))


def test_total_excludes_an_open_entry(database, manager, crew):
    create_shift(crew, "2026-06-15 05:30", "2026-06-15 13:30")
    post_clock_in(crew, "2026-06-16 05:30")

    assert sum_minutes(database, manager) == 480


def test_total_counts_simultaneous_shifts_of_two_people(database, manager, crew, other_crew):
    create_shift(crew)
    create_shift(other_crew)

    assert sum_minutes(database, manager) == 960


def test_crew_total_covers_only_their_own_entries(database, crew, other_crew):
    create_shift(other_crew)

    assert sum_minutes(database, crew) == 0


def test_overnight_shift_counts_in_the_month_of_its_clock_in(database, crew):
    create_shift(crew, "2026-05-31 22:00", "2026-06-01 02:00")

    assert (sum_minutes(database, crew, **MAY), sum_minutes(database, crew, **JUNE)) == (240, 0)


def test_minutes_shared_across_two_periods_count_once(database, crew):
    create_shift(crew, "2026-05-31 22:00", "2026-06-01 02:00")
    create_shift(crew, "2026-06-01 01:00", "2026-06-01 05:00")

    assert (sum_minutes(database, crew, **MAY), sum_minutes(database, crew, **JUNE)) == (240, 180)


# Each example has a user of its own, so examples can share the fixtures.
@settings(
    max_examples=15, deadline=None, suppress_health_check=[HealthCheck.function_scoped_fixture]
)
@given(st.lists(st.tuples(st.integers(0, 600), st.integers(0, 300)), min_size=2, max_size=5))
def test_total_equals_the_count_of_distinct_minutes(factory, course, manager, offsets_and_lengths):
    user = factory.create_user(course, role=Role.CREW)
    distinct_minutes = set()
    for offset, length in offsets_and_lengths:
        clock_in = datetime(2026, 6, 15, tzinfo=UTC) + timedelta(minutes=offset)
        clock_out = clock_in + timedelta(minutes=length)
        times = {"clockIn": clock_in.isoformat(), "clockOut": clock_out.isoformat()}
        manager.post("/time-entries", json={"userId": user.id} | times)
        distinct_minutes.update(range(offset, offset + length))

    assert sum_minutes(factory.database, user) == len(distinct_minutes)
