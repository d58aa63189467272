import { ingredientsOf } from '@steadwell/catalogue/medicines';

import { keepsFacts } from './keepsFacts';
import { timingsIn } from './timing';

/** Tags such as `<think>`, and Markdown's emphasis, code, headings, lists, quotes, rules, tables and links. */
const MARKUP = /<[/|!]?\p{L}|[*`|#~]|(?:^|\s)_|^\s*(?:[-+•>]|\d+[.)])\s|^\s*[-=]{3}|\]\(|https?:/mu;
const WHOLE_SENTENCE = /(?<!\.)[.!?][”"’)]?$/;
/** A server may cut a reply at a full stop without saying so. */
const LEAST_SHARE = 0.6;

function medicinesIn(text: string): string {
  return [...ingredientsOf(text)].sort().join();
}

/** Whether a language model's reply can stand in for a draft: whole, plain prose with the same facts, timing and medicines. */
export function isUsableRewording(draft: string, reply: string): boolean {
  return (
    !MARKUP.test(reply) &&
    WHOLE_SENTENCE.test(reply) &&
    reply.length >= draft.length * LEAST_SHARE &&
    keepsFacts(draft, reply) &&
    timingsIn(reply).join() === timingsIn(draft).join() &&
    medicinesIn(reply) === medicinesIn(draft)
  );
}
