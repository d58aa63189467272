import { Controller } from '@nestjs/common';
import { z } from 'zod';

import { Input, Route } from '../../platform/http/route';
import { suggestDrugs } from '@steadwell/catalogue/medicines';

@Controller()
export class DrugsController {
  @Route({
    method: 'GET',
    path: '/drugs',
    access: 'account',
    summary: 'Suggest medicine names',
    query: z.object({ q: z.string().max(200).default('') }),
    reply: z.array(z.object({ name: z.string() })),
  })
  suggest(@Input('query') { q }: { q: string }): { name: string }[] {
    return suggestDrugs(q).map((name) => ({ name }));
  }
}
