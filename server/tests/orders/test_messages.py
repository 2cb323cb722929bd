from uuid import uuid4

import pytest

from tests.support.api_client import expect_error
from tests.support.database import get_notified_user_ids
from tests.support.members import update_member

pytestmark = pytest.mark.usefixtures("item_id")


@pytest.fixture
def send_message(order_path):
    def post_message(member, text, client_id=None):
        return member.post(f"{order_path}/messages", {"clientId": client_id or str(uuid4()), "text": text})

    return post_message


async def test_thread_keeps_the_texts_in_order(office, send_message, get_order):
    texts = ["They're out of <b>tiramisù</b>", "🍕" * 500, "Fine"]
    for text in texts:
        await send_message(office.cara, text)

    assert [message["text"] for message in (await get_order())["messages"]] == texts


async def test_repeated_request_stores_one_message(office, send_message, get_order):
    client_id = str(uuid4())
    for _ in range(2):
        await send_message(office.cara, "Hello", client_id)

    assert len((await get_order())["messages"]) == 1


async def test_message_of_the_orderer_notifies_the_item_owners(office, send_message, services):
    await send_message(office.ben, "Running late")

    assert await get_notified_user_ids(services, "order_message") == [office.cara.id]


async def test_message_of_a_member_notifies_only_the_orderer(office, send_message, services):
    await send_message(office.anna, "Can I still join?")

    assert await get_notified_user_ids(services, "order_message") == [office.ben.id]


@pytest.mark.parametrize("text", [" \n", "🍕" * 501], ids=["blank", "too-long"])
async def test_invalid_text_is_refused(office, send_message, text):
    with expect_error("invalid_request"):
        await send_message(office.cara, text)


async def test_message_count_is_limited(office, send_message, monkeypatch):
    monkeypatch.setattr("noonish.orders.messages.MAX_ORDER_MESSAGES", 1)
    await send_message(office.cara, "First")

    with expect_error("limit_exceeded"):
        await send_message(office.cara, "Second")


async def test_removed_member_writes_only_until_the_settlement(office, order, send_message):
    await office.set_status(office.ben, order, "locked", "delivered")
    await update_member(office, office.cara, status="removed")
    await send_message(office.cara, "My soup was missing")

    await office.settle_order(office.ben, order)

    with expect_error("order_settled"):
        await send_message(office.cara, "Hello again")
