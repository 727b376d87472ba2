"""Closed vocabularies that several features share. The app receives them through the OpenAPI file."""

from enum import StrEnum, auto


class UnitSystem(StrEnum):
    METRIC = auto()
    IMPERIAL = auto()


class DietTag(StrEnum):
    VEGETARIAN = auto()
    VEGAN = auto()
    PESCATARIAN = auto()
    GLUTEN_FREE = auto()
    DAIRY_FREE = auto()
    HIGH_PROTEIN = auto()
    LOW_CARB = auto()


class Cuisine(StrEnum):
    AMERICAN = auto()
    BRITISH = auto()
    CARIBBEAN = auto()
    CHINESE = auto()
    FRENCH = auto()
    GREEK = auto()
    INDIAN = auto()
    ITALIAN = auto()
    JAPANESE = auto()
    KOREAN = auto()
    MEXICAN = auto()
    MIDDLE_EASTERN = auto()
    NORTH_AFRICAN = auto()
    SPANISH = auto()
    THAI = auto()
    TURKISH = auto()
    VIETNAMESE = auto()
    WEST_AFRICAN = auto()
    OTHER = auto()


class Aisle(StrEnum):
    PRODUCE = auto()
    MEAT_FISH = auto()
    DAIRY = auto()
    BAKERY = auto()
    DRY_GOODS = auto()
    FROZEN = auto()
    SPICES = auto()
    DRINKS = auto()
    OTHER = auto()


class Unit(StrEnum):
    G = auto()
    KG = auto()
    ML = auto()
    L = auto()
    TSP = auto()
    TBSP = auto()
    CUP = auto()
    FL_OZ = auto()
    PINT = auto()
    QUART = auto()
    OZ = auto()
    LB = auto()
    PIECE = auto()
    CLOVE = auto()
    SLICE = auto()
    CAN = auto()
    PACKAGE = auto()
    BUNCH = auto()
    SPRIG = auto()
    STALK = auto()
    HEAD = auto()
    STICK = auto()
    PINCH = auto()
    HANDFUL = auto()


class MealSlot(StrEnum):
    BREAKFAST = auto()
    LUNCH = auto()
    DINNER = auto()
    SNACK = auto()


class EffortType(StrEnum):
    RPE = auto()
    RIR = auto()
