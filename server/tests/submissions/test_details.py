import pytest

from tests.support.factories import get_json, list_ids, publish_form, submit_form
from tests.support.reviews import advance_to_status


@pytest.fixture
async def resent_path(supervisor, employee, client_user, form, site):
    """A submission that was rejected, resent and approved."""
    first = await submit_form(employee, form, site, answers={"notes": "First"})
    await advance_to_status(first, "rejected", supervisor)
    second = await submit_form(employee, form, site, id=first["id"], revision=2)
    await advance_to_status(second, "approved", supervisor)
    return f"/submissions/{first['id']}"


async def test_staff_read_every_revision_and_decision(supervisor, resent_path):
    detail = await get_json(supervisor, resent_path)

    assert detail["earlierRevisions"] == [{"revision": 1, "answers": {"notes": "First"}}]
    assert [(entry["status"], entry["reason"]) for entry in detail["history"]] == [
        ("submitted", None),
        ("rejected", "Add a photo"),
        ("submitted", None),
        ("approved", None),
    ]


async def test_client_reads_only_the_approved_revision(client_user, resent_path):
    detail = await get_json(client_user, resent_path)

    assert detail["earlierRevisions"] == []
    assert [entry["status"] for entry in detail["history"]] == ["submitted", "approved"]


async def test_acceptance_9_client_lists_only_approved_of_own_site(
    admin, client_user, form, site, other_site
):
    confidential_form = await publish_form(admin, confidential=True)
    cases = [
        (form, site, "approved"),
        (form, site, "submitted"),
        (form, site, "rejected"),
        (form, other_site, "approved"),
        (confidential_form, site, "approved"),
    ]
    ids = []
    for case_form, case_site, status in cases:
        submission = await submit_form(admin, case_form, case_site)
        await advance_to_status(submission, status, admin)
        ids.append(submission["id"])

    assert await list_ids(client_user, "/submissions") == ids[:1]


@pytest.mark.parametrize("suffix", ["", "/pdf", "/map", "/comments"])
@pytest.mark.parametrize("reader", ["other_admin", "client", "vendor"])
async def test_submission_outside_visibility_returns_404(
    admin, other_admin, client_user, vendor_user, site, reader, suffix
):
    form = await publish_form(admin, fields=[{"key": "fix", "type": "gps", "label": "Fix"}])
    fix = {"lat": 53, "lng": -2, "accuracyM": 5, "at": "2026-01-01T00:00:00Z"}
    submission = await submit_form(admin, form, site, answers={"fix": fix})
    user = {"other_admin": other_admin, "client": client_user, "vendor": vendor_user}[reader]

    assert (await user.get(f"/submissions/{submission['id']}{suffix}")).status_code == 404


@pytest.mark.parametrize(("role", "expected"), [("vendor", "Apex Scaffold"), ("employee", None)])
async def test_detail_names_a_vendors_company(admin, employee, vendor_user, site, role, expected):
    form = await publish_form(admin, audienceRoles=[role])
    submitter = {"vendor": vendor_user, "employee": employee}[role]
    submission = await submit_form(submitter, form, site)

    detail = await get_json(admin, f"/submissions/{submission['id']}")

    assert detail["companyName"] == expected
