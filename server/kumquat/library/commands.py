from pathlib import Path
from typing import Annotated

import typer

from kumquat.clock import SystemClock
from kumquat.console import exit_with_error, open_database
from kumquat.library import importer, validator
from kumquat.library.files import STARTER_LIBRARY_DIRECTORY, list_library_files, load_library

commands = typer.Typer()

LibraryDirectory = Annotated[
    Path,
    typer.Argument(
        exists=True,
        file_okay=False,
        help="A directory with YAML files under zh/, vi/ and en/.",
        show_default="the starter library",
    ),
]


@commands.command()
def validate_library(directory: LibraryDirectory = STARTER_LIBRARY_DIRECTORY) -> None:
    """Check the library files, and print the entry counts by language."""
    library = load_library(list_library_files(directory))
    for lang, counts in validator.count_entries(library).items():
        typer.echo(f"{lang}: {counts.word_count} words, {counts.phrase_count} phrases")
    if problems := validator.find_library_problems(library):
        exit_with_error("\n".join([*map(str, problems), f"Problems found: {len(problems)}"]))


@commands.command()
def import_library(directory: LibraryDirectory = STARTER_LIBRARY_DIRECTORY) -> None:
    """Store the new and edited entries of the library files."""
    try:
        with open_database() as database, database.open_transaction() as session:
            now = SystemClock().get_time()
            changed_count = importer.import_library(session, directory, now=now)
    except importer.InvalidLibraryError as error:
        exit_with_error(f"{error}\nNothing was imported.")
    typer.echo(f"Entries added or updated: {changed_count}")
