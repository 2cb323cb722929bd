"""Public mail providers. Their users are not colleagues, so a group cannot be discovered by these domains."""

import re
from importlib.resources import files

_PUBLIC_DOMAINS = frozenset((files("noonish.users") / "public_domains.txt").read_text("utf-8").split())
# Providers that use one name under many top-level domains, such as hotmail.fr and yahoo.co.uk.
_MULTI_COUNTRY_PROVIDER = re.compile(r"(aol|gmx|hotmail|live|outlook|tiscali|yahoo|yandex)\.(com?\.)?[a-z]{2,3}")


def is_public_domain(domain: str) -> bool:
    return domain in _PUBLIC_DOMAINS or _MULTI_COUNTRY_PROVIDER.fullmatch(domain) is not None
