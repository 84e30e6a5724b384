"""Copies onto a record the details that the register must keep as they were when it was saved."""

from collections.abc import Sequence
from dataclasses import dataclass
from statistics import fmean
from uuid import UUID

from shapely.geometry import shape
from sqlalchemy.ext.asyncio import AsyncSession

from dewline.application_records.errors import EmptyAreaError, OverlappingAreasError
from dewline.application_records.models import ApplicationRecord
from dewline.areas.models import Area
from dewline.courses.models import Course
from dewline.machines.models import Machine
from dewline.products.models import Product
from dewline.scoping import get_course_records
from dewline.users.models import User


@dataclass(frozen=True)
class AreaSnapshot:
    area: Area
    members: list[Area]
    lat: float | None
    lon: float | None


def build_area_snapshot(area: Area, members: list[Area], course: Course) -> AreaSnapshot:
    if area.size_m2 <= 0:
        raise EmptyAreaError(f"area {area.id} has size_m2 {area.size_m2}")
    centroids = [shape(member.polygon).centroid for member in members if member.polygon]
    if not centroids:
        return AreaSnapshot(area, members, course.lat, course.lon)
    lat = fmean(centroid.y for centroid in centroids)
    lon = fmean(centroid.x for centroid in centroids)
    return AreaSnapshot(area, members, lat, lon)


async def load_area_snapshots(
    session: AsyncSession, *, course: Course, area_ids: Sequence[UUID]
) -> list[AreaSnapshot]:
    """Return a snapshot per id. No two may share a member, which would be recorded twice."""
    areas = await get_course_records(session, Area, course_id=course.id, record_ids=set(area_ids))
    member_ids = [
        member_id for area_id in area_ids for member_id in areas[area_id].member_ids or [area_id]
    ]
    if len(set(member_ids)) < len(member_ids):
        raise OverlappingAreasError("two of areaIds share a member area")
    areas |= await get_course_records(
        session, Area, course_id=course.id, record_ids=set(member_ids) - areas.keys()
    )
    snapshots = []
    for area_id in area_ids:
        members = [areas[member_id] for member_id in areas[area_id].member_ids or [area_id]]
        snapshots.append(build_area_snapshot(areas[area_id], members, course))
    return snapshots


def copy_area(record: ApplicationRecord, snapshot: AreaSnapshot) -> None:
    record.area_id = snapshot.area.id
    record.area_name = snapshot.area.name
    record.member_area_ids = [member.id for member in snapshot.members]
    record.member_area_names = [member.name for member in snapshot.members]
    record.lat = snapshot.lat
    record.lon = snapshot.lon


def copy_product(record: ApplicationRecord, product: Product) -> None:
    record.product_id = product.id
    record.product_name = product.name
    record.product_category = product.category
    record.manufacturer = product.manufacturer
    record.reg_number = product.reg_number
    record.active_ingredient = product.active_ingredient
    record.resistance_groups = product.resistance_groups
    record.max_rate_per_ha = product.max_rate_per_ha
    record.re_entry_hours = product.re_entry_hours


def copy_operator(record: ApplicationRecord, operator: User) -> None:
    record.user_id = operator.id
    record.user_name = operator.name
    record.cert_no = operator.spray_cert_no or ""
    record.cert_expiry = operator.spray_cert_expiry if operator.spray_cert_no else None


def copy_supervisor(record: ApplicationRecord, supervisor: User | None) -> None:
    record.supervisor_id = supervisor.id if supervisor else None
    record.supervisor_name = supervisor.name if supervisor else None
    record.supervisor_cert_no = supervisor.spray_cert_no if supervisor else None


def copy_machine(record: ApplicationRecord, machine: Machine | None) -> None:
    record.machine_id = machine.id if machine else None
    record.machine_name = machine.name if machine else None
