from tests.support.polls import get_option_names, start_poll


async def place_order(office, restaurant, final_status="ordered"):
    order = await office.start_order(office.anna, restaurantId=restaurant["id"])
    await office.add_item(office.anna, order)
    await office.set_status(office.anna, order, "locked", final_status)


async def test_poll_without_favourites_opens_empty(office):
    poll = await start_poll(office)

    assert (poll["status"], poll["options"]) == ("open", [])


async def test_favourite_that_is_closed_on_the_weekday_is_excluded(office):
    await office.add_restaurant("Closed on Monday", favourite=True, closedWeekdays=[1, 7])
    await office.add_restaurant("Closed on Tuesday", favourite=True, closedWeekdays=[2])

    await start_poll(office)

    assert await get_option_names(office) == ["Closed on Tuesday"]


async def test_archived_favourite_is_excluded(office):
    restaurant = await office.add_restaurant("Archived", favourite=True)
    await office.anna.delete(f"/restaurants/{restaurant['id']}")

    await start_poll(office, "Kaito")

    assert await get_option_names(office) == ["Kaito"]


async def test_poll_holds_the_eight_best_rated_favourites(office):
    for name, stars in zip("ABCDEFGHI", [1, 3, 3, 3, 3, 3, 3, 4, 5], strict=True):
        restaurant = await office.add_restaurant(name, favourite=True)
        await office.ben.put(f"/restaurants/{restaurant['id']}/rating", {"stars": stars})

    await start_poll(office)

    assert await get_option_names(office) == list("IHBCDEFG")


async def test_equal_ratings_sort_by_least_recent_order(office):
    first, second, _never_ordered = [await office.add_restaurant(name, favourite=True) for name in "ABC"]
    await place_order(office, second)
    await place_order(office, first)

    await start_poll(office)

    assert await get_option_names(office) == ["C", "B", "A"]


async def test_cancelled_order_does_not_count_as_recent(office):
    await place_order(office, await office.add_restaurant("A", favourite=True), "cancelled")

    await start_poll(office, "B")

    assert await get_option_names(office) == ["A", "B"]
