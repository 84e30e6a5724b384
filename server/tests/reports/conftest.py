import pytest

from tests.support.application_records import create_application_record
from tests.support.areas import create_area
from tests.support.products import create_product
from tests.support.reports import build_spray_times


@pytest.fixture
def operator(factory, course):
    return factory.create_user(course, role="crew", name="Priya Nair", spray_cert_no="C3-872930")


@pytest.fixture
def create_spray(factory, course, admin, operator):
    """Returns a function that records 2 L/ha on a 500 m² green."""
    product, area = create_product(admin), create_area(factory, course)

    def create_record(local_date="2026-05-12", hour=6, **fields):
        defaults = build_spray_times(local_date, hour) | {"target": "Dollar spot"}
        return create_application_record(operator, product, area, **defaults | fields)

    return create_record
