import pytest

from tests.auth.sign_in_flow import SignInFlow, build_wrong_code
from tests.support.api_client import expect_error


async def test_address_is_trimmed_and_lower_cased(flow, monkeypatch):
    monkeypatch.setattr("secrets.randbelow", lambda _limit: 12345)
    await flow.request_code(email="Anna@Example.com ")

    first_result = await flow.verify_code("012345")
    second_result = await flow.create_session(email=" ANNA@example.com")

    assert first_result["user"]["email"] == "anna@example.com"
    assert second_result["user"]["id"] == first_result["user"]["id"]


async def test_display_name_starts_as_the_unconfirmed_local_part(flow):
    user = (await flow.create_session())["user"]

    assert (user["displayName"], user["displayNameConfirmed"]) == ("anna", False)


async def test_display_name_stays_confirmed_at_the_next_sign_in(flow, sign_in):
    anna = await sign_in(flow.email)
    await anna.patch("/me", {"displayName": "anna"})

    assert (await flow.create_session())["user"]["displayNameConfirmed"]


async def test_only_the_first_sign_in_sets_the_locale(flow):
    await flow.create_session(locale="de")

    assert (await flow.create_session(locale="fr"))["user"]["locale"] == "de"


@pytest.mark.parametrize("age_confirmed", [False, None, "yes"])
async def test_code_requires_the_age_confirmation(flow, mailer, age_confirmed):
    with expect_error("invalid_request"):
        await flow.request_code(ageConfirmed=age_confirmed)

    assert mailer.messages == []


@pytest.mark.parametrize(
    "email", ["", "anna", "anna@example", "an na@example.com", "anna@example.com\nben@example.com"]
)
async def test_malformed_address_is_rejected(flow, email):
    with expect_error("invalid_request"):
        await flow.request_code(email=email)


@pytest.mark.parametrize(
    "local_part", ["=?utf-8?q?nora=40other.example=2c?=x", "=?utf-8?q?a=0d=0a?=", "nora%other.example", "other!nora"]
)
async def test_address_that_can_route_to_another_domain_gets_no_code(anonymous, mailer, local_part):
    with expect_error("invalid_request"):
        await anonymous.post("/auth/code", {"email": f"{local_part}@acme.example", "ageConfirmed": True})

    assert mailer.messages == []


async def test_responses_do_not_reveal_whether_an_account_exists(flow, http_client, mailer):
    async def collect_responses(email):
        code_response = await http_client.post("/auth/code", json={"email": email, "ageConfirmed": True})
        wrong_code = build_wrong_code(mailer.get_last_code(email))
        verify_response = await http_client.post("/auth/verify", json={"email": email, "code": wrong_code})
        return [(response.status_code, response.text) for response in (code_response, verify_response)]

    await flow.create_session()

    assert await collect_responses(flow.email) == await collect_responses("ben@example.com")


async def test_plus_tag_is_a_separate_account(flow, anonymous):
    tagged_result = await SignInFlow(anonymous, "anna+lunch@example.com").create_session()

    assert tagged_result["user"]["id"] != (await flow.create_session())["user"]["id"]
