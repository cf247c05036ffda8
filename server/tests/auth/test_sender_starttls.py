"""Delivery through an SMTP server that requires STARTTLS and a login."""

import ssl

import pytest
import trustme
from aiosmtpd.smtp import AuthResult
from pydantic import SecretStr

from dev.smtp_server import run_smtp_server
from kumquat.auth.sender import SmtpSignInCodeSender
from kumquat.settings import SmtpSettings
from tests.helpers import get_error

EMAIL = "learner@example.com"


def check_login(_server, _session, _envelope, _mechanism, credentials):
    return AuthResult(success=credentials == (b"kumquat", b"smtp-password"), handled=False)


@pytest.fixture
def smtp_server(monkeypatch, tmp_path):
    authority = trustme.CA()
    authority.cert_pem.write_to_path(tmp_path / "authority.pem")
    monkeypatch.setenv("SSL_CERT_FILE", str(tmp_path / "authority.pem"))
    tls_context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    authority.issue_cert("127.0.0.1").configure_cert(tls_context)
    with run_smtp_server(
        tls_context=tls_context,
        require_starttls=True,
        auth_required=True,
        authenticator=check_login,
    ) as server:
        yield server


@pytest.fixture
def smtp_settings(smtp_server):
    return SmtpSettings(
        host="127.0.0.1",
        port=smtp_server.port,
        username="kumquat",
        password="smtp-password",
        sender="no-reply@example.com",
    )


@pytest.fixture
def sign_in_code_sender(smtp_settings):
    return SmtpSignInCodeSender(smtp_settings)


def test_code_sent_after_starttls_and_login_signs_in(anonymous_client, smtp_server):
    anonymous_client.post("/auth/request", json={"email": EMAIL}).raise_for_status()
    credentials = {"email": EMAIL, "code": smtp_server.get_code(EMAIL)}

    assert anonymous_client.post("/auth/verify", json=credentials).status_code == 200


def test_wrong_password_fails_the_delivery(anonymous_client, smtp_settings, caplog):
    smtp_settings.password = SecretStr("wrong-password")

    response = anonymous_client.post("/auth/request", json={"email": EMAIL})

    assert get_error(response) == (502, "email_delivery_failed")
    assert "SMTPAuthenticationError" in caplog.text


def test_untrusted_certificate_fails_the_delivery(anonymous_client, monkeypatch, caplog):
    monkeypatch.delenv("SSL_CERT_FILE")

    response = anonymous_client.post("/auth/request", json={"email": EMAIL})

    assert get_error(response) == (502, "email_delivery_failed")
    assert "CERTIFICATE_VERIFY_FAILED" in caplog.text
