import subprocess
import sys

import pytest
from fastapi.testclient import TestClient

from dev.openapi import OPENAPI_PATH, render_openapi
from dev.ports import find_free_port
from kumquat.app import MAX_BODY_SIZE, create_app
from tests.helpers import get_error


def test_health_takes_one_statement(anonymous_client, sql_statements):
    assert anonymous_client.get("/health").json() == {"status": "ok"}
    assert sql_statements == ["SELECT 1"]


def test_health_reports_an_unavailable_database(settings, services):
    settings.database_url = f"postgresql://127.0.0.1:{find_free_port()}/kumquat"

    with TestClient(create_app(settings, services)) as client:
        assert get_error(client.get("/health")) == (503, "service_unavailable")


@pytest.mark.parametrize("path", ["/unknown", "/docs", "/dev/sign-in-codes?email=a@example.com"])
def test_path_without_a_route_is_not_found(anonymous_client, path):
    assert get_error(anonymous_client.get(path)) == (404, "not_found")


def test_validation_error_names_the_field(client):
    response = client.post("/lookups", json={"query": "bank"})

    assert response.json() == {"code": "invalid_request", "message": "body.entryId: Field required"}


def test_unexpected_exception_reveals_no_details(client, clock):
    clock.time = "not a datetime"
    tolerant_client = TestClient(client.app, raise_server_exceptions=False)

    response = tolerant_client.post("/auth/request", json={"email": "learner@example.com"})

    assert response.json() == {"code": "internal_error", "message": "Internal server error."}


@pytest.mark.parametrize("is_chunked", [False, True])
def test_body_over_the_limit_is_refused(client, is_chunked):
    body = b" " * MAX_BODY_SIZE + b"[]"

    response = client.post("/reviews/batch", content=iter([body]) if is_chunked else body)

    assert get_error(response) == (413, "body_too_large")


def test_api_process_loads_no_large_library_that_it_does_not_need():
    program = "import sys, kumquat.app, kumquat.cli; print(*sys.modules)"

    module_names = subprocess.check_output([sys.executable, "-c", program], text=True).split()

    assert {"alembic", "lemminflect", "pypinyin"}.isdisjoint(module_names)


def test_openapi_file_is_up_to_date():
    is_up_to_date = OPENAPI_PATH.read_text(encoding="utf-8") == render_openapi()

    assert is_up_to_date, "Run `npm run generate:api`."
