"""Creates time entries through the API. Times are local to the test course, in New York."""

from datetime import datetime
from uuid import uuid4
from zoneinfo import ZoneInfo

ON_SITE_POSITION = {"lat": 41.3243, "lon": -73.8921, "accuracyM": 5}
NO_POSITION = {"lat": None, "lon": None, "accuracyM": None}


def build_timestamp(local_time):
    """Return "2026-06-15 05:30" as ISO 8601 with the test course's UTC offset."""
    timezone = ZoneInfo("America/New_York")
    return datetime.fromisoformat(local_time).replace(tzinfo=timezone).isoformat()


def post_clock_in(user, local_time="2026-06-15 05:30", *, headers=None, **fields):
    body = {"id": str(uuid4()), "clockIn": build_timestamp(local_time)} | ON_SITE_POSITION | fields
    return user.post("/time-entries", json=body, headers=headers)


def post_clock_out(user, entry, local_time="2026-06-15 13:30", *, headers=None):
    body = {"clockOut": build_timestamp(local_time)}
    return user.post(f"/time-entries/{entry['id']}/clock-out", json=body, headers=headers)


def create_shift(user, clock_in="2026-06-15 05:30", clock_out="2026-06-15 13:30", **fields):
    entry = post_clock_in(user, clock_in, **fields).raise_for_status().json()
    return post_clock_out(user, entry, clock_out).raise_for_status().json()


def get_time_entry(user, entry):
    return user.get(f"/time-entries/{entry['id']}").raise_for_status().json()
