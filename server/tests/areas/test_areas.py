import pytest

from tests.support.areas import build_polygon, build_square, create_area

GREEN = {"name": "Green 7", "kind": "green", "holeNumber": 7, "polygon": build_square(20)}


def test_size_is_calculated_from_the_polygon(admin):
    assert admin.post("/areas", json=GREEN).json()["sizeM2"] == pytest.approx(400, rel=0.001)


def test_created_area_is_listed_for_crew(admin, crew):
    area = admin.post("/areas", json=GREEN).json()

    assert crew.list_items("/areas") == [area]


def test_surveyed_size_overrides_the_calculated_size(admin):
    assert admin.post("/areas", json=GREEN | {"surveyedSizeM2": 412.5}).json()["sizeM2"] == 412.5


def test_clearing_the_surveyed_size_restores_the_calculated_size(admin):
    area = admin.post("/areas", json=GREEN | {"surveyedSizeM2": 412.5}).json()

    response = admin.patch(f"/areas/{area['id']}", json={"surveyedSizeM2": None})

    assert response.json()["sizeM2"] == pytest.approx(400, rel=0.001)


def test_new_polygon_changes_the_size(admin, factory, course):
    area = create_area(factory, course)

    response = admin.patch(f"/areas/{area.id}", json={"polygon": build_square(30)})

    assert response.json()["sizeM2"] == pytest.approx(900, rel=0.001)


def test_self_crossing_polygon_is_rejected_with_the_reason(admin):
    polygon = build_polygon((0, 0), (20, 20), (20, 0), (0, 20))

    error = admin.post("/areas", json=GREEN | {"polygon": polygon}).json()

    assert error["code"] == "invalid_outline"
    assert "Self-intersection" in error["message"]


@pytest.mark.parametrize("side_m", [0.1, 20_000])
def test_implausible_size_is_rejected(admin, side_m):
    response = admin.post("/areas", json=GREEN | {"polygon": build_square(side_m)})

    assert response.json()["code"] == "outline_size_out_of_range"


def test_area_requires_a_polygon_or_members(admin):
    assert admin.post("/areas", json={"name": "Green 7", "kind": "green"}).status_code == 422


def test_deactivated_area_stays_listed(admin, factory, course):
    area = create_area(factory, course)

    admin.patch(f"/areas/{area.id}", json={"active": False})

    assert [area["active"] for area in admin.list_items("/areas")] == [False]


def test_area_of_another_course_is_not_listed(other_course_admin, factory, course):
    create_area(factory, course)

    assert other_course_admin.list_items("/areas") == []
