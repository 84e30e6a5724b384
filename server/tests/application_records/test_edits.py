from tests.support.application_records import backdate_application_record
from tests.support.areas import create_area
from tests.support.audit import get_audit_entry
from tests.support.products import create_product


def test_changed_rate_recalculates_the_total(operator, record_url):
    assert operator.patch(record_url, json={"rate": 3}).json()["totalQty"] == 1.5


def test_unrelated_edit_keeps_a_typed_total(operator, record_url):
    operator.patch(record_url, json={"totalQty": 1.1}).raise_for_status()

    assert operator.patch(record_url, json={"tempC": 18}).json()["totalQty"] == 1.1


def test_edit_above_the_maximum_changes_nothing(operator, record, record_url):
    response = operator.patch(record_url, json={"rate": 12, "tempC": 18})

    assert response.json()["code"] == "rate_exceeds_maximum"
    assert operator.get(record_url).json() == record


def test_lowered_maximum_does_not_block_an_unrelated_edit(admin, operator, product, record_url):
    admin.patch(f"/products/{product['id']}", json={"maxRatePerHa": 1}).raise_for_status()

    response = operator.patch(record_url, json={"tempC": 18})

    assert (response.status_code, response.json()["warnings"]) == (200, [])


def test_edit_keeps_the_copy_of_a_renamed_product(admin, operator, product, record_url):
    admin.patch(f"/products/{product['id']}", json={"name": "Renamed"}).raise_for_status()

    response = operator.patch(record_url, json={"productId": product["id"], "rate": 3})

    assert response.json()["productName"] == "Greens fungicide"


def test_changed_product_is_copied(admin, operator, record_url):
    other_product = create_product(admin, name="Corvane EC", reEntryHours=12)

    edited = operator.patch(record_url, json={"productId": other_product["id"]}).json()

    assert (edited["productName"], edited["reEntryHours"]) == ("Corvane EC", 12)


def test_changed_area_sets_the_size_and_total(factory, course, operator, record_url):
    green = create_area(factory, course, name="Green 2", size_m2=500)

    edited = operator.patch(record_url, json={"areaId": str(green.id)}).json()

    assert (edited["areaName"], edited["areaTreatedM2"], edited["totalQty"]) == (
        "Green 2",
        500,
        0.1,
    )


def test_edit_does_not_postpone_the_lock(database, operator, record, record_url):
    backdate_application_record(database, record, hours=23)
    expected_lock_time = operator.get(record_url).json()["locksAt"]

    assert operator.patch(record_url, json={"rate": 3}).json()["locksAt"] == expected_lock_time


def test_edit_writes_an_audit_entry(database, operator, record, record_url):
    operator.patch(record_url, json={"rate": 3}).raise_for_status()

    entry = get_audit_entry(database, record)

    assert (entry.before["rate"], entry.after["rate"]) == (2, 3)


def test_manager_correction_needs_a_reason(manager, record_url):
    assert manager.patch(record_url, json={"rate": 3}).json()["code"] == "reason_required"


def test_manager_correction_keeps_the_operator(manager, record_url):
    corrected = manager.patch(record_url, json={"rate": 3, "reason": "Typo"}).json()

    assert (corrected["userName"], corrected["certNo"]) == ("Priya Nair", "C3-872930")


def test_crew_edit_does_not_overwrite_a_correction(manager, operator, record_url):
    manager.patch(record_url, json={"rate": 3, "reason": "Typo"}).raise_for_status()

    assert operator.patch(record_url, json={"rate": 4}).json()["code"] == "record_corrected"


def test_deleted_record_is_not_found(operator, record_url):
    operator.delete(record_url).raise_for_status()

    assert operator.get(record_url).status_code == 404


def test_deletion_writes_an_audit_entry(database, operator, record, record_url):
    operator.delete(record_url).raise_for_status()

    entry = get_audit_entry(database, record)

    assert (entry.before, entry.after) == (record, None)
