from datetime import date

import pytest
from sqlalchemy import update

from dewline.users.models import Role, User
from tests.support.application_records import build_record_body
from tests.support.areas import COURSE_LAT, COURSE_LON, create_area
from tests.support.machines import create_machine
from tests.support.products import create_product


@pytest.fixture
def post_record(operator, product, area):
    def send_request(**fields):
        body = build_record_body(product, area, **fields)
        return operator.post("/application-records", json=body)

    return send_request


def test_total_defaults_to_rate_times_area(post_record):
    record = post_record(rate=1.5).json()

    assert (record["areaTreatedM2"], record["totalQty"], record["unit"]) == (5000, 0.75, "L")


def test_typed_total_is_kept(post_record):
    assert post_record(rate=1.5, totalQty=0.8).json()["totalQty"] == 0.8


def test_rate_is_stored_as_typed(post_record):
    record = post_record(rate=3.1, rateUnit="floz/1000ft2").json()

    assert (record["rate"], record["rateUnit"]) == (3.1, "floz/1000ft2")


@pytest.mark.parametrize(("rate", "rate_unit"), [(12, "L/ha"), (3.2, "floz/1000ft2")])
def test_rate_above_the_maximum_is_rejected(post_record, rate, rate_unit):
    response = post_record(rate=rate, rateUnit=rate_unit)

    assert (response.status_code, response.json()["code"]) == (422, "rate_exceeds_maximum")


def test_rate_equal_to_the_maximum_is_accepted(post_record):
    assert post_record(rate=10_000, rateUnit="mL/ha").status_code == 201


def test_mass_rate_is_rejected_for_a_liquid(post_record):
    assert post_record(rateUnit="kg/ha").json()["code"] == "rate_unit_mismatch"


@pytest.mark.parametrize("end_at", ["2026-05-04T09:59:00Z", "2026-05-05T10:01:00Z"])
def test_end_must_be_within_a_day_after_the_start(post_record, end_at):
    response = post_record(startAt="2026-05-04T10:00:00Z", endAt=end_at)

    assert response.json()["code"] == "invalid_time_range"


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("rate", 0),
        ("areaTreatedM2", -1),
        ("totalQty", 1e12),
        ("windKph", -1),
        ("windDir", "up"),
        ("tempC", 99),
        ("eppoCode", "=1+1"),
        ("target", "x" * 201),
        ("note", "\x00"),
    ],
)
def test_invalid_field_is_named(post_record, field, value):
    assert list(post_record(**{field: value}).json()["fieldErrors"]) == [field]


def test_area_without_a_size_is_rejected(factory, course, post_record):
    empty_group = create_area(factory, course, polygon=None, size_m2=0)

    assert post_record(areaId=str(empty_group.id)).json()["code"] == "area_has_no_size"


def test_reference_to_another_course_is_not_found(factory, other_course_admin, post_record):
    foreign_ids = {
        "productId": create_product(other_course_admin)["id"],
        "machineId": create_machine(other_course_admin)["id"],
        "areaId": str(create_area(factory, other_course_admin.user.course).id),
        "supervisorId": other_course_admin.id,
    }

    statuses = [post_record(**{name: value}).status_code for name, value in foreign_ids.items()]

    assert statuses == [404, 404, 404, 404]


def test_deactivated_product_is_accepted(admin, product, post_record):
    admin.patch(f"/products/{product['id']}", json={"active": False}).raise_for_status()

    assert post_record().status_code == 201


def test_certificate_comes_from_the_profile(post_record):
    record = post_record(certNo="FORGED").json()

    assert (record["userName"], record["certNo"]) == ("Priya Nair", "C3-872930")


def test_supervisor_name_and_certificate_are_copied(factory, course, post_record):
    supervisor = factory.create_user(course, role=Role.MANAGER, name="Sam", spray_cert_no="C3-1")

    record = post_record(supervisorId=supervisor.id).json()

    assert (record["supervisorName"], record["supervisorCertNo"]) == ("Sam", "C3-1")


def test_coordinates_are_the_centroid_of_the_area(record):
    assert (record["lat"], record["lon"]) == pytest.approx((COURSE_LAT, COURSE_LON))


def test_editing_the_product_changes_no_saved_record(admin, product, record, record_url):
    changes = {"name": "Renamed", "regNumber": "1", "activeIngredient": "Iron", "reEntryHours": 48}
    admin.patch(f"/products/{product['id']}", json=changes).raise_for_status()

    assert admin.get(record_url).json() == record


def test_editing_the_operator_changes_no_saved_record(database, operator, record, record_url):
    changes = {"name": "Renamed", "spray_cert_no": "2", "spray_cert_expiry": date(2020, 1, 1)}
    database.execute(update(User).where(User.id == operator.id).values(changes))

    assert operator.get(record_url).json() == record


def test_repeated_id_returns_the_stored_record(record, post_record):
    assert post_record(id=record["id"], rate=9).json() == record


def test_id_of_another_user_is_a_conflict(manager, product, area, record):
    body = build_record_body(product, area, id=record["id"])

    response = manager.post("/application-records", json=body)

    assert (response.status_code, response.json()["code"]) == (409, "conflict")
