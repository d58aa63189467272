import { Injectable, NotFoundException } from '@nestjs/common';
import { type Crops, type Picture, rangeLabel } from '@steadwell/domain/labs';
import type { Box } from '@steadwell/lab-reader/pages';
import { DataSource, type EntityManager } from 'typeorm';

import { FilesService } from '../files/files.service';
import type { Row } from './draft/draft';
import { LabPictureEntity, type LabResultEntity } from './labResult.entity';
import type { Jpeg } from './reading/crops';
import { pagePlaces } from './reading/joinReports';
import { PictureProcess } from './reading/readerProcesses';
import type { FileReading } from './reading/tasks';

function toPicture({ jpeg, width, height }: Jpeg): Picture {
  return { uri: `data:image/jpeg;base64,${Buffer.from(jpeg).toString('base64')}`, width, height };
}

/** What the reader missed or passed over lies outside its box, so such a row is shown to the end of its line. */
function shownBox({ checkReasons, facts }: Row, box: Box): Box {
  return checkReasons.length > 0 || rangeLabel(facts) === null ? { ...box, width: 1 - box.x } : box;
}

/** The original as the review screen shows it: pictures of a result's pages, and of their rows. */
@Injectable()
export class PagesService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly files: FilesService,
    private readonly pictures: PictureProcess,
  ) {}

  async keepPictures(
    manager: EntityManager,
    result: LabResultEntity,
    readings: readonly FileReading[],
  ): Promise<void> {
    await manager.delete(LabPictureEntity, { resultId: result.id });
    for (const [index, fileKey] of result.fileKeys.entries()) {
      for (const { jpeg, ...picture } of readings[index]?.pictures ?? []) {
        const sealedJpeg = await this.files.seal(jpeg);
        await manager.insert(LabPictureEntity, { ...picture, resultId: result.id, fileKey, sealedJpeg });
      }
    }
  }

  async page(result: LabResultEntity, page: number): Promise<Picture> {
    return toPicture(await this.draw(result, page));
  }

  async crops(result: LabResultEntity, page: number): Promise<Crops> {
    const { jpeg } = await this.draw(result, page);
    const rows =
      result.draft?.rows.flatMap((row) =>
        row.source?.page === page ? { id: row.id, box: shownBox(row, row.source.box) } : [],
      ) ?? [];
    const crops = await this.pictures.run('crop', { jpeg, boxes: rows.map((row) => row.box) });
    return Object.fromEntries(crops.map((crop, index) => [rows[index]?.id, toPicture(crop)]));
  }

  private async draw(result: LabResultEntity, page: number): Promise<Jpeg> {
    const { manager } = this.dataSource;
    const place = pagePlaces(result.pageCounts)[page - 1];
    const fileKey = place && result.fileKeys[place.fileIndex];
    if (!fileKey) throw new NotFoundException('This result has no such page.');
    const file = await this.files.find(manager, result.userId, fileKey);
    if (!file) throw new NotFoundException('The patient has deleted the original.');

    const kept = await manager.findOneBy(LabPictureEntity, {
      resultId: result.id,
      fileKey,
      number: place.number,
    });
    if (kept) return { jpeg: await this.files.open(kept.sealedJpeg), width: kept.width, height: kept.height };
    return this.pictures.run('drawPage', { bytes: await this.files.read(file), number: place.number });
  }
}
