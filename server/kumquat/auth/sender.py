"""Delivers sign-in codes by e-mail."""

from email.headerregistry import Address
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from typing import Protocol

import aiosmtplib

from kumquat.languages.language import Language
from kumquat.settings import SmtpSettings

SMTP_TIMEOUT_SECONDS = 10

SUBJECTS = {
    Language.EN: "Your Kumquat sign-in code",
    Language.VI: "Mã đăng nhập Kumquat của bạn",
    Language.ZH: "你的 Kumquat 登录验证码",
}
BODY_TEMPLATES = {
    Language.EN: (
        "Enter this code in Kumquat to sign in:\n\n{code}\n\n"
        "It expires in 10 minutes. If you didn't ask for it, you can ignore this e-mail."
    ),
    Language.VI: (
        "Nhập mã này vào Kumquat để đăng nhập:\n\n{code}\n\n"
        "Mã hết hạn sau 10 phút. Nếu bạn không yêu cầu mã, hãy bỏ qua email này."
    ),
    Language.ZH: (
        "请在 Kumquat 中输入以下验证码登录：\n\n{code}\n\n"
        "验证码 10 分钟内有效。如果不是你本人操作，请忽略这封邮件。"
    ),
}


class DeliveryError(Exception):
    """The code was not delivered. The message is safe to log."""


class SignInCodeSender(Protocol):
    async def send_code(self, *, email: str, code: str, ui_lang: Language) -> None:
        """Deliver `code` to `email`, or raise `DeliveryError`."""


class SmtpSignInCodeSender:
    def __init__(self, settings: SmtpSettings) -> None:
        self._settings = settings

    async def send_code(self, *, email: str, code: str, ui_lang: Language) -> None:
        settings = self._settings
        sender = Address(settings.sender.name, addr_spec=settings.sender.email)
        message = EmailMessage()
        message["From"] = sender
        message["To"] = email
        message["Subject"] = SUBJECTS[ui_lang]
        message["Date"] = formatdate(usegmt=True)
        message["Message-ID"] = make_msgid(domain=sender.domain)
        message.set_content(BODY_TEMPLATES[ui_lang].format(code=code))
        try:
            await aiosmtplib.send(
                message,
                # Parsing the To header would decode an encoded word into a different mailbox.
                recipients=[email],
                hostname=settings.host,
                port=settings.port,
                username=settings.username,
                password=settings.password.get_secret_value() if settings.password else None,
                use_tls=settings.security == "tls",
                start_tls=settings.security == "starttls",
                timeout=SMTP_TIMEOUT_SECONDS,
            )
        except aiosmtplib.SMTPConnectError as error:
            raise DeliveryError(error.message) from None
        except (aiosmtplib.SMTPException, OSError) as error:
            # Only the type is kept, because a server's reply can quote the recipient.
            raise DeliveryError(type(error).__name__) from None
