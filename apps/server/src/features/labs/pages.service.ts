import { Injectable, NotFoundException } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { type Crops, type Picture, rangeLabel } from '@steadwell/domain/labs';
import type { Box, PagePicture } from '@steadwell/lab-reader/pages';
import { Repository } from 'typeorm';

import { AccountKeys } from '../../platform/encryption/accountKeys.service';
import { ApiException } from '../../platform/http/apiException';
import { FilesService } from '../files/files.service';
import type { Row } from './draft/draft';
import type { Jpeg } from './reading/crops';
import { PictureProcess } from './reading/readerProcesses';
import { LabPictureEntity, pictureLabel } from './store/labPicture.entity';
import type { StoredResult } from './store/storedResult';

function toPicture({ jpeg, width, height }: Jpeg): Picture {
  return { uri: `data:image/jpeg;base64,${Buffer.from(jpeg).toString('base64')}`, width, height };
}

/** What the reader missed or passed over lies outside its box, so such a row is shown to the end of its line. */
function shownBox({ checkReasons, facts }: Row, box: Box): Box {
  const needsWholeLine = checkReasons.length > 0 || rangeLabel(facts) === null || facts.earlierColumns;
  return needsWholeLine ? { ...box, width: 1 - box.x } : box;
}

/** The original as the review screen shows it: pictures of a result's pages, and of their rows. */
@Injectable()
export class PagesService {
  constructor(
    @InjectRepository(LabPictureEntity) private readonly kept: Repository<LabPictureEntity>,
    private readonly keys: AccountKeys,
    private readonly files: FilesService,
    private readonly pictures: PictureProcess,
  ) {}

  async keepPictures(
    result: StoredResult,
    byFileKey: ReadonlyMap<string, readonly PagePicture[]>,
  ): Promise<void> {
    const cipher = await this.keys.cipherOf(result.userId);
    await this.kept.delete({ resultId: result.id });
    for (const place of result.details.pages) {
      const picture = byFileKey.get(place.fileKey)?.find(({ number }) => number === place.number);
      if (!picture) continue;
      const { width, height, jpeg } = picture;
      const sealedJpeg = cipher.seal(pictureLabel(place), jpeg);
      await this.kept.insert({ ...place, resultId: result.id, width, height, sealedJpeg });
    }
  }

  async page(result: StoredResult, page: number): Promise<Picture> {
    return toPicture(await this.draw(result, page));
  }

  async crops(result: StoredResult, page: number): Promise<Crops> {
    const { jpeg } = await this.draw(result, page);
    const rows =
      result.draft?.rows.flatMap((row) =>
        row.source?.page === page ? { id: row.id, box: shownBox(row, row.source.box) } : [],
      ) ?? [];
    const crops = await this.pictures.run('crop', { jpeg, boxes: rows.map((row) => row.box) });
    return Object.fromEntries(crops.map((crop, index) => [rows[index]?.id, toPicture(crop)]));
  }

  private async draw({ id, userId, details }: StoredResult, page: number): Promise<Jpeg> {
    const place = details.pages[page - 1];
    if (!place) throw new NotFoundException('This result has no such page.');
    const file = await this.files.find(userId, place.fileKey);
    if (!file) throw new ApiException('file_missing', 'The patient has deleted the original.');

    const kept = await this.kept.findOneBy({ resultId: id, ...place });
    if (!kept)
      return this.pictures.run('drawPage', { bytes: await this.files.read(file), number: place.number });
    const cipher = await this.keys.cipherOf(userId);
    return {
      jpeg: cipher.open(pictureLabel(place), kept.sealedJpeg),
      width: kept.width,
      height: kept.height,
    };
  }
}
