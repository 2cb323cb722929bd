import json
import re
from string import Template
from uuid import uuid4

import pytest

from noonish.menu_import.router import get_menu_importer
from noonish.menu_import.service import MenuImporter
from noonish.rate_limits import RateLimit
from tests.authorization.routes import GROUP_ROUTES
from tests.authorization.scenario import create_scenario
from tests.malformed_input.variants import OPENAPI_DOCUMENT, ExampleRequest, build_example, get_body_schema
from tests.menu_import.fake_internet import FakeInternet
from tests.support.database import disable_commits


def generate_group_examples(scenario, method, path_template):
    """Yield the operation's requests from the authorization tests, which are known to succeed."""
    pattern = re.sub(r"{(\w+)}", r"(?P<\1>[^/?]+)", f"{method.upper()} {path_template}") + r"(\?.*)?"
    for route in GROUP_ROUTES:
        if match := re.fullmatch(pattern, Template(route.request_line).substitute(scenario.ids)):
            headers = scenario.clients_by_role[route.access.allowed_roles[0]].headers
            body = json.loads(Template(json.dumps(route.body)).substitute(scenario.ids, client_id=uuid4()))
            yield ExampleRequest(method, path_template, headers, match.groupdict(), body)


def build_schema_example(scenario, method, path_template):
    operation = OPENAPI_DOCUMENT["paths"][path_template][method]
    parameters = {item["name"]: build_example(item["schema"], item["name"]) for item in operation.get("parameters", [])}
    body_schema = get_body_schema(operation, "application/json")
    headers = scenario.clients_by_role["admin"].headers
    return ExampleRequest(method, path_template, headers, parameters, body_schema and build_example(body_schema))


@pytest.fixture
async def example_requests(app, sign_in, monkeypatch):
    """Valid requests of an authorized caller for every operation. Each is rolled back, and none is rate limited."""
    scenario = await create_scenario(sign_in, "acme.example")

    async def ignore_hit(*_arguments):
        pass

    disable_commits(app)
    app.dependency_overrides[get_menu_importer] = lambda: MenuImporter(FakeInternet().fetcher)
    monkeypatch.setattr(RateLimit, "record_hit", ignore_hit)
    requests = []
    for path_template, operations in OPENAPI_DOCUMENT["paths"].items():
        for method in operations:
            group_examples = list(generate_group_examples(scenario, method, path_template))
            requests += group_examples or [build_schema_example(scenario, method, path_template)]
    return requests
