import { Injectable, NotFoundException } from '@nestjs/common';
import { fileNameFor } from '@steadwell/domain/api';
import { RECORD_KINDS } from '@steadwell/domain/records';
import { makeZip } from 'client-zip';

import { Clock } from '../../platform/clock';
import { csvOf } from '../../platform/csv';
import type { Bytes } from '../../platform/encryption/byteReader';
import { AccountsRepository } from '../accounts/accounts.repository';
import type { UserEntity } from '../accounts/user.entity';
import { SessionsService } from '../auth/sessions.service';
import { FilesService } from '../files/files.service';
import { isLostFile } from '../files/lostFile';
import { LabExportService } from '../labs/results/labExport.service';
import { SyncService } from '../sync/sync.service';
import { exportReadme, labValueRows, readableRow } from './exportTables';

/** Without it, Excel reads UTF-8 as a local code page. */
const BYTE_ORDER_MARK = '\uFEFF';

interface Entry {
  readonly name: string;
  readonly input: string | Buffer;
}

function jsonEntry(name: string, value: unknown): Entry {
  return { name: `data/${name}.json`, input: JSON.stringify(value, null, 2) };
}

function tableEntries(name: string, rows: readonly object[]): Entry[] {
  return rows.length > 0 ? [{ name: `tables/${name}.csv`, input: BYTE_ORDER_MARK + csvOf(rows) }] : [];
}

/** Gives each file a name of its own, also on a disk that ignores letter case. */
function fileNamer(): (title: string, mime: string) => string {
  const taken = new Set<string>();
  return (title, mime) => {
    const wanted = `documents/${fileNameFor(title, mime)}`;
    let name = wanted;
    for (let copy = 2; taken.has(name.toLowerCase()); copy += 1) name = wanted.replace('.', ` (${copy}).`);
    taken.add(name.toLowerCase());
    return name;
  };
}

/** All of an account as one ZIP archive, which is made as it is read. */
@Injectable()
export class ExportService {
  constructor(
    private readonly accounts: AccountsRepository,
    private readonly sessions: SessionsService,
    private readonly sync: SyncService,
    private readonly files: FilesService,
    private readonly labs: LabExportService,
    private readonly clock: Clock,
  ) {}

  async archiveOf(id: string): Promise<Bytes> {
    const user = await this.accounts.find({ id });
    if (!user) throw new NotFoundException('This account has just been deleted.');
    return makeZip(this.entriesOf(user));
  }

  private async *entriesOf({ id, email, createdAt }: UserEntity): AsyncGenerator<Entry> {
    yield jsonEntry('account', { id, email, createdAt, devices: await this.sessions.devicesOf(id) });
    yield* this.recordEntries(id);
    const results = await this.labs.of(id);
    const values = labValueRows(results, await this.sync.list(id, 'own-values'));
    yield* [jsonEntry('lab-results', results), ...tableEntries('lab-values', values)];
    const missingFiles = yield* this.fileEntries(id);
    yield { name: 'README.txt', input: exportReadme(email, this.clock.now(), missingFiles) };
  }

  private async *recordEntries(userId: string): AsyncGenerator<Entry> {
    const titled = [
      ...(await this.sync.list(userId, 'goals')),
      ...(await this.sync.list(userId, 'plan-items')),
    ];
    const titles = new Map(titled.map(({ id, title }) => [id, title]));
    for (const kind of RECORD_KINDS) {
      const records = await this.sync.list(userId, kind);
      // The patient's own lab values share a table with the reviewed ones.
      const rows = kind === 'own-values' ? [] : records.map((record) => readableRow(record, titles));
      yield* [jsonEntry(kind, records), ...tableEntries(kind, rows)];
    }
  }

  /** Returns the names of the files that are lost. A file is read whole first, so that such a one spoils nothing else. */
  private async *fileEntries(userId: string): AsyncGenerator<Entry, string[]> {
    const documents = await this.sync.list(userId, 'documents');
    const stored = new Map((await this.files.listOf(userId)).map((file) => [file.key, file]));
    const wanted = new Map<string, { title: string; mime: string }>([
      ...[...stored].map(([key, { mime }]) => [key, { title: 'Not in Records', mime }] as const),
      ...documents.map(
        ({ fileKey, docDate, title, mime }) => [fileKey, { title: `${docDate} ${title}`, mime }] as const,
      ),
    ]);

    const nameFor = fileNamer();
    const missing: string[] = [];
    for (const [key, { title, mime }] of wanted) {
      const [name, file] = [nameFor(title, mime), stored.get(key)];
      const input =
        file &&
        (await this.files
          .read(file)
          .catch((error: unknown) => (isLostFile(error) ? null : Promise.reject(error))));
      if (input) yield { name, input };
      else missing.push(name);
    }
    return missing;
  }
}
