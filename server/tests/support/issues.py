"""Reports and reads issues. fields use the API's names."""

from tests.support.areas import COURSE_LAT, COURSE_LON
from tests.support.media import upload_image


def post_issue(user, **fields):
    defaults = {
        "lat": COURSE_LAT,
        "lon": COURSE_LON,
        "category": "irrigation",
        "description": "Leaking head",
        "photoKeys": [upload_image(user)],
    }
    return user.post("/issues", json=defaults | fields)


def create_issue(user, **fields):
    return post_issue(user, **fields).raise_for_status().json()


def get_issue(user, issue):
    return user.get(f"/issues/{issue['id']}").raise_for_status().json()


def patch_issue(user, issue, **fields):
    return user.patch(f"/issues/{issue['id']}", json=fields)


def list_issue_events(user, issue):
    return user.list_items(f"/issues/{issue['id']}/events")
