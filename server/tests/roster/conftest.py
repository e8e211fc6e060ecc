import pytest

from tests.support.factories import create_employee


@pytest.fixture
async def worker(admin, site):
    """A roster entry without a login."""
    return await create_employee(admin, site)


@pytest.fixture
async def own_entry(admin, site, employee):
    return await create_employee(admin, site, name="Sam Okafor", userId=employee.user["id"])
