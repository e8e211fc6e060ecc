"""The sections of a submission's PDF."""

from collections.abc import Iterator
from threading import Lock

from reportlab.platypus import Flowable

from crewmark.forms.definition import FieldType
from crewmark.forms.evaluation import evaluate_answers, is_flagged
from crewmark.maps import rendering
from crewmark.submission_pdfs import layout
from crewmark.submission_pdfs.answers import AnswerPrinter
from crewmark.submission_pdfs.content import STATUS_LABELS, PdfContent, format_score
from crewmark.submission_pdfs.layout import create_heading, create_paragraph, create_row

MAP_SECTION_HEIGHT = 250

# ReportLab subsets a registered font through one shared file position.
build_lock = Lock()


def create_summary(content: PdfContent) -> Iterator[Flowable]:
    submission, translate_text = content.submission, content.translate_text
    yield create_paragraph(submission.title, layout.TITLE)
    status = translate_text(STATUS_LABELS[submission.status])
    yield create_row(translate_text("Status"), [create_paragraph(status, layout.STRONG)])
    details = {
        translate_text("Score"): None
        if submission.score is None
        else format_score(submission.score),
        translate_text("Site"): submission.site_name,
        translate_text("Filled in by"): ", ".join(
            filter(None, [submission.user_name, submission.company_name])
        ),
        translate_text("Started"): content.format_instant(submission.started_at),
        translate_text("Submitted"): content.format_instant(submission.submitted_at),
        translate_text("Received"): content.format_instant(submission.received_at),
        translate_text("Form version"): str(submission.template_version),
    }
    yield from (
        create_row(name, [create_paragraph(text)]) for name, text in details.items() if text
    )
    if submission.clock_skewed:
        warning = translate_text(
            "The device's clock was more than 10 minutes out, so its times may be wrong."
        )
        yield create_row(
            translate_text("Device clock"), [create_paragraph(warning, layout.CAUTION)]
        )


def create_flag_summary(printer: AnswerPrinter) -> Iterator[Flowable]:
    submission = printer.content.submission
    entries = evaluate_answers(submission.fields, submission.answers).entries
    if flagged := [entry for entry in entries if is_flagged(entry)]:
        yield from create_heading(
            printer.translate_text("Failed items ({count})", count=len(flagged))
        )
    group_labels = {field.key: field.label for field in submission.fields}
    for entry in flagged:
        key, *row_path = entry.path.split(".")
        prefix = f"{group_labels[key]} {int(row_path[0]) + 1}: " if row_path else ""
        yield printer.create_answer_row(entry, prefix + entry.field.label)


def create_answers(printer: AnswerPrinter) -> Iterator[Flowable]:
    submission = printer.content.submission
    if submission.fields[0].type is not FieldType.PAGE:
        yield from create_heading(printer.translate_text("Answers"))
    yield from printer.create_rows(submission.fields, submission.answers)


def create_location(content: PdfContent) -> Iterator[Flowable]:
    location = content.location
    yield from create_heading(
        content.translate_text("Location"), MAP_SECTION_HEIGHT if location else 70
    )
    if location is None:
        yield create_paragraph(content.translate_text("No location was recorded."), layout.LABEL)
        return
    accuracy = content.translate_text("Accurate to {metres:.0f} m", metres=location.fix.accuracy_m)
    lines = [rendering.format_coordinates(location), accuracy]
    if offset := location.offset:
        distance = rendering.format_distance(offset.distance_m, content.locale)
        direction = content.translate_text(offset.direction.value)
        lines.append(
            content.translate_text(
                "{distance} {direction} of {site}",
                distance=distance,
                direction=direction,
                site=location.site_name,
            )
        )
    width = layout.VALUE_WIDTH
    image = layout.create_image(rendering.render_map(location, content.locale), width, width)
    yield create_row("\n".join(lines), [image], label_style=layout.BODY)


def create_history(printer: AnswerPrinter) -> Iterator[Flowable]:
    yield from create_heading(printer.translate_text("History"))
    for entry in printer.content.submission.history:
        status = printer.translate_text(STATUS_LABELS[entry.status])
        summary = printer.translate_text("{status} by {name}", status=status, name=entry.user_name)
        cells: list[Flowable] = [create_paragraph(summary, layout.STRONG)]
        if entry.reason:
            cells += layout.create_text_cells(entry.reason)
        if entry.signature_media_id:
            cells.append(printer.create_signature(entry.signature_media_id))
        yield create_row(printer.content.format_instant(entry.at), cells)


def render_document(content: PdfContent) -> bytes:
    """Blocks; call it in a thread."""
    submission, printer = content.submission, AnswerPrinter(content)
    story = [
        *create_summary(content),
        *create_flag_summary(printer),
        *create_answers(printer),
        *create_location(content),
        *create_history(printer),
    ]
    printed = submission.model_dump(exclude={"earlier_revisions"})
    link_names = [link.name for link in content.links.values()]
    with build_lock:
        return layout.build_document(
            story,
            content,
            source_text=f"{content.organisation_name} {printed} {link_names}",
        )
