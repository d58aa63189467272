import { randomUUID } from 'node:crypto';

import { ConflictException } from '@nestjs/common';
import type { Message, NewMessage } from '@steadwell/domain/labs';

import type { StoredResult } from './storedResult';

const MAX_MESSAGES = 100;

/** False where the thread has this message already. */
export function addMessage(
  { details, status }: StoredResult,
  { id = randomUUID(), text }: NewMessage,
  author: Pick<Message, 'from' | 'reviewerName'>,
  now: Date,
): boolean {
  if (details.thread.some((message) => message.id === id)) return false;
  if (author.from === 'patient' && details.thread.length >= MAX_MESSAGES)
    throw new ConflictException('This conversation is full. Please contact your clinic directly.');
  // An answer to what a reviewer asked before approving needs no answer in turn.
  const isAnswer =
    status === 'in_review' && details.thread.at(-1)?.from === 'reviewer' && !text.includes('?');
  details.hasQuestion = author.from === 'patient' && !isAnswer;
  details.thread = [...details.thread, { id, at: now.toISOString(), ...author, text }];
  return true;
}
