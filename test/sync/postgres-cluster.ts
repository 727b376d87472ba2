import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, mkdtempSync, rmSync } from 'node:fs';
import { join } from 'node:path';

function readOutput(file: string, args: string[]): string {
  return execFileSync(file, args, { encoding: 'utf8' }).trim();
}

/** PostgreSQL refuses to run as root. */
function getClusterOwner() {
  if (process.getuid() !== 0) return { uid: process.getuid(), gid: process.getgid() };
  return { uid: Number(readOutput('id', ['-u', 'postgres'])), gid: Number(readOutput('id', ['-g', 'postgres'])) };
}

/** A throwaway PostgreSQL that a test may crash. It listens only on a socket in its own directory. */
export class PostgresCluster {
  readonly binaryDirectory = readOutput('pg_config', ['--bindir']);
  // Not TMPDIR, which can be closed to the postgres user or too long for a socket path.
  private readonly directory = mkdtempSync('/tmp/evenweek-postgres-');
  private readonly owner = getClusterOwner();

  constructor() {
    chownSync(this.directory, this.owner.uid, this.owner.gid);
    this.runAsOwner('initdb', ['--username=postgres', '--auth=trust', '--encoding=UTF8', '--no-locale', '--no-sync']);
  }

  start(): void {
    // fsync matters only if the operating system crashes too.
    const options = `-c listen_addresses= -c port=5432 -c unix_socket_directories=${this.directory} -c fsync=off`;
    this.runAsOwner('pg_ctl', ['start', '--wait', '--log=postgres.log', `--options=${options}`]);
  }

  /** Ends every process without a checkpoint, so that the next start recovers from the write-ahead log. */
  crash(): void {
    this.runAsOwner('pg_ctl', ['stop', '--mode=immediate']);
  }

  remove(): void {
    this.crash();
    rmSync(this.directory, { recursive: true });
  }

  /** Returns the new database's URL. */
  createDatabase(name: string): string {
    this.executeSql(`CREATE DATABASE "${name}"`);
    return this.getDatabaseUrl(name);
  }

  hasBlockedTransaction(): boolean {
    return this.executeSql('SELECT count(*) FROM pg_locks WHERE NOT granted') !== '0';
  }

  /** Blocks every write to the table until the returned function is called. */
  async lockTable(databaseUrl: string, tableName: string): Promise<() => void> {
    const psql = spawn(join(this.binaryDirectory, 'psql'), ['--no-psqlrc', '--quiet', databaseUrl]);
    psql.stdin.write(`BEGIN; LOCK TABLE ${tableName} IN EXCLUSIVE MODE; SELECT 'locked';\n`);
    await once(psql.stdout, 'data');
    return () => psql.stdin.end();
  }

  private getDatabaseUrl(name: string): string {
    return `postgresql:///${name}?host=${this.directory}&port=5432&user=postgres`;
  }

  private executeSql(statement: string): string {
    const args = ['--no-psqlrc', '--tuples-only', `--command=${statement}`, this.getDatabaseUrl('postgres')];
    return readOutput(join(this.binaryDirectory, 'psql'), args);
  }

  private runAsOwner(program: string, args: string[]): void {
    const options = { ...this.owner, cwd: this.directory };
    execFileSync(join(this.binaryDirectory, program), [`--pgdata=${this.directory}`, ...args], options);
  }
}
