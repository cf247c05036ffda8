"""Tests go through HTTP to a real PostgreSQL, with a controlled clock and fake services."""

import os
from contextlib import ExitStack, closing, contextmanager
from itertools import count
from pathlib import Path

import pytest
from fastapi.testclient import TestClient
from hypothesis import settings as hypothesis_settings
from pytest_httpserver import HTTPServer
from sqlalchemy import Engine, event, select
from typer.testing import CliRunner

from dev.databases import create_temporary_database, get_database_name
from dev.processes import KUMQUAT_COMMAND, ServerProcess
from dev.sign_in_codes import InMemorySignInCodeSender
from kumquat import cli
from kumquat.app import create_app
from kumquat.auth.service import start_session
from kumquat.database import Database
from kumquat.dictionary.models import Entry
from kumquat.languages.language import Language
from kumquat.library.importer import import_library
from kumquat.migrations.runner import upgrade_database
from kumquat.services import Services
from kumquat.settings import Settings
from kumquat.worker import create_worker
from tests.databases import copy_database, restore_snapshot, save_snapshot
from tests.fakes import START_TIME, ControlledClock, FakeGenerator, RecordingJobQueue
from tests.helpers import save_word

FIXTURE_LIBRARY_DIRECTORY = Path(__file__).parent / "fixtures" / "library"

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(scope="session")
def empty_template_name():
    with create_temporary_database() as url:
        with closing(Database(url)) as database:
            upgrade_database(database)
        yield get_database_name(url)


@pytest.fixture(scope="session")
def library_template_name(empty_template_name):
    with create_temporary_database(empty_template_name) as url:
        with closing(Database(url)) as database, database.open_transaction() as session:
            import_library(session, directory=FIXTURE_LIBRARY_DIRECTORY, now=START_TIME)
        yield get_database_name(url)


@pytest.fixture
def empty_database(empty_template_name):
    """A migrated database with no rows."""
    with copy_database(empty_template_name) as database:
        yield database


@pytest.fixture
def disposable_database(library_template_name):
    """Like `database`, for a test that changes the schema or the database itself."""
    with copy_database(library_template_name) as database:
        yield database


@pytest.fixture(scope="session")
def shared_database(library_template_name):
    with copy_database(library_template_name) as database:
        save_snapshot(database)
        yield database


@pytest.fixture
def database(shared_database):
    """A database that holds the fixture library and nothing else."""
    restore_snapshot(shared_database)
    return shared_database


@pytest.fixture
def clock():
    return ControlledClock()


@pytest.fixture
def sign_in_code_sender():
    return InMemorySignInCodeSender()


@pytest.fixture
def job_queue():
    return RecordingJobQueue()


@pytest.fixture
def generator():
    return FakeGenerator()


@pytest.fixture
def audio_store():
    return None


@pytest.fixture
def services(clock, sign_in_code_sender, job_queue, generator, audio_store):
    return Services(
        clock=clock,
        sign_in_code_sender=sign_in_code_sender,
        job_queue=job_queue,
        entry_generator=generator,
        example_generator=generator,
        audio_store=audio_store,
    )


@pytest.fixture
def settings(database):
    return Settings(database_url=database.url, token_secret="test-secret-" * 3, broker_url=None)


@pytest.fixture(scope="session")
def shared_app():
    """Building the routes takes longer than most tests, so only the app's state is per test."""
    return create_app(settings=None, services=None)


@pytest.fixture
def anonymous_client(shared_app, settings, services):
    shared_app.state.settings = settings
    shared_app.state.services = services
    with TestClient(shared_app) as client:
        yield client


@pytest.fixture
def sign_in(anonymous_client, database, settings, clock):
    """Return a function that gives the client of a signed-in, onboarded learner's new device."""

    def create_client(email, native_lang="vi", target_lang="zh", timezone="Asia/Ho_Chi_Minh"):
        with database.open_transaction() as session:
            token = start_session(
                session,
                email=email,
                ui_lang=Language.EN,
                token_secret=settings.token_secret,
                now=clock.get_time(),
            ).token
        client = TestClient(anonymous_client.app, headers={"Authorization": f"Bearer {token}"})
        profile = {"nativeLang": native_lang, "targetLang": target_lang, "timezone": timezone}
        client.patch("/profile", json=profile).raise_for_status()
        return client

    return create_client


@pytest.fixture
def client(sign_in):
    return sign_in("learner@example.com")


@pytest.fixture
def open_websocket(anonymous_client):
    """Return a context manager that gives an /events connection authenticated as `client`."""

    @contextmanager
    def connect_client(client):
        token = client.headers["Authorization"].removeprefix("Bearer ")
        with anonymous_client.websocket_connect("/events") as websocket:
            websocket.send_json({"type": "authenticate", "token": token})
            assert websocket.receive_json() == {"type": "authenticated"}
            yield websocket

    return connect_client


@pytest.fixture
def run_task(settings, database, services):
    """Return a function that runs one of the worker's tasks in this process."""
    worker = create_worker(
        settings, database, clock=services.clock, entry_generator=services.entry_generator
    )
    return lambda name, *arguments: worker.tasks[name](*arguments)


@pytest.fixture
def run_command(database):
    """Return a function that runs `kumquat ARGUMENTS` on `database`, with further variables."""

    def invoke_cli(*arguments, **variables):
        inherited_variables = {name: None for name in os.environ if name.startswith("KUMQUAT_")}
        environment = {**inherited_variables, "KUMQUAT_DATABASE_URL": database.url, **variables}
        return CliRunner().invoke(
            cli.app, list(map(str, arguments)), env=environment, catch_exceptions=False
        )

    return invoke_cli


@pytest.fixture
def start_process(database, tmp_path):
    """Return a function that starts `kumquat COMMAND` on `database`, until the test ends."""
    log_paths = (tmp_path / f"process-{index}.log" for index in count())
    with ExitStack() as stack:

        def start_command(command, **variables):
            variables["KUMQUAT_DATABASE_URL"] = database.url
            return stack.enter_context(
                ServerProcess([*KUMQUAT_COMMAND, command], variables, next(log_paths))
            )

        yield start_command


@pytest.fixture
def model_server():
    """A local HTTP server in the place of a chat-completions server."""
    with HTTPServer("127.0.0.1", threaded=True) as server:
        yield server


@pytest.fixture
def get_entry_id(database):
    def get_id(headword):
        with database.open_read_session() as session:
            return str(session.scalars(select(Entry.id).where(Entry.headword == headword)).one())

    return get_id


@pytest.fixture
def entry_id(get_entry_id):
    """The id of an English entry with several senses."""
    return get_entry_id("bank")


@pytest.fixture
def card(client, entry_id):
    """The new card of a word that `client` has saved."""
    return save_word(client, entry_id)["card"]


@pytest.fixture
def sql_statements():
    """The SQL statements that any engine has executed."""
    statements = []

    def record_statement(statement, **_details):
        statements.append(statement)

    event.listen(Engine, "before_cursor_execute", record_statement, named=True)
    yield statements
    event.remove(Engine, "before_cursor_execute", record_statement)
