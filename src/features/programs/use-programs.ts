import { uniqueBy } from 'remeda';
import { useCatalogPrograms } from '@/api/catalog';
import type { Program } from '@/api/generated/schema';
import { listCurrentEnrollments } from '@/database/repositories/enrollments';
import type { Enrollment } from '@/domain/records';
import { useStoreQuery } from '@/hooks/use-store-query';

export type ProgramListing = {
  /** The version that a new enrollment starts: the catalog's, or the enrollment's snapshot without a catalog. */
  latestProgram: Program;
  enrollment: Enrollment | null;
};

type Programs = {
  /** Undefined while there is nothing to show yet. */
  listings: ProgramListing[] | undefined;
  isCatalogUnavailable: boolean;
  reloadCatalog: () => Promise<unknown>;
};

export function usePrograms(): Programs {
  // `isPending` would turn true again for each retry, and every component that mounts this hook starts one.
  const { data: catalogPrograms, isFetched, refetch } = useCatalogPrograms();
  const enrollments = useStoreQuery({
    key: ['currentEnrollments'],
    topics: ['enrollment', 'workoutSession'],
    read: listCurrentEnrollments,
  });
  const catalogState = { isCatalogUnavailable: isFetched && !catalogPrograms, reloadCatalog: () => refetch() };
  if (!enrollments || (!isFetched && enrollments.length === 0)) return { ...catalogState, listings: undefined };

  const programs = [...(catalogPrograms ?? []), ...enrollments.map(({ programSnapshot }) => programSnapshot)];
  const listings = uniqueBy(programs, ({ id }) => id).map((latestProgram) => ({
    latestProgram,
    enrollment: enrollments.find(({ programId }) => programId === latestProgram.id) ?? null,
  }));
  return { ...catalogState, listings };
}
