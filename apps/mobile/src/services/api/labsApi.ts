import {
  type LabReceipt,
  labReceiptSchema,
  type LabRequest,
  type LabResult,
  labResultSchema,
} from '@steadwell/domain/labs';

import { api } from './client';

export const labsApi = {
  async submit(request: LabRequest, signal?: AbortSignal): Promise<LabReceipt> {
    return labReceiptSchema.parse((await api.post('/lab-results', request, { signal })).data);
  },
  async get(id: string): Promise<LabResult> {
    return labResultSchema.parse((await api.get(`/lab-results/${id}`)).data);
  },
  async retry(id: string): Promise<void> {
    await api.post(`/lab-results/${id}/retry`);
  },
  async delete(id: string): Promise<void> {
    await api.delete(`/lab-results/${id}`);
  },
};
