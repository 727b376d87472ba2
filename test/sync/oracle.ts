import { groupBy, sortBy } from 'remeda';

type Version = { type: string; id: string; updatedAt: number };
type RecordedWrite = Version & { record: object | null };

/**
 * Last-write-wins, stated without the code under test. It sees only what the member does and which responses reach each
 * phone, and computes every timestamp itself.
 */
export class Oracle {
  private readonly writes: RecordedWrite[] = [];
  private readonly seenVersions: (Version & { phoneIndex: number })[] = [];

  /** A write outranks every version that its phone has seen, whatever the phone's clock says. */
  recordWrite(phoneIndex: number, clockMs: number, write: Omit<RecordedWrite, 'updatedAt'>): void {
    const earlierVersions = this.seenVersions.filter(
      (version) => version.phoneIndex === phoneIndex && version.type === write.type && version.id === write.id
    );
    const updatedAt = Math.max(clockMs, ...earlierVersions.map((version) => version.updatedAt + 1));
    this.writes.push({ ...write, updatedAt });
    this.seenVersions.push({ ...write, updatedAt, phoneIndex });
  }

  recordResponse(phoneIndex: number, versions: Version[]): void {
    this.seenVersions.push(...versions.map((version) => ({ ...version, phoneIndex })));
  }

  /** Returns the newest writes of each record, ordered by type and id. Of several tied writes, any one may win. */
  listWinningWrites(): RecordedWrite[][] {
    const writesByKey = groupBy(this.writes, ({ type, id }) => `${type}/${id}`);
    return sortBy(Object.entries(writesByKey), ([key]) => key).map(([, writes]) => {
      const newestUpdatedAt = Math.max(...writes.map((write) => write.updatedAt));
      return writes.filter((write) => write.updatedAt === newestUpdatedAt);
    });
  }
}
