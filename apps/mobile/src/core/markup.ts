import escapeHtml from 'escape-html';

/** HTML that is safe to show. Only `html` makes it. */
export interface Markup {
  readonly source: string;
}

export type Content = Markup | string | number | false | null | undefined | readonly Content[];

function sourceOf(content: Content): string {
  if (content === false || content === null || content === undefined) return '';
  if (typeof content !== 'object') return escapeHtml(String(content));
  return 'source' in content ? content.source : content.map(sourceOf).join('');
}

/** A template in which every value stays text, unless it is markup from another template. */
export function html(parts: TemplateStringsArray, ...contents: readonly Content[]): Markup {
  return { source: parts.map((part, index) => part + sourceOf(contents[index])).join('') };
}
