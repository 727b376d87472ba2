import logging

from evenweek.logs import RedactingFormatter

EMAIL = "member@example.com"


def format_record(**attributes):
    return RedactingFormatter().format(logging.makeLogRecord(attributes))


def list_exception_lines(error):
    lines = format_record(exc_info=(type(error), error, None)).splitlines()
    return [line for line in lines if line and not line.startswith("Traceback")]


def test_exception_argument_is_reduced_to_its_type():
    assert format_record(msg="job failed: %s", args=(ValueError(EMAIL),)) == "job failed: ValueError"


def test_cause_precedes_its_exception():
    error = RuntimeError(EMAIL)
    error.__cause__ = KeyError(EMAIL)

    assert list_exception_lines(error) == ["builtins.KeyError", "builtins.RuntimeError"]


def test_exception_unwrapped_from_its_group_is_printed_once():
    error = KeyError(EMAIL)
    error.__context__ = ExceptionGroup(EMAIL, [error, ValueError(EMAIL)])

    assert list_exception_lines(error) == ["builtins.ValueError", "builtins.ExceptionGroup", "builtins.KeyError"]
