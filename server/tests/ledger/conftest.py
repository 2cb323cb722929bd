import pytest

from tests.support.money import create_debt


@pytest.fixture
async def debt_order(office):
    """A settled order, for which ben owes anna 1000 cents."""
    return await create_debt(office, office.ben, office.anna, 1000)
