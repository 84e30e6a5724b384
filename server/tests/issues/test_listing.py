from tests.support.areas import create_area, create_area_group
from tests.support.issues import create_issue, patch_issue


def list_ids(user, **params):
    return [issue["id"] for issue in user.list_items("/issues", **params)]


def test_crew_see_the_issues_of_colleagues(crew, other_crew):
    create_issue(crew)

    assert [issue["reporterName"] for issue in other_crew.list_items("/issues")] == ["Maria Garcia"]


def test_another_course_lists_no_issue(crew, other_course_admin):
    create_issue(crew)

    assert list_ids(other_course_admin) == []


def test_pages_run_newest_first(crew):
    older_issue, newer_issue = create_issue(crew), create_issue(crew)

    first_page = crew.get("/issues", params={"limit": 1}).json()

    assert first_page["items"] == [newer_issue]
    assert list_ids(crew, cursor=first_page["nextCursor"]) == [older_issue["id"]]


def test_filters_by_status(crew):
    open_issue = create_issue(crew)
    patch_issue(crew, create_issue(crew), status="resolved")

    assert list_ids(crew, status="open") == [open_issue["id"]]


def test_filters_by_category(crew):
    create_issue(crew)
    hazard = create_issue(crew, category="hazard")

    assert list_ids(crew, category="hazard") == [hazard["id"]]


def test_filters_by_reporter(crew, other_crew):
    issue = create_issue(crew)
    create_issue(other_crew)

    assert list_ids(other_crew, userId=crew.id) == [issue["id"]]


def test_group_filter_matches_issues_on_its_members(factory, course, crew):
    group = create_area_group(factory, course, [create_area(factory, course)])
    issue = create_issue(crew)
    create_issue(crew, lat=0, lon=0)

    assert list_ids(crew, areaId=str(group.id)) == [issue["id"]]


def test_date_filter_uses_the_course_timezone(crew):
    issue = create_issue(crew, createdAt="2026-06-01T03:59:00Z")
    create_issue(crew, createdAt="2026-06-01T04:00:00Z")

    assert list_ids(crew, to="2026-05-31") == [issue["id"]]


def test_unresolved_since_omits_only_issues_resolved_before_it(crew):
    open_issue = create_issue(crew, createdAt="2025-01-01T12:00:00Z")
    recent_issue = create_issue(crew)
    patch_issue(crew, recent_issue, status="resolved", occurredAt="2026-06-02T12:00:00Z")
    patch_issue(crew, create_issue(crew), status="resolved", occurredAt="2026-05-30T12:00:00Z")

    issue_ids = list_ids(crew, unresolvedSince="2026-06-01T00:00:00Z")

    assert issue_ids == [recent_issue["id"], open_issue["id"]]
