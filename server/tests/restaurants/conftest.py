import pytest


@pytest.fixture
def restaurant_path(office):
    return f"/restaurants/{office.restaurant['id']}"


@pytest.fixture
async def other_group(office):
    """A group whose only member is ben."""
    return await office.ben.post("/groups", {"name": "Flat", "timezone": "Europe/Berlin"})
