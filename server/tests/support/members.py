"""The steps of joining and leaving a group, through the HTTP API."""


async def enable_discovery(office):
    return await office.anna.patch(office.path, {"domainDiscovery": True})


async def request_to_join(office, user):
    return await user.post(f"{office.path}/join-requests")


async def update_member(office, user, admin=None, **changes):
    await (admin or office.anna).patch(f"{office.path}/members/{user.id}", changes)


async def leave_group(office, user):
    await user.delete(f"{office.path}/membership")


async def get_own_statuses(user):
    return [group["status"] for group in await user.get("/groups")]


async def get_discoverable_names(user):
    return [group["name"] for group in await user.get("/groups/discoverable")]


async def get_member_values(office, field_name, viewer=None):
    """Return the values of field_name by display name."""
    members = await (viewer or office.anna).get(f"{office.path}/members")
    return {member["displayName"]: member[field_name] for member in members}
