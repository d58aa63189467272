import { Controller, Get, Param, Query } from '@nestjs/common';
import { ApiOkResponse, ApiOperation } from '@nestjs/swagger';
import { allowedUnits, searchCatalogue } from '@steadwell/catalogue/biomarkers';
import {
  type CatalogueChoice,
  catalogueChoiceSchema,
  type Crops,
  cropsSchema,
  type Picture,
  pictureSchema,
} from '@steadwell/domain/labs';
import { idSchema } from '@steadwell/domain/records';
import { z } from 'zod';

import { Caller, ReviewersOnly } from '../../auth/access';
import type { Account } from '../../auth/account';
import { PagesService } from '../pages.service';
import { ReviewAccessService } from './reviewAccess.service';

const pageParamsSchema = z.object({ id: idSchema, page: z.coerce.number().int().min(1).max(1000) });
type PageParams = z.infer<typeof pageParamsSchema>;

const searchSchema = z.object({ q: z.string().max(200).default('') });

/** What a reviewer checks a draft against: the original and the catalogue. */
@Controller()
@ReviewersOnly()
export class ReferencesController {
  constructor(
    private readonly access: ReviewAccessService,
    private readonly pages: PagesService,
  ) {}

  @Get('lab-results/:id/pages/:page')
  @ApiOperation({ summary: 'A picture of one page of the original.' })
  @ApiOkResponse({ standardSchema: pictureSchema })
  async page(
    @Caller() caller: Account,
    @Param({ schema: pageParamsSchema }) { id, page }: PageParams,
  ): Promise<Picture> {
    return this.pages.page(await this.access.admitToPage(caller, id, page), page);
  }

  @Get('lab-results/:id/pages/:page/crops')
  @ApiOperation({ summary: 'The printed line of each row on a page, by row id.' })
  @ApiOkResponse({ standardSchema: cropsSchema })
  async crops(
    @Caller() caller: Account,
    @Param({ schema: pageParamsSchema }) { id, page }: PageParams,
  ): Promise<Crops> {
    return this.pages.crops(await this.access.admitToPage(caller, id, page), page);
  }

  @Get('lab-catalogue')
  @ApiOperation({ summary: 'Search the biomarker catalogue by name, abbreviation or code.' })
  @ApiOkResponse({ standardSchema: z.array(catalogueChoiceSchema) })
  catalogue(@Query({ schema: searchSchema }) { q }: z.infer<typeof searchSchema>): CatalogueChoice[] {
    return searchCatalogue(q).map((entry) => ({
      code: entry.code,
      name: entry.name,
      panel: entry.panel,
      units: [...allowedUnits(entry)],
    }));
  }
}
