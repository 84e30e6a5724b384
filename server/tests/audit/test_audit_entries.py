import pytest
from sqlalchemy import text
from sqlalchemy.exc import IntegrityError

from tests.support.application_records import amend_application_record, create_application_record
from tests.support.areas import create_area
from tests.support.measurements import create_measurement
from tests.support.products import create_product


@pytest.fixture
def measurement(factory, course, crew):
    return create_measurement(crew, create_area(factory, course), value=10.5)


def test_history_says_who_changed_what_and_why(manager, measurement):
    manager.patch(f"/measurements/{measurement['id']}", json={"value": 9.5, "reason": "Typo"})

    (entry,) = manager.list_items("/audit-entries", recordId=measurement["id"])

    change = (entry["userName"], entry["before"]["value"], entry["after"]["value"], entry["reason"])
    assert change == ("Sam Whitlock", 10.5, 9.5, "Typo")


def test_the_course_list_includes_a_deletion(manager, crew, measurement):
    crew.delete(f"/measurements/{measurement['id']}").raise_for_status()

    (entry,) = manager.list_items("/audit-entries")

    assert (entry["recordId"], entry["after"]) == (measurement["id"], None)


@pytest.mark.parametrize("copy_index", range(4))
def test_each_copy_has_the_history_of_its_whole_chain(factory, course, admin, copy_index):
    product, area = create_product(admin), create_area(factory, course)
    warnings = ["missingCertificate"]
    copies = [create_application_record(admin, product, area, acknowledgedWarnings=warnings)]
    for rate in (3, 4, 5):
        copies.append(amend_application_record(admin, copies[-1], rate=rate))

    entries = admin.list_items("/audit-entries", recordId=copies[copy_index]["id"])

    assert [entry["after"]["rate"] for entry in entries] == [5, 4, 3]


def test_another_course_gets_no_history(manager, other_course_admin, measurement):
    manager.patch(f"/measurements/{measurement['id']}", json={"value": 9.5, "reason": "Typo"})

    assert other_course_admin.list_items("/audit-entries", recordId=measurement["id"]) == []


@pytest.mark.parametrize(
    "statement",
    ["UPDATE audit_entries SET reason = ''", "DELETE FROM audit_entries", "TRUNCATE audit_entries"],
)
def test_the_database_refuses_changes(database, statement):
    with pytest.raises(IntegrityError, match="is not allowed on audit_entries"):
        database.execute(text(statement))
