import pytest

from tests.support.api_client import expect_error

ITEM_OPERATIONS = [("update_item", {"quantity": 2, "note": None}), ("remove_item", {})]


@pytest.fixture
def submit_operation(office, order):
    return lambda member, operation_type, **fields: office.submit_operation(
        member, operation_type, orderId=order["id"], **fields
    )


async def test_item_keeps_the_name_and_price_from_when_it_was_added(
    office, submit_operation, get_order, margherita, update_menu
):
    await submit_operation(office.cara, "add_item", menuItemId=margherita["id"], quantity=1)

    await update_menu(menuItems=[margherita | {"name": "Regina", "priceCents": 990}])

    [item] = (await get_order())["items"]
    assert (item["name"], item["dishNumber"], item["unitPriceCents"]) == ("Margherita", "1", 800)


async def test_member_cannot_set_the_price_of_a_menu_item(office, submit_operation, get_order, margherita):
    fields = {"quantity": 1, "note": None, "customName": "Bread", "unitPriceCents": 1}
    item_id = await submit_operation(office.cara, "add_item", menuItemId=margherita["id"], **fields)

    await submit_operation(office.cara, "update_item", itemId=item_id, **fields)

    [item] = (await get_order())["items"]
    assert (item["name"], item["unitPriceCents"]) == ("Margherita", 800)


async def test_removed_menu_item_is_refused(office, submit_operation, margherita, update_menu):
    await update_menu(removedMenuItemIds=[margherita["id"]])

    with expect_error("menu_item_unavailable"):
        await submit_operation(office.cara, "add_item", menuItemId=margherita["id"], quantity=1)


async def test_menu_item_of_another_restaurant_is_refused(office, submit_operation):
    restaurant = await office.add_restaurant("Kaito", menuItems=[{"name": "Maki", "priceCents": 500}])

    with expect_error("menu_item_unavailable"):
        await submit_operation(office.cara, "add_item", menuItemId=restaurant["menuItems"][0]["id"], quantity=1)


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("quantity", 1),
        ("quantity", 20),
        ("unitPriceCents", 0),
        ("unitPriceCents", 1_000_000),
        pytest.param("note", "🍕" * 200, id="note-200"),
    ],
)
async def test_value_at_a_limit_is_stored(office, order, get_order, name, value):
    await office.add_item(office.cara, order, **{name: value})

    assert (await get_order())["items"][0][name] == value


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("quantity", 0),
        ("quantity", 21),
        ("quantity", 1.5),
        ("unitPriceCents", None),
        ("unitPriceCents", -1),
        ("unitPriceCents", 1_000_001),
        ("customName", " "),
        pytest.param("customName", "a" * 121, id="customName-121"),
        pytest.param("note", "🍕" * 201, id="note-201"),
        pytest.param("note", "a\x00b", id="note-null-character"),
    ],
)
async def test_invalid_value_is_refused_by_name(office, order, name, value):
    with expect_error("invalid_request") as error_info:
        await office.add_item(office.cara, order, **{name: value})

    assert name in error_info.value.detail


@pytest.mark.usefixtures("item_id")
async def test_display_name_with_accent_and_emoji_round_trips(office, get_order):
    await office.cara.patch("/me", {"displayName": "Zoë ❤️"})

    assert {"id": office.cara.id, "displayName": "Zoë ❤️"} in (await get_order())["users"]


@pytest.mark.usefixtures("item_id")
async def test_item_count_is_limited(office, order, monkeypatch):
    monkeypatch.setattr("noonish.orders.own_items.MAX_ORDER_ITEMS", 1)

    with expect_error("limit_exceeded"):
        await office.add_item(office.anna, order)


async def test_member_edits_a_custom_item(office, submit_operation, item_id, get_order):
    await submit_operation(
        office.cara, "update_item", itemId=item_id, quantity=2, note=" Hot ", customName="Pho", unitPriceCents=950
    )

    [item] = (await get_order())["items"]
    assert (item["name"], item["unitPriceCents"], item["quantity"], item["note"]) == ("Pho", 950, 2, "Hot")


async def test_repeated_removal_succeeds(office, submit_operation, item_id, get_order):
    for _ in range(2):
        await submit_operation(office.cara, "remove_item", itemId=item_id)

    assert (await get_order())["items"] == []


async def test_edit_of_a_removed_item_is_refused(office, submit_operation, order_path, item_id):
    await office.ben.delete(f"{order_path}/items/{item_id}")

    with expect_error("item_removed"):
        await submit_operation(office.cara, "update_item", itemId=item_id, quantity=2, note=None)


@pytest.mark.parametrize(("operation_type", "fields"), ITEM_OPERATIONS)
async def test_member_cannot_change_another_members_item(office, submit_operation, item_id, operation_type, fields):
    with expect_error("forbidden"):
        await submit_operation(office.anna, operation_type, itemId=item_id, **fields)


@pytest.mark.parametrize(("operation_type", "fields"), ITEM_OPERATIONS)
async def test_member_cannot_change_an_item_after_the_lock(
    office, order, submit_operation, item_id, operation_type, fields
):
    await office.set_status(office.ben, order, "locked")

    with expect_error("order_locked"):
        await submit_operation(office.cara, operation_type, itemId=item_id, **fields)


async def test_cancelled_order_refuses_items(office, order):
    await office.set_status(office.ben, order, "cancelled")

    with expect_error("order_cancelled"):
        await office.add_item(office.cara, order)


@pytest.mark.usefixtures("item_id")
async def test_opt_out_of_an_order_removes_the_items_of_that_order_only(office, order, submit_operation):
    await office.add_item(office.cara, await office.start_order(office.anna))

    await submit_operation(office.cara, "set_opt_out", optedOut=True, date=order["date"])

    assert [len(order["items"]) for order in (await office.get_today())["orders"]] == [0, 1]


async def test_new_item_ends_the_opt_out(office, order, submit_operation, get_order):
    await submit_operation(office.cara, "set_opt_out", optedOut=True, date=order["date"])

    await office.add_item(office.cara, order)

    assert (await get_order())["optedOutUserIds"] == []
