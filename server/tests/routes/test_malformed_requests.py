import json
import os
from dataclasses import replace
from urllib.parse import quote
from uuid import uuid4

import hypothesis
import pytest
from hypothesis import strategies as st
from pydantic.alias_generators import to_snake

from dev.databases import SERVER_DIRECTORY
from evenweek.accounts.service import DEFAULT_PROFILE
from tests.accounts.account_data import CHANGES
from tests.factories import create_change
from tests.images import create_image_bytes
from tests.routes.route_requests import REQUEST_BUILDERS, RouteRequest, send_request
from tests.routes.strategies import corrupt_bytes, corrupt_json, raw_bodies, url_texts

RECORD_CHANGES = [*CHANGES, create_change("profile", DEFAULT_PROFILE.model_dump())]
CONTENT_TYPES = ["application/json", "multipart/form-data", "multipart/form-data; boundary=x", "text/plain"]

fuzz_settings = hypothesis.settings(
    derandomize=True,
    max_examples=int(os.environ.get("FUZZ_EXAMPLE_COUNT", "20")),
    deadline=None,
    # The examples of a test share one member.
    suppress_health_check=[hypothesis.HealthCheck.function_scoped_fixture, hypothesis.HealthCheck.too_slow],
)


@pytest.fixture
def valid_request(member, route_name):
    return REQUEST_BUILDERS[route_name](member, member)


def list_operations():
    paths = json.loads((SERVER_DIRECTORY / "openapi.json").read_text())["paths"]
    return {to_snake(operation["operationId"]): operation for path in paths.values() for operation in path.values()}


def list_routes_with_body(content_type):
    return [
        route_name
        for route_name, operation in list_operations().items()
        if "requestBody" in operation and content_type in operation["requestBody"]["content"]
    ]


def list_parameters(location):
    return [
        (route_name, parameter["name"])
        for route_name, operation in list_operations().items()
        for parameter in operation.get("parameters", [])
        if parameter["in"] == location
    ]


def get_status(member, request):
    return send_request(member.client, request, request.get_valid_headers(member)).status_code


@pytest.mark.parametrize("route_name", REQUEST_BUILDERS)
@hypothesis.settings(fuzz_settings, max_examples=fuzz_settings.max_examples // 2)
@hypothesis.given(body=raw_bodies, content_type=st.sampled_from(CONTENT_TYPES))
def test_arbitrary_body_is_no_server_error(member, valid_request, body, content_type):
    assert get_status(member, replace(valid_request, body=body, content_type=content_type, file=None)) < 500


@pytest.mark.parametrize("route_name", list_routes_with_body("application/json"))
@fuzz_settings
@hypothesis.given(data=st.data())
def test_corrupt_json_is_no_server_error(member, valid_request, data):
    body = data.draw(corrupt_json(valid_request.body))

    assert get_status(member, replace(valid_request, body=body)) < 500


@pytest.mark.parametrize("route_name", list_routes_with_body("multipart/form-data"))
@fuzz_settings
@hypothesis.given(data=st.data(), image_format=st.sampled_from(["JPEG", "PNG", "WEBP"]))
def test_corrupt_image_is_no_server_error(member, valid_request, data, image_format):
    file = data.draw(corrupt_bytes(create_image_bytes(image_format=image_format)))

    assert get_status(member, replace(valid_request, file=file)) < 500


@pytest.mark.parametrize(("route_name", "parameter_name"), list_parameters("query"))
@fuzz_settings
@hypothesis.given(value=url_texts)
def test_arbitrary_query_parameter_is_no_server_error(member, valid_request, parameter_name, value):
    assert get_status(member, replace(valid_request, params=valid_request.params | {parameter_name: value})) < 500


@pytest.mark.parametrize("route_name", [route_name for route_name, _ in list_parameters("path")])
@fuzz_settings
@hypothesis.given(value=url_texts)
def test_arbitrary_path_parameter_is_no_server_error(member, valid_request, value):
    parent_path, _, _ = valid_request.path.rpartition("/")

    assert get_status(member, replace(valid_request, path=f"{parent_path}/{quote(value, safe='')}")) < 500


@pytest.mark.parametrize("change", RECORD_CHANGES, ids=lambda change: change["type"])
@fuzz_settings
@hypothesis.given(data=st.data())
def test_corrupt_record_does_not_fail_its_push(member, change, data):
    content = data.draw(corrupt_json(change["content"]).filter(lambda value: isinstance(value, dict)))
    body = {"cursor": None, "changes": [change | {"id": uuid4().hex, "content": content}]}

    assert get_status(member, RouteRequest("POST", "/sync", body)) == 200
