"""The statements that store a submission. Building one costs more than running it."""

from collections.abc import Callable
from typing import Any

from sqlalchemy import CTE, Select, Update, bindparam, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col

from crewmark.core.database import UUID_ARRAY, bind_columns, mark_prepared
from crewmark.organisations.models import Site
from crewmark.submissions.models import Submission, SubmissionMedia, SubmissionRevision

# SQLAlchemy adds each parameter that has the name of a column to the SET clause of an update.
PARAMETER_PREFIX = "new_"


def build_first_revision_insert(build_effect: Callable[[CTE], Update]) -> Select[*tuple[Any, ...]]:
    """Takes the prefixed columns of `Submission`, less `client_id`, and of `SubmissionRevision`.

    Selects the site's client and whether the id was new, or no row for an unknown site.
    `build_effect` receives the new row, and its update runs in the same round trip.
    """
    submission: dict[str, Any] = bind_columns(Submission, PARAMETER_PREFIX)
    site = (
        select(col(Site.client_id))
        .where(col(Site.id) == submission["site_id"], col(Site.org_id) == submission["org_id"])
        .cte("site")
    )
    submission["client_id"] = site.c.client_id
    new_submission = (
        insert(Submission)
        .from_select(list(submission), select(*submission.values()))
        .on_conflict_do_nothing()
        .returning(Submission)
        .cte("new_submission")
    )
    revision = {
        name: submission.get(name, parameter)
        for name, parameter in bind_columns(SubmissionRevision, PARAMETER_PREFIX).items()
    }
    new_revision = (
        insert(SubmissionRevision)
        .from_select(list(revision), select(*revision.values()).select_from(new_submission))
        .cte("new_revision")
    )
    effect = build_effect(new_submission).cte("effect")
    is_inserted = select(new_submission.c.id).exists()
    return mark_prepared(select(site.c.client_id, is_inserted).add_cte(new_revision, effect))


def build_media_links_insert() -> Any:
    """Takes `submission_id`, `revision` and the list `media_ids`."""
    link: dict[str, Any] = bind_columns(SubmissionMedia)
    link["media_id"] = func.unnest(bindparam("media_ids", type_=UUID_ARRAY))
    statement = insert(SubmissionMedia).from_select(list(link), select(*link.values()))
    return statement.returning(col(SubmissionMedia.media_id))


INSERT_MEDIA_LINKS = mark_prepared(build_media_links_insert())
