"""Two API processes and two workers from the production entry point, on loopback."""

import json
import secrets
from collections.abc import Iterator
from contextlib import ExitStack, contextmanager
from dataclasses import dataclass
from pathlib import Path

import httpx2
from websockets.sync.client import connect

from dev.model_server import run_model_server
from dev.ports import find_free_port
from dev.processes import KUMQUAT_COMMAND, ServerProcess, is_api_healthy, wait_until
from dev.smtp_server import SmtpServer, run_smtp_server

PROCESS_COUNT = 2
EVENT_TIMEOUT_SECONDS = 60


@dataclass(frozen=True)
class Deployment:
    api_urls: list[str]
    api_processes: list[ServerProcess]
    worker_processes: list[ServerProcess]
    smtp_server: SmtpServer

    def sign_in(self, email: str) -> str:
        """Request a code from one API process, verify it at the other, and return the token."""
        first_url, second_url = self.api_urls
        httpx2.post(f"{first_url}/auth/request", json={"email": email}).raise_for_status()
        credentials = {"email": email, "code": self.smtp_server.get_code(email)}
        response = httpx2.post(f"{second_url}/auth/verify", json=credentials).raise_for_status()
        return str(response.json()["token"])


@contextmanager
def run_deployment(
    database_url: str,
    log_directory: Path,
    *,
    broker_url: str = "",
    generator_delay_seconds: float = 0,
) -> Iterator[Deployment]:
    with ExitStack() as stack:
        smtp_server = stack.enter_context(run_smtp_server())
        model_server = stack.enter_context(run_model_server(generator_delay_seconds))
        shared_variables = {
            "KUMQUAT_DATABASE_URL": database_url,
            "KUMQUAT_BROKER_URL": broker_url,
            "KUMQUAT_TOKEN_SECRET": secrets.token_hex(),
            "KUMQUAT_SMTP_HOST": "127.0.0.1",
            "KUMQUAT_SMTP_PORT": str(smtp_server.port),
            "KUMQUAT_SMTP_SECURITY": "none",
            "KUMQUAT_SMTP_SENDER": "no-reply@example.com",
            "KUMQUAT_GENERATOR_URL": model_server.url,
        }

        def start_process(command: str, index: int, **variables: str) -> ServerProcess:
            log_path = log_directory / f"{command}-{index}.log"
            return stack.enter_context(
                ServerProcess([*KUMQUAT_COMMAND, command], shared_variables | variables, log_path)
            )

        ports = [find_free_port() for _ in range(PROCESS_COUNT)]
        deployment = Deployment(
            api_urls=[f"http://127.0.0.1:{port}" for port in ports],
            api_processes=[
                start_process("serve", index, KUMQUAT_PORT=str(port))
                for index, port in enumerate(ports)
            ],
            worker_processes=[start_process("worker", index) for index in range(PROCESS_COUNT)],
            smtp_server=smtp_server,
        )
        wait_until(lambda: all(map(is_api_healthy, deployment.api_urls)))
        yield deployment


def wait_for_entry_event(api_url: str, token: str, entry_id: str) -> str:
    """Watch an entry over the WebSocket of one API process, and return its final status."""
    with connect(f"{api_url.replace('http', 'ws')}/events") as websocket:
        websocket.send(json.dumps({"type": "authenticate", "token": token}))
        websocket.recv(EVENT_TIMEOUT_SECONDS)
        websocket.send(json.dumps({"type": "watchEntry", "entryId": entry_id}))
        return str(json.loads(websocket.recv(EVENT_TIMEOUT_SECONDS))["status"])
