"""What each release stored must open with today's code. dev/releases is never edited."""

import json

import psycopg
import pytest
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from fastapi.testclient import TestClient
from sqlalchemy import NullPool, create_engine, select
from sqlalchemy.orm import Session

from dev.app import FakeAdapters, create_dev_app
from dev.databases import SERVER_DIRECTORY, migrate_database
from dewline.database import Base, parse_database_url
from dewline.users.models import User
from tests.support.factory import Factory
from tests.support.media import build_jpeg, post_media
from tests.support.operations import send_request

RELEASES_DIRECTORY = SERVER_DIRECTORY.parent / "dev/releases"


@pytest.fixture(params=sorted(RELEASES_DIRECTORY.glob("*/")), ids=lambda path: path.name)
def release_directory(request):
    return request.param


@pytest.fixture
def migrated_database(release_directory, spare_database_url):
    with psycopg.connect(spare_database_url) as connection:
        connection.execute((release_directory / "database.sql").read_bytes())
    migrate_database(spare_database_url)
    engine = create_engine(parse_database_url(spare_database_url), poolclass=NullPool)
    with Session(engine, expire_on_commit=False) as session:
        yield session


@pytest.fixture
def released_crew(settings, spare_database_url, migrated_database):
    app_settings = settings.model_copy(update={"database_url": spare_database_url})
    user = migrated_database.scalars(select(User).filter_by(spray_cert_no="C3")).one()
    with TestClient(create_dev_app(app_settings, FakeAdapters(), run_jobs=False)) as client:
        yield Factory(client, migrated_database).create_session(user)


def test_migrations_bring_the_dump_to_the_current_schema(migrated_database):
    context = MigrationContext.configure(migrated_database.connection())

    assert compare_metadata(context, Base.metadata) == []


def test_the_stored_records_open(released_crew):
    expected_values = {
        ("/time-entries", "minutes"): [510],
        ("/application-records", "amendmentReason"): ["Typo"],
        ("/machine-logs", "minutes"): [60],
        ("/measurements", "value"): [10.5],
        ("/issues", "description"): ["Leaking head", "Leaking head"],
        ("/products", "regNumber"): ["99001-101"],
    }

    assert {
        (path, name): [item[name] for item in released_crew.list_items(path)]
        for path, name in expected_values
    } == expected_values


def test_the_api_accepts_the_queued_writes(release_directory, released_crew):
    writes = json.loads((release_directory / "phoneStorage.json").read_bytes()).values()

    for write in writes:
        for media_key in write.get("mediaKeys", []):
            post_media(released_crew, build_jpeg(), id=media_key)
        response = send_request(released_crew, write["route"], write["recordId"], write["body"], {})
        assert response.is_success, response.text
