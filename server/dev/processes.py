"""Runs real server processes for the tests, the benchmarks and the load test."""

import os
import subprocess
import sys
import time
from collections.abc import Callable, Mapping, Sequence
from pathlib import Path
from typing import Self, TypeVar

import httpx2

Value = TypeVar("Value")

KUMQUAT_COMMAND = (sys.executable, "-m", "kumquat")


def build_environment(variables: Mapping[str, str]) -> dict[str, str]:
    """Return this process's environment without its KUMQUAT_* settings, plus `variables`."""
    inherited = {
        name: value for name, value in os.environ.items() if not name.startswith("KUMQUAT_")
    }
    return {**inherited, **variables}


class ServerProcess:
    """A child process that can be killed and started again."""

    def __init__(
        self,
        command: Sequence[str],
        variables: Mapping[str, str],
        log_path: Path,
        user: str | None = None,
    ) -> None:
        self._command = command
        self._environment = build_environment(variables)
        self._user = user
        self.log_path = log_path

    def __enter__(self) -> Self:
        self.start()
        return self

    def __exit__(self, *_exception_details: object) -> None:
        self.kill()

    def start(self) -> None:
        with self.log_path.open("ab") as log_file:
            self.process = subprocess.Popen(
                self._command,
                env=self._environment,
                stdout=log_file,
                stderr=log_file,
                user=self._user,
                cwd=self.log_path.parent,
            )

    def kill(self) -> None:
        self.process.kill()
        self.process.wait()


def is_api_healthy(base_url: str) -> bool:
    try:
        return httpx2.get(f"{base_url}/health").is_success
    except httpx2.TransportError:
        return False


def wait_until(get_value: Callable[[], Value], timeout_seconds: float = 60) -> Value:
    """Poll another process through `get_value`, and return its first truthy result."""
    deadline = time.monotonic() + timeout_seconds
    while not (value := get_value()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"No result within timeout_seconds={timeout_seconds}.")
        time.sleep(0.05)
    return value
