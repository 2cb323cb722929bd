import pytest

from tests.auth.sign_in_flow import SignInFlow, build_wrong_code
from tests.support.api_client import expect_error

NEW_EMAIL = "anna@home.example"


@pytest.fixture
async def anna(sign_in):
    return await sign_in("anna@acme.example")


async def request_change_code(user, email=NEW_EMAIL):
    await user.post("/me/email/code", {"email": email})
    return user.services.mailer.get_last_code(email)


async def change_email(user, email=NEW_EMAIL):
    return await user.put("/me/email", {"email": email, "code": await request_change_code(user, email)})


async def test_new_address_signs_in_to_the_same_account(anna, sign_in):
    await change_email(anna)

    assert (await sign_in(NEW_EMAIL)).id == anna.id


async def test_previous_address_no_longer_signs_in_to_the_account(anna, sign_in):
    await change_email(anna)

    assert (await sign_in("anna@acme.example")).id != anna.id


async def test_request_holds_no_connection_while_it_waits_for_the_mail_server(anna, services, mailer):
    connection_counts = []

    async def record_connection_count(_message):
        connection_counts.append(services.database.engine.pool.checkedout())

    mailer.send_message = record_connection_count

    await anna.post("/me/email/code", {"email": NEW_EMAIL})

    assert connection_counts == [0]


async def test_balances_are_kept(office, sign_in):
    await office.create_settled_order(office.anna, {office.ben: 800})

    await change_email(office.anna)

    assert await office.get_balances(await sign_in(NEW_EMAIL)) == {office.ben.id: 800}


async def test_repeated_request_succeeds(anna):
    body = {"email": NEW_EMAIL, "code": await request_change_code(anna)}
    await anna.put("/me/email", body)

    assert (await anna.put("/me/email", body))["email"] == NEW_EMAIL


async def test_wrong_code_keeps_the_address(anna):
    code = await request_change_code(anna)

    with expect_error("code_invalid"):
        await anna.put("/me/email", {"email": NEW_EMAIL, "code": build_wrong_code(code)})

    assert (await anna.get("/me"))["email"] == "anna@acme.example"


async def test_address_of_another_account_is_rejected_only_after_its_code(anna, sign_in):
    await sign_in(NEW_EMAIL)
    code = await request_change_code(anna)

    with expect_error("code_invalid"):
        await anna.put("/me/email", {"email": NEW_EMAIL, "code": build_wrong_code(code)})
    with expect_error("email_in_use"):
        await anna.put("/me/email", {"email": NEW_EMAIL, "code": code})


async def test_code_is_bound_to_the_requesting_account(anna, sign_in):
    ben = await sign_in("ben@acme.example")
    code = await request_change_code(anna)

    with expect_error("code_invalid"):
        await ben.put("/me/email", {"email": NEW_EMAIL, "code": code})


async def test_change_code_is_not_a_sign_in_code(anna, anonymous):
    code = await request_change_code(anna)

    with expect_error("code_invalid"):
        await SignInFlow(anonymous, NEW_EMAIL).verify_code(code)


async def test_sign_in_code_is_not_a_change_code(anna, anonymous):
    code = await SignInFlow(anonymous, NEW_EMAIL).request_code()

    with expect_error("code_invalid"):
        await anna.put("/me/email", {"email": NEW_EMAIL, "code": code})


async def test_change_code_requires_a_session(anonymous):
    with expect_error("unauthorized"):
        await request_change_code(anonymous)
