from sqlalchemy.ext.asyncio import AsyncSession

from dewline.courses.models import Course
from dewline.machines.models import MachineCategory
from dewline.machines.schemas import MachineCreate
from dewline.machines.service import build_machine

# Name, category and hour meter.
MACHINES = [
    ("Triplex 1", MachineCategory.GREENS_MOWER, 1204.6),
    ("Triplex 2", MachineCategory.GREENS_MOWER, 861.2),
    ("Tee mower 1", MachineCategory.TEE_MOWER, 1630.9),
    ("Tee mower 2", MachineCategory.TEE_MOWER, 412.3),
    ("Fairway mower 1", MachineCategory.FAIRWAY_MOWER, 2148.0),
    ("Fairway mower 2", MachineCategory.FAIRWAY_MOWER, 978.4),
    ("Rough mower 1", MachineCategory.ROUGH_MOWER, 2710.5),
    ("Rough mower 2", MachineCategory.ROUGH_MOWER, 655.1),
    ("Greens roller", MachineCategory.ROLLER, 540.8),
    ("Bunker rake 1", MachineCategory.BUNKER_RAKE, 1322.7),
    ("Bunker rake 2", MachineCategory.BUNKER_RAKE, 287.0),
    ("Sprayer 750 L", MachineCategory.SPRAYER, 734.2),
    ("Topdresser", MachineCategory.SPREADER, 198.5),
    ("Greens aerator", MachineCategory.AERATOR, 143.6),
    ("Debris blower", MachineCategory.BLOWER, 820.3),
    ("Cart 1", MachineCategory.UTILITY_VEHICLE, 3105.4),
    ("Cart 2", MachineCategory.UTILITY_VEHICLE, 2488.9),
    ("Cart 3", MachineCategory.UTILITY_VEHICLE, 902.6),
]
SERVICE_INTERVAL_HOURS = 200
OUT_OF_SERVICE_NAME = "Greens aerator"


async def seed_machines(session: AsyncSession, *, course: Course) -> None:
    for name, category, hour_meter in MACHINES:
        body = MachineCreate(
            name=name,
            category=category,
            hour_meter=hour_meter,
            service_interval_hours=SERVICE_INTERVAL_HOURS,
            out_of_service=name == OUT_OF_SERVICE_NAME,
        )
        session.add(build_machine(course_id=course.id, body=body))
    await session.flush()
