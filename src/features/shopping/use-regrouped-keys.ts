import { useEffect, useState } from 'react';
import type { ShoppingLine } from '@/domain/shopping/shopping-list';

const REGROUP_DELAY_MS = 500;

/** Returns the keys of the fully checked lines as of the last pause in tapping, so that no row moves under the finger. */
export function useRegroupedKeys(lines: ShoppingLine[]): ReadonlySet<string> {
  const [debouncedLines, setDebouncedLines] = useState(lines);

  useEffect(() => {
    const timer = setTimeout(() => setDebouncedLines(lines), REGROUP_DELAY_MS);
    return () => clearTimeout(timer);
  }, [lines]);

  return new Set(debouncedLines.filter(({ checked, extraQty }) => checked && extraQty === 0).map(({ key }) => key));
}
