import type { UnitOfMeasureDefinitions } from 'parse-ingredient';
import type { Unit } from '@/api/generated/schema';
import type { Amount } from './units';

/** Spellings that parse-ingredient lacks. An entry replaces the library's entry with the same id. */
export const ADDITIONAL_UNIT_WORDS: UnitOfMeasureDefinitions = {
  can: { short: 'can', plural: 'cans', alternates: ['tin', 'tins'] },
  package: {
    short: 'pkg',
    plural: 'packages',
    alternates: ['pkg.', 'packet', 'packets', 'jar', 'jars', 'tub', 'tubs'],
  },
  liter: { short: 'l', plural: 'liters', alternates: ['litre', 'litres'] },
  centiliter: { short: 'cl', plural: 'centiliters', alternates: ['centilitre', 'centilitres'] },
  milliliter: { short: 'ml', plural: 'milliliters', alternates: ['ml.', 'millilitre', 'millilitres'] },
  teaspoon: { short: 'tsp', plural: 'teaspoons', alternates: ['t', 'tsp.', 'tsps'] },
  tablespoon: { short: 'tbsp', plural: 'tablespoons', alternates: ['T', 'tbsp.', 'tbsps', 'tbs', 'tbs.'] },
  slice: { short: 'slice', plural: 'slices', alternates: ['rasher', 'rashers'] },
  stalk: { short: 'stalk', plural: 'stalks', alternates: [] },
  handful: { short: 'handful', plural: 'handfuls', alternates: [] },
};

/** What one of each parse-ingredient unit id is in the app's units. */
const UNITS_BY_ID: Record<string, { unit: Unit; factor?: number }> = {
  milligram: { unit: 'g', factor: 0.001 },
  gram: { unit: 'g' },
  kilogram: { unit: 'kg' },
  ounce: { unit: 'oz' },
  pound: { unit: 'lb' },
  milliliter: { unit: 'ml' },
  centiliter: { unit: 'ml', factor: 10 },
  deciliter: { unit: 'ml', factor: 100 },
  liter: { unit: 'l' },
  teaspoon: { unit: 'tsp' },
  tablespoon: { unit: 'tbsp' },
  'fluid ounce': { unit: 'fl_oz' },
  cup: { unit: 'cup' },
  pint: { unit: 'pint' },
  quart: { unit: 'quart' },
  gallon: { unit: 'quart', factor: 4 },
  piece: { unit: 'piece' },
  dozen: { unit: 'piece', factor: 12 },
  clove: { unit: 'clove' },
  slice: { unit: 'slice' },
  can: { unit: 'can' },
  package: { unit: 'package' },
  pack: { unit: 'package' },
  bag: { unit: 'package' },
  box: { unit: 'package' },
  carton: { unit: 'package' },
  container: { unit: 'package' },
  bunch: { unit: 'bunch' },
  sprig: { unit: 'sprig' },
  stalk: { unit: 'stalk' },
  head: { unit: 'head' },
  stick: { unit: 'stick' },
  pinch: { unit: 'pinch' },
  dash: { unit: 'pinch' },
  handful: { unit: 'handful' },
};

/** Returns null for a `unitId` that is no amount of food, such as "large" or "inch". */
export function convertParsedAmount(qty: number, unitId: string | null): Amount | null {
  const conversion = UNITS_BY_ID[unitId ?? ''];
  return conversion ? { qty: qty * (conversion.factor ?? 1), unit: conversion.unit } : null;
}
