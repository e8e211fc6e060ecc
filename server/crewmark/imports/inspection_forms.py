"""Finds the inspection forms that an equipment import names by title."""

from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from crewmark.core.errors import InvalidInputError
from crewmark.equipment.service import check_inspection_form
from crewmark.forms.models import FormStatus, FormTemplate
from crewmark.forms.queries import select_organisation_forms
from crewmark.imports.names import build_name_key
from crewmark.imports.plan import group_items
from crewmark.imports.rows import ImportRow
from crewmark.imports.schemas import ImportField, ImportProblemCode


async def find_form_problem(
    db: AsyncSession, candidates: list[FormTemplate]
) -> ImportProblemCode | None:
    if len(candidates) != 1:
        return ImportProblemCode.AMBIGUOUS if candidates else ImportProblemCode.UNKNOWN_FORM
    try:
        await check_inspection_form(db, candidates[0].org_id, candidates[0].id)
    except InvalidInputError:
        return ImportProblemCode.UNKNOWN_FORM
    return None


async def resolve_inspection_forms(
    db: AsyncSession, org_id: UUID, rows: list[ImportRow]
) -> dict[int, UUID]:
    """Return form ids by row number."""
    name = ImportField.INSPECTION_FORM
    rows = [row for row in rows if name in row.texts]
    if not rows:
        return {}
    published = select_organisation_forms(org_id).where(FormTemplate.status == FormStatus.PUBLISHED)
    forms_by_title = group_items(await db.exec(published), lambda form: build_name_key(form.title))
    form_ids = {}
    for key, title_rows in group_items(rows, lambda row: build_name_key(row.texts[name])).items():
        problem = await find_form_problem(db, forms_by_title[key])
        for row in title_rows:
            if problem:
                row.add_problem(name, problem)
            else:
                form_ids[row.number] = forms_by_title[key][0].id
    return form_ids
