"""Personal payment links. Only a provider and a handle are stored, so a link never leads to another host."""

import re
from enum import StrEnum, auto

from noonish.errors import ApiError, ErrorCode


class PayLinkProvider(StrEnum):
    PAYPAL = auto()
    BUNQ = auto()
    REVOLUT = auto()
    WISE = auto()


# Links are built with the first prefix of a provider.
_URL_PREFIXES = {
    PayLinkProvider.PAYPAL: ["paypal.me/", "paypal.com/paypalme/"],
    PayLinkProvider.BUNQ: ["bunq.me/"],
    PayLinkProvider.REVOLUT: ["revolut.me/"],
    PayLinkProvider.WISE: ["wise.com/pay/me/"],
}
_HANDLE_PATTERN = r"@?(?P<handle>[A-Za-z0-9][A-Za-z0-9._-]{0,63})"


def build_pay_link_url(provider: PayLinkProvider, handle: str) -> str:
    return f"https://{_URL_PREFIXES[provider][0]}{handle}"


def parse_pay_link(text: str, selected_provider: PayLinkProvider | None) -> tuple[PayLinkProvider, str]:
    """Parse "handle", "@handle" or a provider's URL. A URL's host overrides selected_provider."""
    for provider, prefixes in _URL_PREFIXES.items():
        prefix_pattern = "|".join(map(re.escape, prefixes))
        url_pattern = rf"(https?://)?(www\.)?({prefix_pattern}){_HANDLE_PATTERN}([/?#].*)?"
        if match := re.fullmatch(url_pattern, text, re.IGNORECASE | re.ASCII):
            return provider, match["handle"]
    if selected_provider and (match := re.fullmatch(_HANDLE_PATTERN, text)):
        return selected_provider, match["handle"]
    raise ApiError(ErrorCode.PAY_LINK_INVALID, "payLinkHandle is not a handle of payLinkProvider or a supported URL")
