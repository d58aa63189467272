import { Logger } from '@nestjs/common';
import { isOutOfRange } from '@steadwell/domain/labs';
import { isUsableRewording } from '@steadwell/interpretation';
import { z } from 'zod';

import type { Draft, Row } from './draft';
import type { Wording } from './wording';

/** The operator's own OpenAI-compatible server. */
interface LanguageModel {
  readonly url: string;
  readonly model: string | undefined;
  /** For all the texts of one report. */
  readonly timeLimitMs: number;
}

const PARALLEL_REQUESTS = 4;
const INSTRUCTION =
  'Reword this note about a lab result for a worried patient, in warm, plain English and short sentences. ' +
  'Keep every number, unit and fact, whether a value is high or low, and any advice to contact a clinician. ' +
  'Add nothing: no diagnosis and no dosing advice. Answer with the note alone.';

const replySchema = z.object({
  choices: z.array(
    z.object({
      // Any other reason means that the reply was cut off or filtered.
      finish_reason: z.literal('stop').nullish(),
      message: z.object({ content: z.string().trim().min(1).max(4000) }),
    }),
  ),
});

const logger = new Logger('Rewording');

/** Operators give the server's address, its `/v1` or the whole route. */
function completionsUrl(address: string): URL {
  const url = new URL(address);
  url.pathname = `${url.pathname.replace(/(\/chat\/completions)?\/*$/, '') || '/v1'}/chat/completions`;
  return url;
}

async function ask({ url, model }: LanguageModel, text: string, signal: AbortSignal): Promise<string> {
  const messages = [
    { role: 'system', content: INSTRUCTION },
    { role: 'user', content: text },
  ];
  const response = await fetch(completionsUrl(url), {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ model, messages, temperature: 0 }),
    redirect: 'error',
    signal,
  });
  return replySchema.parse(await response.json()).choices[0]?.message.content ?? text;
}

/** The draft of such a row quotes the page, and a misread line there could be the patient's name. */
function quotesThePage({ facts }: Row): boolean {
  return (
    facts.standard === null || (facts.refText !== null && facts.refLow === null && facts.refHigh === null)
  );
}

/** What matters most comes first, since time may run out. */
function textsToSend({ summary, rows }: Draft): string[] {
  const explanations = rows
    .filter((row) => !quotesThePage(row))
    .sort((a, b) => Number(isOutOfRange(b.facts)) - Number(isOutOfRange(a.facts)))
    .map((row) => row.explanation.text);
  return [summary.text, ...explanations];
}

/** A reply that fails, comes too late, is not whole plain prose, or changes a fact leaves the text as drafted. */
export async function reword(draft: Draft, model: LanguageModel, stopping: AbortSignal): Promise<Draft> {
  const timeUp = AbortSignal.timeout(model.timeLimitMs);
  const texts = new Set(textsToSend(draft));
  const accepted = new Map<string, string>();
  // The requests in flight all draw from this one iterator.
  const waiting = texts.values();

  async function askInTurn(): Promise<void> {
    for (const text of waiting) {
      const reply = await ask(model, text, AbortSignal.any([timeUp, stopping])).catch(() => null);
      if (reply !== null && isUsableRewording(text, reply)) accepted.set(text, reply);
    }
  }
  await Promise.all(Array.from({ length: PARALLEL_REQUESTS }, askInTurn));
  if (accepted.size < texts.size)
    logger.warn(`LLM_URL gave a usable reply for ${accepted.size} of ${texts.size} texts.`);

  const reworded = (wording: Wording): Wording => ({
    ...wording,
    text: accepted.get(wording.text) ?? wording.text,
  });
  return {
    ...draft,
    summary: reworded(draft.summary),
    rows: draft.rows.map((row) => ({ ...row, explanation: reworded(row.explanation) })),
  };
}
