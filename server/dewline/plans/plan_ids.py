from datetime import date
from uuid import UUID, uuid5

from dewline.plans.models import PlanScope


def derive_plan_id(course_id: UUID, scope: PlanScope, plan_date: date) -> UUID:
    """Return the id that the app derives too, so two managers offline start the same plan."""
    return uuid5(course_id, f"{scope}:{plan_date.isoformat()}")
