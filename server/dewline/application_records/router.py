from typing import Annotated
from uuid import UUID

from fastapi import Query

from dewline.application_records import (
    corrections,
    queries,
    restrictions,
    service,
    treatment_status,
)
from dewline.application_records.schemas import (
    AmendmentCreate,
    ApplicationRecordCreate,
    ApplicationRecordRead,
    ApplicationRecordUpdate,
    CertificateHolderRead,
    RestrictionRead,
    TankMixCreate,
    TankMixRead,
    TreatmentStatusRead,
)
from dewline.auth.dependencies import CurrentUser
from dewline.auth.routing import create_router
from dewline.clock import get_current_time
from dewline.database import DatabaseSession
from dewline.pagination import Page, RecordQuery
from dewline.schemas import LongText

router = create_router("application-records")


@router.get("/application-records")
async def list_application_records(
    session: DatabaseSession, user: CurrentUser, query: Annotated[RecordQuery, Query()]
) -> Page[ApplicationRecordRead]:
    records, next_cursor = await queries.list_records(session, user=user, query=query)
    items = [ApplicationRecordRead.model_validate(record) for record in records]
    return Page(items=items, next_cursor=next_cursor)


@router.post("/application-records", status_code=201)
async def create_application_record(
    session: DatabaseSession, user: CurrentUser, body: ApplicationRecordCreate
) -> ApplicationRecordRead:
    record = await service.create_record(session, user=user, body=body)
    return ApplicationRecordRead.model_validate(record)


@router.get("/application-records/{id}")
async def get_application_record(
    session: DatabaseSession, user: CurrentUser, id: UUID
) -> ApplicationRecordRead:
    record = await queries.get_visible_record(session, user=user, record_id=id)
    return ApplicationRecordRead.model_validate(record)


@router.patch("/application-records/{id}")
async def update_application_record(
    session: DatabaseSession, user: CurrentUser, id: UUID, body: ApplicationRecordUpdate
) -> ApplicationRecordRead:
    record = await corrections.update_record(session, user=user, record_id=id, changes=body)
    return ApplicationRecordRead.model_validate(record)


@router.delete("/application-records/{id}", status_code=204)
async def delete_application_record(
    session: DatabaseSession, user: CurrentUser, id: UUID, reason: LongText | None = None
) -> None:
    await corrections.delete_record(session, user=user, record_id=id, reason=reason)


@router.post("/application-records/{id}/amendments", status_code=201)
async def amend_application_record(
    session: DatabaseSession, user: CurrentUser, id: UUID, body: AmendmentCreate
) -> ApplicationRecordRead:
    amendment = await corrections.amend_record(session, user=user, record_id=id, body=body)
    return ApplicationRecordRead.model_validate(amendment)


@router.get("/tank-mixes")
async def list_recent_tank_mixes(session: DatabaseSession, user: CurrentUser) -> Page[TankMixRead]:
    return Page(items=await queries.list_recent_tank_mixes(session, user=user))


@router.post("/tank-mixes", status_code=201)
async def create_tank_mix(
    session: DatabaseSession, user: CurrentUser, body: TankMixCreate
) -> Page[ApplicationRecordRead]:
    records = await service.create_tank_mix(session, user=user, tank=body)
    return Page(items=[ApplicationRecordRead.model_validate(record) for record in records])


@router.get("/tank-mixes/{id}")
async def get_tank_mix(session: DatabaseSession, user: CurrentUser, id: UUID) -> TankMixRead:
    return await queries.get_tank_mix(session, user=user, tank_mix_id=id)


@router.get("/restrictions")
async def list_restrictions(session: DatabaseSession, user: CurrentUser) -> Page[RestrictionRead]:
    items = await restrictions.list_restrictions(
        session, course_id=user.course_id, ending_after=get_current_time()
    )
    return Page(items=items)


@router.get("/treatment-status")
async def get_treatment_status(session: DatabaseSession, user: CurrentUser) -> TreatmentStatusRead:
    return TreatmentStatusRead(
        fungicides=await treatment_status.list_fungicide_statuses(session, course=user.course),
        regulators=await treatment_status.list_regulator_statuses(session, course=user.course),
    )


@router.get("/certificate-holders")
async def list_certificate_holders(
    session: DatabaseSession, user: CurrentUser
) -> Page[CertificateHolderRead]:
    holders = await queries.list_certificate_holders(session, course_id=user.course_id)
    return Page(items=[CertificateHolderRead.model_validate(holder) for holder in holders])
