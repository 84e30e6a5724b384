"""Creates application records."""

from collections.abc import Mapping, Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dewline.application_records import rules, snapshots
from dewline.application_records.models import ApplicationRecord
from dewline.application_records.restrictions import notify_restriction
from dewline.application_records.schemas import (
    ApplicationRecordCreate,
    TankFields,
    TankMixCreate,
    TankProduct,
)
from dewline.application_records.snapshots import AreaSnapshot
from dewline.application_records.validation import finalize_records, validate_rate
from dewline.clock import get_current_time
from dewline.errors import ConflictError
from dewline.machines.models import Machine
from dewline.plans.models import Task
from dewline.products.models import Product
from dewline.scoping import get_course_record, get_course_records, get_optional_course_record
from dewline.users.models import User


def build_tank_records(
    tank: TankMixCreate,
    *,
    operator: User,
    products: Mapping[UUID, Product],
    areas: Sequence[AreaSnapshot],
) -> list[ApplicationRecord]:
    """Return one record per product and area, with the tank's amounts split by area size."""
    sizes_m2 = [snapshot.area.size_m2 for snapshot in areas]
    area_treated_m2 = tank.area_treated_m2 or sum(sizes_m2)
    common_fields = tank.model_dump(include=set(TankFields.model_fields), by_alias=False)
    created_at = get_current_time()
    records = []
    for tank_product in tank.products:
        total_qty = tank_product.total_qty or rules.calculate_total_quantity(
            tank_product.rate, tank_product.rate_unit, area_treated_m2
        )
        for area, share in zip(areas, rules.calculate_area_shares(sizes_m2), strict=True):
            record = ApplicationRecord(
                **common_fields,
                id=rules.derive_record_id(tank.id, tank_product.product_id, area.area.id),
                course_id=operator.course_id,
                tank_mix_id=tank.id,
                rate=tank_product.rate,
                rate_unit=tank_product.rate_unit,
                target=tank_product.target,
                area_treated_m2=area_treated_m2 * share,
                total_qty=total_qty * share,
                water_l=tank.water_l * share,
                created_at=created_at,
                amended_by_id=None,
                voided=False,
            )
            snapshots.copy_product(record, products[tank_product.product_id])
            snapshots.copy_area(record, area)
            snapshots.copy_operator(record, operator)
            records.append(record)
    return records


async def prepare_tank_records(
    session: AsyncSession, *, user: User, tank: TankMixCreate
) -> list[ApplicationRecord]:
    """Return the tank's validated records.

    A deactivated product, area or machine, or a removed task, is accepted: the work was done.
    """
    course_id = user.course_id
    product_ids = {tank_product.product_id for tank_product in tank.products}
    products = await get_course_records(
        session, Product, course_id=course_id, record_ids=product_ids
    )
    areas = await snapshots.load_area_snapshots(session, course=user.course, area_ids=tank.area_ids)
    machine = await get_optional_course_record(
        session, Machine, course_id=course_id, record_id=tank.machine_id
    )
    supervisor = await get_optional_course_record(
        session, User, course_id=course_id, record_id=tank.supervisor_id
    )
    if tank.task_id:
        await get_course_record(session, Task, course_id=course_id, record_id=tank.task_id)

    records = build_tank_records(tank, operator=user, products=products, areas=areas)
    for record in records:
        validate_rate(record, products[record.product_id])
        snapshots.copy_machine(record, machine)
        snapshots.copy_supervisor(record, supervisor)
    await finalize_records(session, course=user.course, records=records)
    return records


async def find_stored_tank(
    session: AsyncSession, *, user: User, tank_mix_id: UUID
) -> list[ApplicationRecord]:
    """Return the records that an earlier request by user stored under tank_mix_id."""
    statement = select(ApplicationRecord).where(
        ApplicationRecord.tank_mix_id == tank_mix_id, ApplicationRecord.amends_id.is_(None)
    )
    records = list(await session.scalars(statement))
    if any(record.user_id != user.id for record in records):
        raise ConflictError(f"id {tank_mix_id} is in use")
    return records


async def insert_records(
    session: AsyncSession, *, course_id: UUID, records: Sequence[ApplicationRecord]
) -> None:
    session.add_all(records)
    await session.flush()
    await notify_restriction(session, course_id=course_id, records=records)


async def create_tank_mix(
    session: AsyncSession, *, user: User, tank: TankMixCreate
) -> list[ApplicationRecord]:
    if stored_records := await find_stored_tank(session, user=user, tank_mix_id=tank.id):
        return stored_records
    records = await prepare_tank_records(session, user=user, tank=tank)
    await insert_records(session, course_id=user.course_id, records=records)
    return records


async def create_record(
    session: AsyncSession, *, user: User, body: ApplicationRecordCreate
) -> ApplicationRecord:
    """Create a tank of one product on one area. The record and the tank both take body.id."""
    if stored_records := await find_stored_tank(session, user=user, tank_mix_id=body.id):
        return stored_records[0]
    tank = TankMixCreate.model_validate(
        body.model_dump()
        | {"areaIds": [body.area_id], "products": [TankProduct.model_validate(body.model_dump())]}
    )
    [record] = await prepare_tank_records(session, user=user, tank=tank)
    record.id = body.id
    await insert_records(session, course_id=user.course_id, records=[record])
    return record
