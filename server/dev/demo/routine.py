"""The demo course's weekly routine: who usually does which job, where and on which machine."""

from dataclasses import dataclass
from datetime import time

from dev.accounts import DEV_ACCOUNTS
from dev.demo.users import EVERY_DAY, WEEKDAYS
from dewline.users.models import Role

MON_WED_FRI = [1, 3, 5]
TUE_THU = [2, 4]
TUE_THU_SAT = [2, 4, 6]
TUE_WED_THU = [2, 3, 4]


@dataclass(frozen=True)
class RoutineJob:
    weekdays: list[int]  # ISO weekdays
    start: time
    duration_min: int
    type: str
    area_name: str | None = None
    machine_name: str | None = None


# The first person named who is at work does the jobs.
JOBS_BY_ASSIGNEE_NAMES: dict[tuple[str, ...], list[RoutineJob]] = {
    (DEV_ACCOUNTS[Role.CREW].name,): [
        RoutineJob(EVERY_DAY, time(5, 30), 45, "Change holes", "Front nine greens", "Cart 2"),
        RoutineJob(EVERY_DAY, time(6, 15), 150, "Mow greens", "All greens", "Triplex 1"),
        RoutineJob(EVERY_DAY, time(9), 120, "Rake bunkers", "Back nine bunkers", "Bunker rake 1"),
        RoutineJob(EVERY_DAY, time(11, 15), 120, "Hand water", "Back nine greens", "Cart 2"),
    ],
    ("Luis Peña", "Callum Reid"): [
        RoutineJob(EVERY_DAY, time(5, 30), 45, "Change holes", "Back nine greens", "Cart 1"),
        RoutineJob(
            EVERY_DAY, time(6, 15), 120, "Rake bunkers", "Front nine bunkers", "Bunker rake 1"
        ),
        RoutineJob(TUE_THU_SAT, time(8, 30), 150, "Fill divots", "All tees", "Cart 1"),
        RoutineJob(EVERY_DAY, time(11, 15), 120, "Hand water", "Front nine greens", "Cart 1"),
    ],
    ("Hannah Brooks", "Kofi Mensah"): [
        RoutineJob(EVERY_DAY, time(5, 30), 60, "Move tee markers", "All tees", "Cart 3"),
        RoutineJob(TUE_THU_SAT, time(7), 120, "Roll greens", "All greens", "Greens roller"),
        RoutineJob(WEEKDAYS, time(9, 30), 180, "Blow debris", "All fairways", "Debris blower"),
    ],
    ("Tom Olsen",): [
        RoutineJob(
            MON_WED_FRI, time(6), 240, "Mow fairways", "Front nine fairways", "Fairway mower 1"
        ),
        RoutineJob(MON_WED_FRI, time(10, 30), 120, "Service machine"),
        RoutineJob([2], time(6, 30), 360, "Mow rough", "Front nine rough", "Rough mower 1"),
        RoutineJob([4], time(6, 30), 360, "Mow rough", "Back nine rough", "Rough mower 1"),
    ],
    ("Diego Ramírez",): [
        RoutineJob(
            MON_WED_FRI, time(6), 240, "Mow fairways", "Back nine fairways", "Fairway mower 2"
        ),
        RoutineJob(MON_WED_FRI, time(10, 30), 150, "Check irrigation"),
        RoutineJob(TUE_THU, time(6), 300, "Clear drains"),
    ],
    ("Ewa Kowalska",): [
        RoutineJob(MON_WED_FRI, time(5, 30), 180, "Mow tees", "All tees", "Tee mower 1"),
        RoutineJob(MON_WED_FRI, time(9), 240, "Trim edges", "Front nine rough"),
        RoutineJob(TUE_THU, time(6), 240, "Edge bunkers", "Front nine bunkers"),
    ],
    ("Ben Carter",): [
        RoutineJob(MON_WED_FRI, time(5, 30), 180, "Mow surrounds", "All greens", "Tee mower 2"),
        RoutineJob(MON_WED_FRI, time(9), 240, "Trim edges", "Back nine rough"),
        RoutineJob(TUE_THU, time(6), 240, "Edge bunkers", "Back nine bunkers"),
    ],
    ("Priya Nair",): [
        RoutineJob(WEEKDAYS, time(5, 30), 60, "Scout for disease", "All greens"),
        RoutineJob(WEEKDAYS, time(6, 45), 90, "Measure greens", "All greens"),
        RoutineJob([1], time(9, 30), 180, "Topdress greens", "All greens", "Topdresser"),
    ],
    ("Jack Donnelly", "Rosa Jiménez"): [
        RoutineJob(EVERY_DAY, time(6), 240, "Fill divots", "All fairways"),
        RoutineJob([1, 5], time(10, 15), 150, "Tidy cart paths"),
    ],
    ("Noor Haddad", "Owen Pryce"): [
        RoutineJob(EVERY_DAY, time(5, 30), 45, "Set up the range"),
        RoutineJob(EVERY_DAY, time(6, 30), 120, "Repair ball marks", "All greens"),
    ],
    ("Callum Reid",): [RoutineJob(TUE_WED_THU, time(7), 300, "Prune trees")],
    ("Kofi Mensah",): [RoutineJob(TUE_WED_THU, time(7), 300, "Prune trees")],
    ("Rosa Jiménez",): [RoutineJob(TUE_WED_THU, time(6), 300, "Weed clubhouse beds")],
    ("Owen Pryce",): [RoutineJob(TUE_WED_THU, time(6), 240, "Returf worn walk-offs")],
}
NOTES_BY_TASK_TYPE = {
    "Mow greens": "Skip the clean-up pass on 4 and 12.",
    "Hand water": "High spots and collars first.",
    "Mow fairways": "Stay clear of the roped-off ground.",
}
