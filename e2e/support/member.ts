import { randomUUID } from 'node:crypto';
import axios from 'axios';
import { chunk } from 'remeda';
import type { AuthResponse, PushedChange, Recipe, SyncResponse } from '@/api/generated/schema';
import { fetchAllPages } from '@/api/pagination';
import type { Profile, RecordOf, RecordType } from '@/domain/records';
import { API_URL } from './environment';

export const PASSWORD = 'a long test password';

export function createEmail() {
  return `${randomUUID()}@example.com`;
}

/** An account on the test server. Its methods act as another phone of that account would. */
export class Member {
  readonly client;

  constructor(readonly auth: AuthResponse) {
    this.client = axios.create({ baseURL: API_URL, headers: { Authorization: `Bearer ${auth.token}` } });
  }

  static async signUp() {
    const response = await axios.post(`${API_URL}/auth/signup`, { email: createEmail(), password: PASSWORD });
    return new Member(response.data);
  }

  async saveRecords<T extends RecordType>(type: T, records: RecordOf<T>[]) {
    const changes = records.map(({ id, ...content }) => ({ type, id, updatedAt: Date.now(), content }));
    for (const batch of chunk(changes, 500)) {
      const { rejectedRecords } = await this.exchangeChanges(null, batch, 1);
      if (rejectedRecords.length > 0) throw new Error(`server rejected ${JSON.stringify(rejectedRecords[0])}`);
    }
  }

  /** Returns the live records of `type` as the server stores them. */
  async listRecords<T extends RecordType>(type: T) {
    const changes = (await this.pullAllChanges()).filter((change) => change.type === type);
    const latestChanges = [...new Map(changes.map((change) => [change.id, change])).values()];
    return latestChanges
      .filter(({ content }) => content !== null)
      .map(({ id, content }) => ({ id, ...content }) as RecordOf<T>);
  }

  async updateProfile(fields: Partial<Profile>) {
    const [profile] = await this.listRecords('profile');
    await this.saveRecords('profile', [{ ...profile, ...fields }]);
  }

  async getCatalogRecipe(id: string) {
    const recipe = (await fetchAllPages<Recipe>(this.client, '/recipes')).find((candidate) => candidate.id === id);
    if (!recipe) throw new Error(`catalog has no recipe with id ${id}`);
    return recipe;
  }

  /** Pulls until the cursor stops moving, because a record that is rewritten during a pull arrives in the next one. */
  private async pullAllChanges(cursor: string | null = null): Promise<SyncResponse['changes']> {
    const page = await this.exchangeChanges(cursor, []);
    return page.cursor === cursor ? [] : [...page.changes, ...(await this.pullAllChanges(page.cursor))];
  }

  private async exchangeChanges(cursor: string | null, changes: PushedChange[], limit?: number) {
    return (await this.client.post<SyncResponse>('/sync', { cursor, changes }, { params: { limit } })).data;
  }
}
