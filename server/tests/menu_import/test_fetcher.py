import gzip
import ssl

import pytest

from noonish.errors import ApiError
from noonish.limits import MAX_UPLOAD_BYTES
from tests.menu_import.fake_internet import PUBLIC_ADDRESS


async def fetch_content(internet, address="https://pizza.example/"):
    return (await internet.fetcher.fetch_address(address)).content


async def test_connects_to_the_checked_address_under_the_original_host_name(internet):
    internet.add_response("/")

    await fetch_content(internet)

    [request] = internet.requests
    assert request.url.host == PUBLIC_ADDRESS
    assert request.headers["Host"] == request.extensions["sni_hostname"] == "pizza.example"


@pytest.mark.parametrize("address", ["pizza.example", "Pizza.Example/#menu", "pizza.example:8443"])
async def test_address_without_scheme_uses_https(internet, address):
    internet.add_response("/")

    await fetch_content(internet, address)

    assert [request.url.scheme for request in internet.requests] == ["https"]


async def test_address_without_scheme_reaches_an_http_only_site(internet):
    internet.add_response("/", "menu")
    internet.refused_schemes.add("https")

    assert await fetch_content(internet, "pizza.example") == b"menu"


async def test_explicit_https_is_not_downgraded(internet):
    internet.add_response("/")
    internet.refused_schemes.add("https")

    with pytest.raises(ApiError, match="menu_unreachable"):
        await fetch_content(internet)


@pytest.mark.parametrize(
    "address",
    ["file:///menu.html", "ftp://pizza.example", "https://", "https://a:b@pizza.example", "a b", "pizza.example:99999"],
)
async def test_invalid_address_is_refused(internet, address):
    with pytest.raises(ApiError, match="menu_url_invalid"):
        await fetch_content(internet, address)


@pytest.mark.parametrize(
    "ip_address",
    [
        *["127.0.0.1", "10.0.0.8", "192.168.1.1", "169.254.1.1", "100.64.0.1", "0.0.0.0", "224.0.0.1", "192.0.0.9"],
        *["::1", "fd00::1", "fe80::1", "::ffff:10.0.0.8", "64:ff9b::a00:8", "2002:a00:8::"],
    ],
)
async def test_host_with_any_non_public_address_is_not_contacted(internet, ip_address):
    internet.addresses["pizza.example"].append(ip_address)

    with pytest.raises(ApiError, match="menu_url_forbidden"):
        await fetch_content(internet)
    assert internet.requests == []


@pytest.mark.parametrize("location", ["http://10.0.0.8/", "http://[::1]/", "//intranet.example/"])
async def test_redirect_to_a_private_address_is_not_followed(internet, location):
    internet.addresses["intranet.example"] = ["10.0.0.8"]
    internet.add_redirect("/", location)

    with pytest.raises(ApiError, match="menu_url_forbidden"):
        await fetch_content(internet)
    assert len(internet.requests) == 1


async def test_five_redirects_are_followed(internet):
    for index in range(5):
        internet.add_redirect(f"/{index}", f"/{index + 1}")
    internet.add_response("/5", "menu")

    assert await fetch_content(internet, "pizza.example/0") == b"menu"


async def test_sixth_redirect_is_refused(internet):
    internet.add_redirect("/", "/")

    with pytest.raises(ApiError, match="menu_too_many_redirects"):
        await fetch_content(internet)
    assert len(internet.requests) == 6


@pytest.mark.parametrize("address", ["unknown.example", "pizza.example/missing"])
async def test_missing_host_or_page_is_unreachable(internet, address):
    with pytest.raises(ApiError, match="menu_unreachable"):
        await fetch_content(internet, address)


async def test_tls_error_after_the_handshake_is_unreachable(internet):
    async def stream_page():
        yield b"menu"
        raise ssl.SSLError

    internet.add_response("/", stream_page())

    with pytest.raises(ApiError, match="menu_unreachable"):
        await fetch_content(internet)


async def test_declared_oversized_response_is_refused(internet):
    internet.add_response("/", headers={"Content-Length": str(MAX_UPLOAD_BYTES + 1)})

    with pytest.raises(ApiError, match="payload_too_large"):
        await fetch_content(internet)


async def test_undeclared_oversized_response_is_refused(internet):
    internet.add_response("/", bytes(MAX_UPLOAD_BYTES + 1))

    with pytest.raises(ApiError, match="payload_too_large"):
        await fetch_content(internet)


async def test_gzip_response_is_decompressed(internet):
    internet.add_response("/", gzip.compress(b"menu"), headers={"Content-Encoding": "gzip"})

    assert await fetch_content(internet) == b"menu"


async def test_size_limit_applies_after_decompression(internet):
    internet.add_response("/", gzip.compress(bytes(MAX_UPLOAD_BYTES + 1)), headers={"Content-Encoding": "gzip"})

    with pytest.raises(ApiError, match="payload_too_large"):
        await fetch_content(internet)
