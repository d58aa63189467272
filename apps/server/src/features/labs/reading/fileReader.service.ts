import { Injectable, NotFoundException } from '@nestjs/common';
import {
  type KnownPatient,
  PAGE_PROBLEMS,
  UNREADABLE_REPORT,
  UnreadableFileError,
} from '@steadwell/lab-reader';
import type { Page, PagePicture } from '@steadwell/lab-reader/pages';

import { Clock } from '../../../platform/clock';
import { ApiException } from '../../../platform/http/apiException';
import { Settings } from '../../../platform/settings/settings';
import type { FileEntity } from '../../files/file.entity';
import { FilesService } from '../../files/files.service';
import { type FilesToRead, IntakeService } from '../intake.service';
import { dateOf } from '../store/storedResult';
import { OcrProcess, PictureProcess, TextProcess } from './readerProcesses';
import { CAUSES, MAX_RESULT_PAGES, ReadFailure } from './readFailure';
import type { ReadFile } from './tasks';

const UNREADABLE_FILE: ReadFile = { report: UNREADABLE_REPORT, pageCount: 1, pictures: [] };

const isPdf = ({ mime }: FileEntity): boolean => mime === 'application/pdf';

/** For `catch`: a file that is itself at fault doesn't stop the others. */
function keepFilesFault(error: unknown): ReadFailure {
  if (error instanceof ReadFailure && error.message !== CAUSES.interrupted) return error;
  throw error;
}

function checkPageCount(count: number): void {
  if (count > MAX_RESULT_PAGES) throw new ReadFailure(CAUSES.tooManyPages);
}

/** A bad file stands as one unread page. Where no file gave a result, the first known cause fails them all. */
function settle(outcomes: readonly (ReadFile | ReadFailure)[]): ReadFile[] {
  const files = outcomes.map((outcome) => (outcome instanceof ReadFailure ? UNREADABLE_FILE : outcome));
  const problem = files.flatMap(({ report }) => report.pages).find((page) => page.problem)?.problem;
  if (!problem || files.some(({ report }) => report.rows.length > 0)) return files;
  throw outcomes.find((outcome) => outcome instanceof ReadFailure) ?? new ReadFailure(PAGE_PROBLEMS[problem]);
}

/** Has the reader's processes read the files of a result. */
@Injectable()
export class FileReader {
  constructor(
    private readonly intake: IntakeService,
    private readonly textProcess: TextProcess,
    private readonly ocrProcess: OcrProcess,
    private readonly pictureProcess: PictureProcess,
    private readonly files: FilesService,
    private readonly settings: Settings,
    private readonly clock: Clock,
  ) {}

  /** Waits for another process, so it belongs outside any transaction. */
  async refuseOversized(userId: string, fileKeys: readonly string[]): Promise<void> {
    for (const [index, file] of (await this.filesOf({ userId, fileKeys })).entries()) {
      if (
        isPdf(file) ||
        !(await this.pictureProcess.run('isOversized', { bytes: await this.files.read(file) }))
      )
        continue;
      const place = fileKeys.length > 1 ? `Photo ${index + 1}: ` : '';
      throw new ApiException('too_large', place + new UnreadableFileError('tooManyPixels').message);
    }
  }

  /** Null where the files need OCR, or are no longer wanted. */
  async readText(wanted: FilesToRead, stopping: AbortSignal): Promise<ReadFile[] | null> {
    const files = await this.filesOf(wanted);
    if (wanted.thorough || !files.every(isPdf)) return null;

    const outcomes: (ReadFile | ReadFailure)[] = [];
    let pageCount = 0;
    for (const file of files) {
      if (pageCount > 0 && !(await this.intake.whileWanted(wanted, () => Promise.resolve()))) return null;
      const input = { bytes: await this.files.read(file), patient: this.patientOf(wanted) };
      const outcome = await this.textProcess.run('readText', input, stopping).catch(keepFilesFault);
      if (!outcome) return null;
      outcomes.push(outcome);
      pageCount += outcome instanceof ReadFailure ? 1 : outcome.pageCount;
      checkPageCount(pageCount);
    }
    return settle(outcomes);
  }

  /** Tells the patient of each page before it is read. Null as soon as the result is no longer wanted. */
  async readByPage(wanted: FilesToRead, stopping: AbortSignal): Promise<ReadFile[] | null> {
    const files = await this.filesOf(wanted);
    const pagesBefore: number[] = [];
    let pageCount = 0;
    for (const file of files) {
      pagesBefore.push(pageCount);
      pageCount += await this.countPages(file, stopping);
    }
    checkPageCount(pageCount);

    const outcomes: (ReadFile | ReadFailure)[] = [];
    for (const [index, file] of files.entries()) {
      const announce = (number: number): Promise<boolean> =>
        this.intake.progress(wanted, { page: (pagesBefore[index] ?? 0) + number, pageCount });
      const outcome = await this.readPagesOf(file, wanted, announce, stopping).catch(keepFilesFault);
      if (!outcome) return null;
      outcomes.push(outcome);
    }
    return settle(outcomes);
  }

  private async readPagesOf(
    file: FileEntity,
    wanted: FilesToRead,
    announce: (number: number) => Promise<boolean>,
    stopping: AbortSignal,
  ): Promise<ReadFile | null> {
    const bytes = await this.files.read(file);
    const input = {
      bytes,
      patient: this.patientOf(wanted),
      thorough: wanted.thorough,
      modelDir: this.settings.ocrModelDir,
    };
    const pages: Page[] = [];
    const pictures: PagePicture[] = [];
    while (await announce(pages.length + 1)) {
      const next = await this.ocrProcess.run('readNextPage', { ...input, pages }, stopping);
      pages.push(...next.pages);
      pictures.push(...next.pictures);
      if (next.report) return { report: next.report, pageCount: pages.length, pictures };
    }
    return null;
  }

  private async countPages(file: FileEntity, stopping: AbortSignal): Promise<number> {
    if (!isPdf(file)) return 1;
    const bytes = await this.files.read(file);
    const count = await this.textProcess.run('countPages', { bytes }, stopping).catch(keepFilesFault);
    return count instanceof ReadFailure ? 1 : count;
  }

  private patientOf({ patient }: FilesToRead): KnownPatient {
    return { ...patient, today: dateOf(this.clock.now()) };
  }

  private filesOf({ userId, fileKeys }: Pick<FilesToRead, 'userId' | 'fileKeys'>): Promise<FileEntity[]> {
    const find = async (key: string): Promise<FileEntity> => {
      const file = await this.files.find(userId, key);
      if (!file) throw new NotFoundException();
      return file;
    };
    return Promise.all(fileKeys.map(find));
  }
}
