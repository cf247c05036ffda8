"""Configuration, read from environment variables with the prefix KUMQUAT_."""

from contextlib import suppress
from typing import Annotated, Literal

from psycopg import ProgrammingError
from psycopg.conninfo import conninfo_to_dict
from pydantic import AfterValidator, Field, HttpUrl, NameEmail, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import make_url
from sqlalchemy.exc import ArgumentError


def validate_database_url(url: str) -> str:
    # A parser's own message is not passed on, because it can quote the password.
    with suppress(ArgumentError, ProgrammingError):
        if url.startswith(("postgresql://", "postgres://")) and make_url(url).database:
            conninfo_to_dict(url)
            return url
    raise ValueError("expected postgresql://USER:PASSWORD@HOST:PORT/NAME with only libpq options")


DatabaseUrl = Annotated[str, AfterValidator(validate_database_url), Field(repr=False)]
BrokerUrl = Annotated[str, Field(pattern=r"^(rediss?|amqps?|sqla\+[\w+]+)://")]
Port = Annotated[int, Field(ge=1, le=65535)]


class EnvironmentSettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="KUMQUAT_", env_ignore_empty=True)


class DatabaseSettings(EnvironmentSettings):
    """The settings that every command needs."""

    database_url: DatabaseUrl
    database_pool_size: int = Field(default=10, ge=1)
    broker_url: BrokerUrl | None = Field(default=None, repr=False)


class Settings(DatabaseSettings):
    """The settings of an API process."""

    token_secret: SecretStr = Field(min_length=32)
    host: str = "127.0.0.1"
    port: Port = 8000
    trusted_proxies: str = "127.0.0.1,::1"


class SmtpSettings(EnvironmentSettings):
    model_config = SettingsConfigDict(env_prefix="KUMQUAT_SMTP_")

    host: str
    port: Port = 587
    security: Literal["starttls", "tls", "none"] = "starttls"
    username: str | None = None
    password: SecretStr | None = None
    sender: NameEmail


class GeneratorSettings(EnvironmentSettings):
    model_config = SettingsConfigDict(env_prefix="KUMQUAT_GENERATOR_")

    url: HttpUrl | None = None
    model: str = "default"
    api_key: SecretStr | None = None
    timeout_seconds: float = Field(default=120, gt=0)


class AudioSettings(EnvironmentSettings):
    model_config = SettingsConfigDict(env_prefix="KUMQUAT_AUDIO_")

    bucket: str
    endpoint_url: HttpUrl
    region: str = "us-east-1"
    access_key_id: str
    secret_access_key: SecretStr
