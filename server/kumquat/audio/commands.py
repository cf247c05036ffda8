from pathlib import Path
from typing import Annotated

import typer

from kumquat.audio.importer import find_recordings, import_recording
from kumquat.audio.store import AudioStoreError, S3AudioStore
from kumquat.clock import SystemClock
from kumquat.console import create_progress, exit_with_error, load_settings, open_database
from kumquat.settings import AudioSettings

commands = typer.Typer()


@commands.command()
def import_audio(
    directory: Annotated[
        Path,
        typer.Argument(
            exists=True, file_okay=False, resolve_path=True, help="Holds files such as zh/银行.mp3."
        ),
    ],
) -> None:
    """Upload the new and changed recordings of a directory to the audio store."""
    store = S3AudioStore(load_settings(AudioSettings))
    with open_database() as database:
        with database.open_read_session() as session:
            recordings = find_recordings(session, directory)
        items = recordings.paths_by_entry_id.items()
        try:
            with create_progress() as progress:
                upload_count = sum(
                    import_recording(
                        database, store, entry_id=entry_id, path=path, now=SystemClock().get_time()
                    )
                    for entry_id, path in progress.track(items, description="Uploading audio")
                )
        except AudioStoreError as error:
            exit_with_error(f"Upload failed; check the KUMQUAT_AUDIO_* settings: {error}")
    typer.echo(f"Uploaded: {upload_count}, unchanged: {len(items) - upload_count}")
    if recordings.problems:
        exit_with_error("\n".join(recordings.problems))
