from pathlib import Path
from typing import Annotated
from uuid import UUID

import anyio
import typer
from sqlalchemy import select

from kumquat.broker import create_celery_app
from kumquat.clock import SystemClock
from kumquat.console import create_progress, exit_with_error, load_settings, open_database
from kumquat.dictionary.export import load_entry_contents
from kumquat.dictionary.models import Entry, EntrySource
from kumquat.generation import regeneration
from kumquat.generation.chat_completions import create_generator
from kumquat.generation.generators import GeneratorError
from kumquat.generation.queue import CeleryJobQueue
from kumquat.generation.word_lists import generate_words
from kumquat.imports.decoding import decode_file
from kumquat.imports.word_list import read_words
from kumquat.languages.language import Language
from kumquat.library.files import dump_entries
from kumquat.settings import DatabaseSettings, GeneratorSettings

commands = typer.Typer()


@commands.command()
def generate_entries(
    file: Annotated[
        Path, typer.Argument(exists=True, dir_okay=False, help="A word list: text, CSV or TSV.")
    ],
    lang: Annotated[Language, typer.Option(help="The language of the words.")],
    concurrency: Annotated[int, typer.Option(min=1, help="The number of jobs queued at once.")] = 2,
) -> None:
    """Generate the missing entries of a word list. Needs a worker; run it again to resume."""
    with open_database() as database:
        with database.open_read_session() as session:
            texts = [
                word.text for word in read_words(session, decode_file(file.read_bytes()), lang)
            ]
        job_queue = CeleryJobQueue(create_celery_app(load_settings(DatabaseSettings)))
        results = generate_words(
            database, job_queue, SystemClock(), texts=texts, lang=lang, concurrency=concurrency
        )
        with create_progress() as progress:
            failures = [
                f"{result.text}: {result.failure}"
                for result in progress.track(results, len(texts), description="Generating entries")
                if result.failure
            ]
    typer.echo(f"Words with an entry: {len(texts) - len(failures)} of {len(texts)}")
    if failures:
        exit_with_error("\n".join(failures))


@commands.command()
def regenerate_entry(entry_id: UUID) -> None:
    """Write an entry again and close its reports. Learners keep their cards."""
    generator = create_generator(load_settings(GeneratorSettings))
    if generator is None:
        exit_with_error("KUMQUAT_GENERATOR_URL is not set.")
    with open_database() as database:
        try:
            anyio.run(regeneration.regenerate_entry, database, generator, SystemClock(), entry_id)
        except GeneratorError as error:
            exit_with_error(f"The entry is unchanged, because generation failed: {error}")
    typer.echo(f"Entry {entry_id} was regenerated.")


@commands.command()
def export_library(
    output_directory: Annotated[
        Path, typer.Argument(file_okay=False, help="A new or empty directory.")
    ],
) -> None:
    """Write the generated entries as library files."""
    if any(output_directory.glob("*")):
        exit_with_error(f"{output_directory} is not empty.")
    with open_database() as database, database.open_read_session() as session:
        for lang in Language:
            entry_ids = session.scalars(
                select(Entry.id).filter_by(lang=lang, source=EntrySource.AI)
            )
            contents = load_entry_contents(session, entry_ids.all())
            if contents:
                path = output_directory / lang / "generated.yaml"
                path.parent.mkdir(parents=True)
                path.write_text(dump_entries(contents), encoding="utf-8")
            typer.echo(f"{lang}: {len(contents)} exported")
