"""Settings, read from environment variables. .env.example describes each one."""

import sys
from pathlib import Path
from typing import Annotated, Literal, Self

from fastapi import Depends, Request
from pydantic import SecretStr, ValidationError, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict


class DatabaseSettings(BaseSettings):
    """The subset that migrations and the command line need."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str


class Settings(DatabaseSettings):
    """The subset that create_app needs."""

    media_directory: Path
    public_url: str
    dollar_spot_coefficients: Literal["published", "transposed"] = "published"


class ProductionSettings(Settings):
    """Adds the settings of the real adapters."""

    smtp_host: str
    smtp_port: int = 587
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    mail_from: str
    weather_api_url: str = "https://api.open-meteo.com/v1/forecast"
    weather_api_key: SecretStr | None = None
    llm_api_url: str | None = None
    llm_api_key: SecretStr | None = None
    llm_model: str | None = None

    @model_validator(mode="after")
    def require_llm_model(self) -> Self:
        if self.llm_api_url and not self.llm_model:
            raise ValueError("LLM_MODEL is required when LLM_API_URL is set")
        return self


def read_production_settings() -> ProductionSettings:
    """Return the settings, or exit with one line per missing or invalid variable."""
    try:
        return ProductionSettings()
    except ValidationError as error:
        lines = [
            ": ".join([*(str(name).upper() for name in detail["loc"]), detail["msg"]])
            for detail in error.errors()
        ]
        sys.exit("\n".join(lines))


async def get_settings(request: Request) -> Settings:
    settings: Settings = request.app.state.settings
    return settings


AppSettings = Annotated[Settings, Depends(get_settings)]
