import pytest

from tests.support.clients import create_member
from tests.support.documents import (
    PDF_CONTENT,
    create_document,
    post_acknowledgement,
    publish_version,
)
from tests.support.factories import list_ids, list_notification_types, post_json
from tests.support.live import open_socket


async def create_site_document(admin, site):
    return await create_document(admin, audienceSiteIds=[site["id"]])


async def test_site_user_reads_the_file(admin, employee, site):
    document = await create_site_document(admin, site)

    assert (await employee.get(f"/media/{document['mediaId']}")).content == PDF_CONTENT


async def test_excluded_user_gets_nothing_by_list_or_notification(admin, site, excluded_user):
    await create_site_document(admin, site)

    assert await list_ids(excluded_user, "/documents") == []
    assert await list_notification_types(excluded_user) == []


async def test_excluded_user_gets_404_by_id(admin, site, excluded_user):
    document = await create_site_document(admin, site)
    paths = ["/documents/{id}", "/media/{mediaId}", "/media/{mediaId}/info"]

    responses = [await excluded_user.get(path.format(**document)) for path in paths]

    assert [response.status_code for response in responses] == [404, 404, 404]


async def test_excluded_user_cannot_acknowledge(admin, site, excluded_user):
    document = await create_site_document(admin, site)

    assert (await post_acknowledgement(excluded_user, document)).status_code == 404


async def test_excluded_user_gets_nothing_by_socket(admin, employee, site, excluded_user):
    async with open_socket(excluded_user) as socket:
        document = await create_site_document(admin, site)
        await post_acknowledgement(employee, document)
        await publish_version(admin, document)
        await post_json(admin, f"/documents/{document['id']}/archive")

        assert await socket.collect_events() == []


async def test_site_user_hears_of_a_new_document_by_socket(admin, employee, site):
    async with open_socket(employee) as socket:
        document = await create_site_document(admin, site)

        event = {"type": "change", "targetType": "document", "targetId": document["id"]}
        assert event in await socket.collect_events()


async def test_site_user_is_told_to_refetch_when_a_document_is_archived(admin, employee, site):
    document = await create_site_document(admin, site)
    async with open_socket(employee) as socket:
        await post_json(admin, f"/documents/{document['id']}/archive")

        event = {"type": "change", "targetType": "document", "targetId": None}
        assert event in await socket.collect_events()


@pytest.mark.parametrize("path", ["audience", "progress"])
async def test_supervisor_of_another_site_gets_404_for_who_has_read(admin, site, other_site, path):
    supervisor = await create_member(admin, "supervisor", sites=[other_site])
    document = await create_site_document(admin, site)

    assert (await supervisor.get(f"/documents/{document['id']}/{path}")).status_code == 404


async def test_company_sees_only_documents_that_name_it(admin, vendor_user, client_user):
    await create_document(admin)
    document = await create_document(admin, audienceCompanyIds=[vendor_user.user["companyId"]])

    assert await list_ids(vendor_user, "/documents") == [document["id"]]
    assert await list_notification_types(vendor_user) == ["documentPublished"]
    assert await list_ids(client_user, "/documents") == []
