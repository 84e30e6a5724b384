from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.support.time_entries import post_clock_in, post_clock_out


@pytest.fixture
def phones(factory, crew):
    return [crew, factory.create_session(crew.user)]


def test_clock_ins_from_two_phones_open_one_entry(phones):
    with ThreadPoolExecutor() as executor:
        responses = executor.map(post_clock_in, phones)

    assert sorted(response.status_code for response in responses) == [201, 409]


def test_clock_outs_from_two_phones_get_the_same_entry(phones):
    entry = post_clock_in(phones[0]).json()
    local_times = ["2026-06-15 13:30", "2026-06-15 13:45"]

    with ThreadPoolExecutor() as executor:
        first, second = executor.map(post_clock_out, phones, [entry, entry], local_times)

    assert first.raise_for_status().json() == second.json()
