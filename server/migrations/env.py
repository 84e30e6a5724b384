"""Runs the migrations on DATABASE_URL, or on the URL that a calling program passes."""

from alembic import context
from sqlalchemy import NullPool, create_engine

import dewline.api  # noqa: F401 (importing the routers registers every model)
from dewline.database import Base, parse_database_url
from dewline.settings import DatabaseSettings

database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url
engine = create_engine(parse_database_url(database_url), poolclass=NullPool, client_encoding="utf8")

with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
