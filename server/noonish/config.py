"""Settings, read from environment variables with the upper-case field names."""

from email.errors import InvalidHeaderDefect
from email.headerregistry import HeaderRegistry
from ipaddress import ip_network
from pathlib import Path
from typing import Annotated, Literal

from pydantic import AfterValidator, BeforeValidator, Field, HttpUrl, IPvAnyNetwork, SecretStr, StringConstraints
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict


def _split_commas(value: object) -> object:
    return value.replace(",", " ").split() if isinstance(value, str) else value


def _validate_web_build(directory: Path) -> Path:
    if not (directory / "index.html").is_file():
        raise ValueError(f"{directory} contains no index.html")
    return directory


def _validate_sender(sender: str) -> str:
    if any(isinstance(defect, InvalidHeaderDefect) for defect in HeaderRegistry()("From", sender).defects):
        raise ValueError("expected address or Name <address>, with double quotes around a name that has a comma")
    return sender


def _require_ascii(text: str) -> str:
    if not text.isascii():
        raise ValueError("smtplib supports only ASCII characters in credentials")
    return text


def _require_ascii_secret(secret: SecretStr) -> SecretStr:
    return SecretStr(_require_ascii(secret.get_secret_value()))


CommaSeparated = BeforeValidator(_split_commas)
Sha256Fingerprint = Annotated[str, StringConstraints(to_upper=True, pattern=r"^[0-9A-Fa-f]{2}(:[0-9A-Fa-f]{2}){31}$")]


class DatabaseSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = Field(pattern=r"^postgres(ql)?://", repr=False)


class Settings(DatabaseSettings):
    jwt_secret: SecretStr = Field(min_length=32)
    public_url: HttpUrl
    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: Annotated[str, AfterValidator(_require_ascii)] | None = None
    smtp_password: Annotated[SecretStr, AfterValidator(_require_ascii_secret)] = SecretStr("")
    mail_from: Annotated[str, AfterValidator(_validate_sender)]
    push_relay_url: HttpUrl | None = None
    ios_bundle_id: str = "app.noonish"
    apple_team_id: str | None = Field(None, pattern=r"^[A-Z0-9]{10}$")
    android_application_id: str = "app.noonish"
    android_certificate_fingerprints: Annotated[list[Sha256Fingerprint], NoDecode, CommaSeparated] = []
    web_build_directory: Annotated[Path, AfterValidator(_validate_web_build)] | None = None
    trusted_proxies: Annotated[list[IPvAnyNetwork], NoDecode, CommaSeparated] = [
        ip_network("127.0.0.1"),
        ip_network("::1"),
    ]
    log_level: Annotated[Literal["info", "warning", "error"], BeforeValidator(str.lower)] = "info"

    def build_public_url(self, path: str) -> str:
        return str(self.public_url).rstrip("/") + path
