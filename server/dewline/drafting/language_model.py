"""The optional language model, behind any OpenAI-compatible endpoint."""

from typing import Protocol, TypeVar

import httpx2
from openai import AsyncOpenAI
from pydantic import BaseModel, SecretStr

OutputT = TypeVar("OutputT", bound=BaseModel)

# The SDK requires a key, and a self-hosted endpoint may have none.
PLACEHOLDER_API_KEY = "none"


class LanguageModelError(Exception):
    pass


class LanguageModel(Protocol):
    async def generate_output(
        self, *, system_prompt: str, user_prompt: str, output_type: type[OutputT]
    ) -> OutputT: ...


class OpenAiCompatibleModel:
    def __init__(
        self, http_client: httpx2.AsyncClient, *, url: str, api_key: SecretStr | None, model: str
    ) -> None:
        self.model = model
        self.client = AsyncOpenAI(
            base_url=url,
            api_key=api_key.get_secret_value() if api_key else PLACEHOLDER_API_KEY,
            http_client=http_client,
            max_retries=0,
        )

    async def generate_output(
        self, *, system_prompt: str, user_prompt: str, output_type: type[OutputT]
    ) -> OutputT:
        completion = await self.client.chat.completions.parse(
            model=self.model,
            messages=[
                {"role": "system", "content": system_prompt},
                {"role": "user", "content": user_prompt},
            ],
            response_format=output_type,
        )
        output = completion.choices[0].message.parsed
        if output is None:
            raise LanguageModelError(f"model {self.model} returned no structured output")
        return output
