"""Public course files. The expected figures were measured independently of this importer."""

import pytest

from tests.support.course_files import get_areas_by_name, import_course, list_member_names

# Count and geodesic size in m², by kind.
EXPECTED_TOTALS = {
    "us-hollow-brook.geojson": {
        "green": (22, 11_517),
        "tee": (76, 11_464),
        "fairway": (23, 66_162),
        "bunker": (71, 13_741),
    },
    "mt-royal-malta.geojson": {
        "green": (18, 4_588),
        "tee": (14, 2_342),
        "fairway": (3, 4_756),
        "rough": (2, 18),
        "bunker": (43, 1_652),
    },
    "us-erin-hills.kml": {
        "green": (18, 10_844),
        "tee": (84, 11_388),
        "fairway": (19, 168_322),
        "bunker": (137, 9_988),
    },
}


@pytest.fixture
def import_file(admin, external_data_directory):
    directory = external_data_directory / "courses"
    return lambda file_name: import_course(admin, (directory / file_name).read_bytes())


@pytest.mark.parametrize("file_name", EXPECTED_TOTALS)
def test_counts_and_sizes(import_file, file_name):
    totals = [total for total in import_file(file_name)["kindTotals"] if total["kind"] != "other"]

    # abs allows for the expected sizes being rounded to whole square metres.
    assert {total["kind"]: (total["count"], total["sizeM2"]) for total in totals} == {
        kind: (count, pytest.approx(size_m2, rel=0.005, abs=0.5))
        for kind, (count, size_m2) in EXPECTED_TOTALS[file_name].items()
    }


@pytest.mark.parametrize("file_name", EXPECTED_TOTALS)
def test_second_import_adds_nothing(import_file, file_name):
    import_file(file_name)

    assert import_file(file_name)["newAreaCount"] == 0


@pytest.mark.parametrize("file_name", ["us-hollow-brook.geojson", "us-erin-hills.kml"])
def test_each_hole_has_one_green(admin, import_file, file_name):
    import_file(file_name)

    names = [
        *list_member_names(admin, "Front nine greens"),
        *list_member_names(admin, "Back nine greens"),
    ]
    assert names == [f"Green {number}" for number in range(1, 19)]


def test_erin_hills_water_and_hazards_are_other(import_file):
    areas = import_file("us-erin-hills.kml")["areas"]

    assert sum(area["kind"] == "other" for area in areas) == 11


def test_royal_malta_gets_no_hole_numbers(admin, import_file):
    import_file("mt-royal-malta.geojson")

    assert {area["holeNumber"] for area in get_areas_by_name(admin).values()} == {None}
