"""Lays out a submission's answers."""

from collections import ChainMap
from collections.abc import Iterator, Mapping, Sequence
from typing import Any
from uuid import UUID

from cryptography.exceptions import InvalidTag
from reportlab.platypus import Flowable, Table

from crewmark.forms.conditions import is_condition_met
from crewmark.forms.definition import FieldType, FormField, RowField
from crewmark.forms.evaluation import AnswerEntry, is_flagged, is_scored
from crewmark.forms.value_rules import GpsFix
from crewmark.media.thumbnails import render_jpeg
from crewmark.printing.style import CANVAS, DANGER_TINT
from crewmark.submission_pdfs import layout
from crewmark.submission_pdfs.content import PdfContent
from crewmark.submission_pdfs.layout import create_heading, create_paragraph, create_row

MAX_PHOTO_COUNT = 200
IMAGE_EDGE_PIXELS = 800
PHOTO_COLUMN_WIDTH = layout.VALUE_WIDTH / 2
PHOTO_GAP = 6
SIGNATURE_SIZE = (180, 70)


class AnswerPrinter:
    def __init__(self, content: PdfContent) -> None:
        self.content = content
        self.translate_text = content.translate_text
        self.photo_count = 0

    def load_image(self, media_id: UUID, max_width: float, max_height: float) -> Flowable:
        try:
            jpeg = render_jpeg(self.content.media[media_id], IMAGE_EDGE_PIXELS)
        except (OSError, InvalidTag):
            return create_paragraph(
                self.translate_text("This image could not be read."), layout.CAUTION
            )
        return layout.create_image(jpeg, max_width, max_height)

    def create_signature(self, media_id: UUID) -> Flowable:
        return self.load_image(media_id, *SIGNATURE_SIZE)

    def create_photo_cells(self, media_ids: list[str]) -> Iterator[Flowable]:
        shown_ids = media_ids[: MAX_PHOTO_COUNT - self.photo_count]
        self.photo_count += len(shown_ids)
        edge = PHOTO_COLUMN_WIDTH - PHOTO_GAP
        photos = [self.load_image(UUID(media_id), edge, edge) for media_id in shown_ids]
        style: list[Any] = [("VALIGN", (0, 0), (-1, -1), "TOP")]
        style += [(f"{side}PADDING", (0, 0), (-1, -1), 0) for side in ("LEFT", "TOP", "BOTTOM")]
        for index in range(0, len(photos), 2):
            yield Table([photos[index : index + 2]], PHOTO_COLUMN_WIDTH, style=style, hAlign="LEFT")
        if omitted_count := len(media_ids) - len(shown_ids):
            text = self.translate_text(
                "Photos left out: {count}. See them in Crewmark.", count=omitted_count
            )
            yield create_paragraph(text, layout.CAUTION)

    def format_value(self, field: RowField, value: Any) -> str:
        match field.type:
            case FieldType.NUMBER:
                return self.content.format_number_answer(field, value)
            case FieldType.DATE:
                return self.content.format_date_answer(field, value)
            case FieldType.CHECKBOX:
                return self.translate_text("Yes") if value else self.translate_text("No")
            case FieldType.CHOICE:
                return ", ".join(value) if field.multiple else value
            case FieldType.GPS:
                fix = GpsFix.model_validate(value)
                position = f"{fix.lat:.5f}, {fix.lng:.5f} (±{fix.accuracy_m:.0f} m)"
                return f"{position}\n{self.content.format_instant(fix.at)}"
            case FieldType.VIDEO:
                return self.translate_text("Video recorded. Watch it in Crewmark.")
            case FieldType.FILE:
                return self.translate_text("File attached. Open it in Crewmark.")
            case _:
                return str(value)

    def create_value_cells(self, entry: AnswerEntry) -> list[Flowable]:
        path, field, value = entry
        match field.type:
            case FieldType.PHOTO:
                return list(self.create_photo_cells(value))
            case FieldType.SIGNATURE:
                return [self.create_signature(UUID(value))]
            case FieldType.RECORD_LINK:
                link = self.content.links.get(path)
                if link is None:
                    return [
                        create_paragraph(self.translate_text("Record not available"), layout.LABEL)
                    ]
                warnings = [self.content.format_warning(warning) for warning in link.warnings]
                return [
                    create_paragraph(link.name),
                    *(create_paragraph(text, layout.CAUTION) for text in warnings),
                ]
        text = self.format_value(field, value)
        if is_flagged(entry):
            return [create_paragraph(f"✗ {text}", layout.FLAGGED)]
        if is_scored(entry):
            return [create_paragraph(f"✓ {text}", layout.PASSED)]
        return layout.create_text_cells(text)

    def create_answer_row(self, entry: AnswerEntry, label: str) -> Flowable:
        if entry.value is None:
            return create_row(
                label, [create_paragraph(self.translate_text("Not answered"), layout.LABEL)]
            )
        background = DANGER_TINT if is_flagged(entry) else None
        return create_row(label, self.create_value_cells(entry), background)

    def create_group_rows(self, group: FormField, outer: Mapping[str, Any]) -> Iterator[Flowable]:
        rows = outer[group.key]
        for index, row in enumerate(rows):
            text = self.translate_text("{number} of {total}", number=index + 1, total=len(rows))
            position = create_paragraph(text, layout.LABEL)
            yield create_row(group.label, [position], CANVAS, layout.STRONG)
            prefix = f"{group.key}.{index}."
            yield from self.create_rows(group.fields or [], ChainMap(row, dict(outer)), prefix)

    def create_rows(
        self, fields: Sequence[RowField], answers: Mapping[str, Any], prefix: str = ""
    ) -> Iterator[Flowable]:
        """The visible questions in form order. `answers` holds no answer of a hidden field."""
        is_page_visible = True
        for field in fields:
            is_visible = is_condition_met(field.visible_when, answers)
            value = answers.get(field.key)
            if field.type is FieldType.PAGE:
                is_page_visible = is_visible
            if not is_page_visible or not is_visible:
                continue
            if field.type is FieldType.PAGE:
                yield from create_heading(field.label)
            elif field.type is FieldType.INSTRUCTION:
                yield create_row(
                    self.translate_text("Instruction"),
                    [create_paragraph(field.label, layout.LABEL)],
                )
            elif isinstance(field, FormField) and field.type is FieldType.GROUP and value:
                yield from self.create_group_rows(field, answers)
            else:
                entry = AnswerEntry(prefix + field.key, field, value)
                yield self.create_answer_row(entry, field.label)
