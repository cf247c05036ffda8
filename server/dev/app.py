"""The API with its dev services."""

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from pydantic import SecretStr

from dev.databases import DEFAULT_DATABASE_URL
from dev.sample_generator import SampleGenerator
from dev.sign_in_codes import InMemorySignInCodeSender, build_sign_in_code_router
from kumquat.app import create_app
from kumquat.audio.store import S3AudioStore
from kumquat.broker import create_celery_app
from kumquat.clock import SystemClock
from kumquat.console import load_optional_settings, load_settings
from kumquat.generation.chat_completions import ChatCompletionsGenerator, create_generator
from kumquat.generation.queue import CeleryJobQueue
from kumquat.services import Services
from kumquat.settings import AudioSettings, DatabaseUrl, GeneratorSettings, Settings

LOCAL_ORIGIN_PATTERN = r"http://(localhost|127\.0\.0\.1)(:\d+)?"


class DevSettings(Settings):
    database_url: DatabaseUrl = DEFAULT_DATABASE_URL
    token_secret: SecretStr = SecretStr("kumquat-development-only-token-secret")
    # Every interface, so that a phone on the same network can connect.
    host: str = "0.0.0.0"


def create_dev_generator() -> ChatCompletionsGenerator | SampleGenerator:
    return create_generator(load_settings(GeneratorSettings)) or SampleGenerator()


def create_dev_app(settings: DevSettings) -> FastAPI:
    sender = InMemorySignInCodeSender()
    generator = create_dev_generator()
    audio_settings = load_optional_settings(AudioSettings)
    services = Services(
        clock=SystemClock(),
        sign_in_code_sender=sender,
        job_queue=CeleryJobQueue(create_celery_app(settings)),
        entry_generator=generator,
        example_generator=generator,
        audio_store=S3AudioStore(audio_settings) if audio_settings else None,
    )
    app = create_app(settings, services)
    app.include_router(build_sign_in_code_router(sender))
    # Only the browser preview needs CORS.
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=LOCAL_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
    )
    return app
