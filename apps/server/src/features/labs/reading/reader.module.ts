import { Module } from '@nestjs/common';

import { OcrProcess, PictureProcess, TextProcess } from './readerProcesses';

const PROCESSES = [TextProcess, OcrProcess, PictureProcess];

@Module({ providers: PROCESSES, exports: PROCESSES })
export class ReaderModule {}
