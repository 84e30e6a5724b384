import pytest

from dev.databases import create_database, drop_database, get_database_url


@pytest.fixture
def spare_database_url(worker_id):
    """An empty database, with no tables."""
    database_url = get_database_url(f"_test_{worker_id}_spare")
    drop_database(database_url)
    create_database(database_url)
    yield database_url
    drop_database(database_url)
