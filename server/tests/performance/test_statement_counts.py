"""A request sends as many SQL statements for many rows as for a few."""

from dataclasses import replace

import pytest

from benchmarks.daily_requests import DAILY_REQUESTS, RouteRequest, build_table_request
from benchmarks.generator.courses import DatasetSize, generate_courses
from benchmarks.generator.datasets import create_dataset
from benchmarks.statements import count_statements
from dev.operations import MEASUREMENT, OPERATIONS, TASK

SMALL_COURSE = DatasetSize(crew_count=2, history_days=21)
LARGER_COURSE = DatasetSize(crew_count=30, history_days=40)
ALL_REQUESTS = {route: build_table_request(route) for route in OPERATIONS} | DAILY_REQUESTS


def build_csv(header, row_template, row_count):
    rows = [row_template.format(name=f"row{row_count}x{index}") for index in range(row_count)]
    return "\n".join([header, *rows]).encode()


def build_bulk_writes(row_count):
    changes_by_route = {
        "PATCH /plans/{id}": {"body": {"upsertTasks": [TASK] * row_count}},
        "POST /measurement-batches": {"body": {"items": [MEASUREMENT] * row_count}},
        "POST /machines/import": {"file": build_csv("Name,Hour meter", "{name},5", row_count)},
        "POST /products/import": {
            "file": build_csv("Name,Max rate,Unit,Re-entry (h)", "{name},5,L/ha,4", row_count)
        },
        "POST /users/import": {
            "file": build_csv("Name,Email", "{name},{name}@example.com", row_count),
            "query": {},
        },
    }
    return {
        route: RouteRequest(route, replace(OPERATIONS[route], **changes))
        for route, changes in changes_by_route.items()
    }


@pytest.fixture(scope="module")
def dataset(settings):
    with create_dataset(settings, SMALL_COURSE) as small_dataset:
        yield small_dataset


def test_no_count_grows_with_the_rows_of_a_course(dataset):
    [larger_course_id] = generate_courses(dataset.settings.database_url, LARGER_COURSE)

    counts = count_statements(dataset, larger_course_id, ALL_REQUESTS)

    assert counts == count_statements(dataset, dataset.course_ids[0], ALL_REQUESTS)


def test_no_count_grows_with_the_rows_of_a_request(dataset):
    [course_id] = dataset.course_ids

    counts = count_statements(dataset, course_id, build_bulk_writes(row_count=20))

    assert counts == count_statements(dataset, course_id, build_bulk_writes(row_count=2))


def test_a_crew_plan_takes_one_statement_besides_authentication(dataset):
    requests = {"plans": DAILY_REQUESTS["Own plans, this week"]}

    assert count_statements(dataset, dataset.course_ids[0], requests) == {"plans": 2}
