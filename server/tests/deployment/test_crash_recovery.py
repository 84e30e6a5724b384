from benchmarks.crash_trial import run_crash_trial


def test_recovers_from_a_killed_server_and_a_crashed_database(tmp_path):
    result = run_crash_trial(tmp_path, cycle_count=1)

    assert (result.error_count, result.undelivered_count, result.has_stream_recovered) == (
        0,
        0,
        True,
    )
