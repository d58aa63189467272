import { Global, Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';

import { FileEntity } from './file.entity';
import { FileResealer } from './fileResealer.service';
import { FilesService } from './files.service';
import { FileSweeper } from './fileSweeper.service';
import { StrayBlobEntity } from './strayBlob.entity';
import { UploadsController } from './uploads.controller';
import { UploadsService } from './uploads.service';

@Global()
@Module({
  imports: [TypeOrmModule.forFeature([FileEntity, StrayBlobEntity])],
  controllers: [UploadsController],
  providers: [FileResealer, FilesService, FileSweeper, UploadsService],
  exports: [FileResealer, FilesService, FileSweeper],
})
export class FilesModule {}
