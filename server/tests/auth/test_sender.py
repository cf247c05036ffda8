import pytest

from dev.ports import find_free_port
from dev.smtp_server import run_smtp_server
from kumquat.auth.sender import SmtpSignInCodeSender
from kumquat.settings import SmtpSettings
from tests.helpers import get_error

EMAIL = "learner@example.com"
DELIVERY_FAILED = (502, "email_delivery_failed")


@pytest.fixture
def smtp_server():
    with run_smtp_server() as server:
        yield server


@pytest.fixture
def smtp_settings(smtp_server):
    return SmtpSettings(
        host="127.0.0.1",
        port=smtp_server.port,
        security="none",
        sender="Kumquat <no-reply@example.com>",
    )


@pytest.fixture
def sign_in_code_sender(smtp_settings):
    return SmtpSignInCodeSender(smtp_settings)


def request_code(client, **fields):
    return client.post("/auth/request", json={"email": EMAIL, **fields})


def verify_code(client, code):
    return client.post("/auth/verify", json={"email": EMAIL, "code": code})


def test_code_from_the_email_signs_in(anonymous_client, smtp_server):
    request_code(anonymous_client)

    assert verify_code(anonymous_client, smtp_server.get_code(EMAIL)).status_code == 200


@pytest.mark.parametrize(
    ("ui_lang", "expected_subject", "expected_text"),
    [
        ("en", "Your Kumquat sign-in code", "10 minutes"),
        ("vi", "Mã đăng nhập Kumquat của bạn", "10 phút"),
        ("zh", "你的 Kumquat 登录验证码", "10 分钟"),
    ],
)
def test_email_is_in_the_interface_language(
    anonymous_client, smtp_server, ui_lang, expected_subject, expected_text
):
    request_code(anonymous_client, uiLang=ui_lang)

    message = smtp_server.messages_by_recipient[EMAIL]
    assert message["Subject"] == expected_subject
    assert expected_text in message.get_content()


def test_unreachable_server_is_reported(anonymous_client, smtp_settings):
    smtp_settings.port = find_free_port()

    assert get_error(request_code(anonymous_client)) == DELIVERY_FAILED


def test_starttls_never_falls_back_to_plain_text(anonymous_client, smtp_settings, smtp_server):
    smtp_settings.security = "starttls"

    assert get_error(request_code(anonymous_client)) == DELIVERY_FAILED
    assert smtp_server.messages_by_recipient == {}


def test_refusal_is_logged_without_the_email(anonymous_client, smtp_server, caplog):
    smtp_server.reply = f"550 {EMAIL} is over quota"

    request_code(anonymous_client)

    assert "SMTPDataError" in caplog.text
    assert EMAIL not in caplog.text


def test_failed_delivery_keeps_the_previous_code(anonymous_client, smtp_server):
    request_code(anonymous_client)
    code = smtp_server.get_code(EMAIL)
    smtp_server.reply = "451 Try again later"

    request_code(anonymous_client)

    assert verify_code(anonymous_client, code).status_code == 200


def test_failed_deliveries_do_not_count_against_the_email(anonymous_client, smtp_server):
    smtp_server.reply = "451 Try again later"
    for _ in range(5):
        request_code(anonymous_client)
    smtp_server.reply = "250 OK"

    assert request_code(anonymous_client).status_code == 204
