"""Each run migrates its own database. Each test creates its own organisation and commits."""

import os
import secrets
from base64 import b64encode

import psycopg
import pytest
from aiosmtpd.controller import Controller
from alembic import command
from alembic.config import Config
from sqlalchemy import make_url

from crewmark.core.database import get_engine
from crewmark.core.redis import wait_for_pending_operations
from crewmark.main import create_app
from tests.support.clients import create_client, create_member, register_admin
from tests.support.factories import create_company, create_site, publish_form, submit_form
from tests.support.mail import MailSink, find_free_port

DEFAULT_DATABASE_URL = "postgresql://localhost/crewmark"
DEFAULT_REDIS_URL = "redis://localhost"


@pytest.fixture(scope="session")
def database_url():
    server_url = make_url(os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL))
    name = f"crewmark_test_{secrets.token_hex(4)}"
    maintenance_url = server_url.set(database="postgres").render_as_string(hide_password=False)
    with psycopg.connect(maintenance_url, autocommit=True) as connection:
        connection.execute(f"CREATE DATABASE {name}")
        yield server_url.set(database=name).render_as_string(hide_password=False)
        connection.execute(f"DROP DATABASE {name} WITH (FORCE)")


@pytest.fixture(scope="session")
def mail_sink():
    sink = MailSink(port=find_free_port())
    controller = Controller(sink, hostname="127.0.0.1", port=sink.port)
    controller.start()
    yield sink
    controller.stop()


@pytest.fixture(scope="session", autouse=True)
def environment(database_url, mail_sink, tmp_path_factory):
    os.environ.update(
        DATABASE_URL=database_url,
        REDIS_URL=os.environ.get("REDIS_URL", DEFAULT_REDIS_URL),
        JWT_SECRET=secrets.token_hex(32),
        ENCRYPTION_KEYS=b64encode(secrets.token_bytes(32)).decode(),
        MEDIA_DIRECTORY=str(tmp_path_factory.mktemp("media")),
        APP_URL="http://localhost",
        SMTP_HOST="127.0.0.1",
        SMTP_PORT=str(mail_sink.port),
        SMTP_STARTTLS="false",
        MAIL_FROM="crewmark@crewmark.example",
        ALLOW_SIGNUP="true",
    )
    command.upgrade(Config("alembic.ini"), "head")


@pytest.fixture(scope="session")
async def app(environment):
    yield create_app()
    await wait_for_pending_operations()
    await get_engine().dispose()


@pytest.fixture
def anonymous(app):
    return create_client(app)


@pytest.fixture
async def admin(app):
    return await register_admin(app)


@pytest.fixture
async def other_admin(app):
    """The admin of a second organisation."""
    return await register_admin(app)


@pytest.fixture
async def site(admin):
    return await create_site(admin, name="North Yard")


@pytest.fixture
async def other_site(admin):
    return await create_site(admin, name="Harbour")


@pytest.fixture
async def supervisor(admin, site):
    return await create_member(admin, "supervisor", sites=[site], name="Dana Reyes")


@pytest.fixture
async def employee(admin, site):
    return await create_member(admin, "employee", sites=[site], name="Sam Okafor")


@pytest.fixture
async def form(admin):
    return await publish_form(admin)


@pytest.fixture
async def submission(employee, form, site):
    return await submit_form(employee, form, site)


@pytest.fixture
async def client_user(admin, site):
    """A user of the client company of `site`."""
    company = await create_company(admin, "client", name="Meridian Homes", siteIds=[site["id"]])
    return await create_member(admin, "client", company=company, name="Priya Shah")


@pytest.fixture
async def vendor_user(admin, site):
    """A user of a vendor company that works at `site`."""
    company = await create_company(admin, "vendor", name="Apex Scaffold", siteIds=[site["id"]])
    return await create_member(admin, "vendor", company=company, name="Tom Berg")
