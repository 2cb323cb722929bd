from tests.menu_import.documents import TWO_COLUMN_PRICES, TWO_COLUMN_TEXTS, build_pdf, extract_items, extract_prices


def extract_row_prices(*rows):
    """Lay out rows of (font size, text, *prices) in one column."""
    texts = [
        (x, 40 + 16 * index, size, cell)
        for index, (size, *cells) in enumerate(rows)
        for x, cell in zip((40, 240, 300), cells, strict=False)
    ]
    return extract_prices(build_pdf(texts))


def test_columns_are_read_separately():
    assert extract_prices(build_pdf(TWO_COLUMN_TEXTS)) == TWO_COLUMN_PRICES


def test_category_is_the_heading_of_the_same_column():
    items = extract_items(build_pdf(TWO_COLUMN_TEXTS))

    assert [item.category for item in items] == ["Starters"] * 3 + ["Desserts"] * 2


def test_sizes_come_from_the_header_above_the_prices():
    prices = extract_row_prices((12, "", "26 cm", "32 cm"), (12, "Funghi", "7,50", "9,50"))

    assert prices == {"Funghi (26 cm)": 750, "Funghi (32 cm)": 950}


def test_sizes_on_their_own_rows_belong_to_the_dish_above():
    prices = extract_row_prices((12, "Fries"), (12, "small", "3,00"), (12, "large", "4,50"))

    assert prices == {"Fries (small)": 300, "Fries (large)": 450}


def test_second_size_replaces_the_size_in_the_name():
    prices = extract_row_prices((12, "Cola 0,2 l", "2,50"), (12, "0,4 l", "3,90"))

    assert prices == {"Cola 0,2 l": 250, "Cola (0,4 l)": 390}


def test_wrapped_name_is_joined():
    prices = extract_row_prices((12, "Braised lamb shoulder with", "18,00"), (12, "rosemary"), (12, "Risotto", "12,00"))

    assert prices == {"Braised lamb shoulder with rosemary": 1800, "Risotto": 1200}


def test_price_beside_a_description_belongs_to_the_name_above():
    prices = extract_row_prices(
        (14, "Ramen"), (10, "Pork broth", "12,00"), (14, "Udon"), (10, "Thick noodles", "11,00")
    )

    assert prices == {"Ramen": 1200, "Udon": 1100}


def test_price_in_a_heading_applies_to_each_dish():
    prices = extract_row_prices((12, "Curry", "9,00"), (17, "Soups", "5,00"), (12, "Lentil"), (12, "Onion"))

    assert prices == {"Curry": 900, "Lentil": 500, "Onion": 500}


def test_description_that_starts_with_a_count_does_not_name_the_next_dish():
    prices = extract_row_prices((14, "Omelette", "8,00"), (10, "3 eggs and herbs"), (14, "Porridge", "6,00"))

    assert prices == {"Omelette": 800, "Porridge": 600}


def test_unreadable_price_is_null():
    assert extract_row_prices((12, "Curry", "9,00"), (12, "Ramen", "1?,5#")) == {"Curry": 900, "Ramen": None}


def test_wrapped_name_in_capitals_is_joined():
    assert extract_row_prices((12, "GNOCCHI CON"), (12, "FUNGHI", "9,00")) == {"GNOCCHI CON FUNGHI": 900}


def test_price_at_the_end_of_a_paragraph_belongs_to_its_first_line():
    prices = extract_row_prices((12, "Bibimbap"), (12, "with rice, egg, spinach, pickled"), (12, "Daikon", "11,00"))

    assert prices == {"Bibimbap": 1100}


def test_price_a_blank_line_below_a_name_belongs_to_it():
    assert extract_row_prices((12, "Risotto"), (12, ""), (12, "12 €")) == {"Risotto": 1200}


def test_widely_spaced_card_is_named_by_its_title():
    texts = [(40, 40, 14, "Ramen"), (40, 63, 10, "Pork broth"), (40, 90, 14, "12 €")]

    assert extract_prices(build_pdf(texts)) == {"Ramen": 1200}


def test_large_heading_does_not_name_the_dish_below_it():
    assert extract_row_prices((26, "Mains"), (12, "Risotto"), (12, "12 €")) == {"Risotto": 1200}


def test_heading_does_not_name_the_sizes_of_the_dish_below_it():
    prices = extract_row_prices((17, "Sides"), (13, "Fries"), (10, "small", "3,00"), (10, "large", "4,50"))

    assert prices == {"Fries (small)": 300, "Fries (large)": 450}


def test_description_under_a_large_name_is_not_a_list_of_dishes():
    rows = [(12, "Tea", "2,00"), (17, "Brunch", "9,00"), (12, "Ham, cheese,"), (12, "Bread and butter")]

    assert extract_row_prices(*rows) == {"Tea": 200, "Brunch": 900}


def test_amount_below_a_description_is_not_a_dish():
    assert extract_row_prices((14, "Ramen", "12,00"), (10, "Pork broth"), (10, "2,00")) == {"Ramen": 1200}


def test_line_that_starts_with_a_charge_holds_no_dish():
    assert extract_row_prices((12, "Fondue", "24,00"), (12, "Delivery 2 €, free above 30 €")) == {"Fondue": 2400}


def test_bare_price_below_one_euro():
    prices = extract_row_prices((12, "Mocha", "3.5"), (12, "Latte", "4"), (12, "Chai", "4.5"), (12, "Syrup", "0.5"))

    assert prices["Syrup"] == 50


def test_number_outside_the_column_of_bare_prices_is_part_of_the_name():
    prices = extract_row_prices((12, "Gin", "7"), (12, "Rum", "6"), (12, "Port", "5"), (12, "Pastis 51", "4"))

    assert prices == {"Gin": 700, "Rum": 600, "Port": 500, "Pastis 51": 400}


def extract_added_prices(*texts):
    prices = extract_prices(build_pdf([*TWO_COLUMN_TEXTS, *texts]))
    return dict(prices.items() - TWO_COLUMN_PRICES.items())


def test_price_without_a_name_does_not_join_the_next_column():
    assert extract_added_prices((250, 230, 14, "8.10"), (320, 230, 14, "Cheesecake")) == {}


def test_price_without_a_name_does_not_join_the_previous_column():
    assert (
        extract_added_prices((40, 194, 10, "Hot sauce"), (320, 214, 10, "Fresh berries"), (510, 194, 14, "8.10")) == {}
    )


def test_name_that_touches_the_previous_column_gets_its_own_price():
    texts = [(40, 229, 14, "Olives"), (220, 229, 14, "3.10 Cheesecake"), (510, 230, 14, "8.10")]

    assert extract_added_prices(*texts) == {"Olives": 310, "Cheesecake": 810}


def test_heading_does_not_name_a_dish_in_the_next_column():
    prices = extract_added_prices(
        (150, 230, 22, "Daily specials"), (300, 230, 14, "Cheesecake"), (510, 230, 14, "8.10")
    )

    assert prices == {"Cheesecake": 810}


def test_price_column_under_a_heading_keeps_its_first_price():
    prices = extract_row_prices((16, "", "Beverages"), (12, "Mocha", "3,50"), (12, "Latte", "4,00"))

    assert prices == {"Mocha": 350, "Latte": 400}
