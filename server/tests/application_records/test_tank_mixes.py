import pytest

from tests.support.application_records import (
    amend_application_record,
    build_tank_mix_body,
    build_tank_product,
)
from tests.support.areas import create_area, create_area_group
from tests.support.products import create_product


@pytest.fixture
def greens(factory, course):
    return [
        create_area(factory, course, name="Green 1", size_m2=250),
        create_area(factory, course, name="Green 2", size_m2=750),
    ]


@pytest.fixture
def tank_mix(admin, product, greens):
    iron = create_product(admin, name="Soluble iron", category="fertiliser", unit="kg")
    tank_products = [build_tank_product(product, rate=10), build_tank_product(iron, totalQty=0.4)]
    return build_tank_mix_body(tank_products, greens, waterL=40, tankSizeL=750)


def save_tank_mix(user, body):
    return user.post("/tank-mixes", json=body).raise_for_status().json()["items"]


def test_quantity_and_water_are_split_by_area_size(operator, tank_mix):
    records = save_tank_mix(operator, tank_mix)

    fields = ("productName", "areaName", "areaTreatedM2", "totalQty", "waterL")
    assert [tuple(record[field] for field in fields) for record in records] == [
        ("Greens fungicide", "Green 1", 250, 0.25, 10),
        ("Greens fungicide", "Green 2", 750, 0.75, 30),
        ("Soluble iron", "Green 1", 250, 0.1, 10),
        ("Soluble iron", "Green 2", 750, pytest.approx(0.3), 30),
    ]


def test_records_share_the_tank_mix_id(operator, tank_mix):
    assert {record["tankMixId"] for record in save_tank_mix(operator, tank_mix)} == {tank_mix["id"]}


@pytest.mark.parametrize("headers", [{}, {"Idempotency-Key": "tank-1"}])
def test_tank_mix_sent_three_times_is_stored_once(operator, tank_mix, headers):
    for _ in range(3):
        operator.post("/tank-mixes", json=tank_mix, headers=headers).raise_for_status()

    assert len(operator.list_items("/application-records")) == 4


def test_one_invalid_product_stores_no_record(operator, tank_mix):
    tank_mix["products"][1]["rate"] = 12

    response = operator.post("/tank-mixes", json=tank_mix)

    assert (response.status_code, operator.list_items("/application-records")) == (422, [])


def test_duplicate_product_is_rejected(operator, product, greens):
    body = build_tank_mix_body([build_tank_product(product)] * 2, greens)

    assert operator.post("/tank-mixes", json=body).status_code == 422


def test_group_with_its_own_member_is_rejected(factory, course, operator, product, greens):
    areas = [create_area_group(factory, course, greens), greens[0]]
    body = build_tank_mix_body([build_tank_product(product)], areas)

    assert operator.post("/tank-mixes", json=body).json()["code"] == "overlapping_areas"


def test_group_is_one_record_that_names_its_members(factory, course, operator, product, greens):
    group = create_area_group(factory, course, greens)

    [record] = save_tank_mix(operator, build_tank_mix_body([build_tank_product(product)], [group]))

    assert (record["areaName"], record["memberAreaNames"]) == ("All greens", ["Green 1", "Green 2"])


def test_recent_tank_mix_counts_the_water_once(operator, tank_mix):
    save_tank_mix(operator, tank_mix)

    [recent] = operator.list_items("/tank-mixes")

    assert (recent["areaNames"], recent["waterL"]) == (["Green 1", "Green 2"], 40)


def test_tank_mix_has_the_amended_rate(operator, locked_record):
    amend_application_record(operator, locked_record, rate=3)

    tank = operator.get(f"/tank-mixes/{locked_record['tankMixId']}").json()

    assert [product["rate"] for product in tank["products"]] == [3]


def test_crew_cannot_list_the_tank_mix_of_another_user(crew, operator, tank_mix):
    save_tank_mix(operator, tank_mix)

    assert crew.list_items("/tank-mixes") == []


def test_crew_cannot_read_the_tank_mix_of_another_user(crew, operator, tank_mix):
    save_tank_mix(operator, tank_mix)

    assert crew.get(f"/tank-mixes/{tank_mix['id']}").status_code == 404
