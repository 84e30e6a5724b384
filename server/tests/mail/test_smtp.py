import asyncio
import ssl
from dataclasses import replace

import pytest

from dewline.mail.sender import MailMessage
from dewline.mail.smtp import SmtpMailSender
from dewline.settings import ProductionSettings
from tests.support.smtp_server import create_certificate, run_smtp_server
from tests.support.users import post_password, post_reset

MESSAGE = MailMessage(recipient="luis@example.com", subject="Únete", body="Hola, Luis Peña:")


@pytest.fixture(scope="module")
def certificate_path(tmp_path_factory):
    return create_certificate(tmp_path_factory.mktemp("smtp"))


@pytest.fixture
def security():
    return "starttls"


@pytest.fixture
def smtp_server(security, certificate_path, monkeypatch):
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate_path))
    with run_smtp_server(security, certificate_path) as server:
        yield server


@pytest.fixture
def sender(settings, smtp_server, security):
    host, port = smtp_server.server_address
    smtp_settings = ProductionSettings(
        **settings.model_dump(),
        smtp_host=host,
        smtp_port=port,
        smtp_security=security,
        smtp_username="dewline",
        smtp_password="smtp-password",
        mail_from="Dewline <dewline@example.com>",
    )
    return SmtpMailSender(smtp_settings)


def test_message_has_its_sender_and_recipient(sender, smtp_server):
    asyncio.run(sender.send(MESSAGE))

    [email] = smtp_server.messages
    assert (email["From"], email["To"]) == ("Dewline <dewline@example.com>", "luis@example.com")


def test_non_ascii_text_arrives_unchanged(sender, smtp_server):
    asyncio.run(sender.send(MESSAGE))

    [email] = smtp_server.messages
    assert (email["Subject"], email.get_content().strip()) == ("Únete", "Hola, Luis Peña:")


def test_line_break_in_the_subject_adds_no_header(sender, smtp_server):
    asyncio.run(sender.send(replace(MESSAGE, subject="Join\r\nBcc: other@example.com")))

    assert smtp_server.messages[0]["Subject"] == "Join Bcc: other@example.com"


def test_sender_authenticates(sender, smtp_server):
    asyncio.run(sender.send(MESSAGE))

    assert smtp_server.credentials == ["dewline", "smtp-password"]


@pytest.mark.parametrize(
    ("security", "expected_tls"), [("none", False), ("starttls", True), ("tls", True)]
)
def test_security_setting_selects_tls(sender, smtp_server, expected_tls):
    asyncio.run(sender.send(MESSAGE))

    assert (len(smtp_server.messages), smtp_server.used_tls) == (1, expected_tls)


@pytest.mark.parametrize("security", ["starttls", "tls"])
def test_untrusted_certificate_is_rejected(sender, monkeypatch):
    monkeypatch.delenv("SSL_CERT_FILE")

    with pytest.raises(ssl.SSLCertVerificationError):
        asyncio.run(sender.send(MESSAGE))


def test_reset_token_sent_by_smtp_is_valid(client, crew, sender, smtp_server, monkeypatch):
    monkeypatch.setattr(client.app.state, "mail_sender", sender)

    post_reset(client, crew.user.email)

    token = smtp_server.messages[0].get_content().split("#token=")[1][:12]
    assert post_password(client, token).status_code == 200
