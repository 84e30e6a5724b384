"""Creates courses and signed-in users."""

from functools import partialmethod
from uuid import uuid4

from dev.accounts import get_dev_password_hash
from dewline.auth.sessions import create_auth_session
from dewline.courses.models import Course
from dewline.users.models import User


class UserClient:
    """Sends requests with one user's session token."""

    def __init__(self, client, user, session_token):
        self.client = client
        self.user = user
        self.id = str(user.id)
        self.headers = {"Authorization": f"Bearer {session_token}"}

    def request(self, method, url, *, headers=None, **options):
        return self.client.request(method, url, headers=self.headers | (headers or {}), **options)

    get = partialmethod(request, "GET")
    post = partialmethod(request, "POST")
    put = partialmethod(request, "PUT")
    patch = partialmethod(request, "PATCH")
    delete = partialmethod(request, "DELETE")

    def list_items(self, url, **params):
        return self.get(url, params=params).raise_for_status().json()["items"]


class Factory:
    def __init__(self, client, database):
        self.client = client
        self.database = database

    def insert_record(self, record):
        self.database.add(record)
        self.database.commit()
        return record

    def create_course(self, **fields):
        defaults = {"name": "Test Golf Club", "timezone": "America/New_York"}
        return self.insert_record(Course(**defaults | fields))

    def create_user(self, course, **fields):
        defaults = {
            "name": "Test User",
            "email": f"{uuid4().hex}@example.com",
            "password_hash": get_dev_password_hash(),
        }
        return self.create_session(self.insert_record(User(course=course, **defaults | fields)))

    def create_session(self, user):
        session_token = create_auth_session(self.database, user=user)
        self.database.commit()
        return UserClient(self.client, user, session_token)
