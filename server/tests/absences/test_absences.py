import pytest


def post_absence(manager, user, start_date="2027-06-14", end_date="2027-06-16"):
    body = {"userId": user.id, "startDate": start_date, "endDate": end_date}
    return manager.post("/absences", json=body)


@pytest.fixture
def absence(manager, crew):
    return post_absence(manager, crew).raise_for_status().json()


@pytest.mark.parametrize(
    ("date", "expected_count"),
    [("2027-06-13", 0), ("2027-06-14", 1), ("2027-06-16", 1), ("2027-06-17", 0)],
)
def test_absence_covers_both_end_dates(manager, absence, date, expected_count):
    assert len(manager.list_items("/absences", **{"from": date, "to": date})) == expected_count


def test_list_filters_by_user(manager, crew, other_crew, absence):
    post_absence(manager, other_crew)

    assert manager.list_items("/absences", userId=crew.id) == [absence]


def test_end_before_start_is_rejected(manager, crew):
    assert post_absence(manager, crew, end_date="2027-06-13").json()["code"] == "invalid_date_range"


def test_absence_can_be_shortened(manager, absence):
    manager.patch(f"/absences/{absence['id']}", json={"endDate": "2027-06-14"})

    assert manager.list_items("/absences") == [absence | {"endDate": "2027-06-14"}]


def test_update_cannot_move_the_end_before_the_start(manager, absence):
    response = manager.patch(f"/absences/{absence['id']}", json={"endDate": "2027-06-13"})

    assert response.json()["code"] == "invalid_date_range"


def test_absence_can_be_deleted(manager, absence):
    manager.delete(f"/absences/{absence['id']}")

    assert manager.list_items("/absences") == []


def test_another_course_lists_no_absences(other_course_admin, absence):
    assert other_course_admin.list_items("/absences") == []
