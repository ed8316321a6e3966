"""The size limit under gunicorn, whose request stream differs from the test client's."""

import pytest
import requests

from dev.processes import run_gunicorn
from saywell.takes.uploads import MAX_AUDIO_SIZE_BYTES
from tests.takes.audio import build_audio_with_size
from tests.takes.requests import post_take


@pytest.fixture(scope="module")
def server(database_url, tmp_path_factory):
    data_directory = tmp_path_factory.mktemp("data")
    environment = {
        "DATABASE_URL": database_url,
        "DEV_DATA_DIRECTORY": str(data_directory),
        "RATE_LIMIT_ENABLED": "false",
    }
    with run_gunicorn("api", environment) as server:
        yield server


@pytest.mark.parametrize(("excess_bytes", "expected"), [(0, 204), (1, 413), (1000, 413)])
@pytest.mark.parametrize("is_chunked", [False, True], ids=["sized", "chunked"])
def test_size_limit_is_exact(server, client, is_chunked, excess_bytes, expected):
    audio = build_audio_with_size(MAX_AUDIO_SIZE_BYTES + excess_bytes)
    response = requests.put(
        f"{server.url}/takes/{post_take(client).json['id']}/audio",
        data=iter([audio]) if is_chunked else audio,
        headers={
            "Authorization": client.environ_base["HTTP_AUTHORIZATION"],
            "Content-Type": "audio/mp4",
        },
    )
    assert response.status_code == expected
