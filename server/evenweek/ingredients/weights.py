from collections.abc import Mapping

from evenweek.vocabularies import Unit

GRAMS_PER_MASS_UNIT = {Unit.G: 1, Unit.KG: 1000, Unit.OZ: 28.35, Unit.LB: 453.592}

# US customary measures, which the USDA's household weights use.
MILLILITRES_PER_VOLUME_UNIT = {
    Unit.ML: 1,
    Unit.L: 1000,
    Unit.TSP: 4.92892,
    Unit.TBSP: 14.78676,
    Unit.FL_OZ: 29.57353,
    Unit.CUP: 236.58824,
    Unit.PINT: 473.17647,
    Unit.QUART: 946.35295,
}


def derive_unit_weights(listed_weights: Mapping[Unit, float]) -> dict[Unit, float]:
    """Add the mass units to `listed_weights`, and every volume unit if it has one to take the density from."""
    return {**GRAMS_PER_MASS_UNIT, **derive_volume_weights(listed_weights), **listed_weights}


def derive_volume_weights(listed_weights: Mapping[Unit, float]) -> dict[Unit, float]:
    listed_unit = next((unit for unit in listed_weights if unit in MILLILITRES_PER_VOLUME_UNIT), None)
    if listed_unit is None:
        return {}
    grams_per_ml = listed_weights[listed_unit] / MILLILITRES_PER_VOLUME_UNIT[listed_unit]
    return {unit: round(grams_per_ml * volume_ml, 3) for unit, volume_ml in MILLILITRES_PER_VOLUME_UNIT.items()}
