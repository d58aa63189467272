/** On a phone, text in a row needs no help. */
export const textLayout = {};
