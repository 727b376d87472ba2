def create_change(record_type, content, record_id="record-1", updated_at=1):
    return {"type": record_type, "id": record_id, "updatedAt": updated_at, "content": content}


def create_pantry_change(record_id="record-1", updated_at=1, **overrides):
    content = {"name": "onion", "qty": 1, "unit": "piece", "aisle": "produce"}
    return create_change("pantryItem", content | overrides, record_id, updated_at)


def create_set_change(record_id="record-1", updated_at=1, **overrides):
    content = {
        "sessionId": "session-1",
        "exercise": "Back squat",
        "order": 0,
        "weightKg": 60,
        "reps": 5,
        "distanceM": None,
        "durationSec": None,
        "effortType": None,
        "effortValue": None,
        "isWarmup": False,
        "completedAt": 1_800_000_000_000,
    }
    return create_change("setEntry", content | overrides, record_id, updated_at)


def create_recipe_fields(**overrides):
    ingredient = {
        "name": "oats",
        "qty": 200,
        "unit": "g",
        "aisle": "dry_goods",
        "fdcId": None,
        "substitutes": [],
        "nutrientMatch": None,
    }
    return {
        "name": "Porridge",
        "servings": 4,
        "prepMinutes": 10,
        "cuisine": "british",
        "dietTags": ["vegetarian"],
        "mealSlots": ["breakfast"],
        "ingredients": [ingredient],
        "steps": ["Simmer the oats."],
        "kcal": 190,
        "protein": 7,
        "carbs": 33,
        "fat": 3,
        "imageUrl": None,
    } | overrides


def create_recipe_change(record_id="record-1", updated_at=1, **overrides):
    return create_change("ownRecipe", create_recipe_fields(ownerId="owner-1", **overrides), record_id, updated_at)


def create_plan_entry_change(record_id="record-1", updated_at=1, **overrides):
    content = {
        "date": "2027-01-11",
        "slot": "breakfast",
        "recipeId": "porridge",
        "recipeSnapshot": create_recipe_fields(id="porridge", ownerId=None),
        "servings": 2,
        "status": "planned",
        "note": "",
        "substitutions": {},
        "deductions": [],
        "sourceEntryId": None,
    }
    return create_change("planEntry", content | overrides, record_id, updated_at)
