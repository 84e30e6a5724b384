import pytest

from tests.support.machines import create_machine


@pytest.fixture
def machine(admin):
    return create_machine(admin, hourMeter=100)
