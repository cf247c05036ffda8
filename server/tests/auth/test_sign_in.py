import re

import pytest

from kumquat.auth.models import SignInCode
from kumquat.auth.sign_in import CLIENT_LIMIT
from kumquat.rate_limits.service import reserve_hourly_request
from tests.helpers import call_concurrently, get_error, load_rows

EMAIL = "learner@example.com"
INVALID_CODE = (401, "invalid_sign_in_code")
LIMIT_REACHED = (429, "sign_in_limit_reached")


@pytest.fixture
def request_code(anonymous_client, sign_in_code_sender):
    def send_request(email=EMAIL, **fields):
        anonymous_client.post("/auth/request", json={"email": email, **fields}).raise_for_status()
        return sign_in_code_sender.codes_by_email[email.strip().lower()]

    return send_request


@pytest.fixture
def verify_code(anonymous_client):
    def send_request(code, email=EMAIL):
        return anonymous_client.post("/auth/verify", json={"email": email, "code": code})

    return send_request


def get_wrong_code(code):
    return "111111" if code == "000000" else "000000"


def test_first_sign_in_creates_a_profile_without_a_language_pair(
    anonymous_client, request_code, verify_code, clock
):
    token = verify_code(request_code(uiLang="vi")).json()["token"]

    profile = anonymous_client.get("/profile", headers={"Authorization": f"Bearer {token}"}).json()

    assert profile == {
        "id": profile["id"],
        "email": EMAIL,
        "nativeLang": None,
        "targetLang": None,
        "uiLang": "vi",
        "timezone": "UTC",
        "createdAt": clock.format_time(),
    }


def test_email_matches_whatever_its_case_and_outer_spaces(client, request_code, verify_code):
    code = request_code(" Learner@Example.COM ")

    response = verify_code(code, "LEARNER@example.com")

    assert response.json()["profile"] == client.get("/profile").json()


def test_code_has_six_digits(request_code):
    assert re.fullmatch(r"\d{6}", request_code())


def test_code_is_stored_hashed(request_code, database):
    request_code()

    assert load_rows(database, SignInCode)[0].code_hash.startswith("$argon2id$")


def test_wrong_code_is_refused(request_code, verify_code):
    assert get_error(verify_code(get_wrong_code(request_code()))) == INVALID_CODE


def test_code_of_another_email_is_refused(request_code, verify_code):
    assert get_error(verify_code(request_code(), "other@example.com")) == INVALID_CODE


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(599, 200), (600, 401)])
def test_code_expires_after_ten_minutes(
    request_code, verify_code, clock, age_seconds, expected_status
):
    code = request_code()
    clock.advance(seconds=age_seconds)

    assert verify_code(code).status_code == expected_status


def test_code_works_once_under_concurrent_requests(request_code, verify_code):
    code = request_code()

    responses = call_concurrently(lambda: verify_code(code), 4)

    assert sorted(response.status_code for response in responses) == [200, 401, 401, 401]


def test_new_code_replaces_the_previous_one(request_code, verify_code):
    previous_code = request_code()
    while request_code() == previous_code:
        pass

    assert get_error(verify_code(previous_code)) == INVALID_CODE


@pytest.mark.parametrize(("wrong_attempt_count", "expected_status"), [(4, 200), (5, 401)])
def test_five_wrong_attempts_void_the_code(
    request_code, verify_code, wrong_attempt_count, expected_status
):
    code = request_code()
    call_concurrently(lambda: verify_code(get_wrong_code(code)), wrong_attempt_count)

    assert verify_code(code).status_code == expected_status


def test_refusal_does_not_tell_whether_an_account_exists(sign_in, verify_code):
    sign_in(EMAIL)

    assert verify_code("123456").json() == verify_code("123456", "unknown@example.com").json()


def test_email_gets_five_codes_an_hour(anonymous_client):
    responses = call_concurrently(
        lambda: anonymous_client.post("/auth/request", json={"email": EMAIL}), 7
    )

    assert [get_error(response) for response in responses if response.is_error] == [
        LIMIT_REACHED
    ] * 2


def test_email_limit_ends_after_an_hour(request_code, verify_code, clock):
    call_concurrently(request_code, 5)
    clock.advance(hours=1)

    assert verify_code(request_code()).status_code == 200


def test_client_address_gets_300_codes_an_hour(anonymous_client, request_code, database, clock):
    with database.open_transaction() as session:
        for _ in range(299):
            reserve_hourly_request(
                session, CLIENT_LIMIT, subject="testclient", now=clock.get_time()
            )
    request_code()

    response = anonymous_client.post("/auth/request", json={"email": "other@example.com"})

    assert get_error(response) == LIMIT_REACHED


@pytest.mark.parametrize(
    "email",
    [
        "",
        "learner",
        "a@example.com\r\nBcc: b@example.com",
        "a@example.com, b@example.com",
        "a\0@example.com",
    ],
)
def test_malformed_email_is_refused(anonymous_client, email):
    response = anonymous_client.post("/auth/request", json={"email": email})

    assert get_error(response) == (422, "invalid_request")
