import { Controller, Get, Query } from '@nestjs/common';
import { ApiOkResponse, ApiOperation } from '@nestjs/swagger';
import { suggestDrugs } from '@steadwell/catalogue/medicines';
import { z } from 'zod';

const querySchema = z.object({ q: z.string().max(200).default('') });

@Controller('drugs')
export class DrugsController {
  @Get()
  @ApiOperation({ summary: 'Suggest medicine names' })
  @ApiOkResponse({ standardSchema: z.array(z.object({ name: z.string() })) })
  suggest(@Query({ schema: querySchema }) { q }: { q: string }): { name: string }[] {
    return suggestDrugs(q).map((name) => ({ name }));
  }
}
