"""Outgoing e-mail. Messages are plain text, so names in them need no escaping."""

import logging

from pydantic import NameEmail

from crewmark.core.language import Language, TextContext, get_translation
from crewmark.core.mail_templates import MailTemplate
from crewmark.core.settings import get_settings

SMTP_TIMEOUT_SECONDS = 15

logger = logging.getLogger(__name__)


async def send_mail(
    recipient: str, template: MailTemplate, language: Language, **values: object
) -> None:
    """Run as a background task. A delivery failure is logged and fails no request."""
    # Imported on first use: these take 7 MiB of each process that loads them.
    from aiosmtplib import SMTPException
    from fastapi_mail import ConnectionConfig, FastMail, MessageSchema, MessageType
    from fastapi_mail.errors import ConnectionErrors

    settings = get_settings()
    connection = ConnectionConfig(
        MAIL_SERVER=settings.smtp_host,
        MAIL_PORT=settings.smtp_port,
        MAIL_USERNAME=settings.smtp_username,
        MAIL_PASSWORD=settings.smtp_password,
        USE_CREDENTIALS=bool(settings.smtp_username),
        MAIL_STARTTLS=settings.smtp_starttls,
        MAIL_SSL_TLS=False,
        MAIL_FROM=settings.mail_from,
        MAIL_FROM_NAME="Crewmark",
        TIMEOUT=SMTP_TIMEOUT_SECONDS,
    )
    message = MessageSchema(
        recipients=[NameEmail("", recipient)],
        subject=get_translation(template.subject, language, TextContext.MAIL).format(**values),
        body=get_translation(template.body, language, TextContext.MAIL).format(**values),
        subtype=MessageType.plain,
    )
    try:
        await FastMail(connection).send_message(message)
    except (ConnectionErrors, SMTPException) as error:
        logger.error("delivery via smtp_host=%s failed: %s", settings.smtp_host, error)
