import unicodedata


def fold_text(text: str) -> str:
    """Remove case and accents, so that "Jalapeño" equals "jalapeno"."""
    decomposed_text = unicodedata.normalize("NFKD", text).casefold()
    return "".join(character for character in decomposed_text if not unicodedata.combining(character))
