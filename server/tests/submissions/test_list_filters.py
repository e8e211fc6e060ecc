import pytest

from tests.support.clients import create_member, register_admin
from tests.support.factories import (
    create_equipment,
    create_site,
    get_json,
    list_ids,
    publish_form,
    submit_form,
)
from tests.support.reviews import advance_to_status

CHECK_FIELD = {
    "key": "check",
    "type": "choice",
    "label": "Check",
    "options": ["Pass", "Fail"],
    "flaggedOptions": ["Fail"],
}
LINK_FIELD = {"key": "item", "type": "recordLink", "label": "Item", "linkEntity": "equipment"}


async def test_template_filter_excludes_other_forms(admin, employee, site, submission, form):
    await submit_form(employee, await publish_form(admin), site)

    assert await list_ids(admin, "/submissions", templateId=form["id"]) == [submission["id"]]


async def test_site_filter_excludes_other_sites(admin, form, site, other_site, submission):
    await submit_form(admin, form, other_site)

    assert await list_ids(admin, "/submissions", siteId=site["id"]) == [submission["id"]]


async def test_flagged_filter_keeps_failed_submissions(admin, site):
    form = await publish_form(admin, fields=[CHECK_FIELD])
    await submit_form(admin, form, site, answers={"check": "Pass"})
    failed = await submit_form(admin, form, site, answers={"check": "Fail"})

    assert await list_ids(admin, "/submissions", flagged=True) == [failed["id"]]


@pytest.mark.parametrize(
    ("submitted_at", "expected_count"),
    [
        ("2026-03-08T04:59:59Z", 0),
        ("2026-03-08T05:00:00Z", 1),
        ("2026-03-09T03:59:59Z", 1),
        ("2026-03-09T04:00:00Z", 0),
    ],
)
async def test_dates_cover_a_local_day_across_a_dst_change(app, submitted_at, expected_count):
    admin = await register_admin(app, timezone="America/New_York")
    form, site = await publish_form(admin), await create_site(admin)
    await submit_form(admin, form, site, startedAt=submitted_at, submittedAt=submitted_at)

    ids = await list_ids(admin, "/submissions", dateFrom="2026-03-08", dateTo="2026-03-08")

    assert len(ids) == expected_count


async def test_linked_record_filter_ignores_earlier_revisions(admin, employee, site):
    form = await publish_form(admin, fields=[LINK_FIELD])
    first, second = [await create_equipment(admin, site, serial=serial) for serial in "AB"]
    submission = await submit_form(employee, form, site, answers={"item": first["id"]})
    await advance_to_status(submission, "rejected", admin)
    answers = {"item": second["id"]}
    await submit_form(employee, form, site, id=submission["id"], revision=2, answers=answers)

    assert await list_ids(admin, "/submissions", linkedRecordId=first["id"]) == []
    assert await list_ids(admin, "/submissions", linkedRecordId=second["id"]) == [submission["id"]]


async def test_oldest_first_order_pages_forwards(admin, form, site):
    ids = [(await submit_form(admin, form, site))["id"] for _ in range(3)]
    page = await get_json(admin, "/submissions", order="oldest", limit=2)

    rest = await list_ids(admin, "/submissions", order="oldest", cursor=page["nextCursor"])

    assert [item["id"] for item in page["items"]] + rest == ids


async def test_queue_leaves_out_a_supervisors_own(supervisor, form, site, submission):
    await submit_form(supervisor, form, site)

    assert await list_ids(supervisor, "/submissions", awaitingMe=True) == [submission["id"]]


async def test_employee_has_an_empty_queue(employee, submission):
    assert await list_ids(employee, "/submissions", awaitingMe=True) == []


async def test_clients_queue_holds_only_unsigned_signoff_forms(admin, client_user, site, form):
    signoff_form = await publish_form(admin, clientSignoff=True)
    ids = []
    for item, status in [
        (signoff_form, "approved"),
        (signoff_form, "signedOff"),
        (form, "approved"),
    ]:
        submission = await submit_form(admin, item, site)
        await advance_to_status(submission, status, admin, client_user)
        ids.append(submission["id"])

    assert await list_ids(client_user, "/submissions", awaitingMe=True) == ids[:1]


async def test_counts_exceed_a_page(supervisor, employee, form, site):
    for _ in range(51):
        await submit_form(employee, form, site)

    assert (await get_json(supervisor, "/submissions/counts"))["awaitingCount"] == 51


async def test_rejected_count_is_the_callers_own(supervisor, employee, submission):
    await advance_to_status(submission, "rejected", supervisor)

    counts = [await get_json(user, "/submissions/counts") for user in (employee, supervisor)]

    assert [item["rejectedCount"] for item in counts] == [1, 0]


async def test_form_options_follow_visibility(admin, supervisor, other_site, form, submission):
    other_supervisor = await create_member(admin, "supervisor", sites=[other_site])

    assert await list_ids(supervisor, "/submissions/forms") == [form["id"]]
    assert await list_ids(other_supervisor, "/submissions/forms") == []
