import smtplib
import ssl
from email.message import EmailMessage
from unittest.mock import ANY, call, create_autospec

import pytest

from noonish.config import Settings
from noonish.mail.mailer import SmtpMailer

MESSAGE = EmailMessage()
LOGIN_CALL = call.login("noonish", "smtp-password")


def mock_connection_class(monkeypatch, class_name):
    """Replace a class of smtplib with a mock that enforces its signatures."""
    connection_class = create_autospec(getattr(smtplib, class_name))
    connection_class.return_value.__enter__.return_value = connection_class.return_value
    connection_class.return_value.__exit__.return_value = None
    monkeypatch.setattr(smtplib, class_name, connection_class)
    return connection_class


@pytest.fixture(autouse=True)
def smtp_class(monkeypatch):
    return mock_connection_class(monkeypatch, "SMTP")


@pytest.fixture(autouse=True)
def smtp_ssl_class(monkeypatch):
    return mock_connection_class(monkeypatch, "SMTP_SSL")


async def send_message(**overrides):
    fields = {
        "database_url": "postgresql:///unused",
        "jwt_secret": "x" * 32,
        "public_url": "https://noonish.example",
        "mail_from": "lunch@noonish.example",
        "smtp_host": "smtp.example",
        "smtp_username": "noonish",
        "smtp_password": "smtp-password",
    }
    await SmtpMailer(Settings(**fields | overrides)).send_message(MESSAGE)


def assert_certificate_is_verified(tls_call):
    context = tls_call.kwargs["context"]
    assert (context.verify_mode, context.check_hostname) == (ssl.CERT_REQUIRED, True)


async def test_default_mode_runs_verified_starttls_before_the_login(smtp_class):
    await send_message()

    connection = smtp_class.return_value
    smtp_class.assert_called_once_with("smtp.example", 587, timeout=15)
    assert connection.method_calls == [call.starttls(context=ANY), LOGIN_CALL, call.send_message(MESSAGE)]
    assert_certificate_is_verified(connection.starttls.call_args)


async def test_tls_mode_connects_with_verified_implicit_tls(smtp_ssl_class):
    await send_message(smtp_security="tls", smtp_port=465)

    smtp_ssl_class.assert_called_once_with("smtp.example", 465, timeout=15, context=ANY)
    assert smtp_ssl_class.return_value.method_calls == [LOGIN_CALL, call.send_message(MESSAGE)]
    assert_certificate_is_verified(smtp_ssl_class.call_args)


async def test_none_mode_does_not_run_starttls(smtp_class):
    await send_message(smtp_security="none")

    assert smtp_class.return_value.method_calls == [LOGIN_CALL, call.send_message(MESSAGE)]


async def test_login_is_skipped_without_a_username(smtp_class):
    await send_message(smtp_username=None)

    assert smtp_class.return_value.method_calls == [call.starttls(context=ANY), call.send_message(MESSAGE)]


async def test_missing_starttls_support_raises_os_error_and_sends_nothing(smtp_class):
    smtp_class.return_value.starttls.side_effect = smtplib.SMTPNotSupportedError("STARTTLS is not supported")

    with pytest.raises(OSError, match="STARTTLS"):
        await send_message()

    assert smtp_class.return_value.method_calls == [call.starttls(context=ANY)]
