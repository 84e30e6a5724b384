from typing import Literal

from fastapi import APIRouter
from sqlalchemy import text

from dewline.database import DatabaseSession
from dewline.schemas import ApiModel

router = APIRouter(tags=["health"])


class HealthRead(ApiModel):
    status: Literal["ok"]


@router.get("/health")
async def get_health(session: DatabaseSession) -> HealthRead:
    await session.execute(text("SELECT 1"))
    return HealthRead(status="ok")
