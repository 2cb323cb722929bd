from email.headerregistry import BaseHeader, HeaderRegistry, UnstructuredHeader
from email.message import EmailMessage
from email.policy import EmailPolicy, Policy
from email.utils import formatdate, make_msgid

from email_validator import validate_email
from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

from noonish.config import Settings


class _UrlHeader(UnstructuredHeader, BaseHeader):
    """Stays on one line. The default folding splits a long URL into encoded words, which mail programs ignore."""

    def fold(self, *, policy: Policy) -> str:
        return f"{self.name}: {self}{policy.linesep}"


_header_registry = HeaderRegistry()
_header_registry.map_to_type("List-Unsubscribe", _UrlHeader)
_policy = EmailPolicy(header_factory=_header_registry)

_templates = Environment(
    loader=PackageLoader("noonish.mail"), autoescape=select_autoescape(), undefined=StrictUndefined
)


def render_template(file_name: str, **variables: object) -> str:
    return _templates.get_template(file_name).render(variables)


def build_email(
    settings: Settings, *, recipient: str, subject: str, template_name: str, **variables: object
) -> EmailMessage:
    """Build a multipart message from templates/<template_name>.txt and .html."""
    message = EmailMessage(_policy)
    message["From"] = settings.mail_from
    # The ASCII form of an international domain needs no SMTPUTF8 extension on the mail server.
    message["To"] = validate_email(recipient, check_deliverability=False).ascii_email or recipient
    # A subject contains users' names, in which "=?" would start an encoded word that can hold a line break.
    message["Subject"] = subject.replace("=?", "=\N{WORD JOINER}?")
    message["Date"] = formatdate()
    message["Message-ID"] = make_msgid(domain=settings.public_url.host)
    message["Auto-Submitted"] = "auto-generated"
    message.set_content(render_template(f"{template_name}.txt", **variables), cte="quoted-printable")
    message.add_alternative(
        render_template(f"{template_name}.html", **variables), subtype="html", cte="quoted-printable"
    )
    return message
