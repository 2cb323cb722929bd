from email.message import EmailMessage

from noonish.dependencies import Services
from noonish.localization import translate_text
from noonish.mail.messages import build_email
from noonish.notifications.content import build_content
from noonish.notifications.queries import StoredNotification
from noonish.notifications.unsubscribe import build_unsubscribe_url


def build_notification_email(services: Services, address: str, notification: StoredNotification) -> EmailMessage:
    locale = notification.recipient.locale
    content = build_content(notification.details, locale)
    unsubscribe_url = build_unsubscribe_url(services, notification.recipient, content.kind)
    message = build_email(
        services.settings,
        recipient=address,
        subject=content.title,
        template_name="notification",
        locale=locale,
        heading=content.title,
        body=content.body,
        app_url=services.settings.build_public_url(content.data["link"]),
        app_label=translate_text(locale, "email.open"),
        footer=translate_text(locale, "email.footer", kind=translate_text(locale, f"kind.{content.kind}")),
        unsubscribe_url=unsubscribe_url,
        unsubscribe_label=translate_text(locale, "unsubscribe.button"),
    )
    # RFC 8058: a mail program unsubscribes with one POST request to this URL.
    message["List-Unsubscribe"] = f"<{unsubscribe_url}>"
    message["List-Unsubscribe-Post"] = "List-Unsubscribe=One-Click"
    return message
