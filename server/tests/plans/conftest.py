import pytest

from tests.support.plans import create_plan, create_published_task


@pytest.fixture
def plan(manager):
    return create_plan(manager)


@pytest.fixture
def published_task(manager, crew):
    """A task of the crew fixture, in the plan fixture."""
    return create_published_task(manager, crew)
