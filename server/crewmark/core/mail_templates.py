"""The wording of each e-mail by language, as `str.format` templates."""

from typing import NamedTuple

from crewmark.core.language import Language


class MailTemplate(NamedTuple):
    subject: str
    body: str


INVITE_TEMPLATES = {
    Language.ENGLISH: MailTemplate(
        "Join {organisation} on Crewmark",
        "Hello {name},\n\n{sender} has invited you to {organisation}.\n\n"
        "Open this link to choose your password:\n{link}\n\n"
        'Or tap "Join with an invite" in the Crewmark app and enter {code}\n\n'
        "The invite works once, within {day_count} days.\n",
    ),
    Language.SPANISH: MailTemplate(
        "Únete a {organisation} en Crewmark",
        "Hola, {name}:\n\n{sender} te invitó a {organisation}.\n\n"
        "Abre este enlace para elegir tu contraseña:\n{link}\n\n"
        'O toca "Usar una invitación" en la app de Crewmark y escribe {code}\n\n'
        "La invitación se puede usar una sola vez y vence en {day_count} días.\n",
    ),
}
RESET_TEMPLATES = {
    Language.ENGLISH: MailTemplate(
        "Reset your Crewmark password",
        "Hello {name},\n\nChoose a new password within the next hour:\n{link}\n\n"
        "If you did not ask for this, ignore this message. Your password stays the same.\n",
    ),
    Language.SPANISH: MailTemplate(
        "Restablece tu contraseña de Crewmark",
        "Hola, {name}:\n\nTienes una hora para elegir una nueva contraseña:\n{link}\n\n"
        "Si no lo solicitaste, ignora este mensaje. Tu contraseña sigue siendo la misma.\n",
    ),
}
