from ipaddress import ip_network

import pytest

from evenweek.settings import ProductionSettings, load_settings
from tests.commands import build_environment, run_command


@pytest.fixture
def load_with_variables(settings, monkeypatch):
    def load_production_settings(variables):
        for field_name in ProductionSettings.model_fields:
            monkeypatch.delenv(field_name.upper(), raising=False)
        for name, value in (build_environment(settings) | variables).items():
            monkeypatch.setenv(name, value)
        return load_settings(ProductionSettings)

    return load_production_settings


def test_command_names_every_missing_setting_in_one_line(settings, tmp_path):
    empty_environment = dict.fromkeys(build_environment(settings), "")

    exit_status, [line] = run_command("evenweek.serve", empty_environment, tmp_path)

    assert exit_status == 1
    assert {name for name in empty_environment if f"{name}: Field required" not in line} == {"SMTP_PORT"}


@pytest.mark.parametrize(
    ("field_name", "expected_value"),
    [
        ("api_host", "127.0.0.1"),
        ("smtp_encryption", "starttls"),
        ("editor_token", None),
        ("trusted_proxies", [ip_network("127.0.0.1"), ip_network("::1")]),
    ],
)
def test_default_is_closed_to_the_network(load_with_variables, field_name, expected_value):
    assert getattr(load_with_variables({}), field_name) == expected_value


def test_editor_token_of_32_characters_is_read_from_the_environment(load_with_variables):
    assert load_with_variables({"EDITOR_TOKEN": "x" * 32}).editor_token.get_secret_value() == "x" * 32


def test_editor_token_of_31_characters_is_refused(load_with_variables):
    with pytest.raises(SystemExit, match="EDITOR_TOKEN"):
        load_with_variables({"EDITOR_TOKEN": "x" * 31})


def test_content_loader_refuses_a_missing_media_directory(settings, tmp_path):
    environment = build_environment(settings) | {"MEDIA_DIRECTORY": str(tmp_path / "unmounted")}

    _, [line] = run_command("evenweek.load_content", environment, tmp_path)

    assert line.startswith("Invalid settings: MEDIA_DIRECTORY")


def test_list_is_separated_by_commas(load_with_variables):
    settings = load_with_variables({"TRUSTED_PROXIES": "192.0.2.0/24, 198.51.100.1"})

    assert list(map(str, settings.trusted_proxies)) == ["192.0.2.0/24", "198.51.100.1/32"]


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("DATABASE_URL", "mysql://localhost/evenweek"),
        ("MEDIA_DIRECTORY", "missing-directory"),
        ("DELETION_LOG_DIRECTORY", "missing-directory"),
        ("REDIS_URL", "redis://localhost/first"),
        ("PASSKEY_DOMAIN", "https://evenweek.example"),
        ("PASSKEY_ORIGIN", "http://evenweek.example"),
        ("IOS_APP_IDS", "example.evenweek"),
        ("ANDROID_PACKAGE_NAME", "example.evenweek"),
        ("ANDROID_CERTIFICATE_FINGERPRINTS", "AB:CD"),
        ("SMTP_USERNAME", "evenweek"),
        ("TRUSTED_PROXIES", "*"),
        ("API_WORKER_COUNT", "0"),
    ],
)
def test_invalid_setting_is_named(load_with_variables, name, value):
    with pytest.raises(SystemExit, match=f"^Invalid settings: .*{name}"):
        load_with_variables({name: value})


def test_smtp_password_requires_encryption(load_with_variables):
    with pytest.raises(SystemExit, match="SMTP_ENCRYPTION must be starttls or tls"):
        load_with_variables({"SMTP_USERNAME": "evenweek", "SMTP_PASSWORD": "s3cret", "SMTP_ENCRYPTION": "none"})


def test_message_does_not_echo_a_password(load_with_variables):
    with pytest.raises(SystemExit, match="DATABASE_URL") as exit_info:
        load_with_variables({"DATABASE_URL": "postgresql://evenweek:s3cret/@localhost/evenweek"})

    assert "s3cret" not in str(exit_info.value)
