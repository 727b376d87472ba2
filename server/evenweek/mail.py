import logging
from dataclasses import dataclass
from email.message import EmailMessage
from email.utils import formataddr, formatdate, make_msgid
from typing import Protocol

import aiosmtplib
from email_validator import validate_email

from evenweek.settings import SmtpSettings

SMTP_TIMEOUT_SECONDS = 15

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class Mail:
    recipient: str
    subject: str
    body: str


class Mailer(Protocol):
    async def send_mail(self, mail: Mail) -> None:
        """Log a failed delivery instead of raising, because the response has already been sent."""


@dataclass(frozen=True)
class SmtpMailer:
    settings: SmtpSettings

    async def send_mail(self, mail: Mail) -> None:
        try:
            await self._send_message(build_message(mail, self.settings.smtp_sender))
        except (aiosmtplib.SMTPException, OSError) as error:
            # The error's message can hold the recipient.
            logger.error("SMTP delivery failed (%s)", type(error).__name__)

    async def _send_message(self, message: EmailMessage) -> None:
        password = self.settings.smtp_password
        await aiosmtplib.send(
            message,
            hostname=self.settings.smtp_host,
            port=self.settings.smtp_port,
            username=self.settings.smtp_username,
            password=password.get_secret_value() if password else None,
            use_tls=self.settings.smtp_encryption == "tls",
            start_tls=self.settings.smtp_encryption == "starttls",
            timeout=SMTP_TIMEOUT_SECONDS,
        )


def build_message(mail: Mail, sender: str) -> EmailMessage:
    message = EmailMessage()
    message["From"] = formataddr(("Evenweek", sender))
    # An internationalised domain is sent as Punycode, which every SMTP server accepts.
    message["To"] = validate_email(mail.recipient, check_deliverability=False).ascii_email or mail.recipient
    message["Subject"] = mail.subject
    # Large mail providers reject a message without these two headers.
    message["Date"] = formatdate(usegmt=True)
    message["Message-ID"] = make_msgid(domain=sender.rpartition("@")[2])
    message.set_content(mail.body)
    return message
