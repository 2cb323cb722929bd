import pytest

from noonish.limits import PAGE_SIZE
from tests.support.api_client import expect_error


@pytest.fixture
def list_previous_items(office):
    return lambda member: member.get(f"/restaurants/{office.restaurant['id']}/previous-items")


async def test_pages_list_each_order_once_while_a_new_one_starts(office):
    order_ids = [(await office.start_order(office.ben))["id"] for _ in range(PAGE_SIZE + 1)]

    first_page = await office.cara.get(f"{office.path}/orders")
    await office.start_order(office.ben)
    last_page = await office.cara.get(f"{office.path}/orders?cursor={first_page['nextCursor']}")

    assert [order["id"] for order in first_page["orders"] + last_page["orders"]] == order_ids[::-1]
    assert last_page["nextCursor"] is None


async def test_history_shows_the_callers_own_share(office):
    await office.create_settled_order(office.ben, {office.ben: 500, office.cara: 800}, tipCents=100)

    [participant_view] = (await office.cara.get(f"{office.path}/orders"))["orders"]
    [other_view] = (await office.anna.get(f"{office.path}/orders"))["orders"]

    assert (participant_view["ownTotalCents"], participant_view["memberCount"]) == (850, 2)
    assert other_view["ownTotalCents"] is None


async def test_former_member_sees_only_the_placed_orders_that_they_are_part_of(office):
    own_order = await office.create_delivered_order(office.ben, {office.cara: 800})
    other_order = await office.create_delivered_order(office.ben, {office.anna: 800})

    await office.anna.patch(f"{office.path}/members/{office.cara.id}", {"status": "removed"})

    assert [order["id"] for order in (await office.cara.get(f"{office.path}/orders"))["orders"]] == [own_order["id"]]
    with expect_error("not_found"):
        await office.cara.get(f"/orders/{other_order['id']}")


async def test_previous_items_have_the_current_price(office, order, margherita, update_menu, list_previous_items):
    await office.add_item(office.cara, order, menuItemId=margherita["id"], quantity=2, note="Extra basil")
    await office.set_status(office.ben, order, "locked", "ordered")

    await update_menu(menuItems=[margherita | {"priceCents": 990}])

    [item] = await list_previous_items(office.cara)
    assert (item["name"], item["unitPriceCents"], item["quantity"], item["note"]) == (
        "Margherita",
        990,
        2,
        "Extra basil",
    )


async def test_previous_items_omit_a_removed_menu_item(office, order, margherita, update_menu, list_previous_items):
    await office.add_item(office.cara, order, menuItemId=margherita["id"])
    await office.add_item(office.cara, order, customName="Soup")
    await office.set_status(office.ben, order, "locked", "ordered")

    await update_menu(removedMenuItemIds=[margherita["id"]])

    assert [item["name"] for item in await list_previous_items(office.cara)] == ["Soup"]


async def test_previous_items_are_those_of_the_members_last_placed_order(office, list_previous_items):
    await office.create_settled_order(office.ben, {office.cara: 100})
    await office.create_settled_order(office.ben, {office.cara: 200, office.anna: 300})
    await office.create_settled_order(office.ben, {office.anna: 400})
    cancelled_order = await office.create_delivered_order(office.ben, {office.cara: 500})
    await office.set_status(office.ben, cancelled_order, "cancelled")

    assert [item["unitPriceCents"] for item in await list_previous_items(office.cara)] == [200]
