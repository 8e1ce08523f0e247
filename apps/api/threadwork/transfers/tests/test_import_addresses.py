import pytest

from testing import factories
from testing.clients import create_client
from threadwork.sessions.models import Level
from threadwork.transfers.tests.import_helpers import create_file_preview

pytestmark = pytest.mark.django_db


def find_matched_user_id(session, *, importer, email):
    preview = create_file_preview(session, f"Task,Assignee email\nPaint,{email}", importer)
    [person] = create_client(importer).get(f"/imports/{preview.id}").json()["people"]
    return person["userId"]


def test_import_matches_the_address_of_a_member_of_the_importers_account():
    session = factories.SessionFactory()
    importer = factories.create_participant(session)

    user_id = find_matched_user_id(session, importer=importer, email=session.owner.email)

    assert user_id == str(session.owner_id)


def test_import_does_not_confirm_an_address_that_the_importer_may_not_see():
    session = factories.SessionFactory()
    outsider = factories.UserFactory()
    factories.GrantFactory(session=session, user=outsider, level=Level.EDIT)

    assert find_matched_user_id(session, importer=outsider, email=session.owner.email) is None
