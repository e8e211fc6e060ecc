"""Staff read every comment of a submission that they may read.

A client reads only the client's comments, and a vendor all but those.
"""

from sqlalchemy import ColumnElement
from sqlmodel import col, select
from sqlmodel.sql.expression import SelectOfScalar

from crewmark.accounts.models import User
from crewmark.comments.models import Comment
from crewmark.core.principal import STAFF_ROLES, Principal, Role
from crewmark.submissions.models import Submission
from crewmark.submissions.visibility import select_visible_submissions


def select_visible_comments(principal: Principal) -> SelectOfScalar[Comment]:
    submission = select_visible_submissions(principal).where(Submission.id == Comment.submission_id)
    statement = select(Comment).where(submission.exists())
    if principal.role in STAFF_ROLES:
        return statement
    return statement.where(Comment.is_from_client == (principal.role is Role.CLIENT))


def match_comment_readers(comment: Comment) -> ColumnElement[bool]:
    """Narrows the readers of the comment's submission."""
    return col(User.role) != (Role.VENDOR if comment.is_from_client else Role.CLIENT)
