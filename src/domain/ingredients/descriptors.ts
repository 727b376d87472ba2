// Words such as "dried", "cooked" and "ground" are absent because they make a different food.
const DESCRIPTORS = new Set(
  [
    'small medium large big whole ripe fresh organic free-range boneless skinless heaped heaping level and',
    'finely roughly coarsely thinly freshly lightly',
    'chopped diced sliced minced grated shredded crushed peeled beaten melted softened packed',
  ].flatMap((words) => words.split(' '))
);

/** Returns `name`, then `name` without its first descriptor, and so on: "finely chopped onion" ends at "onion". */
export function listNameVariants(name: string): string[] {
  const [firstWord = '', ...otherWords] = name.split(' ');
  return DESCRIPTORS.has(firstWord.toLowerCase()) ? [name, ...listNameVariants(otherWords.join(' '))] : [name];
}

/** False for empty text and for text that has only descriptors, such as "finely chopped". */
export function hasFoodName(text: string): boolean {
  return !listNameVariants(text).includes('');
}
