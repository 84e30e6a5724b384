from dewline.auth.dependencies import CurrentManager
from dewline.auth.routing import create_router
from dewline.dashboard import service
from dewline.dashboard.schemas import DashboardRead
from dewline.database import DatabaseSession
from dewline.settings import AppSettings

router = create_router("dashboard")


@router.get("/dashboard")
async def get_dashboard(
    session: DatabaseSession, manager: CurrentManager, settings: AppSettings
) -> DashboardRead:
    return await service.read_dashboard(session, course=manager.course, settings=settings)
