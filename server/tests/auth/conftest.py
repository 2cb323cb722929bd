import pytest

from tests.auth.sign_in_flow import SignInFlow


@pytest.fixture
def flow(anonymous):
    return SignInFlow(anonymous, "anna@example.com")
