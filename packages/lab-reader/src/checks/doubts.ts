/** Why a row is marked, in words for the reviewer. */
export const DOUBTS = {
  unreadValue: 'This line looks like a result, but its value could not be read.',
  onlyEarlier: 'Only an earlier result was found on this line.',
  noResultYet: 'The report gives no result for this test.',
  noName: 'No name was found for this result.',
  severalValues: 'More than one number here could be the result.',
  signOrFlag: 'The sign before the value may be a flag and not part of the result.',
  fromSentence: 'This was read from a sentence, with no reference range beside it.',
  otherDate: 'This line has another date than the sample.',
  severalRanges: 'Several reference ranges are printed. Check which one applies.',
  rangeForOthers: 'The printed range may not be the one for this patient.',
  unreadRange: 'The reference range could not be read.',
  offLine: 'The name, value and range are not quite on one line. Check that they belong together.',
  oddRange: 'The reference range looks misread.',
  ambiguousNumber: 'The report does not show whether its points and commas mark decimals or thousands.',
  weakPrint: 'Part of this line was hard to read in the picture.',
  correctedName: 'A letter of the name had to be corrected to match a known test.',
  lostPoint: 'The value may have lost its decimal point.',
  implausible: 'The value is outside what is plausible for this test.',
  noUnit: 'No unit was found for this test.',
  unitMisfit: 'The unit does not fit this test.',
  unknownUnit: 'The unit may be misread.',
  flagDisagrees: "The laboratory's own flag does not agree with the value and range as read.",
  flagMissing: 'The value reads as out of range, but the laboratory did not flag it.',
} as const;

export type Doubt = keyof typeof DOUBTS;
