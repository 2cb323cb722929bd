import pytest

from noonish.limits import MAX_MENU_ITEMS, MAX_NAME_LENGTH
from tests.menu_import.documents import extract_items, extract_prices


@pytest.mark.parametrize(
    ("price", "expected_cents"),
    [
        *[(price, 750) for price in ["7,50", "7.50 €", "7€50", "7 € 50", "€ 7.5", "EUR 7,50", "7,5O", "7'50€", "7'5€"]],
        *[(price, 700) for price in ["7,-", "€ 7,–", "7 euros", "7\u00a0€"]],
        ("1.234,50 €", 123450),
        ("Tagespreis", None),
    ],
)
def test_price_notation(price, expected_cents):
    assert extract_prices(f"<p>Forelle {price}</p>") == {"Forelle": expected_cents}


@pytest.mark.parametrize(
    ("text", "expected_name"),
    [
        ("Funghi (a, c, 3)", "Funghi"),
        ("Funghi<sup>1,2</sup>", "Funghi"),
        ("Funghi A,G", "Funghi"),
        ("Funghi (tomato, mushrooms)", "Funghi"),
        ("Funghi – with fresh mushrooms", "Funghi"),
        ("🍕 Funghi ........", "Funghi"),
        ("Funghi ab", "Funghi"),
        ("Funghi (XL)", "Funghi (XL)"),
        ("Funghi (vegan)", "Funghi (vegan)"),
        ("Cola 0,33 l", "Cola 0,33 l"),
        ("Cola 0,33", "Cola 0,33"),
        ("4 Formaggi", "4 Formaggi"),
        ("6 Nuggets", "6 Nuggets"),
        ("Phở bò", "Phở bò"),
        ("La 21", "La 21"),
        ("Sou\ufb04é", "Soufflé"),
    ],
)
def test_name_cleanup(text, expected_name):
    assert extract_prices(f"<p>{text} 7,50 €</p>") == {expected_name: 750}


def test_space_after_the_decimal_separator_does_not_split_the_price():
    assert extract_prices("<p>Forelle <b>7, 50 €</b></p>") == {"Forelle": 750}


@pytest.mark.parametrize(
    ("suffix", "first_label", "second_label"),
    [("0,33 / 0,66", "0,33", "0,66"), ("small/large", "small", "large"), ("(tap - can)", "tap", "can")],
)
def test_labels_at_the_end_of_a_name_are_paired_with_its_prices(suffix, first_label, second_label):
    prices = extract_prices(f"<p>Cider {suffix} <i>3,00 € / 5,00 €</i></p>")

    assert prices == {f"Cider ({first_label})": 300, f"Cider ({second_label})": 500}


def test_allergen_marks_are_not_paired_with_prices():
    assert extract_prices("<p>Cider (a/g) 3,00 € / 5,00 €</p>") == {"Cider (1)": 300, "Cider (2)": 500}


@pytest.mark.parametrize("markup", ["32a. Curry", "Nr. 32a) Curry", "<span>32a</span><span>Curry</span>"])
def test_dish_number_is_separated_from_the_name(markup):
    [item] = extract_items(f"<p>{markup} 7,50</p>")

    assert (item.dish_number, item.name) == ("32a", "Curry")


@pytest.mark.parametrize(
    "line",
    [
        "Extra cheese +1,00 €",
        "Mindestbestellwert 15,00 €",
        "Coperto 2 €",
        "Open 11.30 - 14.30",
        "Valid from 01.03.2026",
        "Basket 0,00 €",
        "Ab 20 € liefern wir frei Haus",
    ],
)
def test_amount_that_is_no_dish_is_ignored(line):
    assert extract_prices(f"<p>Curry 7,50 €</p><p>{line}</p>") == {"Curry": 750}


def test_repeated_dish_is_listed_once():
    assert len(extract_items("<p>Curry 7,50 €</p>" * 2)) == 1


def test_name_is_cut_to_the_length_limit():
    [item] = extract_items(f"<p>{'Curry' * 40} 7,50 €</p>")

    assert len(item.name) == MAX_NAME_LENGTH


def test_item_count_is_limited():
    page = "".join(f"<p>Curry {index}er 7,50 €</p>" for index in range(MAX_MENU_ITEMS + 1))

    assert len(extract_items(page)) == MAX_MENU_ITEMS
