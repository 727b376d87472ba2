import { getLocalValueTopic, readLocalValue, type LocalValue } from '@/database/local-values';
import { useStoreQuery } from './use-store-query';

/** Returns undefined while loading. Write the value with `saveLocalValue` inside `useWrite`. */
export function useLocalValue<T>(localValue: LocalValue<T>): T | undefined {
  return useStoreQuery({
    key: ['localValue', localValue.key],
    topics: [getLocalValueTopic(localValue)],
    read: (database) => readLocalValue(database, localValue),
  });
}
