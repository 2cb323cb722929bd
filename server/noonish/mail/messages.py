from email.message import EmailMessage
from email.utils import formatdate, make_msgid

from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

from noonish.config import Settings

_templates = Environment(
    loader=PackageLoader("noonish.mail"), autoescape=select_autoescape(), undefined=StrictUndefined
)


def build_email(
    settings: Settings, *, recipient: str, subject: str, template_name: str, **variables: object
) -> EmailMessage:
    """Build a multipart message from templates/<template_name>.txt and .html."""
    message = EmailMessage()
    message["From"] = settings.mail_from
    message["To"] = recipient
    message["Subject"] = subject
    message["Date"] = formatdate()
    message["Message-ID"] = make_msgid(domain=settings.public_url.host)
    message["Auto-Submitted"] = "auto-generated"
    text = _templates.get_template(f"{template_name}.txt").render(variables)
    html = _templates.get_template(f"{template_name}.html").render(variables)
    message.set_content(text, cte="quoted-printable")
    message.add_alternative(html, subtype="html", cte="quoted-printable")
    return message
