from tests.support.money import add_correction, create_debt


async def get_spending(office, member):
    return {row["month"]: row["amountCents"] for row in await member.get(f"{office.path}/monthly-spending")}


async def test_spending_lists_six_months_oldest_first(office, clock):
    await create_debt(office, office.ben, office.anna, 800)
    clock.set_time("2027-03-10T10:00:00Z")
    await create_debt(office, office.ben, office.anna, 500)
    await create_debt(office, office.ben, office.cara, 250)

    spending = await get_spending(office, office.ben)

    assert list(spending) == ["2026-10", "2026-11", "2026-12", "2027-01", "2027-02", "2027-03"]
    assert list(spending.values()) == [0, 0, 0, 800, 0, 750]


async def test_month_is_that_of_the_group_time_zone(office, clock):
    clock.set_time("2027-01-31T23:30:00Z")

    await create_debt(office, office.ben, office.anna, 800)

    assert (await get_spending(office, office.ben))["2027-02"] == 800


async def test_refund_moves_spending_from_the_member_to_the_orderer(office):
    order = await office.create_settled_order(office.anna, {office.anna: 500, office.ben: 800})

    await add_correction(office.anna, order, office.ben, -100)

    assert (await get_spending(office, office.ben))["2027-01"] == 700
    assert (await get_spending(office, office.anna))["2027-01"] == 600


async def test_unsettled_order_is_not_counted(office):
    await office.create_delivered_order(office.anna, {office.ben: 800})

    assert (await get_spending(office, office.ben))["2027-01"] == 0
