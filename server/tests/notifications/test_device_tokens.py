from noonish.notifications.jobs import send_due_emails, send_due_pushes
from noonish.notifications.push_sender import SendResult
from tests.notifications.helpers import get_device_token, register_phone
from tests.support.api_client import expect_error


async def test_repeated_registration_gives_one_message(office, phones):
    await register_phone(office.ben)
    await office.start_order(office.anna)
    assert len(await phones.receive_titles(office.ben)) == 1


async def test_unregistered_token_gets_nothing(office, phones):
    await office.ben.delete(f"/me/device-tokens/{get_device_token(office.ben)}")
    await office.start_order(office.anna)
    assert await phones.receive_titles(office.ben) == []


async def test_token_of_another_account_cannot_be_unregistered(office, phones):
    await office.cara.delete(f"/me/device-tokens/{get_device_token(office.ben)}")
    await office.start_order(office.anna)
    assert len(await phones.receive_titles(office.ben)) == 1


async def test_token_moves_to_another_account_without_its_pending_messages(office, phones, services, sign_in):
    await office.start_order(office.anna)
    await send_due_emails(services)  # Creates the deliveries of both channels.
    await register_phone(await sign_in("dan@other.example"), get_device_token(office.ben))
    await office.start_order(office.anna)
    assert await phones.receive_titles(office.ben) == []


async def test_token_that_apns_rejects_is_deleted(office, phones, services):
    services.push_sender.results_by_token[get_device_token(office.ben)] = SendResult.INVALID_TOKEN
    await office.start_order(office.anna)
    await send_due_pushes(services)
    await office.start_order(office.anna)
    assert len(await phones.receive_titles(office.ben)) == 1


async def test_account_keeps_its_ten_newest_tokens(office, services, clock):
    tokens = [f"{index:064x}" for index in range(11)]
    for token in tokens:
        await register_phone(office.ben, token)
        clock.advance_time(seconds=1)
    await office.start_order(office.anna)
    await send_due_pushes(services)
    assert sorted(message.device_token for message in services.push_sender.messages) == tokens[1:]


async def test_malformed_token_is_rejected(office):
    with expect_error("invalid_request"):
        await register_phone(office.ben, "not-hexadecimal")
