import pytest

from tests.support.api_client import expect_error
from tests.support.database import get_notified_user_ids
from tests.support.members import leave_group
from tests.support.office import build_member_item
from tests.support.polls import set_opt_out

CHANGE_KINDS = ["added", "removed", "price_changed"]


@pytest.fixture
def change_item(office, order_path, item_id):
    """Send the request for one kind of change to the items of cara."""
    requests = {
        "added": ("POST", f"{order_path}/items", build_member_item(office.cara)),
        "removed": ("DELETE", f"{order_path}/items/{item_id}"),
        "price_changed": ("PUT", f"{order_path}/item-prices", {"itemIds": [item_id], "unitPriceCents": 950}),
    }
    return lambda member, kind: member.send_request(*requests[kind])


@pytest.mark.parametrize(("kind", "expected_totals"), [("added", [1600]), ("removed", []), ("price_changed", [950])])
async def test_change_after_delivery_updates_the_share(office, order, change_item, get_order, kind, expected_totals):
    await office.set_status(office.ben, order, "locked", "delivered")

    await change_item(office.ben, kind)

    assert [share["totalCents"] for share in (await get_order())["shares"]] == expected_totals


@pytest.mark.parametrize("kind", CHANGE_KINDS)
async def test_change_records_its_actor_and_the_previous_price(office, change_item, get_order, kind):
    await change_item(office.ben, kind)

    [change] = (await get_order())["itemChanges"]
    assert (change["kind"], change["actorId"], change["userId"]) == (kind, office.ben.id, office.cara.id)
    assert (change["itemName"], change["unitPriceCents"]) == ("Soup", 800)


@pytest.mark.parametrize("kind", CHANGE_KINDS)
async def test_change_notifies_the_owner(office, change_item, services, kind):
    await change_item(office.ben, kind)

    assert await get_notified_user_ids(services, "item_changed") == [office.cara.id]


@pytest.mark.parametrize("kind", CHANGE_KINDS)
async def test_only_the_orderer_makes_a_change(office, change_item, kind):
    with expect_error("orderer_required"):
        await change_item(office.anna, kind)


@pytest.mark.parametrize("kind", CHANGE_KINDS)
async def test_change_after_settlement_is_refused(office, order, change_item, kind):
    await office.set_status(office.ben, order, "locked", "delivered")
    await office.settle_order(office.ben, order)

    with expect_error("order_settled"):
        await change_item(office.ben, kind)


@pytest.mark.parametrize("kind", ["added", "price_changed"])
async def test_repeated_change_has_no_further_effect(office, change_item, get_order, kind):
    await change_item(office.ben, kind)
    expected_order = await get_order()

    await change_item(office.ben, kind)

    assert await get_order() == expected_order


@pytest.mark.parametrize("field_name", ["userId", "quantity", "unitPriceCents"])
async def test_addition_repeated_with_an_edited_value_is_refused(office, order_path, field_name):
    edited_values = {"userId": office.anna.id, "quantity": 2, "unitPriceCents": 950}
    body = build_member_item(office.cara)
    await office.ben.post(f"{order_path}/items", body)

    with expect_error("entry_already_recorded"):
        await office.ben.post(f"{order_path}/items", body | {field_name: edited_values[field_name]})


async def test_change_to_the_orderers_own_items_is_not_recorded(office, order_path, get_order):
    await office.ben.post(f"{order_path}/items", build_member_item(office.ben))

    assert (await get_order())["itemChanges"] == []


async def test_item_for_a_non_member_is_refused(office, order_path, sign_in):
    non_member = await sign_in("dan@other.example")

    with expect_error("member_inactive"):
        await office.ben.post(f"{order_path}/items", build_member_item(non_member))


async def test_item_of_another_order_cannot_be_changed(office, item_id):
    other_order = await office.start_order(office.anna)

    with expect_error("item_removed"):
        await office.anna.delete(f"/orders/{other_order['id']}/items/{item_id}")


async def test_item_can_be_added_for_a_former_member_who_is_part_of_the_order(office, order, change_item, get_order):
    await office.set_status(office.ben, order, "locked", "delivered")
    await leave_group(office, office.cara)

    await change_item(office.ben, "added")

    assert len((await get_order())["items"]) == 2


async def test_item_added_to_an_order_of_an_earlier_date_keeps_the_day_opt_out(office, order, change_item, clock):
    await office.set_status(office.ben, order, "locked", "delivered")
    clock.advance_time(days=1)
    await set_opt_out(office, office.cara, date="2027-01-12")

    await change_item(office.ben, "added")

    assert (await office.get_today())["optedOutUserIds"] == [office.cara.id]


@pytest.fixture
def add_corrected_item(office, order, order_path, margherita):
    """Add a margherita for owner, and let the orderer correct its price to 1234 cents."""

    async def add_item(owner):
        item_id = await office.add_item(owner, order, menuItemId=margherita["id"])
        await office.ben.put(f"{order_path}/item-prices", {"itemIds": [item_id], "unitPriceCents": 1234})
        return item_id

    return add_item


@pytest.mark.parametrize("owner_name", ["cara", "ben"])
@pytest.mark.parametrize("undo_count", [1, 2])
async def test_undone_removal_keeps_the_corrected_price(
    office, order, margherita, add_corrected_item, get_order, owner_name, undo_count
):
    owner = getattr(office, owner_name)
    item_id = await add_corrected_item(owner)

    for _ in range(undo_count):
        await set_opt_out(office, owner)
        item_id = await office.add_item(owner, order, menuItemId=margherita["id"], removedItemId=item_id)

    assert [item["unitPriceCents"] for item in (await get_order())["items"]] == [1234]


async def test_corrected_price_does_not_apply_to_another_members_item(
    office, order, margherita, add_corrected_item, get_order
):
    item_id = await add_corrected_item(office.cara)

    await office.add_item(office.anna, order, menuItemId=margherita["id"], removedItemId=item_id)

    assert (await get_order())["items"][-1]["unitPriceCents"] == margherita["priceCents"]
