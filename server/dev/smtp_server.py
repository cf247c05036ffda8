"""A real SMTP server on loopback, for the tests and the load test."""

import re
from collections.abc import Iterator
from contextlib import contextmanager
from email import message_from_bytes, policy
from email.message import EmailMessage
from typing import Any

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session

from dev.ports import find_free_port


class SmtpServer:
    def __init__(self) -> None:
        self.port = find_free_port()
        self.reply = "250 OK"
        self.messages_by_recipient: dict[str, EmailMessage] = {}

    def get_code(self, recipient: str) -> str:
        """Return the sign-in code in the latest message to `recipient`."""
        [code] = re.findall(r"\d{6}", self.messages_by_recipient[recipient].get_content())
        return str(code)

    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802
        message = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        self.messages_by_recipient.update(dict.fromkeys(envelope.rcpt_tos, message))
        return self.reply


@contextmanager
def run_smtp_server(**smtp_options: Any) -> Iterator[SmtpServer]:
    """`smtp_options` are those of aiosmtpd's SMTP class, such as `tls_context`."""
    server = SmtpServer()
    controller = Controller(server, hostname="127.0.0.1", port=server.port, **smtp_options)
    controller.start()
    try:
        yield server
    finally:
        controller.stop()
