import pytest

from tests.support.reports import add_message


@pytest.fixture
async def order(office):
    return await office.start_order(office.anna)


@pytest.fixture
async def message_id(office, order):
    return await add_message(office.ben, order, "Insult")
