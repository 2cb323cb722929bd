import pytest

from tests.support.api_client import expect_error


async def test_unrated_restaurant_has_no_average(office):
    assert (office.restaurant["averageRating"], office.restaurant["ratingCount"]) == (None, 0)


async def test_list_shows_the_average_and_the_count(office, restaurant_path):
    await office.anna.put(f"{restaurant_path}/rating", {"stars": 5})
    await office.ben.put(f"{restaurant_path}/rating", {"stars": 4})

    [restaurant] = await office.cara.get(f"{office.path}/restaurants")

    assert (restaurant["averageRating"], restaurant["ratingCount"]) == (4.5, 2)


async def test_new_rating_replaces_the_previous_rating(office, restaurant_path):
    await office.ben.put(f"{restaurant_path}/rating", {"stars": 5})
    await office.ben.put(f"{restaurant_path}/rating", {"stars": 1})

    restaurant = await office.ben.get(restaurant_path)

    assert (restaurant["ownRating"], restaurant["averageRating"], restaurant["ratingCount"]) == (1, 1, 1)


async def test_own_rating_is_per_member(office, restaurant_path):
    await office.ben.put(f"{restaurant_path}/rating", {"stars": 5})

    assert (await office.cara.get(restaurant_path))["ownRating"] is None


@pytest.mark.parametrize("stars", [0, 6, 4.5, "5", True])
async def test_rating_must_be_an_integer_from_1_to_5(office, restaurant_path, stars):
    with expect_error("invalid_request"):
        await office.ben.put(f"{restaurant_path}/rating", {"stars": stars})
