import subprocess
import sys

import pytest

from dev.openapi import OPENAPI_PATH

pytestmark = pytest.mark.xdist_group("deployment")


def test_generated_requests_cause_no_server_error(deployment, token, entry_id, tmp_path):
    # A real id lets generated bodies get past the 404 of an unknown entry.
    configuration = f'[parameters]\n"path.id" = "{entry_id}"\n"path.entryId" = "{entry_id}"\n'
    (tmp_path / "schemathesis.toml").write_text(configuration)

    result = subprocess.run(
        [
            sys.executable,
            "-m",
            "schemathesis.cli",
            "run",
            OPENAPI_PATH,
            f"--url={deployment.api_urls[0]}",
            f"--header=Authorization: Bearer {token}",
            "--checks=not_a_server_error,response_schema_conformance",
            "--phases=coverage,fuzzing",
            "--max-examples=10",
            "--seed=1",
            # These two take no input, and would revoke the token.
            "--exclude-operation-id=sign_out",
            "--exclude-operation-id=delete_account",
        ],
        cwd=tmp_path,
        capture_output=True,
        text=True,
    )

    assert result.returncode == 0, result.stdout + result.stderr
