"""Calls every route of routes.py as each kind of user."""

import json
import re
from string import Template
from uuid import uuid4

import pytest
from fastapi.routing import iter_route_contexts

from tests.authorization.access import SUCCESS
from tests.authorization.routes import GROUP_ROUTES, PUBLIC_ROUTES, USER_ROUTES
from tests.authorization.scenario import build_photo_upload, create_scenario
from tests.support.api_client import ProblemError, expect_error
from tests.support.database import disable_commits


@pytest.fixture
async def scenario(sign_in):
    return await create_scenario(sign_in, "acme.example")


@pytest.fixture
async def other_scenario(sign_in):
    return await create_scenario(sign_in, "other.example")


@pytest.fixture
def rollback_requests(app, scenario):
    disable_commits(app)


def describe_route(route):
    return f"{route.request_line} {json.dumps(route.body)}"


def get_allowed_client(scenario, route):
    return scenario.clients_by_role[route.access.allowed_roles[0]]


async def send_request(client, route, ids):
    method, path = Template(route.request_line).substitute(ids).split()
    body = json.loads(Template(json.dumps(route.body)).substitute(ids, client_id=uuid4()))
    return await client.send_request(method, path, body, files=build_photo_upload() if route.has_photo else None)


async def get_outcome(client, route, ids):
    """Return SUCCESS or the error code."""
    try:
        await send_request(client, route, ids)
    except ProblemError as error:
        return error.code
    return SUCCESS


async def list_accepted_foreign_ids(route, scenario, other_scenario):
    """Call route once for each placeholder after its first, with that id from other_scenario."""
    client = get_allowed_client(scenario, route)
    names = [name for name in Template(describe_route(route)).get_identifiers() if name in scenario.ids]
    return [
        name
        for name in names[1:]
        if await get_outcome(client, route, scenario.ids | {name: other_scenario.ids[name]}) == SUCCESS
    ]


async def read_group_data(scenario):
    routes = [route for route in GROUP_ROUTES if route.request_line.startswith("GET")]
    return [await send_request(get_allowed_client(scenario, route), route, scenario.ids) for route in routes]


def test_every_route_has_an_entry(app):
    def remove_parameters(request_line):
        return re.sub(r"\$\w+|{.+?}", "{}", request_line.partition("?")[0])

    served_routes = [f"{method} {route.path}" for route in iter_route_contexts(app.routes) for method in route.methods]
    listed_routes = PUBLIC_ROUTES + USER_ROUTES + [route.request_line for route in GROUP_ROUTES]

    assert set(map(remove_parameters, served_routes)) == set(map(remove_parameters, listed_routes))


@pytest.mark.parametrize("request_line", USER_ROUTES)
async def test_user_route_requires_sign_in(anonymous, request_line):
    with expect_error("unauthorized"):
        await anonymous.send_request(*request_line.split())


async def test_group_routes_require_sign_in(scenario, anonymous):
    for route in GROUP_ROUTES:
        assert await get_outcome(anonymous, route, scenario.ids) == "unauthorized", describe_route(route)


@pytest.mark.usefixtures("rollback_requests")
async def test_member_with_the_role_is_allowed(scenario):
    for route in GROUP_ROUTES:
        for role in route.access.allowed_roles:
            outcome = await get_outcome(scenario.clients_by_role[role], route, scenario.ids)
            assert outcome == SUCCESS, f"{role}: {describe_route(route)}"


async def test_member_without_the_role_is_refused(scenario):
    for route in GROUP_ROUTES:
        for role in route.access.denied_roles:
            outcome = await get_outcome(scenario.clients_by_role[role], route, scenario.ids)
            assert outcome == route.access.error_code, f"{role}: {describe_route(route)}"


async def test_non_member_does_not_learn_that_the_group_exists(scenario, other_scenario):
    non_member = other_scenario.clients_by_role["admin"]

    for route in GROUP_ROUTES:
        assert await get_outcome(non_member, route, scenario.ids) == "not_found", describe_route(route)


@pytest.mark.usefixtures("rollback_requests")
@pytest.mark.parametrize("role", ["pending_member", "removed_member"])
async def test_inactive_member_gets_the_listed_outcome(scenario, role):
    for route in GROUP_ROUTES:
        outcome = await get_outcome(scenario.clients_by_role[role], route, scenario.ids)
        assert outcome == getattr(route, role), describe_route(route)


@pytest.mark.usefixtures("rollback_requests")
@pytest.mark.parametrize("role", ["pending_member", "removed_member"])
async def test_responses_to_an_inactive_member_name_no_member_or_record(scenario, role):
    routes = [route for route in GROUP_ROUTES if getattr(route, role) == SUCCESS]

    responses = [await send_request(scenario.clients_by_role[role], route, scenario.ids) for route in routes]

    assert [name for name, value in scenario.ids.items() if value in json.dumps(responses)] == ["group"]


async def test_id_from_another_group_is_refused_or_has_no_effect_there(scenario, other_scenario):
    expected_data = await read_group_data(other_scenario)

    for route in GROUP_ROUTES:
        expected_names = [route.ignored_foreign_id] if route.ignored_foreign_id else []
        assert await list_accepted_foreign_ids(route, scenario, other_scenario) == expected_names, describe_route(route)

    assert await read_group_data(other_scenario) == expected_data
