"""The steps of a poll, through the HTTP API and the jobs."""

from noonish.polls.jobs import close_due_polls, open_due_polls

# The default schedule on the first Monday of the fake clock: 10:00 to 11:30 in Berlin.
OPEN_TIME = "2027-01-11T09:00:00Z"
DEADLINE = "2027-01-11T10:30:00Z"


async def set_schedule(office, **fields):
    return await office.anna.patch(office.path, {"orderWeekdays": [1], **fields})


async def run_poll_jobs(services, iso_instant):
    services.clock.set_time(iso_instant)
    await close_due_polls(services)
    await open_due_polls(services)


async def start_poll(office, *restaurant_names, deadline=DEADLINE):
    """Add a favourite restaurant for each name, and return a new poll. Its options are sorted by name."""
    for name in restaurant_names:
        await office.add_restaurant(name, favourite=True)
    return await office.anna.post(f"{office.path}/polls", {"deadline": deadline})


async def add_vote(office, member, option):
    return await office.submit_operation(member, "add_vote", optionId=option["id"])


async def add_volunteer(member, option):
    await member.put(f"/poll-options/{option['id']}/volunteer")


async def set_opt_out(office, member, opted_out=True, date="2027-01-11", **fields):
    await office.submit_operation(member, "set_opt_out", optedOut=opted_out, date=date, **fields)


async def get_poll(office):
    return (await office.get_today())["poll"]


async def get_option_values(office, field_name):
    return [option[field_name] for option in (await get_poll(office))["options"]]


async def get_option_names(office):
    return [restaurant["name"] for restaurant in await get_option_values(office, "restaurant")]
