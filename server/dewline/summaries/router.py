"""Totals of the record lists, with the same filters. Crew get the totals of their own records."""

from typing import Annotated

from fastapi import Query

from dewline.auth.dependencies import CurrentUser
from dewline.auth.routing import create_router
from dewline.database import DatabaseSession
from dewline.machine_logs.schemas import MachineLogFilter
from dewline.measurements.schemas import MeasurementFilter
from dewline.pagination import RecordFilter
from dewline.summaries import applications, hours, machines, measurements
from dewline.summaries.schemas import (
    ApplicationSummary,
    HoursSummary,
    MachineSummary,
    MeasurementSummary,
)

router = create_router("summaries")


@router.get("/summaries/hours")
async def summarize_hours(
    session: DatabaseSession, user: CurrentUser, query: Annotated[RecordFilter, Query()]
) -> HoursSummary:
    return await hours.summarize_hours(session, user=user, record_filter=query)


@router.get("/summaries/machines")
async def summarize_machines(
    session: DatabaseSession, user: CurrentUser, query: Annotated[MachineLogFilter, Query()]
) -> MachineSummary:
    return await machines.summarize_machines(session, user=user, record_filter=query)


@router.get("/summaries/applications")
async def summarize_applications(
    session: DatabaseSession, user: CurrentUser, query: Annotated[RecordFilter, Query()]
) -> ApplicationSummary:
    return await applications.summarize_applications(session, user=user, record_filter=query)


@router.get("/summaries/measurements")
async def summarize_measurements(
    session: DatabaseSession, user: CurrentUser, query: Annotated[MeasurementFilter, Query()]
) -> MeasurementSummary:
    return await measurements.summarize_measurements(session, user=user, record_filter=query)
