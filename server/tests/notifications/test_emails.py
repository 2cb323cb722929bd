import pytest

from tests.notifications.helpers import request_payment


@pytest.fixture
def receive_request_email(office, receive_emails):
    async def request_and_receive():
        await request_payment(office)
        [message] = await receive_emails()
        return message

    return request_and_receive


@pytest.fixture
async def unsubscribe_url(receive_request_email):
    return get_unsubscribe_url(await receive_request_email())


def get_unsubscribe_url(message):
    return message["List-Unsubscribe"].strip("<>")


async def get_email_kinds(member):
    return set((await member.get("/me"))["emailKinds"])


@pytest.mark.parametrize("subtype", ["plain", "html"])
async def test_each_part_has_the_text_and_both_links(office, receive_request_email, subtype):
    message = await receive_request_email()
    content = message.get_body((subtype,)).get_content()
    assert "anna asks you to pay €8.00" in content
    assert f"https://noonish.example/app/ledger?groupId={office.group['id']}" in content
    assert get_unsubscribe_url(message) in content


async def test_unsubscribe_headers_are_serialized_without_encoding(receive_request_email):
    message = await receive_request_email()
    lines = message.as_string().splitlines()
    assert f"List-Unsubscribe: <{get_unsubscribe_url(message)}>" in lines
    assert "List-Unsubscribe-Post: List-Unsubscribe=One-Click" in lines


async def test_markup_in_a_name_is_escaped(office, receive_request_email):
    await office.anna.patch("/me", {"displayName": "<b>Anna</b>"})
    html = (await receive_request_email()).get_body(("html",)).get_content()
    assert "&lt;b&gt;Anna&lt;/b&gt;" in html
    assert "<b>" not in html


async def test_encoded_word_in_a_name_adds_no_header(office, receive_request_email):
    await office.anna.patch("/me", {"displayName": "=?utf-8?q?Anna=0AX-Added:_yes?="})
    message = await receive_request_email()
    assert "\n" not in message["Subject"]


async def test_opening_the_unsubscribe_link_changes_nothing(office, http_client, unsubscribe_url):
    response = await http_client.get(unsubscribe_url)
    assert '<form method="post">' in response.text
    assert await get_email_kinds(office.ben) == {"payment_waiting", "membership"}


async def test_one_click_request_switches_off_only_that_kind(office, http_client, unsubscribe_url):
    response = await http_client.post(unsubscribe_url, data={"List-Unsubscribe": "One-Click"})
    assert response.status_code == 200
    assert await get_email_kinds(office.ben) == {"membership"}


async def test_truncated_link_shows_a_page_and_changes_nothing(office, http_client, unsubscribe_url):
    response = await http_client.post(unsubscribe_url[:-8])
    assert response.status_code == 404
    assert "This link no longer works" in response.text
    assert await get_email_kinds(office.ben) == {"payment_waiting", "membership"}


async def test_unsubscribe_token_is_not_an_access_token(http_client, unsubscribe_url):
    token = unsubscribe_url.rpartition("/")[2]
    response = await http_client.get("/me", headers={"Authorization": f"Bearer {token}"})
    assert response.status_code == 401
