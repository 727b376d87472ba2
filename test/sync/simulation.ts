import { AxiosError } from 'axios';
import type { SyncRequest, SyncResponse } from '@/api/generated/schema';
import { writeRecords } from '@/database/record-writer';
import { createPantryItem, createPlanEntry } from '@test/factories/meals';
import { createSetEntry } from '@test/factories/training';
import { createClient } from './accounts';
import type { RecordKey, RequestEvent, Step, Write } from './histories';
import type { Oracle } from './oracle';
import type { Phone } from './phone';

const START_TIME_MS = Date.parse('2027-01-12T09:00:00Z');

function createRecord({ type, id }: RecordKey, uniqueText: string) {
  if (type === 'pantryItem') return createPantryItem({ id, name: uniqueText });
  return type === 'planEntry'
    ? createPlanEntry({ id, note: uniqueText })
    : createSetEntry({ id, exercise: uniqueText });
}

/** Plays steps on real phones over an unreliable network, and reports to the oracle what each phone does and sees. */
export class Simulation {
  private readonly clockOffsetsMs: number[] = [];
  private readonly sentRequests: SyncRequest[] = [];
  private writeCount = 0;

  constructor(
    private readonly phones: Phone[],
    private readonly oracle: Oracle
  ) {}

  async runStep(step: Step): Promise<void> {
    switch (step.kind) {
      case 'write':
        for (const write of step.writes) await this.writeRecord(step.phoneIndex, write);
        break;
      case 'setClock':
        this.clockOffsetsMs[step.phoneIndex] = step.offsetMs;
        break;
      case 'sync':
        await Promise.all(step.phoneIndexes.map((index) => this.syncPhone(index, step.pageSize, step.events)));
        break;
      case 'replayEarlierRequest':
        await this.replayRequest(step.requestIndex);
    }
  }

  private async writeRecord(phoneIndex: number, { type, id, isDeletion }: Write): Promise<void> {
    this.writeCount += 1;
    const record = isDeletion ? null : createRecord({ type, id }, `write ${this.writeCount}`);
    const clockMs = START_TIME_MS + (this.clockOffsetsMs[phoneIndex] ?? 0);
    this.oracle.recordWrite(phoneIndex, clockMs, { type, id, record });
    await writeRecords(
      this.phones[phoneIndex].store,
      (writer) => (record ? writer.saveRecord(type, record) : writer.deleteRecords(type, [id])),
      clockMs
    );
  }

  private async syncPhone(phoneIndex: number, pageSize: number, events: RequestEvent[]): Promise<void> {
    const phone = this.phones[phoneIndex];
    const remainingEvents = [...events];
    const spy = jest
      .spyOn(phone, 'sendRequest')
      .mockImplementation((request) =>
        this.sendRequestWithFault(phoneIndex, request, pageSize, remainingEvents.shift())
      );
    await phone.engine.syncNow();
    spy.mockRestore();
  }

  private async sendRequestWithFault(phoneIndex: number, request: SyncRequest, pageSize: number, event?: RequestEvent) {
    this.sentRequests.push(request);
    if (event?.kind === 'lostRequest') throw new AxiosError('request was lost');
    if (event?.kind === 'repeatedRequest') await this.postRequest(request, pageSize);
    const response = await this.postRequest(request, pageSize);
    if (event?.kind === 'lostResponse') throw new AxiosError('response was lost');
    if (event?.kind === 'writeBeforeResponse') {
      for (const write of event.writes) await this.writeRecord(phoneIndex, write);
    }
    this.oracle.recordResponse(phoneIndex, response.changes);
    return response;
  }

  private async replayRequest(requestIndex: number): Promise<void> {
    if (this.sentRequests.length === 0) return;
    await this.postRequest(this.sentRequests[requestIndex % this.sentRequests.length]);
  }

  private async postRequest(request: SyncRequest, limit?: number): Promise<SyncResponse> {
    return (await createClient(this.phones[0].login).post('/sync', request, { params: { limit } })).data;
  }
}
