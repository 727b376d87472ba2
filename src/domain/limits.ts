// The server's field limits. Forms apply them first, so that ordinary use never produces a rejected record.
export const MAX_NAME_LENGTH = 120;
export const MAX_NOTE_LENGTH = 500;
export const MIN_SERVINGS = 1;
export const MAX_SERVINGS = 12;
export const MAX_PREP_MINUTES = 1440;
export const MAX_INGREDIENT_COUNT = 100;
export const MAX_STEP_COUNT = 100;
export const MAX_STEP_LENGTH = 2000;
// Far below the server's limit, which leaves room for scaling and merging.
export const MAX_QUANTITY = 100_000;
