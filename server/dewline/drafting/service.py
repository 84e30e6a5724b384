import asyncio
import logging

from dewline.drafting.context import DraftContext
from dewline.drafting.drafts import build_draft, build_revised_draft
from dewline.drafting.language_model import LanguageModel
from dewline.drafting.prompts import SYSTEM_PROMPT, build_user_prompt
from dewline.drafting.revisions import Revision, apply_revision
from dewline.drafting.schemas import DraftRead

# The app waits 30 s for a draft. The remainder is for scheduling and the network.
LANGUAGE_MODEL_TIMEOUT_SECONDS = 20

logger = logging.getLogger(__name__)


async def create_draft(
    context: DraftContext, *, instructions: str | None, language_model: LanguageModel | None
) -> DraftRead:
    """Return the built-in draft, revised by instructions if language_model answers in time."""
    draft, proposals_by_date = await asyncio.to_thread(build_draft, context)
    if not instructions or language_model is None:
        return draft
    try:
        async with asyncio.timeout(LANGUAGE_MODEL_TIMEOUT_SECONDS):
            revision = await language_model.generate_output(
                system_prompt=SYSTEM_PROMPT,
                user_prompt=build_user_prompt(context, proposals_by_date, instructions),
                output_type=Revision,
            )
        revised_proposals = apply_revision(context, proposals_by_date, revision)
    # The SDK does not validate a response's shape, so a faulty endpoint can cause any exception.
    except Exception as error:
        logger.warning("instructions were not applied: %r", error)
        return draft
    return await asyncio.to_thread(build_revised_draft, context, revised_proposals)
