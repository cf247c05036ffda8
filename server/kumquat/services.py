from dataclasses import dataclass

from kumquat.audio.store import AudioStore
from kumquat.auth.sender import SignInCodeSender
from kumquat.clock import Clock
from kumquat.generation.generators import EntryGenerator, ExampleGenerator
from kumquat.generation.queue import JobQueue


@dataclass(frozen=True, kw_only=True)
class Services:
    """The external systems that the API uses. Each entry point passes in its own."""

    clock: Clock
    sign_in_code_sender: SignInCodeSender
    job_queue: JobQueue
    entry_generator: EntryGenerator | None
    example_generator: ExampleGenerator | None
    audio_store: AudioStore | None
