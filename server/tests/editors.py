from dataclasses import dataclass

from fastapi.testclient import TestClient

EDITOR_TOKEN = "an-editor-token-of-32-characters"
EDITOR_HEADERS = {"Authorization": f"Bearer {EDITOR_TOKEN}"}


@dataclass
class Editor:
    """Calls the API with the editor token."""

    client: TestClient

    def put_recipe(self, recipe_id="porridge", **overrides):
        return self.client.put(
            f"/admin/recipes/{recipe_id}", json=create_recipe_draft(**overrides), headers=EDITOR_HEADERS
        )

    def save_recipe(self, recipe_id="porridge", **overrides):
        return self.put_recipe(recipe_id, **overrides).raise_for_status().json()

    def delete_recipe(self, recipe_id="porridge"):
        return self.client.delete(f"/admin/recipes/{recipe_id}", headers=EDITOR_HEADERS)

    def put_program(self, program_id="push-ups", **overrides):
        return self.client.put(
            f"/admin/programs/{program_id}", json=create_program_draft(**overrides), headers=EDITOR_HEADERS
        )

    def save_program(self, program_id="push-ups", **overrides):
        return self.put_program(program_id, **overrides).raise_for_status().json()

    def post_cover(self, image_bytes):
        return self.client.post("/admin/media", files={"file": image_bytes}, headers=EDITOR_HEADERS)


def create_ingredient_line(name="oats", qty=100, unit="g", **fields):
    return {"name": name, "qty": qty, "unit": unit} | fields


def create_recipe_draft(**overrides):
    return {
        "name": "Porridge",
        "cuisine": "british",
        "mealSlots": ["breakfast"],
        "servings": 1,
        "prepMinutes": 10,
        "ingredients": [create_ingredient_line()],
        "steps": ["Simmer the oats."],
    } | overrides


def create_exercise(**overrides):
    return {"exercise": "Push-up", "measureType": "reps", "sets": 3, "reps": 10} | overrides


def create_program_day(**overrides):
    return {"week": 1, "day": 1, "name": "Push", "kind": "strength", "exercises": [create_exercise()]} | overrides


def create_program_draft(**overrides):
    return {"name": "Push-ups", "description": "", "weeks": 1, "days": [create_program_day()]} | overrides
