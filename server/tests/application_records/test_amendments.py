from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import select

from dewline.audit.models import AuditEntry
from tests.support.application_records import amend_application_record, create_application_record


def post_amendment(user, record, **fields):
    body = {"reason": "Typo"} | fields
    return user.post(f"/application-records/{record['id']}/amendments", json=body)


@pytest.fixture
def amendment(operator, locked_record):
    return amend_application_record(operator, locked_record, rate=3, reason="Misread the jug")


def test_amendment_is_a_copy_with_the_changed_fields(locked_record, amendment):
    changed_fields = {name for name, value in amendment.items() if locked_record[name] != value}

    assert changed_fields == {
        *("id", "rate", "totalQty", "createdAt", "locksAt"),
        *("amendsId", "amendmentReason", "amendmentAuthorName"),
    }


def test_original_only_gains_a_link(operator, locked_record, record_url, amendment):
    assert operator.get(record_url).json() == locked_record | {"amendedById": amendment["id"]}


def test_audit_entry_links_both_copies(database, locked_record, amendment):
    statement = select(AuditEntry).where(AuditEntry.record_id == locked_record["id"])

    entry = database.scalars(statement).one()

    assert (entry.before, entry.after, entry.reason) == (
        locked_record,
        amendment,
        "Misread the jug",
    )


@pytest.mark.parametrize("reason", [None, "  "])
def test_amendment_needs_a_reason(operator, locked_record, reason):
    response = post_amendment(operator, locked_record, reason=reason)

    assert list(response.json()["fieldErrors"]) == ["reason"]


def test_amendment_cannot_exceed_the_maximum_rate(operator, locked_record):
    assert post_amendment(operator, locked_record, rate=12).json()["code"] == "rate_exceeds_maximum"


@pytest.mark.usefixtures("amendment")
def test_record_has_at_most_one_amendment(operator, locked_record):
    assert post_amendment(operator, locked_record, rate=4).json()["code"] == "already_amended"


def test_only_one_concurrent_amendment_is_stored(operator, locked_record):
    with ThreadPoolExecutor(3) as executor:
        responses = executor.map(lambda _: post_amendment(operator, locked_record), range(3))

    assert sorted(response.status_code for response in responses) == [201, 409, 409]


def test_repeated_amendment_returns_the_stored_copy(operator, locked_record, amendment):
    assert post_amendment(operator, locked_record, id=amendment["id"]).json() == amendment


def test_amendment_cannot_reuse_the_id_of_the_original(operator, locked_record):
    assert post_amendment(operator, locked_record, id=locked_record["id"]).status_code == 409


def test_list_has_only_the_last_copy_of_a_chain(operator, amendment):
    last_copy = amend_application_record(operator, amendment, rate=4)

    assert operator.list_items("/application-records") == [last_copy]


def test_amendment_cannot_be_edited(operator, amendment):
    response = operator.patch(f"/application-records/{amendment['id']}", json={"rate": 4})

    assert response.json()["code"] == "record_locked"


def test_voided_record_stays_in_the_list(operator, locked_record):
    amend_application_record(operator, locked_record, voided=True)

    assert [record["voided"] for record in operator.list_items("/application-records")] == [True]


def test_amendment_supplies_a_missing_certificate_number(crew, manager, product, area):
    record = create_application_record(
        crew, product, area, acknowledgedWarnings=["missingCertificate"]
    )

    amendment = amend_application_record(manager, record, certNo="C3-881204")

    assert (amendment["certNo"], amendment["warnings"]) == ("C3-881204", [])


def test_crew_cannot_amend_the_amendment_of_a_manager(manager, operator, locked_record):
    amendment = amend_application_record(manager, locked_record, rate=3)

    assert post_amendment(operator, amendment, rate=2).json()["code"] == "record_corrected"
