from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr
from urllib.parse import unquote, urlsplit

import aiosmtplib

from behalfly.gateways.errors import PermanentDeliveryError, TransientDeliveryError
from behalfly.gateways.mail import Mail

COMMAND_TIMEOUT_SECONDS = 8


class SmtpMailer:
    def __init__(self, smtp_url: str, sender: str) -> None:
        """`smtp_url` is `smtp://[user:password@]host[:port]`, or `smtps://` for implicit TLS."""
        self._url = urlsplit(smtp_url)
        if self._url.scheme not in ("smtp", "smtps") or not self._url.hostname:
            raise ValueError("SMTP_URL must start with smtp:// or smtps:// and name a host")
        self._sender = sender

    async def send_mail(self, mail: Mail) -> None:
        url = self._url
        has_implicit_tls = url.scheme == "smtps"
        try:
            await aiosmtplib.send(
                self._build_message(mail),
                hostname=url.hostname,
                port=url.port,
                username=url.username and unquote(url.username),
                password=url.password and unquote(url.password),
                use_tls=has_implicit_tls,
                # A password requires STARTTLS. Without one, STARTTLS is used if it is offered.
                start_tls=True if url.password and not has_implicit_tls else None,
                timeout=COMMAND_TIMEOUT_SECONDS,
            )
        except aiosmtplib.SMTPRecipientsRefused as error:
            raise _classify_reply(error.recipients[0].code) from error
        except aiosmtplib.SMTPDataError as error:
            raise _classify_reply(error.code) from error
        except (aiosmtplib.SMTPException, OSError) as error:
            # This includes a refused login or sender, which the operator can still correct.
            raise TransientDeliveryError(f"SMTP failed: error={type(error).__name__}") from error

    def _build_message(self, mail: Mail) -> EmailMessage:
        _, sender_address = parseaddr(self._sender)
        message = EmailMessage()
        message["From"] = self._sender
        message["To"] = mail.to
        message["Subject"] = mail.subject
        message["Date"] = formatdate(usegmt=True)
        message["Message-ID"] = make_msgid(domain=sender_address.rpartition("@")[2])
        message.set_content(mail.text)
        return message


def _classify_reply(reply_code: int) -> PermanentDeliveryError | TransientDeliveryError:
    error_type = PermanentDeliveryError if reply_code >= 500 else TransientDeliveryError
    return error_type(f"SMTP server refused the mail: reply_code={reply_code}")
