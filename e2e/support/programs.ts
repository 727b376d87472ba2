import { expect } from '@playwright/test';
import type { Program } from '@/api/generated/schema';
import { fetchAllPages } from '@/api/pagination';
import type { Enrollment } from '@/domain/records';
import { createEnrollment } from '@test/factories/programs';
import type { Member } from './member';
import type { Phone } from './phone';

/** Enrols `member` on the server, to train on Tuesday, Thursday and Saturday. */
export async function saveEnrollment(member: Member, programId: string, overrides: Partial<Enrollment> = {}) {
  const programs = await fetchAllPages<Program>(member.client, '/programs');
  const programSnapshot = programs.find(({ id }) => id === programId);
  if (!programSnapshot) throw new Error(`catalog has no program with id ${programId}`);
  await member.saveRecords('enrollment', [createEnrollment({ programSnapshot, ...overrides })]);
}

export function getSessionCard(phone: Phone, programName: string) {
  return phone.page.getByRole('region', { name: programName });
}

export async function openProgram(phone: Phone, programName: string) {
  await phone.openTab('Train');
  await phone.page.getByRole('region', { name: 'Programs' }).getByRole('button', { name: programName }).click();
}

/** Enrols with the default weekdays, and returns to Today. */
export async function enrolInProgram(phone: Phone, programName: string) {
  await openProgram(phone, programName);
  await phone.getButton('Enrol').click();
  await phone.getButton('Start program').click();
  await expect(phone.sheet).toBeHidden();
  await phone.getButton('Back').click();
  await phone.openTab('Today');
}
