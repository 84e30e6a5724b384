import pytest

from dewline.areas.models import AreaKind
from tests.support.areas import build_square, create_area, create_area_group
from tests.support.course_files import (
    build_green,
    get_areas_by_name,
    import_features,
    list_member_names,
)


@pytest.fixture
def greens(factory, course):
    return [
        create_area(factory, course, name="Green 1", size_m2=400),
        create_area(factory, course, name="Green 2", size_m2=550),
    ]


@pytest.fixture
def group(factory, course, greens):
    return create_area_group(factory, course, greens, name="Shaded greens")


@pytest.fixture
def imported_areas(admin):
    import_features(admin, build_green(ref=1), build_green(50, ref=2), build_green(100, ref=10))
    return get_areas_by_name(admin)


def post_group(admin, members):
    member_ids = [str(member.id) for member in members]
    return admin.post("/areas", json={"name": "Group", "memberIds": member_ids})


def test_group_size_is_the_sum_of_its_members(admin, greens):
    assert post_group(admin, greens).json()["sizeM2"] == 950


def test_repeated_member_counts_once(admin, greens):
    assert post_group(admin, [*greens, greens[0]]).json()["sizeM2"] == 950


def test_group_takes_the_kind_of_its_members(admin, greens):
    assert post_group(admin, greens).json()["kind"] == "green"


def test_group_of_mixed_kinds_is_other(admin, factory, course, greens):
    tee = create_area(factory, course, kind=AreaKind.TEE)

    assert post_group(admin, [*greens, tee]).json()["kind"] == "other"


def test_group_size_follows_a_member_size(admin, greens, group):
    admin.patch(f"/areas/{greens[0].id}", json={"surveyedSizeM2": 450})

    assert get_areas_by_name(admin)["Shaded greens"]["sizeM2"] == 1000


def test_group_size_follows_its_member_list(admin, greens, group):
    response = admin.patch(f"/areas/{group.id}", json={"memberIds": [str(greens[1].id)]})

    assert response.json()["sizeM2"] == 550


def test_deactivated_area_leaves_its_groups(admin, greens, group):
    admin.patch(f"/areas/{greens[0].id}", json={"active": False})

    assert list_member_names(admin, "Shaded greens") == ["Green 2"]


def test_group_without_members_is_deactivated(admin, greens, group):
    for green in greens:
        admin.patch(f"/areas/{green.id}", json={"active": False})

    assert get_areas_by_name(admin)["Shaded greens"]["active"] is False


def test_empty_member_list_is_rejected(admin, group):
    assert admin.patch(f"/areas/{group.id}", json={"memberIds": []}).json()["code"] == "empty_group"


def test_nested_group_is_rejected(admin, group):
    assert post_group(admin, [group]).json()["code"] == "invalid_group"


def test_group_cannot_have_a_polygon(admin, group):
    response = admin.patch(f"/areas/{group.id}", json={"polygon": build_square()})

    assert response.json()["code"] == "invalid_group"


def test_area_cannot_have_members(admin, greens):
    response = admin.patch(f"/areas/{greens[0].id}", json={"memberIds": [str(greens[1].id)]})

    assert response.json()["code"] == "invalid_group"


def test_member_of_another_course_is_not_found(other_course_admin, greens):
    assert post_group(other_course_admin, greens).status_code == 404


def test_drawn_area_joins_its_standard_group(admin, imported_areas):
    body = {"name": "Green 11", "kind": "green", "holeNumber": 11, "polygon": build_square()}

    admin.post("/areas", json=body)

    assert list_member_names(admin, "Back nine greens") == ["Green 10", "Green 11"]


def test_new_hole_number_moves_an_area_between_nines(admin, imported_areas):
    admin.patch(f"/areas/{imported_areas['Green 2']['id']}", json={"holeNumber": 12})

    assert list_member_names(admin, "Front nine greens") == ["Green 1"]
    assert list_member_names(admin, "Back nine greens") == ["Green 10", "Green 2"]


def test_reactivated_area_restores_its_standard_group(admin, imported_areas):
    url = f"/areas/{imported_areas['Green 10']['id']}"
    admin.patch(url, json={"active": False})

    admin.patch(url, json={"active": True})

    assert get_areas_by_name(admin)["Back nine greens"] == imported_areas["Back nine greens"]


def test_area_removed_from_a_standard_group_stays_out_after_an_edit(admin, imported_areas):
    member_ids = [imported_areas["Green 1"]["id"]]
    admin.patch(f"/areas/{imported_areas['All greens']['id']}", json={"memberIds": member_ids})

    admin.patch(f"/areas/{imported_areas['Green 2']['id']}", json={"surveyedSizeM2": 410})

    assert list_member_names(admin, "All greens") == ["Green 1"]
