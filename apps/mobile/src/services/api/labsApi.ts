import {
  type LabReceipt,
  labReceiptSchema,
  type LabRequest,
  type LabResult,
  labResultSchema,
  type NewMessage,
  type Opening,
  type SampleDateAnswer,
  type TypedRequest,
  type WaitingTime,
  waitingTimeSchema,
} from '@steadwell/domain/labs';

import { api } from './client';

export const labsApi = {
  async submit(request: LabRequest, signal?: AbortSignal): Promise<LabReceipt> {
    return labReceiptSchema.parse((await api.post('/lab-results', request, { signal })).data);
  },
  async submitValues(request: TypedRequest): Promise<LabReceipt> {
    return labReceiptSchema.parse((await api.post('/lab-results/typed', request)).data);
  },
  async get(id: string): Promise<LabResult> {
    return labResultSchema.parse((await api.get(`/lab-results/${id}`)).data);
  },
  async retry(id: string): Promise<void> {
    await api.post(`/lab-results/${id}/retry`);
  },
  async ask(id: string, message: NewMessage): Promise<void> {
    await api.post(`/lab-results/${id}/messages`, message);
  },
  async setSampleDate(id: string, answer: SampleDateAnswer): Promise<void> {
    await api.put(`/lab-results/${id}/sample-date`, answer);
  },
  async markOpened(id: string, opening: Opening): Promise<void> {
    await api.post(`/lab-results/${id}/opened`, opening);
  },
  waitingTime: async (): Promise<WaitingTime> =>
    waitingTimeSchema.parse((await api.get('/lab-queue/waiting-time')).data),
  async delete(id: string): Promise<void> {
    await api.delete(`/lab-results/${id}`);
  },
};
