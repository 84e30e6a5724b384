import asyncio

from benchmarks.generator.courses import DatasetSize
from benchmarks.generator.datasets import create_dataset
from benchmarks.rush.simulation import simulate_rush
from benchmarks.server import run_server
from dewline.database import POOL_SIZE

# Each process holds more streams than its pool has connections.
CREW_COUNT = POOL_SIZE + 4


def test_every_phone_clocks_in_and_is_notified_across_two_processes(settings):
    size = DatasetSize(crew_count=CREW_COUNT, history_days=7, course_count=2)
    with (
        create_dataset(settings, size) as dataset,
        run_server(dataset.settings) as first_url,
        run_server(dataset.settings) as second_url,
    ):
        result = asyncio.run(
            simulate_rush(
                dataset,
                base_urls=[first_url, second_url],
                phone_count=2 * CREW_COUNT,
                launch_period_seconds=0,
            )
        )

    assert result.errors == []
    assert len(result.clock_in_seconds) == len(result.notification_seconds) == 2 * CREW_COUNT
