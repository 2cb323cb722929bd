from dataclasses import replace

from fastapi import BackgroundTasks

from dev.app import ConsoleMailer
from noonish.auth.code_delivery import send_code
from noonish.localization import Locale


async def test_sign_in_code_prints_with_its_recipient(services, capsys):
    await send_code(
        replace(services, mailer=ConsoleMailer()), BackgroundTasks(), "anna@acme.example", Locale.EN, "481516"
    )

    output = capsys.readouterr().out
    assert "To: anna@acme.example" in output
    assert "481516" in output
