import { sumBy } from 'remeda';
import type { Database } from '@/database/database';
import { readLocalValue } from '@/database/local-values';
import { countVersions } from '@/database/record-versions';
import { formatCount } from '@/domain/numbers';
import { FEEDBACK_QUEUE } from '@/features/feedback/feedback-queue';
import { countPendingPhotos } from '@/features/photos/pending-photos';

/** Returns the warning about what a sign-out would lose, or null when the server has everything. */
export async function describeUnsentWork(database: Database): Promise<string | null> {
  const groups = [
    { noun: 'change', count: await countVersions(database, ['dirty', 'rejected']) },
    { noun: 'photo', count: await countPendingPhotos(database) },
    { noun: 'feedback message', count: (await readLocalValue(database, FEEDBACK_QUEUE)).length },
  ].filter(({ count }) => count > 0);
  if (groups.length === 0) return null;

  const labels = groups.map(({ noun, count }) => formatCount(count, noun));
  const subject = labels.length === 1 ? labels[0] : `${labels.slice(0, -1).join(', ')} and ${labels.at(-1)}`;
  const verb = sumBy(groups, ({ count }) => count) === 1 ? 'is' : 'are';
  return `${subject} ${verb} only on this phone and would be lost.`;
}
