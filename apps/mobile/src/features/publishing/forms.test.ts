import { carryEdits } from './carryEdits';
import { blankQuestion, questionnaireFormSchema } from './forms';

function parseWith(domain: 'sleep' | null) {
  const question = { ...blankQuestion(), text: 'Do you wake rested?' };
  question.options = question.options.map((option, place) => ({
    ...option,
    label: 'Maybe',
    ...(place === 0 && { domain }),
  }));
  return questionnaireFormSchema.safeParse({ title: 'Sleep', published: true, questions: [question] });
}

test('a new question counts towards no score until one is chosen', () => {
  expect(parseWith(null).error?.issues).toMatchObject([{ path: ['questions', 0, 'options', 0, 'domain'] }]);
});

test('an answer that is left alone counts towards the first answer’s score', () => {
  expect(parseWith('sleep').data?.questions[0]?.options).toMatchObject([
    { domain: 'sleep' },
    { domain: 'sleep' },
  ]);
});

test('a refused edit is carried over to the newer version, but never over the other reviewer’s changes', () => {
  const opened = { summary: 'Old', items: [{ title: 'Iron', dose: '650 mg' }] };
  const newer = { summary: 'Old', items: [{ title: 'Iron', dose: '65 mg' }] };
  const typed = { summary: 'New', items: [{ title: 'Ferrous', dose: '600 mg' }] };

  expect(carryEdits(opened, typed, newer)).toEqual({
    summary: 'New',
    items: [{ title: 'Ferrous', dose: '65 mg' }],
  });
  expect(carryEdits(opened, { ...typed, items: [...typed.items, ...opened.items] }, newer).items).toEqual(
    newer.items,
  );
});
