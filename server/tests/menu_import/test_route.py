import asyncio
import subprocess
import sys

import psutil
import pytest
from PIL import Image

from noonish.limits import MAX_UPLOAD_BYTES
from noonish.menu_import.router import IMPORTS_PER_USER, get_menu_importer
from noonish.menu_import.service import MenuImporter
from noonish.menu_import.worker import read_document_in_worker
from tests.menu_import.documents import TWO_COLUMN_PRICES, TWO_COLUMN_TEXTS, build_pdf, draw_flyer, encode_image
from tests.support.api_client import expect_error

MENU_PAGE = "<h2>Pizza</h2><p>1. Margherita 7,50 €</p><p>2. Frutti di mare Tagespreis</p>"


@pytest.fixture(autouse=True)
def configure_importer(app, internet):
    # The worker has a low priority, so on a busy machine it can exceed the production timeout.
    def configure(timeout_seconds=600, **options):
        importer = MenuImporter(internet.fetcher, timeout_seconds, **options)
        app.dependency_overrides[get_menu_importer] = lambda: importer

    configure()
    return configure


@pytest.fixture
async def user(sign_in):
    return await sign_in("anna@example.com")


@pytest.fixture
async def running_import(user, internet, configure_importer):
    """An import that holds the only slot while it waits for its website."""
    configure_importer(max_import_count=1)
    started, released = asyncio.Event(), asyncio.Event()

    async def stream_page():
        started.set()
        await released.wait()
        yield MENU_PAGE.encode()

    internet.add_response("/", stream_page())
    task = asyncio.create_task(import_website(user))
    await started.wait()
    yield
    released.set()
    await task


async def import_website(client, url="pizza.example"):
    return (await client.post("/menus/import", files={"url": (None, url)}))["items"]


async def import_photo(client, content):
    return (await client.post("/menus/import", files={"photo": ("flyer.jpg", content)}))["items"]


async def test_website_import_returns_the_suggested_items(user, internet):
    internet.add_response("/", MENU_PAGE)

    assert await import_website(user, " pizza.example ") == [
        {"name": "Margherita", "priceCents": 750, "category": "Pizza", "dishNumber": "1"},
        {"name": "Frutti di mare", "priceCents": None, "category": "Pizza", "dishNumber": "2"},
    ]


async def test_photo_import_returns_the_suggested_items(user):
    items = await import_photo(user, encode_image(draw_flyer(TWO_COLUMN_TEXTS)))

    assert {item["name"]: item["priceCents"] for item in items} == TWO_COLUMN_PRICES


async def test_menu_link_wins_over_a_teaser_on_the_home_page(user, internet):
    internet.add_response("/", '<nav><a href="/about">About</a><a href="/eat">Speisekarte</a></nav><p>Pasta 6 €</p>')
    internet.add_response("/eat", MENU_PAGE)

    assert [item["name"] for item in await import_website(user)] == ["Margherita", "Frutti di mare"]


async def test_pdf_behind_the_menu_page_is_found(user, internet):
    internet.add_response("/", '<a href="/carte/">La carte</a>')
    internet.add_response("/carte/", '<a href="summer.pdf">Télécharger</a>')
    internet.add_response("/carte/summer.pdf", build_pdf(TWO_COLUMN_TEXTS))

    assert [item["name"] for item in await import_website(user)] == list(TWO_COLUMN_PRICES)


async def test_broken_menu_link_keeps_the_items_of_the_page(user, internet):
    internet.add_response("/", f'{MENU_PAGE}<a href="/missing">Menu</a>')

    assert len(await import_website(user)) == 2


async def test_menu_link_to_a_private_address_is_not_followed(user, internet):
    internet.add_response("/", '<a href="http://10.0.0.8/menu">Menu</a>')

    with expect_error("menu_url_forbidden"):
        await import_website(user)
    assert len(internet.requests) == 1


async def test_linked_javascript_menu_is_reported(user, internet):
    internet.add_response("/", '<a href="/menu">Menu</a>')
    internet.add_response("/menu", '<div id="app"></div><script src="app.js"></script>')

    with expect_error("menu_needs_javascript"):
        await import_website(user)


@pytest.mark.parametrize("content", [MENU_PAGE.encode(), b"\xff\xd8\xff truncated"], ids=["page", "truncated"])
async def test_photo_that_is_no_valid_image_is_refused(user, content):
    with expect_error("image_invalid"):
        await import_photo(user, content)


async def test_photo_over_the_pixel_limit_is_refused(user):
    with expect_error("image_too_large"):
        await import_photo(user, encode_image(Image.new("1", (8000, 7000)), "PNG"))


async def test_photo_over_the_size_limit_is_refused(user):
    with expect_error("payload_too_large"):
        await import_photo(user, bytes(MAX_UPLOAD_BYTES + 1))


@pytest.mark.parametrize("files", [None, {"url": (None, "pizza.example"), "photo": ("flyer.jpg", b"photo")}])
async def test_exactly_one_source_is_required(user, files):
    with expect_error("invalid_request"):
        await user.post("/menus/import", files=files)


async def test_import_requires_sign_in(anonymous):
    with expect_error("unauthorized"):
        await import_website(anonymous)


async def test_31st_import_in_an_hour_is_refused(user, services):
    for _ in range(30):
        await IMPORTS_PER_USER.record_hit(services, user.id)

    with expect_error("rate_limited"):
        await import_website(user)


async def test_stalled_website_times_out(user, internet, configure_importer):
    async def stream_page():
        yield await asyncio.Future()

    configure_importer(timeout_seconds=0)
    internet.add_response("/", stream_page())

    with expect_error("menu_timeout"):
        await import_website(user)


@pytest.mark.usefixtures("running_import")
async def test_import_over_the_concurrency_limit_is_refused(user):
    with expect_error("server_busy"):
        await import_website(user)


@pytest.mark.usefixtures("running_import")
async def test_running_import_holds_no_database_connection(services):
    assert services.database.engine.pool.checkedout() == 0


async def test_cancellation_ends_the_worker_process():
    existing_children = set(psutil.Process().children())
    task = asyncio.create_task(read_document_in_worker(encode_image(draw_flyer(TWO_COLUMN_TEXTS))))
    workers = set()
    while not workers:
        workers = set(await asyncio.to_thread(psutil.Process().children)) - existing_children

    task.cancel()
    await asyncio.wait([task])

    assert not any(worker.is_running() for worker in workers)


def test_api_process_does_not_load_the_extraction_libraries():
    script = "import sys, noonish.app; print(*sys.modules)"

    module_names = subprocess.check_output([sys.executable, "-c", script], text=True).split()

    assert {"bs4", "cv2", "numpy", "pdfplumber"}.isdisjoint(module_names)
