import { execFileSync, spawn, type ChildProcess } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { closeSync, mkdirSync, mkdtempSync, openSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, parse } from 'node:path';
import { createPublicClient } from '@/api/client';
import { PostgresCluster } from './postgres-cluster';
import { waitUntil } from './wait-until';

const SERVER_DIRECTORY = join(__dirname, '../../server');
const MANUAL_PATH = join(__dirname, '../../docs/deployment.md');

/** Returns the first shell block under `heading` in the deployment manual. */
function readDocumentedScript(heading: string): string {
  const [, section] = readFileSync(MANUAL_PATH, 'utf8').split(`\n## ${heading}\n`);
  return /```sh\n(.*?)```/s.exec(section)[1];
}

function findTwoFreePorts(): string[] {
  const program = 'from tests.ports import find_free_port; print(find_free_port(), find_free_port())';
  const output = execFileSync('../scripts/python', ['-c', program], { cwd: SERVER_DIRECTORY, encoding: 'utf8' });
  return output.trim().split(' ');
}

/** The production API on its own PostgreSQL cluster and directories. */
export class Deployment {
  readonly cluster = new PostgresCluster();
  apiUrl: string;
  databaseUrl: string;
  private readonly directory = mkdtempSync(join(tmpdir(), 'evenweek-server-'));
  private environment: NodeJS.ProcessEnv;
  private apiProcess: ChildProcess;

  async install(): Promise<void> {
    this.cluster.start();
    const [apiPort, unusedPort] = findTwoFreePorts();
    this.apiUrl = `http://127.0.0.1:${apiPort}`;
    this.databaseUrl = this.cluster.createDatabase('evenweek');
    this.environment = {
      PATH: `${this.cluster.binaryDirectory}:${process.env.PATH}`,
      API_PORT: apiPort,
      MEDIA_DIRECTORY: this.createDirectory('media'),
      DELETION_LOG_DIRECTORY: this.createDirectory('deleted-accounts'),
      BACKUP_DIRECTORY: this.createDirectory('backups'),
      PASSKEY_DOMAIN: 'evenweek.example',
      IP_RATE_LIMIT_MULTIPLIER: '10000',
      REDIS_URL: `redis://127.0.0.1:${unusedPort}`,
      SMTP_HOST: '127.0.0.1',
      SMTP_PORT: unusedPort,
      SMTP_SENDER: 'hello@example.com',
    };
    this.runScript('.venv/bin/alembic upgrade head');
    await this.startApi();
  }

  async startApi(): Promise<void> {
    const logPath = join(this.directory, 'api.log');
    const logDescriptor = openSync(logPath, 'w');
    this.apiProcess = spawn('.venv/bin/python', ['-m', 'evenweek.serve'], {
      ...this.getProcessOptions(),
      stdio: ['ignore', logDescriptor, logDescriptor],
    });
    closeSync(logDescriptor);
    await waitUntil(async () => {
      if (this.apiProcess.exitCode !== null) throw new Error(`the API exited: ${readFileSync(logPath, 'utf8')}`);
      const response = await createPublicClient(this.apiUrl)
        .get('/health')
        .catch(() => null);
      return response !== null;
    });
  }

  async killApi(): Promise<void> {
    if (this.apiProcess?.kill('SIGKILL')) await once(this.apiProcess, 'exit');
  }

  createBackup(): void {
    this.runScript(readDocumentedScript('Backup'));
  }

  /** Discards the database and the media directory, and restores both from the backup. */
  async restoreBackup(): Promise<void> {
    await this.killApi();
    this.databaseUrl = this.cluster.createDatabase(randomUUID());
    this.environment.MEDIA_DIRECTORY = this.createDirectory(randomUUID());
    this.environment.BACKUP_DATE = parse(readdirSync(this.environment.BACKUP_DIRECTORY)[0]).name;
    this.runScript(readDocumentedScript('Restore'));
    await this.startApi();
  }

  async remove(): Promise<void> {
    await this.killApi();
    this.cluster.remove();
    rmSync(this.directory, { recursive: true });
  }

  private createDirectory(name: string): string {
    const path = join(this.directory, name);
    mkdirSync(path);
    return path;
  }

  private runScript(script: string): void {
    execFileSync('sh', ['-euc', script], this.getProcessOptions());
  }

  private getProcessOptions() {
    return { cwd: SERVER_DIRECTORY, env: { ...this.environment, DATABASE_URL: this.databaseUrl } };
  }
}
