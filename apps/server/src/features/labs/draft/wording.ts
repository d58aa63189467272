/** An explanation or a summary, with what is needed to keep it true when the results change. */
export interface Wording {
  readonly text: string;
  /** The catalogue's words for the results as they stand. `text` may be a rewording or a reviewer's edit. */
  readonly drafted: string;
  readonly edited: boolean;
  readonly secondLook: boolean;
}

export function draftedWording(drafted: string): Wording {
  return { text: drafted, drafted, edited: false, secondLook: false };
}

/** A reviewer's own words are never replaced, only marked. */
export function outdated(wording: Wording): Wording {
  return { ...wording, secondLook: wording.edited };
}

export function redrafted(wording: Wording, drafted: string): Wording {
  if (drafted === wording.drafted) return wording;
  return wording.edited ? outdated({ ...wording, drafted }) : draftedWording(drafted);
}

interface Verdict {
  /** Null asks for the draft again. */
  readonly text?: string | null;
  readonly confirmed?: boolean;
}

/**
 * `seen` is the wording that the reviewer had in front of them. Sending its text back is no edit, and a
 * confirmation counts only for a mark that they could see.
 */
export function reviewed(wording: Wording, seen: Wording | undefined, { text, confirmed }: Verdict): Wording {
  if (text === null) return draftedWording(wording.drafted);
  if (text !== undefined && text !== seen?.text) return { ...wording, text, edited: true, secondLook: false };
  return confirmed && seen?.secondLook ? { ...wording, secondLook: false } : wording;
}
