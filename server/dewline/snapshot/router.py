from typing import Annotated

from fastapi import Query

from dewline.auth.dependencies import CurrentUser
from dewline.auth.routing import create_router
from dewline.database import DatabaseSession
from dewline.settings import AppSettings
from dewline.snapshot import service
from dewline.snapshot.schemas import SnapshotQuery, SnapshotRead

router = create_router("snapshot")


@router.get("/snapshot")
async def get_snapshot(
    session: DatabaseSession,
    user: CurrentUser,
    settings: AppSettings,
    query: Annotated[SnapshotQuery, Query()],
) -> SnapshotRead:
    """Return what the app shows when it opens. Without plansFrom, plans is empty."""
    return await service.read_snapshot(session, user=user, query=query, settings=settings)
