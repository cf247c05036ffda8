import unicodedata
from uuid import uuid4

import httpx2
import pytest
from moto.server import ThreadedMotoServer

from kumquat.audio.store import S3AudioStore
from kumquat.settings import AudioSettings
from tests.helpers import get_changes, get_entry, get_error


@pytest.fixture(scope="module")
def endpoint_url():
    server = ThreadedMotoServer("127.0.0.1", port=0, verbose=False)
    server.start()
    host, port = server.get_host_and_port()
    yield f"http://{host}:{port}"
    server.stop()


@pytest.fixture
def audio_options(endpoint_url):
    bucket = uuid4().hex
    httpx2.put(f"{endpoint_url}/{bucket}").raise_for_status()
    return {
        "bucket": bucket,
        "endpoint_url": endpoint_url,
        "access_key_id": "test",
        "secret_access_key": "test",
    }


@pytest.fixture
def audio_store(audio_options):
    return S3AudioStore(AudioSettings(**audio_options))


@pytest.fixture
def import_audio(run_command, audio_options, tmp_path):
    def write_and_import(data_by_path):
        for relative_path, data in data_by_path.items():
            (tmp_path / relative_path).parent.mkdir(exist_ok=True)
            (tmp_path / relative_path).write_bytes(data)
        variables = {
            f"KUMQUAT_AUDIO_{name.upper()}": value for name, value in audio_options.items()
        }
        return run_command("import-audio", tmp_path, **variables)

    return write_and_import


def download_audio(client, audio_url):
    return httpx2.get(client.get(audio_url, follow_redirects=False).headers["Location"])


def test_audio_url_gives_the_recording_without_a_token(
    client, anonymous_client, entry_id, import_audio
):
    import_audio({"en/bank.mp3": b"sound"})

    response = download_audio(anonymous_client, get_entry(client, entry_id)["audioUrl"])

    assert (response.content, response.headers["Content-Type"]) == (b"sound", "audio/mpeg")


def test_cached_audio_url_gives_the_replaced_recording(client, entry_id, import_audio):
    import_audio({"en/bank.mp3": b"old"})
    audio_url = get_entry(client, entry_id)["audioUrl"]

    import_audio({"en/bank.mp3": b"new"})

    assert download_audio(client, audio_url).content == b"new"


def test_new_recording_reaches_devices_that_saved_the_word(client, card, entry_id, import_audio):
    cursor = get_changes(client)["cursor"]

    import_audio({"en/bank.mp3": b"sound"})

    assert get_changes(client, cursor)["entries"][0]["audioUrl"] == f"/entries/{entry_id}/audio"


def test_entry_without_a_recording_is_not_found(anonymous_client, entry_id):
    assert get_error(anonymous_client.get(f"/entries/{entry_id}/audio")) == (404, "not_found")


def test_repeated_import_uploads_nothing(import_audio):
    import_audio({"zh/银行.m4a": b"sound"})

    assert import_audio({}).stdout == "Uploaded: 0, unchanged: 1\n"


@pytest.mark.parametrize(
    "path", ["EN/Bank.MP3", unicodedata.normalize("NFD", "vi/đường.wav"), "vi/hoà bình.mp3"]
)
def test_file_name_matches_in_any_case_or_unicode_form(import_audio, path):
    result = import_audio({path: b"sound", ".DS_Store": b"ignored"})

    assert (result.exit_code, result.stdout) == (0, "Uploaded: 1, unchanged: 0\n")


@pytest.mark.parametrize(
    ("path", "data", "expected_cause"),
    [
        ("en/went.mp3", b"sound", "no en entry has this headword"),
        ("en/run.ogg", b"sound", "the extension must be"),
        ("en/run.mp3", b"", "the size must be"),
        ("run.mp3", b"sound", "the file must be in a directory named"),
        ("en/bank.wav", b"sound", "another file names the same entry"),
    ],
)
def test_unusable_file_is_named_and_blocks_no_other(import_audio, path, data, expected_cause):
    result = import_audio({"en/bank.mp3": b"sound", path: data})

    assert (result.exit_code, result.stdout) == (1, "Uploaded: 1, unchanged: 0\n")
    assert f"{path}: {expected_cause}" in result.stderr


def test_failed_upload_gives_the_entry_no_audio_url(client, entry_id, import_audio, audio_options):
    audio_options["bucket"] = "missing"

    result = import_audio({"en/bank.mp3": b"sound"})

    assert "NoSuchBucket" in result.stderr
    assert get_entry(client, entry_id)["audioUrl"] is None
