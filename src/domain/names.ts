/** The key under which names merge: lower case, trimmed, with single spaces and no accents. */
export function normaliseName(name: string): string {
  return name
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim();
}

export function capitaliseName(name: string): string {
  return name.charAt(0).toUpperCase() + name.slice(1);
}

/** Returns "Salt, olive oil, cumin". */
export function joinNames(items: { name: string }[]): string {
  return capitaliseName(items.map(({ name }) => name).join(', '));
}
