import pytest

from dewline.users.models import Language, Role
from tests.support.areas import build_square
from tests.support.course_files import (
    build_feature,
    build_green,
    build_hole_line,
    build_kml,
    build_kml_folder,
    build_kml_polygon,
    build_placemark,
    get_areas_by_name,
    import_course,
    import_features,
    list_names,
)

HOLE_7 = build_hole_line((0, -300), (0, 0), ref="7")


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("erin_hills_hole_1_tee", ("Tee 1", "tee", 1)),
        ("sand_hills_hole_12_green", ("Green 12", "green", 12)),
        ("green_valley_hole_3_water", ("Water 3", "other", 3)),
        ("7th Green", ("Green 7", "green", 7)),
        ("#07 FAIRWAY", ("Fairway 7", "fairway", 7)),
        ("Hole4TeeBox", ("Tee 4", "tee", 4)),
        ("Calle hoyo 3", ("Fairway 3", "fairway", 3)),
        ("Fairway bunker 5", ("Fairway bunker 5", "bunker", 5)),
        ("Bunker left of green 7", ("Bunker left of green 7", "bunker", 7)),
        ("Green 7 surround", ("Green 7 surround", "other", 7)),
        ("Putting green 2", ("Putting green 2", "green", None)),
        ("Bunker 58", ("Bunker 58", "bunker", None)),
        ("Flower bed 3", ("Flower bed 3", "other", None)),
        ("Untitled Polygon", ("Area", "other", None)),
    ],
)
def test_name_gives_kind_and_hole(admin, name, expected):
    [area] = import_course(admin, build_kml(build_placemark(name)))["areas"]

    assert (area["name"], area["kind"], area["holeNumber"]) == expected


@pytest.mark.parametrize(
    "properties",
    [
        {"golf": "green", "ref": "7"},
        {"tags": {"golf": "green", "ref": "7"}},
        {"Kind": "Green", "Hole": 7},
        {"TYPE": "GREENS", "HOLE_NO": 7.0},
        {"kind": "green", "hole": "Hole 7"},
        {"layer": "greens", "name": "7"},
    ],
)
def test_properties_give_kind_and_hole(admin, properties):
    result = import_features(admin, build_feature(build_square(), **properties))

    assert list_names(result) == ["Green 7"]


def test_extended_data_gives_kind_and_hole(admin):
    data = (
        '<ExtendedData><Data name="golf"><value>green</value></Data>'
        '<SchemaData><SimpleData name="Hole">7</SimpleData></SchemaData></ExtendedData>'
    )

    result = import_course(admin, build_kml(build_placemark("", data + build_kml_polygon())))

    assert list_names(result) == ["Green 7"]


def test_folder_gives_the_kind(admin):
    content = build_kml(build_kml_folder("Greens", build_placemark("7")))

    assert list_names(import_course(admin, content)) == ["Green 7"]


def test_hole_folder_overrides_a_running_index(admin):
    content = build_kml(build_kml_folder("Hole 7", build_placemark("Bunker 2")))

    assert list_names(import_course(admin, content)) == ["Bunker 7"]


def test_placemark_named_boundary_is_the_boundary(admin):
    content = build_kml(build_placemark("Course boundary", build_kml_polygon(build_square(900))))

    import_course(admin, content)

    assert admin.get("/course").json()["boundary"]["type"] == "Polygon"


def test_hole_line_numbers_the_green_at_its_end(admin):
    assert list_names(import_features(admin, HOLE_7, build_green())) == ["Green 7"]


def test_reversed_hole_line_numbers_its_green(admin):
    line = build_hole_line((0, 0), (0, -300), ref="7")

    assert list_names(import_features(admin, line, build_green())) == ["Green 7"]


def test_green_beside_a_hole_line_has_no_hole(admin):
    [area] = import_features(admin, HOLE_7, build_green(30, -250))["areas"]

    assert area["holeNumber"] is None


def test_tees_are_lettered_from_the_back(admin):
    tees = [
        build_feature(build_square(8, north_m=north_m), golf="tee")
        for north_m in (-270, -390, -300)
    ]

    assert list_names(import_features(admin, HOLE_7, *tees)) == ["Tee 7C", "Tee 7A", "Tee 7B"]


def test_tee_beside_the_previous_green_belongs_to_the_next_hole(admin):
    hole_8 = build_hole_line((50, 0), (350, 0), ref="8")
    tee = build_feature(build_square(8, east_m=20), golf="tee")

    assert list_names(import_features(admin, HOLE_7, hole_8, tee)) == ["Tee 8"]


def test_unnumbered_hole_line_gives_its_name(admin):
    line = build_hole_line((0, -300), (0, 0), name="Twin Palms")

    assert list_names(import_features(admin, line, build_green())) == ["Green, Twin Palms"]


def test_areas_without_a_hole_are_lettered(admin):
    result = import_features(admin, build_green(), build_green(50))

    assert list_names(result) == ["Green A", "Green B"]


def test_names_follow_the_administrator_language(factory, course):
    admin = factory.create_user(course, role=Role.ADMIN, language=Language.SPANISH)

    import_features(admin, build_feature(build_square(), golf="fairway", ref="7"))

    assert set(get_areas_by_name(admin)) == {"Calle 7", "Todas las calles", "Calles 1–9"}
