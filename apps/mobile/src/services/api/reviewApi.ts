import {
  type BatchReview,
  batchReviewSchema,
  type CatalogueChoice,
  catalogueChoiceSchema,
  type Closing,
  type Crops,
  cropsSchema,
  type LogEntry,
  logEntrySchema,
  type NewMessage,
  type Picture,
  pictureSchema,
  type Presence,
  presenceSchema,
  type QueueEntry,
  queueEntrySchema,
  type QueueList,
  type QueueSummary,
  queueSummarySchema,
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
  | { readonly action: 'messages'; readonly body: NewMessage }
  | { readonly action: 'close'; readonly body: Closing }
  | { readonly action: 'approve' | 'discard-amendment'; readonly body?: undefined };

interface QueuePage {
  readonly status: QueueList;
  readonly q: string;
  readonly offset: number;
  readonly limit: number;
}

async function get<Reply>(schema: z.ZodType<Reply>, url: string, params?: object): Promise<Reply> {
  return schema.parse((await api.get(url, { params })).data);
}

/** The id may come from a link. */
function resultUrl(id: string): string {
  return `/lab-results/${encodeURIComponent(id)}`;
}

export const reviewApi = {
  queue: (page: QueuePage): Promise<QueueEntry[]> => get(z.array(queueEntrySchema), '/lab-results', page),
  summary: (): Promise<QueueSummary> => get(queueSummarySchema, '/lab-queue'),
  open: (id: string, ahead: boolean): Promise<Review> =>
    get(reviewSchema, resultUrl(id), ahead ? { ahead } : undefined),
  stay: async (id: string): Promise<Presence> =>
    presenceSchema.parse((await api.put(`${resultUrl(id)}/presence`)).data),
  leave: (id: string): Promise<unknown> => api.delete(`${resultUrl(id)}/presence`),
  page: (id: string, page: number): Promise<Picture> => get(pictureSchema, `${resultUrl(id)}/pages/${page}`),
  crops: (id: string, page: number): Promise<Crops> =>
    get(cropsSchema, `${resultUrl(id)}/pages/${page}/crops`),
  log: (id: string): Promise<LogEntry[]> => get(z.array(logEntrySchema), `${resultUrl(id)}/log`),
  catalogue: (q: string): Promise<CatalogueChoice[]> =>
    get(z.array(catalogueChoiceSchema), '/lab-catalogue', { q }),
  batch: (id: string): Promise<BatchReview> =>
    get(batchReviewSchema, `/lab-batches/${encodeURIComponent(id)}`),

  async approveBatch({ id, reports }: BatchReview): Promise<void> {
    const revisions = Object.fromEntries(reports.map((report) => [report.id, report.revision]));
    await api.post(`/lab-batches/${id}/approve`, { revisions });
  },

  /** The server refuses a step on a revision that is no longer the latest. */
  async take({ id, revision }: Review, { action, body }: ReviewStep): Promise<Review> {
    const data = { ...body, revision };
    const reply = await (action === 'edit'
      ? api.patch(resultUrl(id), data)
      : api.post(`${resultUrl(id)}/${action}`, data));
    return reviewSchema.parse(reply.data);
  },
};
