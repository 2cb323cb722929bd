"""Derives requests from an operation of openapi.json, each with one value replaced."""

import json
from dataclasses import dataclass, replace
from pathlib import Path
from urllib.parse import quote

OPENAPI_DOCUMENT = json.loads((Path(__file__).parents[2] / "openapi.json").read_text())

EXAMPLES_BY_NAME = {"email": "nora@acme.example", "code": "123456", "timezone": "Europe/Berlin", "token": "a" * 64}
EXAMPLES_BY_TYPE = {
    "uuid": "00000000-0000-4000-8000-000000000000",
    "string": "text",
    "integer": 1,
    "boolean": True,
    "array": [],
}


@dataclass(frozen=True)
class ExampleRequest:
    method: str
    path_template: str
    headers: dict
    parameters: dict
    body: object

    @property
    def operation(self):
        return OPENAPI_DOCUMENT["paths"][self.path_template][self.method]

    @property
    def url(self):
        texts = {name: quote(str(value), safe="", errors="surrogatepass") for name, value in self.parameters.items()}
        query = "&".join(f"{name}={text}" for name, text in texts.items() if f"{{{name}}}" not in self.path_template)
        return f"{self.path_template.format(**texts)}?{query}"


def get_body_schema(operation, media_type):
    return operation.get("requestBody", {}).get("content", {}).get(media_type, {}).get("schema")


def list_alternatives(schema):
    """Resolve references and unions to the schemas of the values other than null."""
    if "$ref" in schema:
        return list_alternatives(OPENAPI_DOCUMENT["components"]["schemas"][schema["$ref"].rpartition("/")[2]])
    if members := schema.get("anyOf") or schema.get("oneOf"):
        return [alternative for member in members for alternative in list_alternatives(member)]
    return [] if schema["type"] == "null" else [schema]


def build_example(schema, name=None):
    schema = list_alternatives(schema)[0]
    if schema["type"] == "object":
        return {key: build_example(schema["properties"][key], key) for key in schema.get("required", [])}
    if "const" in schema:
        return schema["const"]
    if "enum" in schema:
        return schema["enum"][0]
    return EXAMPLES_BY_NAME.get(name) or EXAMPLES_BY_TYPE.get(schema.get("format"), EXAMPLES_BY_TYPE[schema["type"]])


def generate_values(schema, example, list_values):
    """Yield example with each of its parts in turn replaced by each of list_values(the part's schema)."""
    for alternative in list_alternatives(schema):
        yield from list_values(alternative)
        if alternative["type"] == "array":
            items = generate_values(alternative["items"], example[0] if example else None, list_values)
            yield from ([item] for item in items)
        if alternative["type"] == "object":
            yield from _generate_objects(alternative, example or build_example(alternative), list_values)


def _generate_objects(schema, example, list_values):
    properties = schema.get("properties", {})
    is_other_union_member = any(
        example.get(name) != field["const"] for name, field in properties.items() if "const" in field
    )
    if not is_other_union_member:
        for name, field in properties.items():
            yield from (example | {name: value} for value in generate_values(field, example.get(name), list_values))


def generate_parameter_variants(request, list_values):
    for parameter in request.operation.get("parameters", []):
        for value in generate_values(parameter["schema"], None, list_values):
            yield replace(request, parameters=request.parameters | {parameter["name"]: value})


def generate_body_variants(request, list_values):
    if schema := get_body_schema(request.operation, "application/json"):
        yield from (replace(request, body=body) for body in generate_values(schema, request.body, list_values))
