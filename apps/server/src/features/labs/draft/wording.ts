/** An explanation, a summary or a note, with what is needed to keep it true when the results change. */
export interface Wording {
  readonly text: string;
  /** The rules' words for the results as they stand. `text` may be a rewording or a reviewer's edit. */
  readonly drafted: string;
  /** The text that a reviewer's edit started from, where that was a rewording. */
  readonly offered?: string;
  readonly edited: boolean;
  readonly secondLook: boolean;
}

export function draftedWording(drafted: string): Wording {
  return { text: drafted, drafted, edited: false, secondLook: false };
}

export const NO_WORDS = draftedWording('');

function sentencesOf(text: string): string[] {
  return text
    .split(/(?<=[.!?])\s+|\n/)
    .map((sentence) => sentence.trim())
    .filter(Boolean);
}

/** The sentences that a reviewer wrote, as opposed to left standing. */
export function ownSentences({ text, drafted, offered = drafted, edited }: Wording): string[] {
  if (!edited) return [];
  const given = new Set([...sentencesOf(offered), ...sentencesOf(drafted)]);
  return sentencesOf(text).filter((sentence) => !given.has(sentence));
}

/** Carries an edit over to a new draft: drafted sentences follow the results, and the reviewer's own stay. */
function rebased(wording: Wording, drafted: string): Wording {
  if (drafted === wording.drafted) return wording;
  const { offered = wording.drafted, ...rest } = wording;
  const standing = sentencesOf(wording.text);
  const own = ownSentences(wording);
  if (own.length === standing.length) return { ...rest, drafted };

  const struck = new Set(sentencesOf(offered).filter((sentence) => !standing.includes(sentence)));
  const paragraphs = drafted
    .split('\n\n')
    .map((paragraph) => sentencesOf(paragraph).filter((sentence) => !struck.has(sentence)));
  const text = [...paragraphs, own.filter((sentence) => !drafted.includes(sentence))]
    .map((sentences) => sentences.join(' '))
    .filter(Boolean)
    .join('\n\n');
  return { ...rest, drafted, text: text || drafted };
}

export function outdated(wording: Wording): Wording {
  return { ...wording, secondLook: wording.edited };
}

export function redrafted(wording: Wording, drafted: string): Wording {
  if (drafted === wording.drafted) return wording;
  return wording.edited ? outdated(rebased(wording, drafted)) : draftedWording(drafted);
}

interface Verdict {
  /** Null asks for the draft again. */
  readonly text?: string | null;
  readonly confirmed?: boolean;
}

/**
 * `seen` is the wording that the reviewer had in front of them, and so the one that their edit started from.
 * Sending its text back is no edit, and a confirmation counts only for a mark that they could see.
 */
export function reviewed(wording: Wording, seen: Wording, { text, confirmed }: Verdict): Wording {
  if (text === null) return draftedWording(wording.drafted);
  if (text !== undefined && text !== seen.text) {
    const isReworded = !seen.edited && seen.text !== seen.drafted;
    const edit = {
      ...seen,
      ...(isReworded && { offered: seen.text }),
      text,
      edited: true,
      secondLook: false,
    };
    return rebased(edit, wording.drafted);
  }
  const isAsSeen = seen.secondLook && seen.drafted === wording.drafted;
  return confirmed && isAsSeen ? { ...wording, secondLook: false } : wording;
}
