import pytest

from tests.support.application_records import create_application_record
from tests.support.areas import build_square, create_area
from tests.support.products import create_product

BODIES_BY_PATH = {
    "/areas": {"name": "Green 7", "polygon": build_square()},
    "/products": {"name": "Wetting agent", "unit": "L", "maxRatePerHa": 20, "reEntryHours": 0},
    "/task-templates": {"name": "Paint stakes", "durationMin": 60},
}


def get_setup_version(user):
    return user.get("/snapshot").raise_for_status().json()["setupVersion"]


@pytest.mark.parametrize("path", BODIES_BY_PATH)
def test_changes_with_a_new_record(admin, path):
    initial_version = get_setup_version(admin)

    admin.post(path, json=BODIES_BY_PATH[path]).raise_for_status()

    assert get_setup_version(admin) != initial_version


@pytest.mark.parametrize("path", BODIES_BY_PATH)
def test_changes_with_an_edited_record(admin, path):
    record = admin.post(path, json=BODIES_BY_PATH[path]).json()
    initial_version = get_setup_version(admin)

    admin.patch(f"{path}/{record['id']}", json={"active": False}).raise_for_status()

    assert get_setup_version(admin) != initial_version


def test_does_not_change_when_a_record_refers_to_a_product_and_an_area(factory, course, admin):
    product, area = create_product(admin), create_area(factory, course)
    initial_version = get_setup_version(admin)

    create_application_record(admin, product, area, acknowledgedWarnings=["missingCertificate"])

    assert get_setup_version(admin) == initial_version


def test_does_not_change_with_another_courses_records(admin, other_course_admin):
    initial_version = get_setup_version(admin)

    create_product(other_course_admin)

    assert get_setup_version(admin) == initial_version
