import pytest

from evenweek.content.files import CONTENT_DIRECTORY
from evenweek.content.loader import prepare_content


@pytest.fixture(scope="session")
def bundled_content(tmp_path_factory):
    return prepare_content(CONTENT_DIRECTORY, tmp_path_factory.mktemp("bundled_media"))
