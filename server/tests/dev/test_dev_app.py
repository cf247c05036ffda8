import pytest
from fastapi.testclient import TestClient

from dev.app import DevSettings, create_dev_app

EMAIL = "learner@example.com"


@pytest.fixture
def dev_app(database):
    return create_dev_app(DevSettings(database_url=database.url))


def fetch_code(client):
    client.post("/auth/request", json={"email": EMAIL}).raise_for_status()
    return client.get("/dev/sign-in-codes", params={"email": EMAIL})


def test_loopback_client_gets_a_code_that_signs_in(dev_app):
    with TestClient(dev_app, client=("127.0.0.1", 50_000)) as client:
        response = client.post("/auth/verify", json={"email": EMAIL, **fetch_code(client).json()})

    assert response.status_code == 200


def test_other_clients_get_no_code(dev_app):
    with TestClient(dev_app, client=("192.0.2.1", 50_000)) as client:
        assert fetch_code(client).status_code == 404


@pytest.mark.parametrize(
    ("origin", "expected_is_allowed"),
    [("http://localhost:8081", True), ("http://localhost.example.com", False)],
)
def test_cors_allows_local_origins_only(dev_app, origin, expected_is_allowed):
    with TestClient(dev_app) as client:
        response = client.get("/health", headers={"Origin": origin})

    assert ("Access-Control-Allow-Origin" in response.headers) == expected_is_allowed
