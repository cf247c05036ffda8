"""The operator's command line and the production entry point: it builds the real services.

The routes and Alembic are slow to load, so only the command that needs them imports them.
"""

from typing import Annotated

import typer

from kumquat.audio.commands import commands as audio_commands
from kumquat.audio.store import S3AudioStore
from kumquat.auth.sender import SmtpSignInCodeSender
from kumquat.broker import create_celery_app
from kumquat.clock import SystemClock
from kumquat.console import check_database, load_optional_settings, load_settings, open_database
from kumquat.generation.chat_completions import create_generator
from kumquat.generation.commands import commands as generation_commands
from kumquat.generation.queue import CeleryJobQueue
from kumquat.library.commands import commands as library_commands
from kumquat.logs import configure_logging
from kumquat.reports.commands import commands as report_commands
from kumquat.services import Services
from kumquat.settings import (
    AudioSettings,
    DatabaseSettings,
    GeneratorSettings,
    Settings,
    SmtpSettings,
)
from kumquat.worker import DEFAULT_CONCURRENCY, create_worker, run_worker

app = typer.Typer(
    help="Run and maintain a Kumquat server. Settings are KUMQUAT_* environment variables.",
    no_args_is_help=True,
    add_completion=False,
    pretty_exceptions_enable=False,
)
app.add_typer(library_commands)
app.add_typer(generation_commands)
app.add_typer(report_commands)
app.add_typer(audio_commands)


@app.command("serve")
def serve_api() -> None:
    """Run one API process."""
    from kumquat.app import create_app, serve_app

    settings = load_settings(Settings)
    generator = create_generator(load_settings(GeneratorSettings))
    audio_settings = load_optional_settings(AudioSettings)
    services = Services(
        clock=SystemClock(),
        sign_in_code_sender=SmtpSignInCodeSender(load_settings(SmtpSettings)),
        job_queue=CeleryJobQueue(create_celery_app(settings)),
        entry_generator=generator,
        example_generator=generator,
        audio_store=S3AudioStore(audio_settings) if audio_settings else None,
    )
    check_database()
    configure_logging()
    serve_app(create_app(settings, services))


@app.command("worker")
def start_worker(
    concurrency: Annotated[
        int, typer.Option(min=1, help="The number of tasks that run at once.")
    ] = DEFAULT_CONCURRENCY,
) -> None:
    """Run a job worker, with the scheduler of the periodic tasks."""
    with open_database() as database:
        worker = create_worker(
            load_settings(DatabaseSettings),
            database,
            clock=SystemClock(),
            entry_generator=create_generator(load_settings(GeneratorSettings)),
        )
        configure_logging()
        run_worker(worker, database, concurrency=concurrency)


@app.command("migrate")
def migrate_database() -> None:
    """Bring the database schema up to date."""
    from kumquat.migrations.runner import upgrade_database

    with open_database(require_migrated=False) as database:
        upgrade_database(database)
    typer.echo("The database schema is up to date.")
