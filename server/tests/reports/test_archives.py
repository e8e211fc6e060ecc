import secrets
from datetime import timedelta
from io import BytesIO
from unittest.mock import AsyncMock
from uuid import UUID
from zipfile import ZipFile

import pytest

from crewmark.core.clock import get_now
from crewmark.core.database import begin_transaction
from crewmark.media.storage import PART_BYTES, EncryptedFile
from crewmark.reports import jobs
from crewmark.reports.archives import building, service
from crewmark.reports.archives.zip_writer import EncryptedZipWriter
from crewmark.reports.models import Archive, ArchiveStatus
from tests.support.clients import create_member
from tests.support.factories import (
    create_employee,
    create_training_record,
    get_json,
    list_notification_types,
    post_json,
)
from tests.support.reports import create_acknowledged_document, create_action, parse_csv


@pytest.fixture(autouse=True)
def enqueue_archive(monkeypatch):
    """The tests call the job themselves, so no running worker may receive it."""
    enqueue = AsyncMock()
    monkeypatch.setattr(service, "enqueue_archive", enqueue)
    monkeypatch.setattr(jobs, "enqueue_archive", enqueue)
    return enqueue


def build_request(site, **overrides):
    return {"siteId": site["id"], "dateFrom": "2026-03-03", "dateTo": "2099-01-01", **overrides}


@pytest.fixture
async def archive_id(supervisor, site, source):
    return UUID((await post_json(supervisor, "/reports/archives", build_request(site)))["id"])


async def update_stored_archive(archive_id, **columns):
    async with begin_transaction() as db:
        return (await db.get_one(Archive, archive_id)).sqlmodel_update(columns)


async def download_archive(client, archive_id):
    return await client.get(f"/reports/archives/{archive_id}/file")


async def test_archive_holds_the_pdfs_and_csvs_of_its_site_and_dates(
    admin, supervisor, site, other_site, archive_id
):
    for record_site in (site, other_site):
        worker = await create_employee(admin, record_site)
        await create_training_record(admin, employeeId=worker["id"], courseName="Valid")
        await create_training_record(admin, employeeId=worker["id"], expiresOn="2021-01-01")
        await create_action(admin, record_site)
    await create_acknowledged_document(admin, supervisor, site)

    await building.build_archive({}, archive_id)

    archive = ZipFile(BytesIO((await download_archive(supervisor, archive_id)).content))
    *csv_names, pdf_name = archive.namelist()
    assert {name: len(parse_csv(archive.read(name))) for name in csv_names} == {
        "submissions.csv": 1,
        "training.csv": 1,
        "acknowledgements.csv": 1,
        "actions.csv": 1,
    }
    assert pdf_name.startswith("submissions/2026-03-10 Forklift check ")
    assert archive.read(pdf_name).startswith(b"%PDF")


async def test_archive_is_in_the_language_of_its_request(supervisor, site, source):
    response = await supervisor.post(
        "/reports/archives", json=build_request(site), headers={"Accept-Language": "es-MX"}
    )
    archive_id = UUID(response.json()["id"])

    await building.build_archive({}, archive_id)

    archive = ZipFile(BytesIO((await download_archive(supervisor, archive_id)).content))
    *csv_names, pdf_name = archive.namelist()
    assert csv_names == [
        "envíos.csv",
        "capacitación.csv",
        "confirmaciones de lectura.csv",
        "acciones.csv",
    ]
    assert parse_csv(archive.read("envíos.csv"))[0]["Estado"] == "Enviado"
    assert pdf_name.startswith("envíos/")
    assert b"/Lang (es)" in archive.read(pdf_name)


async def test_repeated_job_notifies_the_requester_once(supervisor, archive_id):
    await building.build_archive({}, archive_id)
    await building.build_archive({}, archive_id)

    assert (await list_notification_types(supervisor)).count("archiveReady") == 1


async def test_zip_of_several_parts_is_stored_encrypted():
    file, content = EncryptedFile(), secrets.token_bytes(2 * PART_BYTES)
    writer = EncryptedZipWriter(file, get_now())
    await writer.add_bytes("evidence.pdf", content)

    byte_count = await writer.finish_file()

    assert b"evidence.pdf" not in file.path.read_bytes()
    assert ZipFile(file.open_reader(byte_count)).read("evidence.pdf") == content


async def test_progress_is_visible_during_the_build(supervisor, site, source, monkeypatch):
    body = build_request(site, dateFrom="2026-03-01")
    archive = await post_json(supervisor, "/reports/archives", body)
    rendered_counts = []

    async def record_progress(*_):
        (item,) = (await get_json(supervisor, "/reports/archives"))["items"]
        rendered_counts.append(item["renderedCount"])
        return b"%PDF"

    monkeypatch.setattr(building, "PROGRESS_INTERVAL", timedelta(0))
    monkeypatch.setattr(building, "render_submission_pdf", record_progress)

    await building.build_archive({}, UUID(archive["id"]))

    assert rendered_counts == [0, 1, 2]


async def test_failed_build_is_reported_and_has_no_file(supervisor, archive_id, monkeypatch):
    monkeypatch.setattr(building, "render_submission_pdf", AsyncMock(side_effect=OSError))

    await building.build_archive({}, archive_id)

    assert "archiveFailed" in await list_notification_types(supervisor)
    assert (await download_archive(supervisor, archive_id)).json()["code"] == "archive_not_ready"


async def test_expired_archive_is_deleted_and_refused(supervisor, archive_id):
    await building.build_archive({}, archive_id)
    file = service.get_stored_file(await update_stored_archive(archive_id, expires_at=get_now()))

    await jobs.delete_expired_archives({})

    assert not file.path.exists()
    assert (await download_archive(supervisor, archive_id)).json()["code"] == "archive_expired"


@pytest.mark.parametrize(("idle_minutes", "is_enqueued"), [(1, False), (11, True)])
async def test_cron_restarts_only_a_stalled_build(
    archive_id, enqueue_archive, idle_minutes, is_enqueued
):
    updated_at = get_now() - timedelta(minutes=idle_minutes)
    await update_stored_archive(archive_id, status=ArchiveStatus.BUILDING, updated_at=updated_at)
    enqueue_archive.reset_mock()

    await jobs.enqueue_missed_archives({})

    enqueued_ids = [call.args[0] for call in enqueue_archive.call_args_list]
    assert (archive_id in enqueued_ids) is is_enqueued


async def test_only_the_requester_and_admins_can_download(
    admin, other_admin, employee, site, archive_id
):
    await building.build_archive({}, archive_id)
    colleague = await create_member(admin, "supervisor", sites=[site])

    viewers = (admin, colleague, other_admin, employee)
    statuses = [(await download_archive(viewer, archive_id)).status_code for viewer in viewers]

    assert statuses == [200, 404, 404, 403]


async def test_archive_of_another_site_returns_404(supervisor, other_site):
    response = await supervisor.post("/reports/archives", json=build_request(other_site))

    assert response.status_code == 404


async def test_archive_over_the_submission_limit_is_refused(admin, site, source, monkeypatch):
    monkeypatch.setattr(service, "MAX_SUBMISSION_COUNT", 2)

    response = await admin.post(
        "/reports/archives", json=build_request(site, dateFrom="2026-03-01")
    )

    assert response.json()["code"] == "archive_too_large"
