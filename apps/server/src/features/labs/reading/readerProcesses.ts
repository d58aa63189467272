import { Injectable } from '@nestjs/common';
import { MINUTE_MS } from '@steadwell/domain/time';

import { ReaderProcess } from './readerProcess';

const GIGABYTE = 1024 ** 3;

/** Reads text PDFs. It stays warm through a working day, so that most take a fraction of a second. */
@Injectable()
export class TextProcess extends ReaderProcess {
  constructor() {
    super({ memoryCapBytes: GIGABYTE, pageTimeMs: MINUTE_MS, idleMs: 480 * MINUTE_MS, niceness: 5 });
  }
}

/** Reads scans and photos. It ends soon after, which gives the models' memory back. */
@Injectable()
export class OcrProcess extends ReaderProcess {
  constructor() {
    super({ memoryCapBytes: 2.5 * GIGABYTE, pageTimeMs: 4 * MINUTE_MS, idleMs: MINUTE_MS, niceness: 10 });
  }
}

/** Draws pages and converts pictures for someone who is waiting on a request. */
@Injectable()
export class PictureProcess extends ReaderProcess {
  constructor() {
    super({ memoryCapBytes: 1.5 * GIGABYTE, pageTimeMs: MINUTE_MS, idleMs: 10 * MINUTE_MS, niceness: 5 });
  }
}
