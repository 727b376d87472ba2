import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { expect } from '@playwright/test';
import { DATABASE_NAME } from './environment';

const MAIL_DIRECTORY = path.join(__dirname, '../../server/.data', DATABASE_NAME, 'mail');

function findMailBody(recipient: string): string | undefined {
  const fileNames = existsSync(MAIL_DIRECTORY) ? readdirSync(MAIL_DIRECTORY) : [];
  return fileNames
    .filter((fileName) => fileName.endsWith('.json'))
    .map((fileName) => JSON.parse(readFileSync(path.join(MAIL_DIRECTORY, fileName), 'utf8')))
    .find((mail) => mail.recipient === recipient)?.body;
}

/** Reads the code from the mail that the development server wrote for `recipient`. */
export async function waitForResetCode(recipient: string) {
  await expect.poll(() => findMailBody(recipient)).toBeDefined();
  return findMailBody(recipient)?.match(/\d{8}/)?.[0] ?? '';
}
