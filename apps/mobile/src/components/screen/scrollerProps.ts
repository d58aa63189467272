/** With the keyboard open, the first tap on a button presses it instead of only closing the keyboard. */
export const scrollerProps = { keyboardShouldPersistTaps: 'handled' } as const;
