import pytest

from tests.support.areas import COURSE_LAT, COURSE_LON, build_polygon, build_square
from tests.support.media import upload_image


def test_updated_settings_are_visible_to_crew(admin, crew):
    changes = {
        "name": "Golfclub am See",
        "address": "Seeweg 1",
        "timezone": "Europe/Berlin",
        "grassType": "warm",
        "units": "us",
        "firstDayOfWeek": 7,
        "firmnessUnit": "in",
        "brandColor": "#123ABC",
        "lat": 52.5,
        "lon": 13.4,
    }

    admin.patch("/course", json=changes)

    assert changes.items() <= crew.get("/course").json().items()


def test_omitted_boundary_is_unchanged(admin):
    admin.patch("/course", json={"boundary": build_square(900)})

    course = admin.patch("/course", json={"name": "Renamed"}).json()

    assert course["boundary"]["type"] == "Polygon"


def test_null_boundary_removes_it(admin):
    admin.patch("/course", json={"boundary": build_square(900)})

    assert admin.patch("/course", json={"boundary": None}).json()["boundary"] is None


def test_boundary_sets_a_missing_location(admin):
    course = admin.patch("/course", json={"boundary": build_square(900)}).json()

    assert (course["lat"], course["lon"]) == pytest.approx((COURSE_LAT, COURSE_LON))


def test_boundary_keeps_a_nearby_location(admin):
    admin.patch("/course", json={"lat": 41.33, "lon": -73.89})

    assert admin.patch("/course", json={"boundary": build_square(900)}).json()["lat"] == 41.33


def test_boundary_moves_a_distant_location(admin):
    admin.patch("/course", json={"lat": 52.5, "lon": 13.4})

    course = admin.patch("/course", json={"boundary": build_square(900)}).json()

    assert course["lat"] == pytest.approx(COURSE_LAT)


def test_self_crossing_boundary_is_rejected(admin):
    boundary = build_polygon((0, 0), (900, 900), (900, 0), (0, 900))

    assert admin.patch("/course", json={"boundary": boundary}).json()["code"] == "invalid_outline"


@pytest.mark.parametrize(
    "changes",
    [
        {"name": " "},
        {"name": None},
        {"timezone": "Europe/Atlantis"},
        {"timezone": "localtime"},
        {"brandColor": "green"},
        {"firstDayOfWeek": 0},
        {"lat": 91, "lon": 0},
        {"lat": 41},
    ],
)
def test_invalid_setting_is_rejected(admin, changes):
    assert admin.patch("/course", json=changes).status_code == 422


def test_logo_key_is_read_as_a_url(admin):
    key = upload_image(admin)

    assert admin.patch("/course", json={"logoKey": key}).json()["logoUrl"] == f"/media/{key}"


def test_null_logo_key_removes_the_logo(admin):
    admin.patch("/course", json={"logoKey": upload_image(admin)})

    assert admin.patch("/course", json={"logoKey": None}).json()["logoUrl"] is None


def test_logo_of_another_course_is_not_found(admin, other_course_admin):
    key = upload_image(other_course_admin)

    assert admin.patch("/course", json={"logoKey": key}).status_code == 404
