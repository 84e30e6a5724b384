import pytest

from tests.support.plans import create_plan


@pytest.fixture
def plan(manager, crew):
    """A day plan on a course whose only template is a daily "Mow greens"."""
    template = {"name": "Mow greens", "icon": "mower", "durationMin": 120, "intervalDays": 1}
    manager.post("/task-templates", json=template).raise_for_status()
    return create_plan(manager)
