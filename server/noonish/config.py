"""Settings, read from environment variables with the upper-case field names."""

from pathlib import Path
from typing import Literal

from pydantic import Field, HttpUrl, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class DatabaseSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = Field(pattern=r"^postgres(ql)?://", repr=False)


class Settings(DatabaseSettings):
    jwt_secret: SecretStr = Field(min_length=32)
    public_url: HttpUrl
    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr = SecretStr("")
    mail_from: str
    push_relay_url: HttpUrl | None = None
    ios_bundle_id: str = "app.noonish"
    web_build_directory: Path | None = None

    def build_public_url(self, path: str) -> str:
        return str(self.public_url).rstrip("/") + path
