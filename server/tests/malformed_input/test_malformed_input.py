"""Sends malformed values in every parameter and body field of every operation in openapi.json."""

import json

import httpx
import pytest

from noonish.limits import MAX_JSON_BODY_BYTES, MAX_UPLOAD_BYTES
from tests.malformed_input.variants import (
    generate_body_variants,
    generate_parameter_variants,
    get_body_schema,
    list_alternatives,
)

VALUES_BY_TYPE = {"string": "text", "integer": 7, "number": 0.5, "array": [[]], "object": {"key": {}}}
HUGE_NUMBERS = [2**63, -(2**63), 10**400, 1e308, float("inf"), float("nan")]
# Valid in some fields, and at the limits of Python's and PostgreSQL's types.
EXTREME_VALUES_BY_FORMAT = {
    "date": ["0001-01-01", "9999-12-31", "2027-02-30"],
    "date-time": ["0001-01-01T00:00:00+23:59", "9999-12-31T23:59:59-23:59", "2027-01-11T11:00:00"],
    "time": ["00:00", "23:59", "24:00", "12:00+23:59"],
    None: [None, "", 0, -1, 2**15, 2**31, 2**53],
}
MALFORMED_JSON = {
    "deep arrays": b"[" * 100_000 + b"]" * 100_000,
    "deep objects": b'{"a":' * 500 + b"1" + b"}" * 500,
    "long integer": b"9" * 100_000,
    "invalid UTF-8": b'{"name": "\xff"}',
    "lone surrogate in a key": b'{"\\ud800": 1}',
    "truncated": b'{"name":',
}


def list_wrong_types(schema):
    return [value for value_type, value in VALUES_BY_TYPE.items() if value_type != schema["type"]]


def build_text_lister(text):
    # Also inside an address and a URL, whose fields have validators of their own.
    texts = [f"a{text}b", f"a{text}b@acme.example", f"https://a{text}b.example/{text}"]
    return lambda schema: texts if schema["type"] == "string" else []


@pytest.fixture
async def http_client(app):
    """Returns a 500 instead of raising its exception, so that one run lists all failures."""
    transport = httpx.ASGITransport(app, raise_app_exceptions=False)
    async with httpx.AsyncClient(transport=transport, base_url="https://noonish.example") as client:
        yield client


@pytest.fixture
def get_status(http_client):
    async def send_request(request, content=None, content_type="application/json"):
        content = json.dumps(request.body) if content is None else content
        headers = request.headers | {"Content-Type": content_type}
        return (await http_client.request(request.method, request.url, content=content, headers=headers)).status_code

    return send_request


def describe_request(request, status):
    return f"{status} {request.method} {request.url[:120]} {json.dumps(request.body)[:240]}"


def list_variants(requests, list_values, generators=(generate_parameter_variants, generate_body_variants)):
    return [variant for request in requests for generate in generators for variant in generate(request, list_values)]


def filter_by_media_type(requests, media_type):
    return [request for request in requests if get_body_schema(request.operation, media_type)]


async def list_unrefused(get_status, requests, *content):
    statuses = [(request, await get_status(request, *content)) for request in requests]
    return [describe_request(request, status) for request, status in statuses if not 400 <= status < 500]


async def test_wrong_type_is_refused(example_requests, get_status):
    variants = list_variants(example_requests, list_wrong_types, [generate_body_variants])

    assert await list_unrefused(get_status, variants) == []


@pytest.mark.parametrize("text", ["\x00", "\ud800", "x" * 20_000], ids=["NUL", "lone surrogate", "long text"])
async def test_malformed_text_is_refused(example_requests, get_status, text):
    assert await list_unrefused(get_status, list_variants(example_requests, build_text_lister(text))) == []


async def test_huge_number_is_refused(example_requests, get_status):
    assert await list_unrefused(get_status, list_variants(example_requests, lambda _schema: HUGE_NUMBERS)) == []


async def test_extreme_value_causes_no_server_error(example_requests, get_status):
    variants = list_variants(
        example_requests, lambda schema: EXTREME_VALUES_BY_FORMAT.get(schema.get("format"), [None])
    )

    statuses = [(variant, await get_status(variant)) for variant in variants]

    assert [describe_request(variant, status) for variant, status in statuses if status >= 500] == []


@pytest.mark.parametrize("content", MALFORMED_JSON.values(), ids=MALFORMED_JSON)
async def test_malformed_json_is_refused(example_requests, get_status, content):
    assert await list_unrefused(get_status, filter_by_media_type(example_requests, "application/json"), content) == []


@pytest.mark.parametrize("file_name_parameter", [b"", b'; filename="\x00"'], ids=["text part", "file part"])
async def test_malformed_form_field_is_refused(example_requests, get_status, file_name_parameter):
    for request in filter_by_media_type(example_requests, "multipart/form-data"):
        [schema] = list_alternatives(get_body_schema(request.operation, "multipart/form-data"))
        for name in schema["properties"]:
            header = b'Content-Disposition: form-data; name="%b"%b' % (name.encode(), file_name_parameter)
            content = b"--b\r\n%b\r\n\r\na\x00\xed\xa0\x80\xff\r\n--b--\r\n" % header

            assert await list_unrefused(get_status, [request], content, "multipart/form-data; boundary=b") == []


async def test_oversized_body_is_refused(example_requests, get_status):
    content = bytes(MAX_UPLOAD_BYTES + 1)

    assert {await get_status(request, content) for request in example_requests} == {413}


async def test_only_uploads_may_exceed_the_json_limit(example_requests, get_status):
    content = bytes(MAX_JSON_BODY_BYTES + 1)

    admitted_requests = [request for request in example_requests if await get_status(request, content) != 413]

    assert admitted_requests == filter_by_media_type(example_requests, "multipart/form-data")
