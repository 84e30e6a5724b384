"""Creates the databases of development, tests and benchmarks on one PostgreSQL server."""

import os
import sys
from pathlib import Path

import psycopg
from alembic import command
from alembic.config import Config
from psycopg import sql
from sqlalchemy import make_url

SERVER_DIRECTORY = Path(__file__).parent.parent
# With no host, libpq connects to the local server as the current user.
DEFAULT_DATABASE_URL = "postgresql:///dewline_dev"


def get_database_url(suffix: str = "") -> str:
    """Return the development database's URL, with suffix appended to the database name."""
    url = make_url(os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL)
    url = url.set(drivername="postgresql", database=f"{url.database}{suffix}")
    return url.render_as_string(hide_password=False)


def connect_to_server(database_url: str) -> psycopg.Connection:
    url = make_url(database_url).set(database="postgres")
    try:
        return psycopg.connect(url.render_as_string(hide_password=False), autocommit=True)
    except psycopg.OperationalError as error:
        cause = str(error).splitlines()[0]
        sys.exit(f"PostgreSQL is not reachable: start it or set DATABASE_URL ({cause})")


def drop_database(database_url: str) -> None:
    name = sql.Identifier(str(make_url(database_url).database))
    with connect_to_server(database_url) as connection:
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(name))


def create_database(database_url: str) -> None:
    """Create the database unless it exists."""
    name = str(make_url(database_url).database)
    with connect_to_server(database_url) as connection:
        if connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).rowcount:
            return
        statement = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
        connection.execute(statement.format(sql.Identifier(name)))


def migrate_database(database_url: str) -> None:
    config = Config(SERVER_DIRECTORY / "alembic.ini", attributes={"database_url": database_url})
    command.upgrade(config, "head")


def recreate_database(database_url: str) -> None:
    drop_database(database_url)
    create_database(database_url)
    migrate_database(database_url)
