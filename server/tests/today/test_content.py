from tests.support.database import record_statements
from tests.support.polls import DEADLINE, add_vote, run_poll_jobs, set_opt_out, start_poll

LOCAL_MIDNIGHT = "2027-01-11T23:00:00Z"


async def test_date_is_the_local_date_of_the_group(office, clock):
    clock.set_time("2027-01-31T23:30:00Z")

    assert (await office.get_today())["date"] == "2027-02-01"


async def test_only_unsettled_orders_remain_after_midnight(office, clock):
    anna, ben = office.anna, office.ben
    await office.create_settled_order(anna, {ben: 800})
    await office.set_status(anna, await office.start_order(anna), "cancelled")
    await office.create_delivered_order(anna, {ben: 800})
    assert [order["status"] for order in (await office.get_today())["orders"]] == ["settled", "cancelled", "delivered"]

    clock.set_time(LOCAL_MIDNIGHT)

    assert [order["status"] for order in (await office.get_today())["orders"]] == ["delivered"]


async def test_closed_poll_and_opt_outs_end_at_midnight(office, services, clock):
    await start_poll(office)
    await set_opt_out(office, office.ben)
    await run_poll_jobs(services, DEADLINE)

    clock.set_time(LOCAL_MIDNIGHT)

    today = await office.get_today()
    assert (today["poll"], today["optedOutUserIds"]) == (None, [])


async def test_members_have_no_private_fields(office):
    [member, *_] = (await office.get_today())["members"]

    assert member.keys() == {"id", "displayName", "role"}


async def test_statement_count_does_not_grow_with_members_items_or_history(office, sign_in, clock):
    async def create_lunch(members):
        poll = await start_poll(office, f"Restaurant {len(members)}", deadline=clock.format_instant_after(hours=1))
        for member in members:
            await add_vote(office, member, poll["options"][0])
            await office.create_settled_order(office.anna, {member: 800})
        await office.create_delivered_order(office.anna, dict.fromkeys(members, 800))

    await create_lunch([office.ben])
    with record_statements() as small_group_statements:
        await office.get_today()
    clock.advance_time(days=1)
    await create_lunch([await office.add_member(await sign_in(f"member{index}@acme.example")) for index in range(8)])

    with record_statements() as statements:
        today = await office.get_today()

    assert len(today["orders"]) == 10
    assert len(statements) == len(small_group_statements)
