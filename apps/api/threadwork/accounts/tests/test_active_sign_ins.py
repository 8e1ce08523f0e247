from datetime import timedelta

import pytest
from django.db import connection
from knox.models import AuthToken

from testing.assertions import assert_constant_statement_count
from testing.clients import ApiClient, create_client, create_token
from testing.factories import UserFactory
from threadwork.accounts.models import TokenDevice
from threadwork.accounts.tests.helpers import request_code, submit_code

pytestmark = pytest.mark.django_db


def sign_in(device_name):
    return ApiClient(submit_code(request_code(), deviceName=device_name).json()["token"])


def list_sign_ins(client):
    return client.get("/me/sign-ins").json()["results"]


def get_sign_in_id(client):
    return next(row["id"] for row in list_sign_ins(client) if row["isCurrent"])


def test_list_has_the_device_names_newest_first_and_marks_the_callers():
    phone = sign_in("Pixel 9")
    sign_in("iPhone 16")

    rows = [(row["deviceName"], row["isCurrent"]) for row in list_sign_ins(phone)]

    assert rows == [("iPhone 16", False), ("Pixel 9", True)]


def test_token_without_a_device_name_is_listed():
    [row] = list_sign_ins(create_client(UserFactory()))

    assert row["deviceName"] is None


def test_list_omits_expired_tokens_and_those_of_other_users():
    user = UserFactory()
    AuthToken.objects.create(user, expiry=timedelta(seconds=-1))
    create_token(UserFactory())

    assert len(list_sign_ins(create_client(user))) == 1


def test_last_use_is_the_time_of_the_tokens_latest_request(time_machine):
    time_machine.move_to("2027-03-12T09:00:00Z", tick=False)
    user = UserFactory()
    lost_phone = create_client(user)
    time_machine.shift(timedelta(days=1))
    lost_phone.get("/me")
    time_machine.shift(timedelta(days=1))

    row = list_sign_ins(create_client(user))[1]

    assert row["createdAt"] == "2027-03-12T09:00:00.000Z"
    assert row["lastUsedAt"] == "2027-03-13T09:00:00.000Z"


def test_pages_cover_sign_ins_of_the_same_instant(time_machine):
    time_machine.move_to("2027-03-12T09:00:00Z", tick=False)
    user = UserFactory()
    client, _ = create_client(user), create_token(user)

    first_page = client.get("/me/sign-ins", {"limit": 1}).json()
    second_page = client.get("/me/sign-ins", {"cursor": first_page["nextCursor"]}).json()

    assert first_page["results"] + second_page["results"] == list_sign_ins(client)


def test_statement_count_does_not_grow_with_the_sign_ins():
    client = sign_in("Pixel 9")
    small = client.get("/me/sign-ins")
    for _ in range(3):
        sign_in("iPhone 16")

    assert_constant_statement_count(small.statements, client.get("/me/sign-ins").statements)


def test_ending_a_sign_in_revokes_only_its_token():
    phone, lost_phone = sign_in("Pixel 9"), sign_in("iPhone 16")

    phone.delete(f"/me/sign-ins/{get_sign_in_id(lost_phone)}")

    assert (phone.get("/me").status_code, lost_phone.get("/me").status_code) == (200, 401)


def test_ending_a_sign_in_disconnects_its_socket(connect_socket):
    user = UserFactory()
    token = create_token(user)
    socket = connect_socket(token)

    create_client(user).delete(f"/me/sign-ins/{get_sign_in_id(ApiClient(token))}")

    assert socket.read_event() == ("disconnect", "server disconnect")


def test_deleting_tokens_in_sql_deletes_their_device_names():
    sign_in("Pixel 9")

    connection.cursor().execute("DELETE FROM knox_authtoken")

    assert TokenDevice.objects.count() == 0
