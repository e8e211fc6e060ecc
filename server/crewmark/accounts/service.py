"""Registration, credential checks and password resets."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, func, update
from sqlalchemy.exc import IntegrityError
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from crewmark.accounts.credentials import generate_code, hash_code, hash_password, verify_password
from crewmark.accounts.models import PasswordReset, User
from crewmark.accounts.principals import SELECT_ACTIVE_PRINCIPALS
from crewmark.accounts.rate_limits import (
    LOGINS_PER_EMAIL,
    LOGINS_PER_EMAIL_AND_ADDRESS,
    RESETS_PER_EMAIL,
)
from crewmark.accounts.schemas import LoginInput, RedeemCodeInput, RegisterInput
from crewmark.accounts.sessions import revoke_user_sessions
from crewmark.audit.models import AuditResource, AuditVerb
from crewmark.audit.recording import record_audit_entry
from crewmark.core.clock import get_now
from crewmark.core.database import add_record, begin_transaction, fetch_rows
from crewmark.core.errors import ConflictError, ForbiddenError, InvalidInputError, UnauthorizedError
from crewmark.core.language import Language
from crewmark.core.mail import send_mail
from crewmark.core.mail_templates import RESET_TEMPLATE
from crewmark.core.principal import Role
from crewmark.core.rate_limit import consume_rate_limit, reset_rate_limit
from crewmark.core.settings import get_settings
from crewmark.organisations.models import Organisation

RESET_LIFETIME = timedelta(hours=1)
SIGNUP_LOCK_ID = 1


def build_email_conflict() -> ConflictError:
    return ConflictError(
        "email_taken", "email already has an account", fields={"email": "email_taken"}
    )


def build_code_error() -> InvalidInputError:
    return InvalidInputError(
        "invalid_code", "code is unknown, used or expired", fields={"code": "invalid_code"}
    )


def build_credentials_error() -> UnauthorizedError:
    return UnauthorizedError("invalid_credentials", "email or password is incorrect")


async def add_user(db: AsyncSession, user: User) -> User:
    try:
        return await add_record(db, user)
    except IntegrityError as error:
        raise build_email_conflict() from error


async def check_signup_open(db: AsyncSession) -> None:
    if get_settings().allow_signup:
        return
    # Serialises concurrent first registrations.
    await db.exec(select(func.pg_advisory_xact_lock(SIGNUP_LOCK_ID)))
    if (await db.exec(select(Organisation.id).limit(1))).first():
        raise ForbiddenError("signup_closed", "ALLOW_SIGNUP is false and an organisation exists")


async def register_organisation(db: AsyncSession, body: RegisterInput) -> User:
    await check_signup_open(db)
    password_hash = await hash_password(body.password)
    organisation = Organisation(name=body.organisation_name, timezone=body.timezone)
    await add_record(db, organisation)
    admin = User(
        org_id=organisation.id,
        role=Role.ADMIN,
        name=body.name,
        email=body.email,
        password_hash=password_hash,
    )
    return await add_user(db, admin)


async def lock_unchanged_user(db: AsyncSession, user_id: UUID, password_hash: str) -> UUID:
    """A reset or deactivation either precedes the lock, or waits and revokes the new session."""
    statement = select(User.id).where(
        User.id == user_id, User.password_hash == password_hash, User.active
    )
    if (await db.exec(statement.with_for_update(read=True))).first() is None:
        raise build_credentials_error()
    return user_id


async def verify_credentials(db: AsyncSession, body: LoginInput, client_address: str) -> UUID:
    """Return the user's id. No database connection is held while the hash is computed."""
    await consume_rate_limit(LOGINS_PER_EMAIL_AND_ADDRESS, body.email, client_address)
    await consume_rate_limit(LOGINS_PER_EMAIL, body.email)
    statement = SELECT_ACTIVE_PRINCIPALS.add_columns(col(User.password_hash))
    async with begin_transaction() as lookup_db:
        rows = await fetch_rows(lookup_db, statement.where(col(User.email) == body.email))
    if not await verify_password(body.password, rows[0].password_hash if rows else None):
        if rows:
            async with begin_transaction() as audit_db:
                verb = AuditVerb.SIGN_IN_FAILED
                record_audit_entry(audit_db, rows[0], AuditResource.SESSION, verb, client_address)
        raise build_credentials_error()
    await reset_rate_limit(LOGINS_PER_EMAIL_AND_ADDRESS, body.email, client_address)
    return await lock_unchanged_user(db, rows[0].id, rows[0].password_hash)


async def limit_reset_requests(email: str) -> None:
    await consume_rate_limit(RESETS_PER_EMAIL, email)


async def send_reset_link(email: str, language: Language) -> None:
    """Runs after the response, whose timing therefore does not reveal whether `email` exists."""
    code = generate_code()
    async with begin_transaction() as db:
        user = (await db.exec(select(User).where(User.email == email, User.active))).first()
        if user is None:
            return
        expires_at = get_now() + RESET_LIFETIME
        db.add(PasswordReset(code_hash=hash_code(code), user_id=user.id, expires_at=expires_at))
    link = f"{get_settings().app_url}/reset-password?code={code}"
    await send_mail(email, RESET_TEMPLATE, language, name=user.name, link=link)


async def set_password(db: AsyncSession, user_id: UUID, password: str) -> None:
    """Also revokes the user's sessions and outstanding reset codes."""
    password_hash = await hash_password(password)
    await db.exec(update(User).where(col(User.id) == user_id).values(password_hash=password_hash))
    await db.exec(delete(PasswordReset).where(col(PasswordReset.user_id) == user_id))
    await revoke_user_sessions(db, user_id)


async def redeem_reset_code(db: AsyncSession, body: RedeemCodeInput) -> UUID:
    statement = select(PasswordReset.user_id).where(
        PasswordReset.code_hash == hash_code(body.code), PasswordReset.expires_at > get_now()
    )
    user_id = (await db.exec(statement.with_for_update())).first()
    if user_id is None:
        raise build_code_error()
    await set_password(db, user_id, body.password)
    user = await db.get_one(User, user_id)
    record_audit_entry(db, user, AuditResource.PASSWORD, AuditVerb.UPDATED, user.email)
    return user_id
