"""What a submission's PDF is made from, and the wording of its values."""

from dataclasses import dataclass
from datetime import date, datetime
from decimal import Decimal
from uuid import UUID
from zoneinfo import ZoneInfo

from crewmark.core.language import Locale, TextContext, get_translation
from crewmark.forms.definition import DateMode, RowField
from crewmark.media.models import Media
from crewmark.record_links.schemas import LinkedRecord, QualificationWarning, WarningCode
from crewmark.submissions.location import Location
from crewmark.submissions.models import SubmissionStatus
from crewmark.submissions.schemas import SubmissionDetail

MONTH_NAMES = ("Jan", "Feb", "Mar", "Apr", "May", "Jun", "Jul", "Aug", "Sep", "Oct", "Nov", "Dec")
STATUS_LABELS = {
    SubmissionStatus.SUBMITTED: "Submitted",
    SubmissionStatus.APPROVED: "Approved",
    SubmissionStatus.REJECTED: "Rejected",
    SubmissionStatus.SIGNED_OFF: "Signed off",
}
WARNING_TEMPLATES = {
    WarningCode.COURSE_EXPIRED: "{course} expired",
    WarningCode.COURSE_MISSING: "No record of {course}",
    WarningCode.OUT_OF_SERVICE: "Out of service",
    WarningCode.INSPECTION_OVERDUE: "Inspection overdue",
    WarningCode.CERTIFICATE_EXPIRED: "{course} expired",
}


@dataclass(frozen=True)
class PdfContent:
    """Holds only what the requesting user may read."""

    organisation_name: str
    timezone: str
    submission: SubmissionDetail
    location: Location | None
    links: dict[str, LinkedRecord]
    """By answer path."""
    media: dict[UUID, Media]
    locale: Locale

    def translate_text(self, template: str, **values: object) -> str:
        """`template` is fixed English wording in `str.format` syntax, never a user's text."""
        return get_translation(template, self.locale.language, TextContext.PDF).format(**values)

    def format_instant(self, instant: datetime) -> str:
        local = instant.astimezone(ZoneInfo(self.timezone))
        return f"{self.format_date(local)}, {local:%H:%M %Z}"

    def format_date(self, day: date) -> str:
        return f"{day.day} {self.translate_text(MONTH_NAMES[day.month - 1])} {day:%Y}"

    def format_date_answer(self, field: RowField, value: str) -> str:
        if field.date_mode is DateMode.TIME:
            return value
        day, _, time = value.partition("T")
        return ", ".join(filter(None, [self.format_date(date.fromisoformat(day)), time]))

    def format_warning(self, warning: QualificationWarning) -> str:
        course = warning.course_name or self.translate_text("Certificate")
        text = self.translate_text(WARNING_TEMPLATES[warning.code], course=course)
        if warning.since:
            text = f"{text} ({self.format_date(warning.since)})"
        return self.translate_text("Warning: {text}", text=text)

    def format_number_answer(self, field: RowField, value: float) -> str:
        number = self.locale.format_number(Decimal(str(value)).normalize(), ",f")
        return f"{number} {field.unit or ''}".strip()


def format_score(score: float) -> str:
    """Rounds as the app does: half up, and only a perfect score shows as 100%."""
    return f"{min(int(score + 0.5), 99) if score < 100 else 100}%"
