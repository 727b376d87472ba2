import asyncio
import email.policy
import json
from dataclasses import replace

import pytest
from aiosmtpd.controller import Controller
from fastapi.testclient import TestClient

from dev.mailer import FileMailer
from evenweek.mail import Mail, SmtpMailer
from evenweek.main import create_app
from evenweek.settings import SmtpSettings
from tests.auth.password_requests import build_confirmation, post_reset_confirmation, post_reset_request
from tests.ports import find_free_port

REFUSED_RECIPIENT = "refused@example.com"


class RecordingHandler:
    def __init__(self):
        self.envelopes = []

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802 (aiosmtpd's hook name)
        if REFUSED_RECIPIENT in envelope.rcpt_tos:
            return f"550 <{REFUSED_RECIPIENT}> does not exist"
        self.envelopes.append(envelope)
        return "250 OK"


@pytest.fixture
def smtp_server():
    controller = Controller(RecordingHandler(), hostname="127.0.0.1", port=find_free_port())
    controller.start()
    yield controller
    controller.stop()


def create_mailer(smtp_server, encryption="none"):
    return SmtpMailer(
        SmtpSettings(
            smtp_host=smtp_server.hostname,
            smtp_port=smtp_server.port,
            smtp_encryption=encryption,
            smtp_sender="hello@example.com",
        )
    )


def send_test_mail(mailer, recipient="member@example.com"):
    asyncio.run(mailer.send_mail(Mail(recipient, "Subject", "Body")))


def get_received_message(smtp_server):
    [envelope] = smtp_server.handler.envelopes
    return email.message_from_bytes(envelope.content, policy=email.policy.default)


def test_code_received_over_smtp_resets_the_password(settings, services, smtp_server, member):
    with TestClient(create_app(settings, replace(services, mailer=create_mailer(smtp_server)))) as client:
        reset_response = post_reset_request(client, member.email)
        confirmation = build_confirmation(reset_response, get_received_message(smtp_server).get_content())

        assert post_reset_confirmation(client, confirmation).status_code == 200


def test_message_has_the_headers_that_mail_providers_require(smtp_server):
    send_test_mail(create_mailer(smtp_server))

    assert {"From", "To", "Subject", "Date", "Message-ID"} <= set(get_received_message(smtp_server).keys())


def test_internationalised_domain_is_sent_as_punycode(smtp_server):
    send_test_mail(create_mailer(smtp_server), "member@bücher.example.com")

    assert smtp_server.handler.envelopes[0].rcpt_tos == ["member@xn--bcher-kva.example.com"]


def test_starttls_does_not_fall_back_to_plain_text(smtp_server):
    send_test_mail(create_mailer(smtp_server, encryption="starttls"))

    assert smtp_server.handler.envelopes == []


def test_refused_delivery_is_logged_without_the_recipient(smtp_server, caplog):
    send_test_mail(create_mailer(smtp_server), REFUSED_RECIPIENT)

    assert caplog.messages == ["SMTP delivery failed (SMTPDataError)"]


def test_development_mailer_writes_a_json_file(tmp_path):
    send_test_mail(FileMailer(tmp_path))

    [path] = tmp_path.iterdir()
    assert json.loads(path.read_text()) == {"recipient": "member@example.com", "subject": "Subject", "body": "Body"}
