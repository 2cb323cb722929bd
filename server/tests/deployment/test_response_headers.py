import pytest

ASSET_PATH = "/app/assets/index-B1x9kQ2f.js"


@pytest.fixture
def browser(create_client, tmp_path):
    (tmp_path / "index.html").write_text("<title>Noonish</title>")
    (tmp_path / "assets").mkdir()
    (tmp_path / ASSET_PATH.removeprefix("/app/")).write_text("startApp();\n" * 1000)
    client = create_client(web_build_directory=tmp_path)
    client.headers["Accept"] = "text/html"
    return client


@pytest.mark.parametrize("path", ["/me", "/health", "/orders/invalid", "/missing"])
async def test_api_response_is_not_stored(http_client, sign_in, path):
    user = await sign_in("anna@acme.example")

    response = await http_client.get(path, headers=user.headers)

    assert response.headers["Cache-Control"] == "no-store"


async def test_today_keeps_its_own_cache_control(http_client, office):
    response = await http_client.get(f"{office.path}/today", headers=office.anna.headers)

    assert response.headers["Cache-Control"] == "private, no-cache"


async def test_large_api_response_is_compressed(http_client, sign_in):
    user = await sign_in("anna@acme.example")

    response = await http_client.get("/timezones?locale=en", headers=user.headers)

    assert response.headers["Content-Encoding"] == "gzip"


async def test_hashed_asset_is_compressed_and_cached_for_a_year(browser):
    response = await browser.get(ASSET_PATH)

    assert response.headers["Content-Encoding"] == "gzip"
    assert response.headers["Cache-Control"] == "public, max-age=31536000, immutable"


@pytest.mark.parametrize("path", ["/app/", "/app/index.html", "/app/ledger", "/app/assets/missing.js"])
async def test_index_page_is_not_stored(browser, path):
    response = await browser.get(path)

    assert (response.text, response.headers["Cache-Control"]) == ("<title>Noonish</title>", "no-store")


async def test_missing_asset_is_not_stored(browser):
    response = await browser.get("/app/assets/missing.js", headers={"Accept": "*/*"})

    assert (response.status_code, response.headers["Cache-Control"]) == (404, "no-store")


@pytest.mark.parametrize("path", ["/app/", "/health", "/missing", "/unsubscribe/en/invalid"])
async def test_response_has_the_security_headers(browser, path):
    headers = (await browser.get(path)).headers

    assert {"default-src 'self'", "frame-ancestors 'none'"} <= set(headers["Content-Security-Policy"].split("; "))
    assert headers["X-Content-Type-Options"] == "nosniff"
    assert headers["Referrer-Policy"] == "no-referrer"
    assert headers["Strict-Transport-Security"] == "max-age=31536000"
