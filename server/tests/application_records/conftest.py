import pytest

from dewline.users.models import Role
from tests.support.application_records import (
    backdate_application_record,
    create_application_record,
)
from tests.support.areas import create_area
from tests.support.products import create_product


@pytest.fixture
def operator(factory, course):
    return factory.create_user(course, role=Role.CREW, name="Priya Nair", spray_cert_no="C3-872930")


@pytest.fixture
def product(admin):
    return create_product(admin)


@pytest.fixture
def area(factory, course):
    return create_area(factory, course, name="Fairway 7", size_m2=5000)


@pytest.fixture
def record(operator, product, area):
    return create_application_record(operator, product, area)


@pytest.fixture
def record_url(record):
    return f"/application-records/{record['id']}"


@pytest.fixture
def locked_record(database, operator, record, record_url):
    backdate_application_record(database, record, hours=25)
    return operator.get(record_url).json()
