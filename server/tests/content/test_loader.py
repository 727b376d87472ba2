import shutil

import pytest

from evenweek.content.files import CONTENT_DIRECTORY, ContentError
from evenweek.load_content import load_content
from tests.commands import build_environment, run_command
from tests.images import create_image_bytes
from tests.pages import fetch_items, fetch_names

COPIED_FILES = ["recipes/bibimbap.toml", "recipes/shakshuka.toml", "covers/shakshuka.webp", "programs/first-5k.toml"]


@pytest.fixture
def content_directory(tmp_path, settings, empty_catalog):
    """A small content directory that has been loaded once."""
    for relative_path in COPIED_FILES:
        (tmp_path / relative_path).parent.mkdir(exist_ok=True)
        shutil.copy(CONTENT_DIRECTORY / relative_path, tmp_path / relative_path)
    load_content(settings, tmp_path)
    return tmp_path


def replace_text(path, old_text, new_text):
    path.write_text(path.read_text().replace(old_text, new_text))


def fetch_cover_url(client):
    [recipe] = fetch_items(client, "/recipes", q="shakshuka")
    return recipe["imageUrl"]


def test_command_loads_the_bundled_content(client, settings, empty_catalog, tmp_path):
    exit_status, _ = run_command("evenweek.load_content", build_environment(settings), tmp_path)

    assert exit_status == 0
    assert len(fetch_items(client, "/recipes")) >= 120
    assert fetch_names(client, "/programs") == ["First 5K", "Strength basics"]


@pytest.mark.parametrize("path", ["/recipes", "/programs"])
def test_second_load_changes_nothing(client, settings, content_directory, path):
    items = fetch_items(client, path)

    load_content(settings, content_directory)

    assert fetch_items(client, path) == items


def test_changed_file_updates_its_recipe(client, settings, content_directory):
    replace_text(content_directory / "recipes/shakshuka.toml", "Shakshuka", "Baked eggs")

    load_content(settings, content_directory)

    assert fetch_names(client, "/recipes", cuisine="middle_eastern") == ["Baked eggs"]


def test_removed_file_removes_its_recipe(client, settings, content_directory):
    (content_directory / "recipes/bibimbap.toml").unlink()

    load_content(settings, content_directory)

    assert fetch_names(client, "/recipes") == ["Shakshuka"]


@pytest.mark.parametrize("recipe_id", ["shakshuka", "without-a-file"])
def test_recipe_saved_by_the_editor_is_kept(client, settings, content_directory, editor, recipe_id):
    recipe = editor.save_recipe(recipe_id)

    load_content(settings, content_directory)

    assert recipe in fetch_items(client, "/recipes")


def test_recipe_deleted_by_the_editor_stays_deleted(client, settings, content_directory, editor):
    editor.delete_recipe("bibimbap")

    load_content(settings, content_directory)

    assert fetch_names(client, "/recipes") == ["Shakshuka"]


def test_program_saved_by_the_editor_is_kept(client, settings, content_directory, editor):
    editor.save_program("first-5k", name="Gentler 5K")

    load_content(settings, content_directory)

    assert fetch_names(client, "/programs") == ["Gentler 5K"]


def test_cover_is_served_unchanged(client, content_directory):
    assert client.get(fetch_cover_url(client)).content == (content_directory / "covers/shakshuka.webp").read_bytes()


def test_replaced_cover_gets_a_new_url_beside_the_old_one(client, settings, content_directory):
    old_url = fetch_cover_url(client)
    (content_directory / "covers/shakshuka.webp").write_bytes(create_image_bytes(image_format="WEBP"))

    load_content(settings, content_directory)

    assert fetch_cover_url(client) != old_url
    assert client.get(old_url).status_code == 200


@pytest.mark.parametrize(
    ("old_text", "new_text", "expected_reason"),
    [
        ("servings = 2", "servings = 0", "servings: "),
        ("servings = 2", "servings = ", "Invalid value"),
        ('"feta"', '"fetta"', "ingredients.5: "),
    ],
)
def test_invalid_file_is_reported_by_name(settings, content_directory, old_text, new_text, expected_reason):
    replace_text(content_directory / "recipes/shakshuka.toml", old_text, new_text)

    with pytest.raises(ContentError, match=f"shakshuka.toml: {expected_reason}"):
        load_content(settings, content_directory)


def test_file_name_must_be_a_valid_id(settings, content_directory):
    (content_directory / "recipes/shakshuka.toml").rename(content_directory / "recipes/Baked eggs.toml")

    with pytest.raises(ContentError, match="file name must match"):
        load_content(settings, content_directory)


def test_missing_recipe_directory_is_refused(settings, content_directory):
    shutil.rmtree(content_directory / "recipes")

    with pytest.raises(ContentError, match="recipes: directory has no"):
        load_content(settings, content_directory)
