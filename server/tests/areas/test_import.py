from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.support.areas import COURSE_LAT, COURSE_LON, build_square
from tests.support.course_files import (
    build_boundary,
    build_feature,
    build_geojson,
    build_green,
    build_kml,
    build_kml_folder,
    build_kml_polygon,
    build_placemark,
    get_areas_by_name,
    import_course,
    import_features,
    list_member_names,
    list_names,
    upload_course_file,
)

COURSE_FILE = build_geojson(
    build_boundary(name="Heron Creek"), build_green(ref=9), build_green(50, ref=10)
)
TWO_COURSE_FILE = build_geojson(
    build_boundary(name="East", east_m=1000),
    build_boundary(name="West"),
    build_green(1000, ref=1),
    build_green(ref=2),
    build_green(480, ref=3),
)


def test_import_creates_areas_and_standard_groups(admin):
    import_course(admin, COURSE_FILE)

    assert list(get_areas_by_name(admin)) == [
        "Green 9",
        "Green 10",
        "All greens",
        "Back nine greens",
        "Front nine greens",
    ]


def test_standard_group_lists_members_in_playing_order(admin):
    import_course(admin, COURSE_FILE)

    assert list_member_names(admin, "All greens") == ["Green 9", "Green 10"]


def test_standard_group_sums_its_members(admin):
    import_course(admin, COURSE_FILE)

    assert get_areas_by_name(admin)["All greens"]["sizeM2"] == pytest.approx(800, rel=0.005)


def test_import_sets_the_boundary(admin):
    result = import_course(admin, COURSE_FILE)

    assert admin.get("/course").json()["boundary"] == result["boundary"] is not None


def test_file_without_a_boundary_sets_only_the_location(admin):
    import_features(admin, build_green())

    course = admin.get("/course").json()
    assert (course["lat"], course["lon"]) == pytest.approx((COURSE_LAT, COURSE_LON))
    assert course["boundary"] is None


def test_dry_run_reports_totals_by_kind(admin):
    assert import_course(admin, COURSE_FILE, dryRun=True)["kindTotals"] == [
        {"kind": "green", "count": 2, "sizeM2": pytest.approx(800, rel=0.005)}
    ]


def test_dry_run_saves_nothing(admin):
    expected_course = admin.get("/course").json()

    import_course(admin, COURSE_FILE, dryRun=True)

    assert admin.list_items("/areas") == []
    assert admin.get("/course").json() == expected_course


def test_second_import_adds_nothing(admin):
    import_course(admin, COURSE_FILE)
    expected_areas = admin.list_items("/areas")

    result = import_course(admin, COURSE_FILE)

    assert (result["newAreaCount"], result["newGroupCount"]) == (0, 0)
    assert admin.list_items("/areas") == expected_areas


def test_second_import_has_no_boundary_conflict(admin):
    import_course(admin, COURSE_FILE)

    assert import_course(admin, COURSE_FILE, dryRun=True)["hasBoundaryConflict"] is False


def test_concurrent_imports_add_each_area_once(admin):
    with ThreadPoolExecutor(5) as executor:
        results = list(executor.map(lambda _: import_course(admin, COURSE_FILE), range(5)))

    assert sorted(result["newAreaCount"] for result in results) == [0, 0, 0, 0, 2]


def test_edited_area_is_not_imported_again(admin):
    import_course(admin, COURSE_FILE)
    changes = {"name": "Old ninth", "polygon": build_square(north_m=200), "active": False}
    admin.patch(f"/areas/{get_areas_by_name(admin)['Green 9']['id']}", json=changes)

    assert import_course(admin, COURSE_FILE)["newAreaCount"] == 0


def test_area_that_overlaps_a_drawn_one_is_not_imported(admin):
    admin.post("/areas", json={"name": "9th", "kind": "green", "polygon": build_square(east_m=2)})

    assert import_course(admin, COURSE_FILE)["newAreaCount"] == 1


def test_later_file_extends_the_standard_groups(admin):
    import_course(admin, COURSE_FILE)

    import_features(admin, build_green(100, ref=11))

    assert list_member_names(admin, "Back nine greens") == ["Green 10", "Green 11"]


def test_name_in_use_gets_a_suffix(admin):
    import_course(admin, COURSE_FILE)

    assert list_names(import_features(admin, build_green(200, ref=9))) == ["Green 9 (2)"]


def test_different_boundary_is_reported_and_not_applied(admin):
    expected = admin.patch("/course", json={"boundary": build_square(700)}).json()["boundary"]

    result = import_course(admin, COURSE_FILE)

    assert result["hasBoundaryConflict"] is True
    assert admin.get("/course").json()["boundary"] == expected


def test_boundary_is_replaced_on_request(admin):
    admin.patch("/course", json={"boundary": build_square(700)})

    result = import_course(admin, COURSE_FILE, boundaryAction="replace")

    assert admin.get("/course").json()["boundary"] == result["boundary"]


def test_boundaries_are_merged_on_request(admin):
    admin.patch("/course", json={"boundary": build_square(500, east_m=1000)})

    import_course(admin, COURSE_FILE, boundaryAction="merge")

    assert admin.get("/course").json()["boundary"]["type"] == "MultiPolygon"


def test_dry_run_lists_several_courses_without_selecting_one(admin):
    result = import_course(admin, TWO_COURSE_FILE, dryRun=True)

    assert result["courses"] == [{"name": "East", "areaCount": 1}, {"name": "West", "areaCount": 2}]
    assert result["courseIndex"] is None


@pytest.mark.parametrize("params", [{}, {"courseIndex": 2}])
def test_several_courses_require_a_valid_selection(admin, params):
    response = upload_course_file(admin, TWO_COURSE_FILE, **params)

    assert response.json()["code"] == "course_selection_required"


def test_only_the_selected_course_is_imported(admin):
    import_course(admin, TWO_COURSE_FILE, courseIndex=1)

    assert list_member_names(admin, "All greens") == ["Green 2", "Green 3"]


def test_driving_range_is_not_a_second_course(admin):
    driving_range = build_boundary(100, golf="driving_range")

    result = import_features(admin, build_boundary(name="Heron"), driving_range, build_green())

    assert result["courses"] == [{"name": "Heron", "areaCount": 1}]


def test_neighbouring_boundary_without_areas_is_not_offered(admin):
    neighbour = build_boundary(name="Neighbour", east_m=1000)

    result = import_features(admin, build_boundary(name="Heron"), neighbour, build_green())

    assert result["courses"] == [{"name": "Heron", "areaCount": 1}]


def test_name_prefixes_that_repeat_a_hole_are_separate_courses(admin):
    result = import_features(
        admin,
        build_feature(build_square(), name="sand_hills_hole_1_green"),
        build_feature(build_square(east_m=900), name="lake_side_hole_1_green"),
        dryRun=True,
    )

    assert [course["name"] for course in result["courses"]] == ["Lake Side", "Sand Hills"]


@pytest.mark.parametrize(("second_name", "course_count"), [("Green 1", 2), ("Green 10", 1)])
def test_folders_are_separate_courses_only_if_they_repeat_a_hole(admin, second_name, course_count):
    second_green = build_placemark(second_name, build_kml_polygon(build_square(east_m=900)))
    content = build_kml(
        build_kml_folder("North", build_placemark("Green 1")),
        build_kml_folder("South", second_green),
    )

    assert len(import_course(admin, content, dryRun=True)["courses"]) == course_count
