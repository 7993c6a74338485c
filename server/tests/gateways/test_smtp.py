import ssl

import pytest
import trustme
from aiosmtpd.smtp import AuthResult

from behalfly.gateways.errors import PermanentDeliveryError, TransientDeliveryError
from behalfly.gateways.mail import Mail
from behalfly.gateways.smtp import SmtpMailer
from dev.smtp_server import run_smtp_server

SENDER = "Behalfly <team@example.com>"
MAIL = Mail(to="zoe@example.com", subject="Welcome, Zoë", text="Your code is 123456 ✓")


class RecordingAuthenticator:
    def __init__(self):
        self.credentials = []

    def __call__(self, server, session, envelope, mechanism, login):
        self.credentials.append((login.login, login.password))
        return AuthResult(success=True)


async def test_mail_arrives_with_its_headers_and_text():
    async with run_smtp_server() as server:
        await SmtpMailer(f"smtp://{server.address}", SENDER).send_mail(MAIL)

    [message] = server.accepted
    assert (message["From"], message["To"], message["Subject"]) == (SENDER, MAIL.to, MAIL.subject)
    assert message.get_content().strip() == MAIL.text


async def test_percent_encoded_credentials_are_sent_over_starttls(tmp_path, monkeypatch):
    authority = trustme.CA()
    authority.cert_pem.write_to_path(tmp_path / "ca.pem")
    monkeypatch.setenv("SSL_CERT_FILE", str(tmp_path / "ca.pem"))
    tls_context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
    authority.issue_cert("127.0.0.1").configure_cert(tls_context)
    authenticator = RecordingAuthenticator()

    async with run_smtp_server(tls_context=tls_context, authenticator=authenticator) as server:
        await SmtpMailer(f"smtp://a%40b:p%2Fw@{server.address}", SENDER).send_mail(MAIL)

    assert authenticator.credentials == [(b"a@b", b"p/w")]


async def test_password_is_not_sent_to_a_server_without_tls():
    authenticator = RecordingAuthenticator()

    async with run_smtp_server(auth_require_tls=False, authenticator=authenticator) as server:
        with pytest.raises(TransientDeliveryError):
            await SmtpMailer(f"smtp://user:secret@{server.address}", SENDER).send_mail(MAIL)

    assert authenticator.credentials == []


@pytest.mark.parametrize(
    ("reply", "expected_error"),
    [("451 Try later", TransientDeliveryError), ("554 Rejected", PermanentDeliveryError)],
)
async def test_refusal_is_classified_by_reply_code(reply, expected_error):
    async def refuse_mail(message):
        return reply

    async with run_smtp_server() as server:
        server.intercept = refuse_mail
        with pytest.raises(expected_error):
            await SmtpMailer(f"smtp://{server.address}", SENDER).send_mail(MAIL)


def test_url_with_another_scheme_is_refused():
    with pytest.raises(ValueError, match="SMTP_URL"):
        SmtpMailer("http://127.0.0.1", SENDER)
