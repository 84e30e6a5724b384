from typing import Annotated

from fastapi import Depends, Request

from dewline.auth.dependencies import CurrentManager
from dewline.auth.routing import create_router
from dewline.database import DatabaseSession
from dewline.drafting import service
from dewline.drafting.language_model import LanguageModel
from dewline.drafting.loading import load_context
from dewline.drafting.schemas import DraftCapabilitiesRead, DraftRead, DraftRequest
from dewline.settings import AppSettings

router = create_router("drafting")


async def get_language_model(request: Request) -> LanguageModel | None:
    language_model: LanguageModel | None = request.app.state.language_model
    return language_model


OptionalLanguageModel = Annotated[LanguageModel | None, Depends(get_language_model)]


@router.get("/ai/capabilities")
async def get_draft_capabilities(
    _manager: CurrentManager, language_model: OptionalLanguageModel
) -> DraftCapabilitiesRead:
    return DraftCapabilitiesRead(accepts_instructions=language_model is not None)


@router.post("/ai/draft")
async def create_draft(
    session: DatabaseSession,
    manager: CurrentManager,
    settings: AppSettings,
    language_model: OptionalLanguageModel,
    body: DraftRequest,
) -> DraftRead:
    context = await load_context(session, manager=manager, plan_id=body.plan_id, settings=settings)
    # A draft stores nothing, so the connection returns to the pool before the slow part.
    await session.close()
    return await service.create_draft(
        context, instructions=body.instructions, language_model=language_model
    )
