"""Classification of menu text by its wording, in the six languages."""

import re

_CONNECTORS = (
    r"with|and|or|mit|und|oder|dazu|auf|avec|et|ou|aux?|à|de|du|con|y|e|o|di|al|alla|met|en|of|in|"
    r"without|ohne|sans|sin|senza|zonder"
)
_PRICE_PREFIX = r"prices?|preise?|prix|precios?|prezz[oi]|prijs|from|ab|[àa] partire? d[ea]|dès|desde|da|vanaf|only|nur"
_FILLER = re.compile(
    rf"(?:{_PRICE_PREFIX}|"
    r"v\.a|je|each|p\.p|eur|euros?|or|oder|ou|new|neu|nouveau|nuevo|novità|nieuw|"
    r"add(?: to \w+)?|order(?: now)?|(?:jetzt )?bestellen|in den warenkorb|commander|ajouter(?: au panier)?|"
    r"pedir|añadir(?: al carrito)?|ordina(?: ora)?|aggiungi(?: al carrello)?|bestel(?: nu)?|toevoegen)",
    re.IGNORECASE,
)
_CHARGE = re.compile(
    r"\b(?:minimum|delivery|cover charge|service charge|surcharge|vouchers?|gift cards?|(?:sub)?totale?|"
    r"mindest\w+|liefer\w+|\w*aufpreis|\w*aufschlag|\w*zuschlag|pfand|zzgl|\w*gutschein\w*|\w*summe|bestellwert|"
    r"livraison|cadeaux?|m[ií]nimo|domicilio|env[ií]o|coperto|servizio|consegna|"
    r"bezorg\w+|minimale|toeslag|meerprijs|statiegeld|cadeaubon\w*|(?:sub)?totaal|tel|telefon|fax)\b",
    re.IGNORECASE,
)
_ORDER_TERMS = re.compile(
    r"minimum (?:order|de commande)|delivery (?:areas?|fees?|charges?)|mindest\w*bestell|liefer(?:gebiet|kosten)|"
    r"(?:zones?|frais) de livraison|pedido m[ií]nimo|zonas? de reparto|ordine minimo|bezorg(?:gebied|kosten)",
    re.IGNORECASE,
)
_SET_MENU = re.compile(r"men[uúùü]|formule|combo|buffet", re.IGNORECASE)
_MAX_NAME_WORD_COUNT = 9


def is_filler(text: str) -> bool:
    """Whether text only accompanies a price: `Preis:`, `from`, `Add to cart`."""
    return bool(_FILLER.fullmatch(text.strip(" :.!€+()-–|/")))


def strip_price_prefix(text: str) -> str:
    """Remove the last word of `Pizza from`."""
    return re.sub(rf" (?:{_PRICE_PREFIX}|Price|Preis|Prix|Precio|Prezzo|Prijs)$", "", text)


def is_charge(text: str) -> bool:
    """Whether text names an amount that is no dish: a delivery fee, a cover charge, a minimum order value."""
    return bool(_CHARGE.search(text))


def is_order_terms_heading(text: str) -> bool:
    """Whether text heads a list of minimum order values or delivery fees."""
    return bool(_ORDER_TERMS.search(text))


def is_set_menu(text: str) -> bool:
    return bool(_SET_MENU.search(text))


def starts_with_connector(text: str) -> bool:
    return bool(re.match(rf"[-–•*· ]*(?:{_CONNECTORS}) ", text))


def ends_mid_phrase(text: str) -> bool:
    ending = re.search(rf"(?:[,&/]|\w-| (?:{_CONNECTORS}))$", text.lower() if text.isupper() else text)
    return ending is not None or text.count("(") > text.count(")")


def is_description(text: str) -> bool:
    """Whether text reads like a sentence or a list of ingredients."""
    return text[:1].islower() or text[:1] == "(" or text.count(",") > 1 or len(text.split()) > _MAX_NAME_WORD_COUNT


def has_word(text: str) -> bool:
    return bool(re.search(r"[^\W\d_]{3}|7 ?up|^(?:l[ae]|el|il) \w\w", text, re.IGNORECASE))
