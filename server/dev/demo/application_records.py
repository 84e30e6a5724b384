from dataclasses import dataclass
from datetime import datetime, time, timedelta
from random import Random

import time_machine
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.accounts import DEV_ACCOUNTS
from dev.demo.areas import load_demo_areas
from dev.demo.spray_programme import (
    AMENDED_TANK,
    PROGRAMME,
    RATE_AND_TARGET_BY_PRODUCT,
    RESTRICTING_TANK,
    UNCERTIFIED_TANK,
    DemoTank,
)
from dev.demo.timeline import find_last_working_date
from dewline.application_records import snapshots
from dewline.application_records.corrections import amend_record
from dewline.application_records.models import (
    ApplicationMethod,
    ApplicationRecord,
    ApplicationWarning,
    WindDirection,
)
from dewline.application_records.schemas import AmendmentCreate, TankMixCreate, TankProduct
from dewline.application_records.service import build_tank_records
from dewline.application_records.validation import finalize_records
from dewline.clock import combine_local_time, get_current_date, get_current_time
from dewline.courses.models import Course
from dewline.machines.models import Machine, MachineCategory
from dewline.products.models import Product
from dewline.products.rate_units import RateUnit
from dewline.users.models import Role, User

MORNING_START = time(5, 40)
EVENING_START = time(17, 30)
LOGGING_DELAY = timedelta(minutes=10)
AMENDMENT_DELAY = timedelta(hours=28)
TANK_SIZE_L = 750
WIND_DIRECTIONS = [WindDirection.S, WindDirection.SW, WindDirection.W, WindDirection.NW]
PAST_TANKS = [*PROGRAMME, UNCERTIFIED_TANK]


@dataclass(frozen=True)
class References:
    users: dict[str, User]
    products: dict[str, Product]
    areas: dict[str, list[snapshots.AreaSnapshot]]
    machines: dict[MachineCategory, Machine]


async def load_references(session: AsyncSession, *, course: Course) -> References:
    users = await session.scalars(select(User).where(User.course_id == course.id))
    products = await session.scalars(select(Product).where(Product.course_id == course.id))
    machines = await session.scalars(select(Machine).where(Machine.course_id == course.id))
    demo_areas = await load_demo_areas(session, course=course)
    return References(
        users={user.name: user for user in users},
        products={product.name: product for product in products},
        machines={machine.category: machine for machine in machines},
        areas={
            name: await snapshots.load_area_snapshots(
                session, course=course, area_ids=[demo_areas.get_by_name(name).id]
            )
            for name in {tank.area_name for tank in (*PAST_TANKS, AMENDED_TANK, RESTRICTING_TANK)}
        },
    )


def build_tank_product(product: Product) -> TankProduct:
    rate, target = RATE_AND_TARGET_BY_PRODUCT[product.name]
    rate_unit = RateUnit(f"{product.unit}/ha")
    return TankProduct(product_id=product.id, rate=rate, rate_unit=rate_unit, target=target)


def build_records(
    tank: DemoTank, start_at: datetime, references: References
) -> list[ApplicationRecord]:
    random = Random(f"{tank.area_name} {start_at.date()}")
    operator = references.users[tank.operator_name]
    products = [references.products[name] for name in tank.product_names]
    [area] = references.areas[tank.area_name]
    is_sprayed = tank.water_l_per_ha > 0
    body = TankMixCreate(
        area_ids=[area.area.id],
        products=[build_tank_product(product) for product in products],
        water_l=round(tank.water_l_per_ha * area.area.size_m2 / 10_000),
        tank_size_l=TANK_SIZE_L if is_sprayed else None,
        method=ApplicationMethod.BOOM_SPRAYER if is_sprayed else ApplicationMethod.SPREADER,
        eppo_code="3AMGC",
        start_at=start_at,
        end_at=start_at + timedelta(minutes=tank.duration_minutes),
        wind_kph=random.randint(3, 11),
        wind_dir=random.choice(WIND_DIRECTIONS),
        temp_c=random.randint(10, 17),
    )
    if not operator.spray_cert_no:
        body.acknowledged_warnings = [ApplicationWarning.MISSING_CERTIFICATE]
    records = build_tank_records(
        body,
        operator=operator,
        products={product.id: product for product in products},
        areas=[area],
    )
    machine_category = MachineCategory.SPRAYER if is_sprayed else MachineCategory.SPREADER
    for record in records:
        snapshots.copy_machine(record, references.machines[machine_category])
        record.created_at = body.end_at + LOGGING_DELAY
    return records


def get_start_time(course: Course, *, days_ago: int, local_time: time = MORNING_START) -> datetime:
    local_date = get_current_date(course.timezone) - timedelta(days=days_ago)
    return combine_local_time(local_date, local_time, course.timezone)


def get_working_start_time(operator: User, *, days_ago: int) -> datetime:
    timezone = operator.course.timezone
    latest_date = get_current_date(timezone) - timedelta(days=days_ago)
    return combine_local_time(
        find_last_working_date(operator, latest_date), MORNING_START, timezone
    )


def get_restricting_start_time(course: Course) -> datetime:
    """Return this morning if its application would have been logged by now, else last evening."""
    start_at = get_start_time(course, days_ago=0)
    logged_at = start_at + timedelta(minutes=RESTRICTING_TANK.duration_minutes) + LOGGING_DELAY
    if logged_at <= get_current_time():
        return start_at
    return get_start_time(course, days_ago=1, local_time=EVENING_START)


async def seed_application_records(session: AsyncSession, *, course: Course) -> None:
    references = await load_references(session, course=course)
    [original] = build_records(
        AMENDED_TANK, get_start_time(course, days_ago=AMENDED_TANK.days_ago[0]), references
    )
    tanks = [
        [original],
        build_records(RESTRICTING_TANK, get_restricting_start_time(course), references),
        *(
            build_records(
                tank,
                get_working_start_time(references.users[tank.operator_name], days_ago=days_ago),
                references,
            )
            for tank in PAST_TANKS
            for days_ago in tank.days_ago
        ),
    ]
    for records in tanks:
        await finalize_records(session, course=course, records=records)
    session.add_all(record for records in tanks for record in records)
    await session.flush()

    with time_machine.travel(original.created_at + AMENDMENT_DELAY):
        await amend_record(
            session,
            user=references.users[DEV_ACCOUNTS[Role.MANAGER].name],
            record_id=original.id,
            body=AmendmentCreate(rate=10, reason="The mixing sheet shows 10 L/ha, not 12."),
        )
        await session.flush()
