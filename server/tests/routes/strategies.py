"""Hypothesis strategies that corrupt one part of a valid input, so that the rest still passes validation."""

from hypothesis import strategies as st

BOUNDARY_NUMBERS = [-1, 0, 2**31, 2**53, 2**63, 10**400, 1e308, 5e-324, float("nan"), float("inf")]
BOUNDARY_TEXTS = ["", " ", "\x00", "a\x00b", "%", "\\", "'", "İ" * 120, "x" * 5000, "0001-01-01", "9999-12-31"]
LONE_SURROGATE = "\ud800"

url_texts = st.sampled_from([*BOUNDARY_TEXTS, *map(str, BOUNDARY_NUMBERS)]) | st.text()
json_texts = st.just(LONE_SURROGATE) | url_texts
json_scalars = st.sampled_from([None, True, *BOUNDARY_NUMBERS]) | st.integers() | st.floats() | json_texts
json_values = json_scalars | st.lists(json_scalars, max_size=2) | st.dictionaries(json_texts, json_scalars, max_size=2)

deeply_nested_json = st.sampled_from([500, 100_000]).map(lambda depth: b"[" * depth + b"]" * depth)
raw_bodies = st.binary() | deeply_nested_json | st.just(b"9" * 5000)


def list_paths(value):
    """Return the key path of `value` itself and of everything in it."""
    if not isinstance(value, dict | list):
        return [()]
    items = value.items() if isinstance(value, dict) else enumerate(value)
    return [(), *((key, *path) for key, item in items for path in list_paths(item))]


def replace_at_path(value, path, replace_value):
    if not path:
        return replace_value(value)
    key, *remaining_path = path
    value_copy = value.copy()
    value_copy[key] = replace_at_path(value[key], remaining_path, replace_value)
    return value_copy


def build_replacements(value):
    if not isinstance(value, dict) or not value:
        return json_values
    with_extra_key = st.builds(lambda key, item: value | {key: item}, json_texts, json_scalars)
    with_missing_key = st.sampled_from(list(value)).map(lambda name: {key: value[key] for key in value if key != name})
    return json_values | with_extra_key | with_missing_key


@st.composite
def corrupt_json(draw, valid_value):
    path = draw(st.sampled_from(list_paths(valid_value)))
    return replace_at_path(valid_value, path, lambda value: draw(build_replacements(value)))


@st.composite
def corrupt_bytes(draw, valid_bytes):
    """Overwrite a few bytes, and either keep or drop the rest."""
    start_index = draw(st.integers(0, len(valid_bytes)))
    corrupt_prefix = valid_bytes[:start_index] + draw(st.binary(max_size=8))
    return corrupt_prefix if draw(st.booleans()) else corrupt_prefix + valid_bytes[len(corrupt_prefix) :]
