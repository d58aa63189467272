import {
  type CatalogueChoice,
  catalogueChoiceSchema,
  type Crops,
  cropsSchema,
  type LabStatus,
  type LogEntry,
  logEntrySchema,
  type Picture,
  pictureSchema,
  type QueueEntry,
  queueEntrySchema,
  type Review,
  type ReviewChange,
  reviewSchema,
  type SendBack,
} from '@steadwell/domain/labs';
import { z } from 'zod';

import { api } from './client';

export type ReviewStep =
  | { readonly action: 'edit'; readonly body: ReviewChange }
  | { readonly action: 'send-back'; readonly body: SendBack }
  | { readonly action: 'approve' | 'discard-amendment'; readonly body?: undefined };

async function get<Reply>(schema: z.ZodType<Reply>, url: string, params?: object): Promise<Reply> {
  return schema.parse((await api.get(url, { params })).data);
}

/** The id may come from a link. */
function resultUrl(id: string): string {
  return `/lab-results/${encodeURIComponent(id)}`;
}

export const reviewApi = {
  queue: (status: LabStatus, q: string): Promise<QueueEntry[]> =>
    get(z.array(queueEntrySchema), '/lab-results', { status, q }),
  open: (id: string): Promise<Review> => get(reviewSchema, resultUrl(id)),
  page: (id: string, page: number): Promise<Picture> => get(pictureSchema, `${resultUrl(id)}/pages/${page}`),
  crops: (id: string, page: number): Promise<Crops> =>
    get(cropsSchema, `${resultUrl(id)}/pages/${page}/crops`),
  log: (id: string): Promise<LogEntry[]> => get(z.array(logEntrySchema), `${resultUrl(id)}/log`),
  catalogue: (q: string): Promise<CatalogueChoice[]> =>
    get(z.array(catalogueChoiceSchema), '/lab-catalogue', { q }),

  /** The server refuses a step on a revision that is no longer the latest. */
  async take({ id, revision }: Review, { action, body }: ReviewStep): Promise<Review> {
    const data = { ...body, revision };
    const reply = await (action === 'edit'
      ? api.patch(resultUrl(id), data)
      : api.post(`${resultUrl(id)}/${action}`, data));
    return reviewSchema.parse(reply.data);
  },
};
