import { createHash } from 'node:crypto';
import * as fs from 'node:fs';
import { join } from 'node:path';
import { PackMachine } from '@core/download/machine';
import type { InstalledRecord, PackFiles, PackHost, PackPorts } from '@core/download/ports';
import { NO_PACK, type PackStatus } from '@core/download/status';
import type { PackContent } from '@core/pack/content';
import type { Sql, SqlValue } from '@data/db/database';
import { prepareDatabase } from '@data/db/migrations';
import { createPackRecords } from '@data/pack/packRecords';
import { connect } from '../sqlite';
import { scratchDir } from '../trek';

const sizeOf = (path: string) => fs.statSync(path, { throwIfNoEntry: false })?.size ?? 0;
const NEVER = () => new Promise<never>(() => {});

/** Makes work hang for good where `isOver` says so. */
const unless =
  (isOver: () => boolean) =>
  <Work extends (...args: never[]) => Promise<unknown>>(work: Work) =>
    ((...args) => (isOver() ? NEVER() : work(...args))) as Work;
type Gate = ReturnType<typeof unless>;

/** A phone's storage, in real files and real SQLite, on which the app can be started and killed. */
export class TestPhone {
  readonly packsDir: string;
  readonly databaseFile: string;
  capacityBytes = Infinity;
  /** The database counts its pages before they are written, as a commit will need them. */
  private databaseBytes = 0;

  constructor(readonly dir = scratchDir()) {
    this.packsDir = join(dir, 'packs');
    this.databaseFile = join(dir, 'trek.db');
    fs.mkdirSync(this.packsDir, { recursive: true });
  }

  get folders() {
    return fs.readdirSync(this.packsDir);
  }

  get usedBytes() {
    const files = this.folders.flatMap((folder) =>
      fs.readdirSync(join(this.packsDir, folder)).map((name) => join(this.packsDir, folder, name)),
    );
    const paths = [...files, `${this.databaseFile}-journal`];
    return paths.reduce((sum, path) => sum + sizeOf(path), this.databaseBytes);
  }

  leaveFree(bytes: number) {
    this.databaseBytes = sizeOf(this.databaseFile);
    this.capacityBytes = this.usedBytes + bytes;
  }

  pathOf({ folder }: InstalledRecord, name: string) {
    return join(this.packsDir, folder, name);
  }

  remove() {
    fs.rmSync(this.dir, { recursive: true, force: true });
  }

  /**
   * One life of the app. Each request, file write, removal, checksum and SQL statement is a step.
   * At step `killAt` the app dies: a write is left half done, and nothing ever returns.
   */
  async launch(host: PackHost = { manifest: NEVER, range: NEVER }, killAt = Infinity) {
    const connection = connect(this.databaseFile);
    await connection.exec('PRAGMA synchronous = OFF');
    const app = {
      steps: -Infinity,
      isDead: false,
      status: NO_PACK,
      history: [] as PackStatus[],
      pack: null as InstalledRecord | null,
      content: null as PackContent | null,
    };
    const kill = () => {
      app.isDead = true;
      connection.close();
    };
    const dies = () => {
      if (!app.isDead && ++app.steps >= killAt) kill();
      return app.isDead;
    };
    const step = unless(dies);
    const alive = unless(() => app.isDead);

    const database = await prepareDatabase(this.limited(connection, step, alive));
    const files = this.files();
    const write: PackFiles['write'] = async (folder, name, offset, bytes) => {
      if (!dies()) return files.write(folder, name, offset, bytes);
      await files.write(folder, name, offset, bytes.subarray(0, bytes.length >> 1)).catch(() => {});
      return NEVER();
    };
    const ports: PackPorts = {
      host: { manifest: step(host.manifest), range: step(host.range) },
      files: { ...files, write: alive(write), remove: step(files.remove), read: alive(files.read) },
      records: createPackRecords(async () => database),
      // Synchronous, as expo-crypto is.
      sha256: async (bytes) => Uint8Array.from(createHash('sha256').update(bytes).digest()).buffer,
      collectGarbage: () => globalThis.gc?.(),
    };
    const machine = new PackMachine(ports, {
      onStatus: (status) => void (app.isDead || app.history.push((app.status = status))),
      onInstalled: (pack, content) => Object.assign(app, { pack, content }),
    });
    return Object.assign(app, { machine, ports, database, kill, steps: 0 });
  }

  private limited(connection: Sql, step: Gate, alive: Gate): Sql {
    const measure = alive(async () => {
      const [pages] = await connection.all<{ bytes: number }>(
        'SELECT page_count * page_size AS bytes FROM pragma_page_count, pragma_page_size',
      );
      this.databaseBytes = pages!.bytes;
    });
    const exec = alive(connection.exec);
    return {
      all: step(connection.all),
      exec: step((statements: string) => connection.exec(statements).then(measure)),
      run: step(async (statement: string, params?: SqlValue[]) => {
        await connection.exec('SAVEPOINT room');
        const changes = await alive(connection.run)(statement, params);
        await measure();
        const isFull = changes > 0 && this.usedBytes > this.capacityBytes;
        await exec(isFull ? 'ROLLBACK TO room; RELEASE room' : 'RELEASE room');
        await measure();
        if (isFull) throw new Error('database or disk is full');
        return changes;
      }),
    };
  }

  private files(): PackFiles {
    const freeBytes = () =>
      this.capacityBytes === Infinity ? Infinity : Math.max(0, this.capacityBytes - this.usedBytes);
    return {
      read: async (folder, name, offset, length) => {
        const path = join(this.packsDir, folder, name);
        if (!fs.existsSync(path)) return new Uint8Array(0);
        const bytes = new Uint8Array(length);
        const file = fs.openSync(path, 'r');
        const count = fs.readSync(file, bytes, 0, length, offset);
        fs.closeSync(file);
        return bytes.subarray(0, count);
      },
      write: async (folder, name, offset, bytes) => {
        const path = join(this.packsDir, folder, name);
        const fitting = Math.min(bytes.length, Math.max(0, sizeOf(path) + freeBytes() - offset));
        fs.mkdirSync(join(this.packsDir, folder), { recursive: true });
        const file = fs.openSync(path, fs.constants.O_RDWR | fs.constants.O_CREAT);
        fs.writeSync(file, bytes, 0, fitting, offset);
        fs.closeSync(file);
        if (fitting < bytes.length) throw new Error('ENOSPC');
      },
      folders: async () => this.folders,
      remove: async (folder) => fs.rmSync(join(this.packsDir, folder), { recursive: true }),
      freeBytes: async () => freeBytes(),
    };
  }
}
export type TestApp = Awaited<ReturnType<TestPhone['launch']>>;

/** iOS's download task hands over nothing of a response that was cut. */
export function asOnIos(host: PackHost): PackHost {
  return {
    manifest: host.manifest,
    range: async (...request) => {
      const reply = await host.range(...request);
      return reply.isWhole ? reply : { status: null, body: new Uint8Array(0), isWhole: false };
    },
  };
}
