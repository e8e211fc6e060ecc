import pytest

from tests.support.api_process import start_api_process
from tests.support.scenario_setup import create_scenario


@pytest.fixture(scope="module")
async def scenario(app):
    return await create_scenario(app)


@pytest.fixture(scope="module")
def api_process(environment, tmp_path_factory):
    with start_api_process(tmp_path_factory.mktemp("api") / "api.log") as api:
        yield api
