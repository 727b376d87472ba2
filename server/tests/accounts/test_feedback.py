import pytest

from tests.accounts.account_data import post_feedback
from tests.editors import EDITOR_HEADERS
from tests.responses import get_error, send_concurrently
from tests.transactions import execute_sql


@pytest.fixture(autouse=True)
def empty_feedback(client):
    execute_sql(client, "DELETE FROM feedback")


def get_feedback(client, **params):
    return client.get("/admin/feedback", params=params, headers=EDITOR_HEADERS)


def list_texts(response):
    return [item["text"] for item in response.json()["items"]]


def test_text_is_stored_as_typed(client, member):
    text = " <b>Jalapeño</b> 🌶\n'); DROP TABLE feedback; -- %s "

    post_feedback(member, text)

    assert list_texts(get_feedback(client)) == [text]


def test_retried_feedback_succeeds_and_is_stored_once(client, member):
    assert send_concurrently(lambda: post_feedback(member, "retried"), 3) == [204, 204, 204]
    assert list_texts(get_feedback(client)) == ["retried"]


def test_same_id_from_two_members_is_stored_for_each(client, member, other_member):
    post_feedback(member, "first")
    post_feedback(other_member, "second")

    texts_by_account = {item["userId"]: item["text"] for item in get_feedback(client).json()["items"]}

    assert texts_by_account == {member.account_id: "first", other_member.account_id: "second"}


@pytest.mark.parametrize(("length", "expected_status"), [(0, 422), (1, 204), (2000, 204), (2001, 422)])
def test_text_has_1_to_2000_characters(member, length, expected_status):
    assert post_feedback(member, "🌶" * length).status_code == expected_status


def test_text_with_nul_is_refused(member):
    assert get_error(post_feedback(member, "a\x00b")) == (422, "invalid_request")


def test_pages_list_the_newest_feedback_first(client, member):
    for text in ["b", "c", "a"]:
        post_feedback(member, text, feedback_id=text)

    first_page = get_feedback(client, limit=2)
    last_page = get_feedback(client, limit=2, cursor=first_page.json()["nextCursor"])

    assert list_texts(first_page) == ["a", "c"]
    assert (list_texts(last_page), last_page.json()["nextCursor"]) == (["b"], None)


@pytest.mark.parametrize(("cursor", "expected_status"), [("x", 422), ("9" * 19, 422), ("9" * 18, 200)])
def test_cursor_must_be_a_64_bit_number(client, cursor, expected_status):
    assert get_feedback(client, cursor=cursor).status_code == expected_status


def test_member_cannot_list_feedback(member):
    assert get_error(member.send_request("GET", "/admin/feedback")) == (403, "invalid_editor_token")
