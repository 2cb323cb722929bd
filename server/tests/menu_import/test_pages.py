import json

import pytest

from noonish.errors import ApiError
from tests.menu_import.documents import extract_items, extract_prices

DISHES = [
    ("Falafel", "Chickpeas and herbs", 6),
    ("Shawarma", "Marinated chicken", 8),
    ("Halloumi", "From the grill", 7),
]
DISH_TEMPLATES = {
    "table": "<tr><td>{name}</td><td>{description}</td><td>{euros},50</td></tr>",
    "description_row": "<tr><td>{name}</td><td>{euros},50</td></tr><tr><td>{description}</td></tr>",
    "priced_description_row": "<tr><td><b>{name}</b></td></tr><tr><td>{description}</td><td>{euros},50</td></tr>",
    "card": "<div><h3>{name}</h3><p>{description}</p><p>{euros},50 €</p><button>Add to cart</button></div>",
    "card_without_markup": "<div><div>{name}</div><div>{description}</div><div>{euros},50 €</div></div>",
    "card_with_badge": "<div><b class=badge>Popular</b><p class=item-name>{name}</p><p>{euros},50 €</p></div>",
    "leading_price": "<li><span>€{euros}.50</span><h4>{name}</h4><p>{description}</p></li>",
    "floated_price": "<p><span>€{euros}.50</span> {name}</p>",
    "flat_headings": "<h3>{name}</h3><p>{description}</p><p>{euros},50 €</p>",
    "flat_priced_description": "<h3>{name}</h3><p>{description} {euros},50 €</p>",
    "flat_priced_heading": "<h3>{name} {euros},50 €</h3><p>{description}</p>",
    "flat_paragraphs": "<p>{name}</p><p>{description}</p><p>{euros},50 €</p>",
    "flat_trailing_description": "<p>{name}</p><p>{euros},50 €</p><p>{description}</p>",
    "line_breaks": "{name} … {euros},50<br>{description}<br><br>",
    "line_breaks_priced_description": "<p>{name}<br>{description} {euros},50</p>",
    "definition_list": "<dt>{name}</dt><dd>{description}</dd><dd>{euros},50</dd>",
    "description_in_title": "<dt>{name} <span>{description}</span></dt><dd>{euros},50</dd>",
    "raised_cents": "<p>{name} <span>{euros}<sup>50</sup></span></p>",
    "split_price": "<p><b>{name}</b><i>€</i><span>{euros}</span><small>,50</small></p>",
    "struck_price": "<p>{name} <del>19,00 €</del> <ins>{euros},50 €</ins></p>",
    "price_element": "<div><span>{name}</span><span class=price>{euros}.5</span></div>",
    "visual_editor": '<p><span style="color:red">{name} {euros}</span><span style="color:red">,50 €</span></p>',
    "ingredient_list": "<div><h3>{name} {euros},50 €</h3><ul><li>Onions</li><li>Garlic</li></ul></div>",
}
SIZE_TEMPLATES = {
    "leading_labels": ("", "<p>{name} small {euros},50 € / large 1{euros},50 €</p>"),
    "trailing_labels": ("", "<p>{name} {euros},50 € (small) 1{euros},50 € (large)</p>"),
    "nested_list": ("", "<h3>{name}</h3><ul><li>small {euros},50 €</li><li>large 1{euros},50 €</li></ul>"),
    "text_header": ("<p>small | large</p>", "<p>{name} {euros},50 € | 1{euros},50 €</p>"),
    "description": ("", "<p>{name} <b>{euros},50 / 1{euros},50</b><i>{description}, small or large</i></p>"),
    "bare_prices": ("<p>small | large</p>", "<p>{name} <span class=price>{euros}.5 / 1{euros}.5</span></p>"),
    "table_header": (
        "<tr><th>Dish</th><th>small</th><th>large</th></tr>",
        "<tr><td>{name}</td><td>{euros},50</td><td>1{euros},50</td></tr>",
    ),
    "table_rows": (
        "",
        "<tr><td>{name}</td><td>small</td><td>{euros},50</td></tr><tr><td></td><td>large</td><td>1{euros},50</td></tr>",
    ),
}


def render_page(template, header=""):
    dishes = "".join(template.format(name=name, description=text, euros=euros) for name, text, euros in DISHES)
    container = "table" if template.startswith("<tr>") else "div"
    return f"<h1>Sesame</h1><h2>Wraps</h2><{container}>{header}{dishes}</{container}><p>See you soon</p>"


def render_json_ld(name, price):
    item = {"@type": "MenuItem", "name": name, "offers": {"@type": "Offer", "price": price}}
    section = {"@type": "MenuSection", "name": "Bowls", "hasMenuItem": [item]}
    return f'<script type="application/ld+json">{json.dumps(section)}</script>'


@pytest.mark.parametrize("layout", DISH_TEMPLATES)
def test_dish_layout(layout):
    items = extract_items(render_page(DISH_TEMPLATES[layout]))

    assert [(item.name, item.price_cents, item.category) for item in items] == [
        ("Falafel", 650, "Wraps"),
        ("Shawarma", 850, "Wraps"),
        ("Halloumi", 750, "Wraps"),
    ]


@pytest.mark.parametrize("layout", SIZE_TEMPLATES)
def test_each_size_is_an_item(layout):
    header, template = SIZE_TEMPLATES[layout]

    assert extract_prices(render_page(template, header)) == {
        f"{name} ({size})": euros * 100 + cents
        for name, _, euros in DISHES
        for size, cents in [("small", 50), ("large", 1050)]
    }


def test_empty_table_cell_does_not_shift_the_sizes():
    page = "<table><tr><th></th><th>26 cm</th><th>32 cm</th></tr><tr><td>Calzone</td><td>–</td><td>9,50</td></tr>"

    assert extract_prices(page) == {"Calzone (32 cm)": 950}


def test_price_in_a_heading_applies_to_each_dish():
    page = "<h2>Soups 5 €</h2><ul><li>Lentil</li><li>Onion</li></ul><h2>Mains</h2><p>Curry 9 €</p>"

    assert extract_prices(page) == {"Lentil": 500, "Onion": 500, "Curry": 900}


def test_names_and_prices_in_parallel_blocks_are_paired():
    page = "<table><tr><td>Falafel<br>Shawarma<br>Halloumi</td><td>6,50<br>8,50<br>7,50</td></tr></table>"

    assert extract_prices(page) == {"Falafel": 650, "Shawarma": 850, "Halloumi": 750}


def test_options_that_recur_under_each_dish_are_variants():
    prices = extract_prices(render_page("<h3>{name}</h3><p>Wrap {euros} €</p><p>Plate 1{euros} €</p>"))

    assert (prices["Shawarma (Wrap)"], prices["Shawarma (Plate)"], len(prices)) == (800, 1800, 6)


def test_dish_that_recurs_on_a_weekly_menu_is_not_a_variant():
    prices = extract_prices(render_page("<h3>Day</h3><ul><li>{name} {euros} €</li><li>Soup 4 €</li></ul>"))

    assert prices == {"Falafel": 600, "Shawarma": 800, "Halloumi": 700, "Soup": 400}


def test_prices_without_currency_or_cents():
    page = "<p>Oysters 18</p><p>Tartare 14.5</p><p>Turbot 32</p><p>Sorbet 7</p>"

    assert extract_prices(page) == {"Oysters": 1800, "Tartare": 1450, "Turbot": 3200, "Sorbet": 700}


def test_dish_numbers_on_their_own_lines_are_not_bare_prices():
    names = ["Falafel", "Shawarma", "Halloumi", "Kofta", "Sabich"]
    page = "".join(f"<li><p>{number}</p><p>{name}</p><p>6,50</p></li>" for number, name in enumerate(names, 1))

    assert extract_prices(page) == dict.fromkeys(names, 650)


def test_json_ld_is_merged_with_the_visible_menu():
    assert extract_prices(render_json_ld("Poke", 12.5) + "<p>Curry 9 €</p>") == {"Curry": 900, "Poke": 1250}


def test_visible_price_overrides_json_ld():
    assert extract_prices(render_json_ld("Curry", "8.00") + "<p>Curry 9 €</p>") == {"Curry": 900}


def test_malformed_json_ld_is_ignored():
    assert extract_prices('<script type="application/ld+json">{,</script><p>Curry 9 €</p>') == {"Curry": 900}


def test_microdata_price_in_an_attribute():
    page = '<p itemtype="https://schema.org/MenuItem"><b itemprop=name>Poke</b><meta itemprop=price content=12></p>'

    assert extract_prices(page) == {"Poke": 1200}


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16", "windows-1252", "iso-8859-15"])
@pytest.mark.parametrize("newline", ["\n", "\r\n"])
def test_encoding_and_newlines_do_not_change_the_result(encoding, newline):
    page = f'<meta charset="utf-8">{newline}<p>Crème{newline}brûlée 7 €</p>'

    assert extract_prices(page.encode(encoding)) == {"Crème brûlée": 700}


def test_preformatted_text_has_a_dish_per_line():
    page = "<pre>Falafel   6,50\n  Chickpeas and herbs\nShawarma  8,50</pre>"

    assert extract_prices(page) == {"Falafel": 650, "Shawarma": 850}


def test_unclosed_tags_do_not_exhaust_the_stack():
    assert extract_prices("<p>Curry 9 €</p>" + "<div>" * 5000) == {"Curry": 900}


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [
        (b"", "menu_not_found"),
        (b"<p>Closed for the holidays</p>", "menu_not_found"),
        (b'<div id="root"></div><script src="app.js"></script>', "menu_needs_javascript"),
        (b"PK\x03\x04\x00\x00", "menu_unsupported_format"),
        pytest.param(b"<i>" * 200_001, "payload_too_large", id="too_many_tags"),
    ],
)
def test_document_without_menu_is_refused_with_a_reason(content, expected_code):
    with pytest.raises(ApiError, match=expected_code):
        extract_items(content)
