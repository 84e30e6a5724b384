"""No request causes a server error. The test client raises any unhandled exception."""

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from dev.operations import OPERATIONS
from tests.support.course_files import build_kml, build_placemark, build_zip
from tests.support.operations import OPENAPI, resolve_template, send_request
from tests.support.schema_values import build_strategy, list_edge_values
from tests.support.spreadsheets import build_workbook

QUICK_SEEDED_RUN = settings(
    max_examples=25,
    derandomize=True,
    deadline=None,
    suppress_health_check=list(HealthCheck),
)
BODY_ROUTES = [
    route for route, item in OPERATIONS.items() if item.body is not None and not item.file
]
FILE_ROUTES = [route for route, item in OPERATIONS.items() if item.file]
KML = build_kml(build_placemark("Green 1")).encode()
WORKBOOK = build_workbook(Machines=[["Name", "Hour meter"], ["Roller", 12.5]])
JSON_HEADERS = {"Content-Type": "application/json"}


def get_specification(route):
    method, path = route.split()
    return OPENAPI["paths"][path][method.lower()]


def get_body_schema(route):
    return get_specification(route)["requestBody"]["content"]["application/json"]["schema"]


def get_query_schema(route):
    parameters = get_specification(route).get("parameters", [])
    properties = {item["name"]: item["schema"] for item in parameters if item["in"] == "query"}
    return {"type": "object", "properties": properties}


def resolve_request(route, records):
    return resolve_template(OPERATIONS[route].encode_template(), records)


def build_kmz(kml):
    return build_zip({"doc.kml": kml})


@st.composite
def corrupt_file(draw, content):
    start = draw(st.integers(0, len(content)))
    removed_count = draw(st.sampled_from([0, 1, 8, len(content)]))
    inserted_bytes = draw(st.binary(max_size=8) | st.text('0123456789e-.,"[{<\n').map(str.encode))
    return content[:start] + inserted_bytes + content[start + removed_count :]


QUERY_ROUTES = [route for route in OPERATIONS if get_query_schema(route)["properties"]]


@pytest.mark.parametrize("route", BODY_ROUTES)
def test_edge_values_in_a_body(records, route):
    path_values, valid_body, query = resolve_request(route, records)

    for body in list_edge_values(get_body_schema(route), valid_body):
        assert send_request(records.admin, route, path_values, body, query).status_code < 500, body


@pytest.mark.parametrize("route", QUERY_ROUTES)
def test_edge_values_in_a_query(records, route):
    path_values, body, valid_query = resolve_request(route, records)
    file = OPERATIONS[route].file

    for query in list_edge_values(get_query_schema(route), valid_query):
        # A URL cannot carry a lone surrogate.
        if isinstance(query, dict) and "\ud800" not in query.values():
            response = send_request(records.admin, route, path_values, body, query, file)
            assert response.status_code < 500, query


@pytest.mark.parametrize("route", BODY_ROUTES)
@QUICK_SEEDED_RUN
@given(data=st.data())
def test_generated_bodies(records, route, data):
    path_values, valid_body, query = resolve_request(route, records)
    body = valid_body | data.draw(build_strategy(get_body_schema(route)))

    assert send_request(records.admin, route, path_values, body, query).status_code < 500


@pytest.mark.parametrize("route", FILE_ROUTES)
@QUICK_SEEDED_RUN
@given(data=st.data())
def test_corrupted_files(admin, route, data):
    file = data.draw(corrupt_file(OPERATIONS[route].file))

    assert send_request(admin, route, "", None, {"dryRun": True}, file).status_code < 500


@QUICK_SEEDED_RUN
@given(data=st.data())
def test_corrupted_workbooks(admin, data):
    file = data.draw(corrupt_file(WORKBOOK))

    assert admin.post("/machines/import", files={"file": file}).status_code < 500


@QUICK_SEEDED_RUN
@given(file=corrupt_file(KML).map(build_kmz) | corrupt_file(build_kmz(KML)))
def test_corrupted_kmz_files(admin, file):
    assert admin.post("/areas/import?dryRun=true", files={"file": file}).status_code < 500


def test_refuses_deeply_nested_json(admin):
    content = "[" * 100_000 + "]" * 100_000

    assert admin.post("/areas", content=content, headers=JSON_HEADERS).status_code in (400, 422)


def test_refuses_a_json_body_over_4_megabytes(client):
    content = b" " * (4 * 1024 * 1024 + 1)

    assert client.post("/auth/login", content=content, headers=JSON_HEADERS).status_code == 413
