import json

import pytest

from dev.operations import OPERATIONS, PLACEHOLDER_PATTERN
from tests.support.operations import OPENAPI, resolve_template, send_operation, send_request

ROLES = ["anonymous", "crew", "manager", "admin"]
PRIVATE_ROUTES = [route for route, item in OPERATIONS.items() if item.role != "anonymous"]
READ_ROUTES = [route for route in PRIVATE_ROUTES if route.startswith("GET")]
# Each route, with the position in its template of each record id in its path or body.
RECORD_REFERENCES = [
    pytest.param(route, match.span(), id=f"{route} {match[1]}")
    for route, operation in OPERATIONS.items()
    for match in PLACEHOLDER_PATTERN.finditer(json.dumps([operation.path_values, operation.body]))
    if match[1].endswith("_id")
]
ID_NAME_BY_CREW_ROUTE = {
    "POST /time-entries": "time_entry_id",
    "POST /media": "media_id",
    "POST /issues": "issue_id",
    "POST /application-records": "application_id",
    "POST /tank-mixes": "application_id",
    "POST /machine-logs": "machine_log_id",
    "POST /measurements": "measurement_id",
    "POST /measurement-batches": "measurement_id",
}
ID_NAME_BY_CREATION_ROUTE = ID_NAME_BY_CREW_ROUTE | {
    "POST /users": "user_id",
    "POST /areas": "area_id",
    "POST /machines": "machine_id",
    "POST /machines/{id}/services": "service_id",
    "POST /products": "product_id",
    "POST /task-templates": "template_id",
    "POST /absences": "absence_id",
    "PATCH /plans/{id}": "task_id",
    "POST /issues/{id}/task": "task_id",
    "POST /application-records/{id}/amendments": "application_id",
}


def has_access(route, role):
    if route == "POST /time-entries/{id}/clock-out":
        return role == "crew"  # Only its owner clocks out of an entry.
    return ROLES.index(role) >= ROLES.index(OPERATIONS[route].role)


def list_role_cases(*, is_allowed):
    return [
        (route, role)
        for route in OPERATIONS
        for role in ROLES[1:]
        if has_access(route, role) == is_allowed
    ]


def send_with_id(user, route, records, record_id):
    operation = OPERATIONS[route]
    path_values, body, query = resolve_template(operation.encode_template(), records)
    if route == "POST /time-entries":
        del body["userId"]
    (fields,) = body.get("upsertTasks") or body.get("items") or [body]
    fields["id"] = record_id
    return send_request(user, route, path_values, body, query, operation.file)


def test_every_operation_has_a_row():
    paths = OPENAPI["paths"]

    assert set(OPERATIONS) == {
        f"{method.upper()} {path}" for path in paths for method in paths[path]
    }


@pytest.mark.parametrize("route", OPERATIONS)
def test_anonymous_reaches_only_public_routes(client, records, route):
    status_code = send_operation(client, route, records).status_code

    assert status_code in ([401] if route in PRIVATE_ROUTES else [200, 202, 204])


@pytest.mark.parametrize(("route", "role"), list_role_cases(is_allowed=True))
def test_allows_a_sufficient_role(records, route, role):
    response = send_operation(getattr(records, role), route, records)

    assert response.is_success, response.text


@pytest.mark.parametrize(("route", "role"), list_role_cases(is_allowed=False))
def test_refuses_an_insufficient_role(records, route, role):
    assert send_operation(getattr(records, role), route, records).status_code == 403


@pytest.mark.parametrize("route", PRIVATE_ROUTES)
def test_refuses_a_deactivated_administrator(factory, records, route):
    user = factory.create_user(records.course, role="admin", active=False)

    response = send_operation(user, route, records)

    assert (response.status_code, response.json()["code"]) == (403, "account_disabled")


@pytest.mark.parametrize("route", [route for route in READ_ROUTES if "{" not in route])
def test_the_records_of_another_course_change_no_response(records, other_records, route):
    own_response = send_operation(records.admin, route, other_records)
    other_records.list_ids()

    response = send_operation(records.admin, route, other_records)

    assert response.text == own_response.text
    assert [item for item in other_records.list_ids() if item in response.text] == []


@pytest.mark.parametrize(("route", "span"), RECORD_REFERENCES)
def test_an_id_of_another_course_is_not_found(records, other_records, route, span):
    template = OPERATIONS[route].encode_template()
    start, end = span
    foreign_id = getattr(other_records, template[start + 1 : end])

    response = send_operation(
        records.admin, route, records, template[:start] + foreign_id + template[end:]
    )

    assert response.status_code == 404, response.text


@pytest.mark.parametrize(("route", "id_name"), ID_NAME_BY_CREATION_ROUTE.items())
def test_refuses_a_new_id_that_another_course_uses(records, other_records, route, id_name):
    response = send_with_id(records.admin, route, records, getattr(other_records, id_name))

    assert response.status_code == 409, response.text


@pytest.mark.parametrize(("route", "id_name"), ID_NAME_BY_CREW_ROUTE.items())
def test_refuses_a_new_id_that_another_user_uses(factory, records, route, id_name):
    user = factory.create_user(records.course, role="crew", spray_cert_no="C4")

    response = send_with_id(user, route, records, getattr(records, id_name))

    assert response.status_code == 409, response.text
