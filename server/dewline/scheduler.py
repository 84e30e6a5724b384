"""Runs periodic jobs, each in one server process at a time."""

from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager
from dataclasses import dataclass
from datetime import UTC, timedelta

from apscheduler.schedulers.asyncio import AsyncIOScheduler
from sqlalchemy import func, select

from dewline.clock import get_current_time
from dewline.database import SessionFactory


@dataclass(frozen=True)
class ScheduledJob:
    """run finds its due work in the database, so it catches up after downtime."""

    name: str
    interval: timedelta
    run: Callable[[], Awaitable[None]]


async def run_job_exclusively(session_factory: SessionFactory, job: ScheduledJob) -> None:
    """Run job under an advisory lock, or skip it while another process holds that lock."""
    async with session_factory.begin() as session:
        if await session.scalar(select(func.pg_try_advisory_xact_lock(func.hashtext(job.name)))):
            await job.run()


@asynccontextmanager
async def run_scheduler(
    session_factory: SessionFactory, jobs: list[ScheduledJob]
) -> AsyncIterator[None]:
    scheduler = AsyncIOScheduler(timezone=UTC)
    for job in jobs:
        scheduler.add_job(
            run_job_exclusively,
            "interval",
            args=(session_factory, job),
            name=job.name,
            seconds=job.interval.total_seconds(),
            next_run_time=get_current_time(),
            misfire_grace_time=None,
            # A tick during a long run misses the advisory lock, instead of logging a warning.
            max_instances=2,
        )
    scheduler.start()
    try:
        yield
    finally:
        scheduler.shutdown(wait=False)
