"""One migrated database and one application per worker. Each test has a course of its own."""

import os
from pathlib import Path

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import create_engine
from sqlalchemy.orm import Session

from dev.app import FakeAdapters, create_dev_app
from dev.databases import drop_database, get_database_url, recreate_database
from dewline.database import parse_database_url
from dewline.settings import Settings
from dewline.users.models import Role
from tests.support.factory import Factory


@pytest.fixture(scope="session")
def settings(worker_id, tmp_path_factory):
    database_url = get_database_url(f"_test_{worker_id}")
    recreate_database(database_url)
    yield Settings(
        database_url=database_url,
        media_directory=tmp_path_factory.mktemp("media"),
        public_url="https://dewline.example.com",
    )
    drop_database(database_url)


@pytest.fixture(scope="session")
def fakes():
    return FakeAdapters()


@pytest.fixture(scope="session")
def client(settings, fakes):
    """A client with no session. Periodic jobs are off: a test runs them with client.portal."""
    with TestClient(create_dev_app(settings, fakes, run_jobs=False)) as test_client:
        yield test_client


@pytest.fixture(scope="session")
def session_factory(client):
    """The application's async session factory, for use in client.portal.call."""
    return client.app.state.session_factory


@pytest.fixture(scope="session")
def engine(settings):
    engine = create_engine(parse_database_url(settings.database_url), isolation_level="AUTOCOMMIT")
    yield engine
    engine.dispose()


@pytest.fixture
def database(engine):
    """A synchronous session, to arrange what no route can."""
    with Session(engine, expire_on_commit=False) as session:
        yield session


@pytest.fixture
def factory(client, database):
    return Factory(client, database)


@pytest.fixture
def course(factory):
    return factory.create_course()


@pytest.fixture
def crew(factory, course):
    return factory.create_user(course, role=Role.CREW, name="Maria Garcia")


@pytest.fixture
def other_crew(factory, course):
    return factory.create_user(course, role=Role.CREW, name="Tom Olsen")


@pytest.fixture
def manager(factory, course):
    return factory.create_user(course, role=Role.MANAGER, name="Sam Whitlock")


@pytest.fixture
def admin(factory, course):
    return factory.create_user(course, role=Role.ADMIN, name="Alex Morgan")


@pytest.fixture
def other_course_admin(factory):
    return factory.create_user(factory.create_course(), role=Role.ADMIN, name="Pat Doyle")


@pytest.fixture(scope="session")
def external_data_directory():
    directory = os.environ.get("EXTERNAL_DATA_DIRECTORY")
    if not directory:
        pytest.skip("EXTERNAL_DATA_DIRECTORY is not set")
    return Path(directory)
