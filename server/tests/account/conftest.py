import pytest

from tests.account.user_data import create_user_data


@pytest.fixture
async def user_data(office):
    await create_user_data(office)
