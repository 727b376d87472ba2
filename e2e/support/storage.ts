import type { Phone } from './phone';

/** Reads what the browser really holds: localStorage, IndexedDB, the Cache API, and the bytes of SQLite's files. */
export function readStorage(phone: Phone) {
  return phone.page.evaluate(async () => {
    async function readFileTexts(directory: FileSystemDirectoryHandle): Promise<string[]> {
      const texts: string[] = [];
      for await (const entry of directory.values()) {
        if (entry.kind === 'directory') texts.push(...(await readFileTexts(entry)));
        else texts.push(await (await entry.getFile()).text());
      }
      return texts;
    }

    const fileTexts = await readFileTexts(await navigator.storage.getDirectory());
    return {
      nonCatalogKeys: Object.keys(localStorage)
        .filter((key) => !key.startsWith('catalog.'))
        .sort(),
      indexedDatabases: await indexedDB.databases(),
      cacheNames: await caches.keys(),
      databaseCount: fileTexts.filter((text) => text.includes('SQLite format 3')).length,
      text: [...Object.values(localStorage), ...fileTexts].join('\n'),
    };
  });
}

/** Returns those of `values` that occur anywhere in the phone's storage. */
export async function findStoredValues(phone: Phone, values: string[]) {
  const { text } = await readStorage(phone);
  return values.filter((value) => text.includes(value));
}
