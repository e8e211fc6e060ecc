"""The English wording of each e-mail, as `str.format` templates."""

from typing import NamedTuple


class MailTemplate(NamedTuple):
    subject: str
    body: str


INVITE_TEMPLATE = MailTemplate(
    "Join {organisation} on Crewmark",
    "Hello {name},\n\n{sender} has invited you to {organisation}.\n\n"
    "Open this link to choose your password:\n{link}\n\n"
    'Or tap "Join with an invite" in the Crewmark app and enter {code}\n\n'
    "The invite works once and expires in {day_count} days.\n",
)
RESET_TEMPLATE = MailTemplate(
    "Reset your Crewmark password",
    "Hello {name},\n\nChoose a new password within the next hour:\n{link}\n\n"
    "If you did not ask for this, ignore this message. Your password stays the same.\n",
)
