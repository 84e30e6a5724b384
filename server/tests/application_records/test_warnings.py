from datetime import date

import pytest

from dewline.users.models import Role
from tests.support.application_records import (
    build_record_body,
    build_times,
    create_application_record,
)
from tests.support.areas import create_area, create_area_group
from tests.support.products import create_product


def test_missing_certificate_and_high_wind_need_acknowledgement(crew, product, area):
    response = crew.post("/application-records", json=build_record_body(product, area, windKph=23))

    assert response.json()["code"] == "warning_not_acknowledged"
    assert list(response.json()["fieldErrors"]) == ["missingCertificate", "highWind"]


def test_acknowledgement_is_stored_with_the_record(operator, product, area):
    record = create_application_record(
        operator, product, area, windKph=23, acknowledgedWarnings=["highWind"]
    )

    stored_record = operator.get(f"/application-records/{record['id']}").json()

    assert stored_record["acknowledgedWarnings"] == ["highWind"]


def test_expired_certificate_warns_without_blocking(factory, course, product, area):
    operator = factory.create_user(
        course, role=Role.CREW, spray_cert_no="C3-1", spray_cert_expiry=date(2020, 1, 1)
    )

    assert create_application_record(operator, product, area)["warnings"] == ["expiredCertificate"]


def test_total_above_the_maximum_warns_without_blocking(operator, product, area):
    record = create_application_record(operator, product, area, totalQty=5.3)

    assert record["warnings"] == ["totalAboveMaximum"]


@pytest.fixture
def earlier_fungicide(operator, product, area):
    return create_application_record(operator, product, area, **build_times(hours_ago=300))


@pytest.mark.usefixtures("earlier_fungicide")
def test_same_resistance_group_twice_running_warns(factory, course, operator, product, area):
    group = create_area_group(factory, course, [area, create_area(factory, course)])

    record = create_application_record(operator, product, group)

    assert record["warnings"] == ["repeatedResistanceGroup"]


@pytest.mark.usefixtures("earlier_fungicide")
def test_another_fungicide_in_between_clears_the_warning(admin, operator, product, area):
    other_fungicide = create_product(admin, name="Corvane EC", resistanceGroups=["3"])
    create_application_record(operator, other_fungicide, area, **build_times(hours_ago=100))

    assert create_application_record(operator, product, area)["warnings"] == []


@pytest.mark.usefixtures("earlier_fungicide")
def test_herbicide_group_is_not_compared_with_a_fungicide_group(admin, operator, area):
    herbicide = create_product(admin, name="Trefoil", category="herbicide", resistanceGroups=["11"])

    assert create_application_record(operator, herbicide, area)["warnings"] == []


def test_edit_that_raises_the_wind_needs_acknowledgement(operator, record_url):
    response = operator.patch(record_url, json={"windKph": 25})

    assert response.json()["code"] == "warning_not_acknowledged"
