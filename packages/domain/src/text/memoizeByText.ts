const MAX_ANSWERS = 5000;
const MAX_TEXT_CHARS = 200;

/** Keeps a pure function's answers, since a report repeats the same few hundred words and names. */
export function memoizeByText<Answer extends object | string | number | boolean | null>(
  compute: (text: string) => Answer,
): (text: string) => Answer {
  const answers = new Map<string, Answer>();
  return (text) => {
    const known = answers.get(text);
    if (known !== undefined) return known;
    const answer = compute(text);
    if (answers.size >= MAX_ANSWERS) answers.clear();
    if (text.length <= MAX_TEXT_CHARS) answers.set(text, answer);
    return answer;
  };
}
