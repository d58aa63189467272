/** Lays text out in a row as a phone does. Otherwise a long word pushes its neighbours off the screen. */
export const textLayout = { flexShrink: 0, minWidth: 0, maxWidth: '100%' } as const;
