import jwt
import pytest

from kumquat.auth.models import AuthSession
from tests.helpers import get_error, load_rows

UNAUTHORIZED = (401, "unauthorized")


def test_sign_out_revokes_the_token(client):
    client.post("/auth/sign-out").raise_for_status()

    assert get_error(client.get("/profile")) == UNAUTHORIZED


def test_sign_out_keeps_other_devices_signed_in(client, sign_in):
    other_device = sign_in("learner@example.com")

    client.post("/auth/sign-out").raise_for_status()

    assert other_device.get("/profile").status_code == 200


@pytest.mark.parametrize(("age_days", "expected_status"), [(364, 200), (365, 401)])
def test_token_expires_after_a_year(client, clock, age_days, expected_status):
    clock.advance(days=age_days)

    assert client.get("/profile").status_code == expected_status


@pytest.mark.parametrize(
    ("key", "algorithm"), [(jwt.Key.load("another-secret-" * 3, "HS256"), "HS256"), (None, "none")]
)
def test_token_without_our_signature_is_refused(client, database, key, algorithm):
    [auth_session] = load_rows(database, AuthSession)
    token = jwt.encode({"jti": str(auth_session.id)}, key, algorithm)

    response = client.get("/profile", headers={"Authorization": f"Bearer {token}"})

    assert get_error(response) == UNAUTHORIZED


@pytest.mark.parametrize("header", ["", "Bearer", "Bearer a.b.c", "Basic YTpi"])
def test_malformed_authorization_header_is_refused(anonymous_client, header):
    response = anonymous_client.get("/profile", headers={"Authorization": header})

    assert get_error(response) == UNAUTHORIZED
