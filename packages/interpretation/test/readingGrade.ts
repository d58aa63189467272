import { fleschKincaid } from 'flesch-kincaid';
import { syllable } from 'syllable';

export function gradeOf(text: string) {
  const words = text.split(/\s+/);
  return fleschKincaid({
    sentence: text.split(/(?<=[.?])\s+/).length,
    word: words.length,
    syllable: words.reduce((sum, word) => sum + Math.max(1, syllable(word)), 0),
  });
}
