import re

from noonish.errors import ApiError, ErrorCode

_SEPA_COUNTRIES_BY_IBAN_LENGTH = {
    15: ["NO"],
    16: ["BE"],
    18: ["DK", "FI", "NL"],
    19: ["MK", "SI"],
    20: ["AT", "EE", "LT", "LU"],
    21: ["CH", "HR", "LI", "LV"],
    22: ["BG", "DE", "GB", "IE", "ME", "RS", "VA"],
    23: ["GI"],
    24: ["AD", "CZ", "ES", "MD", "RO", "SE", "SK"],
    25: ["PT"],
    26: ["IS"],
    27: ["FR", "GR", "IT", "MC", "SM"],
    28: ["AL", "CY", "HU", "PL"],
    31: ["MT"],
}


def parse_iban(text: str) -> str:
    """Return the compact, upper-case form of a SEPA IBAN, after checking its length and its ISO 7064 checksum."""
    iban = re.sub(r"\W", "", text).upper().removeprefix("IBAN")
    has_valid_length = iban[:2] in _SEPA_COUNTRIES_BY_IBAN_LENGTH.get(len(iban), [])
    if not has_valid_length or not re.fullmatch(r"[A-Z]{2}[0-9]{2}[A-Z0-9]+", iban):
        raise ApiError(ErrorCode.IBAN_INVALID, "iban does not have the format of a SEPA country")
    digits = "".join(str(int(character, 36)) for character in iban[4:] + iban[:4])
    if int(digits) % 97 != 1:
        raise ApiError(ErrorCode.IBAN_INVALID, "iban has a wrong checksum")
    return iban
