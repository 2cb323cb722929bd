import pytest

from tests.support.api_client import expect_error


@pytest.fixture
async def item_ids(office, order):
    """The items of the delivered order: a pizza and three rolls for cara, and a salad for anna."""
    item_ids = {
        "pizza": await office.add_item(office.cara, order, 800),
        "rolls": await office.add_item(office.cara, order, 350, quantity=3),
        "salad": await office.add_item(office.anna, order, 700),
    }
    await office.set_status(office.ben, order, "locked", "delivered")
    return item_ids


@pytest.fixture
def set_arrivals(order_path, item_ids):
    def send_arrivals(member, **quantities):
        items = [{"itemId": item_ids[name], "arrivedQuantity": quantity} for name, quantity in quantities.items()]
        return member.put(f"{order_path}/arrivals", {"items": items})

    return send_arrivals


@pytest.fixture
def get_arrivals(get_order, item_ids):
    async def read_arrivals():
        quantities = [item["arrivedQuantity"] for item in (await get_order())["items"]]
        return dict(zip(item_ids, quantities, strict=True))

    return read_arrivals


async def test_settled_share_excludes_a_missing_item(office, order, set_arrivals):
    await set_arrivals(office.cara, pizza=0)

    await office.settle_order(office.ben, order)

    assert await office.get_balances(office.cara) == {office.ben.id: -3 * 350}


async def test_two_of_three_units_are_charged_as_two(office, order, set_arrivals):
    await set_arrivals(office.cara, rolls=2)

    await office.settle_order(office.ben, order)

    assert await office.get_balances(office.cara) == {office.ben.id: -(800 + 2 * 350)}


async def test_orderer_checks_any_item(office, set_arrivals, get_arrivals):
    await set_arrivals(office.ben, pizza=1, salad=0)

    assert await get_arrivals() == {"pizza": 1, "rolls": None, "salad": 0}


async def test_request_with_another_members_item_changes_nothing(office, set_arrivals, get_arrivals):
    with expect_error("orderer_required"):
        await set_arrivals(office.anna, salad=1, pizza=1)

    assert await get_arrivals() == {"pizza": None, "rolls": None, "salad": None}


@pytest.mark.parametrize("quantity", [3, None])
async def test_check_can_be_changed_or_cleared(office, set_arrivals, get_arrivals, quantity):
    await set_arrivals(office.cara, rolls=0)

    await set_arrivals(office.cara, rolls=quantity)

    assert (await get_arrivals())["rolls"] == quantity


@pytest.mark.parametrize("quantity", [-1, 4, True])
async def test_quantity_outside_the_ordered_range_is_refused(office, set_arrivals, quantity):
    with expect_error("invalid_request"):
        await set_arrivals(office.cara, rolls=quantity)


async def test_member_confirms_only_their_own_unchecked_items(office, order_path, set_arrivals, get_arrivals):
    await set_arrivals(office.cara, pizza=0)

    await office.cara.post(f"{order_path}/arrivals/confirm")

    assert await get_arrivals() == {"pizza": 0, "rolls": 3, "salad": None}


async def test_orderer_confirms_all_unchecked_items(office, order_path, set_arrivals, get_arrivals):
    await set_arrivals(office.cara, rolls=2)

    await office.ben.post(f"{order_path}/arrivals/confirm")

    assert await get_arrivals() == {"pizza": 1, "rolls": 2, "salad": 1}


async def test_former_member_checks_their_items(office, set_arrivals, get_arrivals):
    await office.anna.patch(f"{office.path}/members/{office.cara.id}", {"status": "removed"})

    await set_arrivals(office.cara, pizza=0)

    assert (await get_arrivals())["pizza"] == 0


@pytest.mark.usefixtures("item_id")
async def test_check_before_delivery_is_refused(office, order, order_path):
    await office.set_status(office.ben, order, "locked", "ordered")

    with expect_error("order_status_invalid"):
        await office.cara.post(f"{order_path}/arrivals/confirm")


async def test_check_after_settlement_is_refused(office, order, set_arrivals):
    await office.settle_order(office.ben, order)

    with expect_error("order_settled"):
        await set_arrivals(office.cara, pizza=0)
