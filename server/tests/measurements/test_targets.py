TARGET_URL = "/measurement-targets/greenSpeedFt"


def put_target(user, minimum=9.5, maximum=11):
    return user.put(TARGET_URL, json={"minimum": minimum, "maximum": maximum})


def test_new_band_replaces_the_previous_one(manager, crew):
    put_target(manager)

    put_target(manager, minimum=10, maximum=12)

    assert crew.list_items("/measurement-targets") == [
        {"type": "greenSpeedFt", "minimum": 10, "maximum": 12}
    ]


def test_band_can_be_removed(manager):
    put_target(manager)

    manager.delete(TARGET_URL)

    assert manager.list_items("/measurement-targets") == []


def test_removal_does_not_affect_another_course(manager, other_course_admin):
    put_target(manager)

    other_course_admin.delete(TARGET_URL)

    assert len(manager.list_items("/measurement-targets")) == 1


def test_reversed_band_is_rejected(manager):
    assert put_target(manager, minimum=11, maximum=10).json()["code"] == "invalid_target_range"


def test_implausible_limit_is_named(manager):
    assert put_target(manager, maximum=110).json()["fieldErrors"] == {
        "maximum": "implausible_value"
    }
