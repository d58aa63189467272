/** A page of plain text has nothing else to focus, and could not be scrolled from a keyboard. */
export const scrollerProps = { tabIndex: 0 } as const;
