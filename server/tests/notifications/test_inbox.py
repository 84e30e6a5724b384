import pytest

from tests.support.plans import create_published_task


@pytest.fixture
def notification_ids(manager, crew):
    """The ids of crew's notifications for 15 and 14 June, in that order."""
    for date in ("2027-06-14", "2027-06-15"):
        create_published_task(manager, crew, date=date)
    return [notification["id"] for notification in crew.list_items("/notifications")]


def list_dates(user, **params):
    return [item["payload"]["date"] for item in user.list_items("/notifications", **params)]


@pytest.mark.usefixtures("notification_ids")
def test_list_is_newest_first(crew):
    assert list_dates(crew) == ["2027-06-15", "2027-06-14"]


@pytest.mark.usefixtures("notification_ids")
def test_cursor_continues_the_list(crew):
    cursor = crew.get("/notifications?limit=1").json()["nextCursor"]

    assert list_dates(crew, cursor=cursor) == ["2027-06-14"]


@pytest.mark.usefixtures("notification_ids")
def test_list_excludes_notifications_of_other_users(other_crew):
    assert list_dates(other_crew) == []


def test_unread_list_excludes_a_read_notification(crew, notification_ids):
    crew.post("/notifications/read", json={"ids": notification_ids[:1]})

    assert list_dates(crew, unread=True) == ["2027-06-14"]


def test_other_user_cannot_mark_a_notification_read(crew, other_crew, notification_ids):
    other_crew.post("/notifications/read", json={"ids": notification_ids})

    assert list_dates(crew, unread=True) == ["2027-06-15", "2027-06-14"]
