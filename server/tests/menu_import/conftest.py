import pytest

from tests.menu_import.fake_internet import FakeInternet


@pytest.fixture
def internet():
    return FakeInternet()
