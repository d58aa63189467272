import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

/** `4 May 2027` */
export function formatDate(date: string): string {
  return format(parseISO(date), 'd MMM yyyy');
}

/** `a, b and c` */
export function formatList(items: readonly string[]): string {
  return items.length < 2 ? items.join('') : `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
}
