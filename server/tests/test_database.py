from time import sleep

from sqlalchemy import func, select

from dewline.database import PING_AFTER_IDLE_SECONDS, create_database_engine


async def get_backend_pid(engine):
    async with engine.connect() as connection:
        return await connection.scalar(select(func.pg_backend_pid()))


def test_replaces_a_connection_that_was_closed_while_idle(client, settings, database):
    engine = create_database_engine(settings.database_url)
    closed_pid = client.portal.call(get_backend_pid, engine)
    database.execute(select(func.pg_terminate_backend(closed_pid)))
    sleep(PING_AFTER_IDLE_SECONDS)

    next_pid = client.portal.call(get_backend_pid, engine)
    client.portal.call(engine.dispose)

    assert next_pid != closed_pid
