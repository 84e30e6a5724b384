from concurrent.futures import ThreadPoolExecutor

import pytest
import time_machine

from tests.support.time_entries import (
    build_timestamp,
    create_shift,
    get_time_entry,
    post_clock_in,
    post_clock_out,
)


def test_clock_in_stores_the_time_of_the_tap_and_the_position(crew):
    entry = post_clock_in(crew, "2026-06-15 05:28", lat=41.3, lon=-73.9, accuracyM=12).json()

    stored_values = [entry[name] for name in ("clockIn", "clockOut", "lat", "lon", "accuracyM")]
    assert stored_values == ["2026-06-15T09:28:00Z", None, 41.3, -73.9, 12]


def test_twenty_concurrent_clock_ins_leave_one_open_entry(crew):
    with ThreadPoolExecutor(20) as executor:
        responses = list(executor.map(lambda _: post_clock_in(crew), range(20)))

    assert sorted(response.status_code for response in responses) == [201] + [409] * 19
    assert len(crew.list_items("/time-entries")) == 1


def test_second_clock_in_on_a_work_date_is_refused_with_its_own_code(crew):
    post_clock_in(crew, "2026-06-15 05:30")

    response = post_clock_in(crew, "2026-06-15 06:00")

    assert response.json()["code"] == "already_clocked_in"


def test_resent_clock_in_does_not_reopen_a_closed_entry(crew):
    entry = create_shift(crew)

    response = post_clock_in(crew, id=entry["id"])

    assert response.json() == entry


def test_resent_clock_out_keeps_the_first_time(crew):
    entry = create_shift(crew, clock_out="2026-06-15 13:30")

    response = post_clock_out(crew, entry, "2026-06-15 16:00")

    assert response.json()["clockOut"] == "2026-06-15T17:30:00Z"


def test_tuesday_clock_in_starts_a_new_shift_while_monday_is_open(crew):
    post_clock_in(crew, "2026-06-15 05:30")

    with time_machine.travel(build_timestamp("2026-06-16 05:30")):
        post_clock_in(crew, "2026-06-16 05:30")
        entries = crew.list_items("/time-entries")

    assert [(entry["workDate"], entry["clockOut"], entry["flags"]) for entry in entries] == [
        ("2026-06-16", None, []),
        ("2026-06-15", None, ["autoOpen"]),
    ]


def test_user_can_work_two_shifts_on_one_date(crew):
    create_shift(crew, "2026-06-15 05:30", "2026-06-15 09:00")

    assert post_clock_in(crew, "2026-06-15 16:00").status_code == 201


@pytest.mark.parametrize(
    ("clock_out", "expected_code"),
    [("2026-06-15 05:29", "invalid_time_range"), ("2026-06-17 05:31", "shift_too_long")],
)
def test_impossible_clock_out_is_refused(crew, clock_out, expected_code):
    entry = post_clock_in(crew, "2026-06-15 05:30").json()

    response = post_clock_out(crew, entry, clock_out)

    assert (response.status_code, response.json()["code"]) == (422, expected_code)


@pytest.mark.parametrize(
    "fields", [{"lat": 91}, {"lon": None}, {"accuracyM": -1}, {"clockIn": "2026-06-15T05:30:00"}]
)
def test_malformed_clock_in_is_refused(crew, fields):
    assert post_clock_in(crew, **fields).status_code == 422


@pytest.mark.parametrize(
    ("device_time", "expected_flags"),
    [
        ("2026-06-15 12:05", []),
        ("2026-06-15 12:06", ["clockSkew"]),
        ("2026-06-15 11:54", ["clockSkew"]),
        ("1969-12-31 00:00", ["clockSkew"]),
    ],
)
def test_phone_clock_more_than_five_minutes_off_is_flagged(crew, device_time, expected_flags):
    headers = {"X-Device-Time": build_timestamp(device_time)}

    with time_machine.travel(build_timestamp("2026-06-15 12:00"), tick=False):
        entry = post_clock_in(crew, "2026-06-15 05:30", headers=headers).json()

    assert entry["flags"] == expected_flags


def test_future_clock_in_is_flagged_although_the_phone_clock_is_now_correct(crew):
    current_time = build_timestamp("2026-06-15 06:00")

    with time_machine.travel(current_time):
        response = post_clock_in(crew, "2026-06-15 08:30", headers={"X-Device-Time": current_time})

    assert response.json()["flags"] == ["clockSkew"]


def test_clock_out_from_a_wrong_phone_clock_is_flagged(crew):
    entry = post_clock_in(crew).json()

    with time_machine.travel(build_timestamp("2026-06-15 14:00")):
        post_clock_out(crew, entry, headers={"X-Device-Time": build_timestamp("2026-06-15 13:30")})

    assert get_time_entry(crew, entry)["flags"] == ["clockSkew"]
