from typing import Annotated
from uuid import UUID

from fastapi import Query

from dewline.auth.dependencies import CurrentManager, CurrentUser
from dewline.auth.routing import create_router
from dewline.database import DatabaseSession
from dewline.measurements import queries, service, targets
from dewline.measurements.models import MeasurementType
from dewline.measurements.schemas import (
    MeasurementBatch,
    MeasurementCreate,
    MeasurementQuery,
    MeasurementRead,
    MeasurementTargetRead,
    MeasurementTargetUpdate,
    MeasurementUpdate,
)
from dewline.pagination import Page
from dewline.schemas import LongText

router = create_router("measurements")


@router.get("/measurements")
async def list_measurements(
    session: DatabaseSession, user: CurrentUser, query: Annotated[MeasurementQuery, Query()]
) -> Page[MeasurementRead]:
    measurements, next_cursor = await queries.list_measurements(session, user=user, query=query)
    items = [MeasurementRead.model_validate(measurement) for measurement in measurements]
    return Page(items=items, next_cursor=next_cursor)


@router.post("/measurements", status_code=201)
async def create_measurement(
    session: DatabaseSession, user: CurrentUser, body: MeasurementCreate
) -> MeasurementRead:
    [measurement] = await service.create_measurements(session, user=user, items=[body])
    return MeasurementRead.model_validate(measurement)


@router.post("/measurement-batches", status_code=201)
async def create_measurement_batch(
    session: DatabaseSession, user: CurrentUser, body: MeasurementBatch
) -> Page[MeasurementRead]:
    measurements = await service.create_measurements(session, user=user, items=body.items)
    return Page(items=[MeasurementRead.model_validate(measurement) for measurement in measurements])


@router.get("/measurements/{id}")
async def get_measurement(session: DatabaseSession, user: CurrentUser, id: UUID) -> MeasurementRead:
    measurement = await queries.get_measurement(session, user=user, measurement_id=id)
    return MeasurementRead.model_validate(measurement)


@router.patch("/measurements/{id}")
async def update_measurement(
    session: DatabaseSession, user: CurrentUser, id: UUID, body: MeasurementUpdate
) -> MeasurementRead:
    measurement = await service.update_measurement(
        session, user=user, measurement_id=id, changes=body
    )
    return MeasurementRead.model_validate(measurement)


@router.delete("/measurements/{id}", status_code=204)
async def delete_measurement(
    session: DatabaseSession, user: CurrentUser, id: UUID, reason: LongText | None = None
) -> None:
    await service.delete_measurement(session, user=user, measurement_id=id, reason=reason)


@router.get("/measurement-targets")
async def list_measurement_targets(
    session: DatabaseSession, user: CurrentUser
) -> Page[MeasurementTargetRead]:
    course_targets = await targets.list_targets(session, course_id=user.course_id)
    return Page(items=[MeasurementTargetRead.model_validate(target) for target in course_targets])


@router.put("/measurement-targets/{type}")
async def set_measurement_target(
    session: DatabaseSession,
    manager: CurrentManager,
    type: MeasurementType,
    body: MeasurementTargetUpdate,
) -> MeasurementTargetRead:
    target = await targets.set_target(
        session, course_id=manager.course_id, measurement_type=type, band=body
    )
    return MeasurementTargetRead.model_validate(target)


@router.delete("/measurement-targets/{type}", status_code=204)
async def delete_measurement_target(
    session: DatabaseSession, manager: CurrentManager, type: MeasurementType
) -> None:
    await targets.delete_target(session, course_id=manager.course_id, measurement_type=type)
