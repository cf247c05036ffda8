"""Two API processes and two workers from the production entry point."""

import sys
from uuid import uuid4

import httpx2
import psutil
import pytest

from dev.deployment import wait_for_entry_event
from dev.processes import wait_until
from kumquat.auth.sign_in import CLIENT_LIMIT
from kumquat.clock import SystemClock
from kumquat.rate_limits.service import reserve_hourly_request
from tests.helpers import create_entry, get_error

pytestmark = pytest.mark.xdist_group("deployment")

MEGABYTE = 1024 * 1024


@pytest.fixture
def clients(deployment, token):
    """One learner's client for each API process."""
    headers = {"Authorization": f"Bearer {token}"}
    first, second = (
        httpx2.Client(base_url=url, headers=headers, timeout=60) for url in deployment.api_urls
    )
    with first, second:
        yield first, second


def test_sign_out_at_one_process_holds_at_the_other(clients):
    clients[1].get("/profile").raise_for_status()

    clients[0].post("/auth/sign-out")

    assert clients[1].get("/profile").status_code == 401


def test_processes_share_a_limit(clients):
    body = {"email": "limited@example.com"}

    statuses = [client.post("/auth/request", json=body).status_code for client in clients * 3]

    assert statuses == [204] * 5 + [429]


def test_job_from_one_process_is_announced_by_the_other(deployment, clients, token):
    entry_id = create_entry(clients[0], "kumquat").json()["id"]

    assert wait_for_entry_event(deployment.api_urls[1], token, entry_id) == "ready"


def test_log_line_has_the_request_id_and_route(deployment, clients):
    request_id = clients[0].get(f"/entries/{uuid4()}").headers["X-Request-ID"]

    log_path = deployment.api_processes[0].log_path
    wait_until(lambda: request_id in log_path.read_text())
    assert f"[{request_id}] GET /entries/{{id}} 404" in log_path.read_text()


def test_logs_hold_no_code_token_email_or_query(deployment, clients, email, token):
    request_id = clients[0].get("/entries", params={"q": "private"}).headers["X-Request-ID"]

    wait_until(lambda: request_id in deployment.api_processes[0].log_path.read_text())
    logs = "".join(process.log_path.read_text() for process in deployment.api_processes)
    private_values = [email, deployment.smtp_server.get_code(email), token, "private"]
    assert [value for value in private_values if value in logs] == []


@pytest.mark.skipif(sys.platform != "linux", reason="needs a second loopback address")
@pytest.mark.parametrize(
    ("proxy_address", "forwarded_address", "expected_status"),
    [("127.0.0.1", "192.0.2.1", 429), ("127.0.0.2", "192.0.2.2", 204)],
)
def test_forwarded_address_counts_from_a_trusted_proxy_only(
    deployment, deployment_database, email, proxy_address, forwarded_address, expected_status
):
    with deployment_database.open_transaction() as session:
        for _ in range(CLIENT_LIMIT.max_request_count):
            reserve_hourly_request(
                session, CLIENT_LIMIT, subject=forwarded_address, now=SystemClock().get_time()
            )

    with httpx2.Client(transport=httpx2.HTTPTransport(local_address=proxy_address)) as proxy:
        response = proxy.post(
            f"{deployment.api_urls[0]}/auth/request",
            json={"email": email},
            headers={"X-Forwarded-For": forwarded_address},
        )

    assert response.status_code == expected_status


@pytest.fixture
def memory_capped_client(deployment, clients):
    """The client of an API process that can allocate 128 MB more than it has now."""
    process = psutil.Process(deployment.api_processes[0].process.pid)
    soft_limit, hard_limit = process.rlimit(psutil.RLIMIT_DATA)
    process.rlimit(psutil.RLIMIT_DATA, (process.memory_info().data + 128 * MEGABYTE, hard_limit))
    yield clients[0]
    process.rlimit(psutil.RLIMIT_DATA, (soft_limit, hard_limit))


@pytest.mark.skipif(sys.platform != "linux", reason="needs prlimit")
@pytest.mark.parametrize(
    ("route", "options", "expected_error"),
    [
        ("GET /entries", {"params": {"q": "a" * 10_000}}, (422, "invalid_request")),
        (
            "POST /entries",
            {"json": {"headword": "a " * 500_000, "lang": "en"}},
            (422, "invalid_request"),
        ),
        ("POST /reviews/batch", {"json": [{}] * 300_000}, (422, "invalid_request")),
        (
            "POST /saved-words/batch",
            {"json": {"entryIds": [0] * 500_000}},
            (422, "invalid_request"),
        ),
        ("POST /auth/request", {"content": [b" " * MEGABYTE] * 512}, (413, "body_too_large")),
        (
            "POST /imports/preview",
            {"files": {"file": b"a" * 6 * MEGABYTE}},
            (413, "body_too_large"),
        ),
        (
            "POST /imports/preview",
            {"files": {"file": b"a\n" * 2 * MEGABYTE}},
            (422, "import_too_many_rows"),
        ),
    ],
)
def test_input_far_past_a_limit_is_refused_under_a_memory_cap(
    memory_capped_client, route, options, expected_error
):
    assert get_error(memory_capped_client.request(*route.split(), **options)) == expected_error
