import pytest

from noonish.orders.jobs import expire_handovers
from tests.support.api_client import expect_error
from tests.support.database import get_notified_user_ids

pytestmark = pytest.mark.usefixtures("item_id")


@pytest.fixture
def offer_handover(order_path):
    return lambda member, recipient, **fields: member.post(
        f"{order_path}/handover", {"recipientId": recipient.id, **fields}
    )


@pytest.fixture
def accept_handover(order_path):
    return lambda member: member.post(f"{order_path}/handover/accept")


async def test_offer_notifies_the_recipient_and_keeps_the_orderer(office, offer_handover, get_order, services):
    await offer_handover(office.ben, office.cara)

    assert (await get_order())["ordererId"] == office.ben.id
    assert await get_notified_user_ids(services, "handover_offered") == [office.cara.id]


async def test_recipient_becomes_the_orderer_within_15_minutes(
    office, offer_handover, accept_handover, get_order, clock
):
    await offer_handover(office.ben, office.cara)
    clock.advance_time(minutes=14, seconds=59)

    await accept_handover(office.cara)

    order = await get_order()
    assert (order["ordererId"], order["handover"]) == (office.cara.id, None)


async def test_repeated_acceptance_notifies_the_admin_and_the_previous_orderer_once(
    office, offer_handover, accept_handover, services
):
    await offer_handover(office.anna, office.cara)

    for _ in range(2):
        await accept_handover(office.cara)

    assert await get_notified_user_ids(services, "handover_accepted") == sorted([office.anna.id, office.ben.id])


async def test_acceptance_after_15_minutes_is_refused_without_the_job(office, offer_handover, accept_handover, clock):
    await offer_handover(office.ben, office.cara)
    clock.advance_time(minutes=15)

    with expect_error("handover_expired"):
        await accept_handover(office.cara)


async def test_job_ends_an_expired_offer_and_notifies_the_orderer(office, offer_handover, get_order, services, clock):
    await offer_handover(office.ben, office.cara)
    clock.advance_time(minutes=15)

    await expire_handovers(services)

    order = await get_order()
    assert (order["ordererId"], order["handover"]) == (office.ben.id, None)
    assert await get_notified_user_ids(services, "handover_not_accepted") == [office.ben.id]


async def test_only_the_recipient_accepts(office, offer_handover, accept_handover):
    await offer_handover(office.ben, office.cara)

    with expect_error("forbidden"):
        await accept_handover(office.anna)


async def test_second_open_offer_is_refused(office, offer_handover):
    await offer_handover(office.ben, office.cara)

    with expect_error("handover_already_open"):
        await offer_handover(office.ben, office.anna)


async def test_new_offer_replaces_an_expired_one(office, offer_handover, get_order, clock):
    await offer_handover(office.ben, office.cara)
    clock.advance_time(minutes=15)

    await offer_handover(office.ben, office.anna)

    assert (await get_order())["handover"]["recipientId"] == office.anna.id


async def test_declining_notifies_the_orderer(office, order_path, offer_handover, services):
    await offer_handover(office.ben, office.cara)

    await office.cara.delete(f"{order_path}/handover")

    assert await get_notified_user_ids(services, "handover_not_accepted") == [office.ben.id]


async def test_withdrawn_offer_cannot_be_accepted(office, order_path, offer_handover, accept_handover):
    await offer_handover(office.ben, office.cara)

    await office.ben.delete(f"{order_path}/handover")

    with expect_error("handover_expired"):
        await accept_handover(office.cara)


async def test_member_cannot_withdraw_an_offer(office, order_path, offer_handover):
    await offer_handover(office.ben, office.anna)

    with expect_error("orderer_required"):
        await office.cara.delete(f"{order_path}/handover")


async def test_member_cannot_offer_another_members_order(office, offer_handover):
    with expect_error("orderer_required"):
        await offer_handover(office.cara, office.cara)


async def test_offer_to_the_orderer_is_refused(office, offer_handover):
    with expect_error("invalid_request"):
        await offer_handover(office.ben, office.ben)


async def test_offer_to_a_non_member_is_refused(office, offer_handover, sign_in):
    with expect_error("member_inactive"):
        await offer_handover(office.ben, await sign_in("dan@other.example"))


async def test_removal_of_the_recipient_ends_the_offer(office, offer_handover, get_order):
    await offer_handover(office.ben, office.cara)

    await office.anna.patch(f"{office.path}/members/{office.cara.id}", {"status": "removed"})

    assert (await get_order())["handover"] is None


@pytest.mark.parametrize("status", ["ordered", "delivered", "cancelled"])
async def test_offer_ends_when_the_order_is_placed_or_cancelled(office, order, offer_handover, get_order, status):
    await offer_handover(office.ben, office.cara)

    await office.set_status(office.ben, order, "locked", status)

    assert (await get_order())["handover"] is None


async def test_unplaced_order_cannot_be_already_paid(office, offer_handover):
    with expect_error("order_status_invalid"):
        await offer_handover(office.ben, office.cara, alreadyPaid=True)


@pytest.mark.parametrize(("already_paid", "expected_cents"), [(True, 900), (False, 0)])
async def test_new_orderer_owes_the_total_to_an_orderer_who_paid(
    office, order, offer_handover, accept_handover, already_paid, expected_cents
):
    await office.set_status(office.ben, order, "locked", "delivered")
    await offer_handover(office.ben, office.anna, alreadyPaid=already_paid)
    await accept_handover(office.anna)

    await office.settle_order(office.anna, order, tipCents=100)

    assert (await office.get_balances(office.ben)).get(office.anna.id, 0) == expected_cents


async def test_reimbursement_includes_an_explained_difference(office, order, offer_handover, accept_handover):
    await office.set_status(office.ben, order, "locked", "delivered")
    await offer_handover(office.ben, office.anna, alreadyPaid=True)
    await accept_handover(office.anna)

    await office.settle_order(office.anna, order, "Bag fee", receiptTotalCents=850, diffMode="explain")

    assert await office.get_balances(office.anna) == {office.ben.id: -850, office.cara.id: 800}


async def test_second_handover_keeps_the_first_payer(office, order, offer_handover, accept_handover, get_order):
    await office.set_status(office.ben, order, "locked", "ordered")

    for orderer, recipient in [(office.ben, office.anna), (office.anna, office.cara)]:
        await offer_handover(orderer, recipient, alreadyPaid=True)
        await accept_handover(recipient)

    assert (await get_order())["paidById"] == office.ben.id
