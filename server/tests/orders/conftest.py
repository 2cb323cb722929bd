import pytest


@pytest.fixture
async def order(office):
    """An empty collecting order with a deadline in 30 minutes. Its orderer is ben, who is not an admin."""
    return await office.start_order(office.ben)


@pytest.fixture
def order_path(order):
    return f"/orders/{order['id']}"


@pytest.fixture
def get_order(office, order_path):
    return lambda: office.anna.get(order_path)


@pytest.fixture
async def item_id(office, order):
    """An item of cara in order: one soup for 800 cents."""
    return await office.add_item(office.cara, order)


@pytest.fixture
def margherita(office):
    return office.restaurant["menuItems"][0]


@pytest.fixture
def update_menu(office):
    return lambda **changes: office.anna.patch(f"/restaurants/{office.restaurant['id']}", changes)
