from datetime import timedelta

import pytest
import time_machine
from sqlalchemy import text
from sqlalchemy.exc import IntegrityError

from dewline.clock import get_current_time
from tests.support.application_records import (
    amend_application_record,
    backdate_application_record,
    build_times,
    create_application_record,
)

UPDATE_RATE = "UPDATE application_records SET rate = 1 WHERE id = :id"
DELETE_RECORD = "DELETE FROM application_records WHERE id = :id"


@pytest.mark.parametrize(("age_hours", "expected"), [(23.9, False), (24, True)])
def test_record_locks_24_hours_after_receipt(
    database, operator, record, record_url, age_hours, expected
):
    backdate_application_record(database, record, hours=age_hours)

    assert operator.get(record_url).json()["locked"] == expected


def test_old_application_is_unlocked_on_receipt(operator, product, area):
    record = create_application_record(operator, product, area, **build_times(hours_ago=72))

    assert record["locked"] is False


@pytest.mark.usefixtures("locked_record")
@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
def test_route_refuses_a_locked_record(admin, record_url, method):
    response = admin.request(method, record_url, json={"rate": 3})

    assert (response.status_code, response.json()["code"]) == (409, "record_locked")


@pytest.mark.parametrize("statement", [UPDATE_RATE, DELETE_RECORD])
def test_sql_cannot_change_a_locked_record(database, locked_record, statement):
    with pytest.raises(IntegrityError, match="is locked"):
        database.execute(text(statement), {"id": locked_record["id"]})


def test_sql_cannot_change_a_recent_record_that_was_amended(database, operator, record):
    amend_application_record(operator, record, rate=3)

    with pytest.raises(IntegrityError, match="is locked"):
        database.execute(text(UPDATE_RATE), {"id": record["id"]})


def test_sql_cannot_delete_an_amendment(database, operator, locked_record):
    amendment = amend_application_record(operator, locked_record, rate=3)

    with pytest.raises(IntegrityError, match="is locked"):
        database.execute(text(DELETE_RECORD), {"id": amendment["id"]})


def test_sql_cannot_postpone_the_lock(database, record):
    with pytest.raises(IntegrityError, match="postpone the lock"):
        backdate_application_record(database, record, hours=-1)


def test_sql_cannot_truncate_the_table(database):
    with pytest.raises(IntegrityError, match="cannot be truncated"):
        database.execute(text("TRUNCATE application_records"))


@pytest.mark.usefixtures("locked_record")
@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
def test_trigger_error_is_record_locked_when_the_server_clock_lags(operator, record_url, method):
    with time_machine.travel(get_current_time() - timedelta(hours=2)):
        response = operator.request(method, record_url, json={"rate": 3})

    assert (response.status_code, response.json()["code"]) == (409, "record_locked")
