"""The lists that PostgreSQL serializes match the responses that Pydantic serializes."""

import pytest

from tests.support.areas import build_square
from tests.support.operations import send_operation

PATHS = ["/areas", "/machines", "/products", "/task-templates"]


@pytest.mark.parametrize("path", PATHS)
def test_lists_a_record_as_its_creation_returned_it(records, path):
    record = send_operation(records.admin, f"POST {path}", records).json()

    assert record in records.crew.list_items(path)


def test_keeps_coordinates_and_special_characters(admin):
    body = {"name": 'Peña\'s "7" \\ ⛳', "polygon": build_square()}
    area = admin.post("/areas", json=body).json()

    assert admin.list_items("/areas") == [area]


@pytest.mark.parametrize("path", PATHS)
def test_an_empty_list_is_a_page(crew, path):
    assert crew.get(path).json() == {"items": [], "nextCursor": None}
