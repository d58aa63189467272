import {
  daySpanOf,
  type Question,
  type Questionnaire,
  type QuestionnaireDraft,
  questionnaireDraftSchema,
  type Template,
  type TemplateDraft,
  templateDraftSchema,
  type TemplateItem,
} from '@steadwell/domain/content';
import { HEALTH_DOMAINS, type HealthDomain } from '@steadwell/domain/records';
import { optionalTypedNumber } from '@steadwell/domain/text';
import type { Control } from 'react-hook-form';
import { z } from 'zod';

import { formSchema } from '@/core/formSchema';
import { newId } from '@/core/ids';
import { EVERY_MORNING, routineOf, type ScheduleValues, scheduleValues } from '@/features/planItems/schedule';

/** What is no number becomes NaN, which the schema refuses in the field's own words. */
const typedOrNaN = optionalTypedNumber.catch(NaN);

type ItemForm = Omit<TemplateItem, keyof ScheduleValues | 'firstDay' | 'lastDay'> &
  ScheduleValues & { firstDay: string; lastDay: string };
export type TemplateForm = Omit<TemplateDraft, 'items'> & { items: ItemForm[] };
export type TemplateControl = Control<TemplateForm, unknown, TemplateDraft>;

export const BLANK_ITEM: ItemForm = {
  type: 'habit',
  title: '',
  details: '',
  scheduleKind: 'daily',
  ...scheduleValues(EVERY_MORNING),
  firstDay: '1',
  lastDay: '',
};

export function toTemplateForm(template?: Template): TemplateForm {
  const blank = { problem: '', title: '', summary: '', guideline: '', published: false };
  const items = template?.items.map((item): ItemForm => {
    const { firstDay, lastDay } = daySpanOf(item, template);
    return {
      ...item,
      startDate: null,
      endDate: null,
      ...scheduleValues(item, firstDay === lastDay),
      firstDay: String(firstDay),
      lastDay: String(lastDay ?? ''),
    };
  });
  return { ...blank, ...template, goalKind: template?.goalKind ?? 'other', items: items ?? [BLANK_ITEM] };
}

function toItem(item: ItemForm): TemplateItem {
  return {
    ...item,
    ...routineOf(item),
    firstDay: typedOrNaN.parse(item.firstDay),
    lastDay: typedOrNaN.parse(item.repeat === 'once' ? item.firstDay || '1' : item.lastDay),
  };
}

export const templateFormSchema = z
  .transform((form: TemplateForm): TemplateDraft => ({ ...form, items: form.items.map(toItem) }))
  .pipe(templateDraftSchema);

/** The first answer's domain has to be chosen, and an answer without one follows it. */
type OptionForm = { label: string; domain: HealthDomain | null; points: string };
type QuestionForm = Omit<Question, 'options'> & { options: OptionForm[] };
export type QuestionnaireForm = Omit<QuestionnaireDraft, 'questions'> & { questions: QuestionForm[] };
export type QuestionnaireControl = Control<QuestionnaireForm, unknown, QuestionnaireDraft>;

export function blankOption(points: number): OptionForm {
  return { label: '', domain: null, points: String(points) };
}

export function blankQuestion(): QuestionForm {
  return {
    id: newId(),
    text: '',
    kind: 'single',
    options: [blankOption(0), blankOption(1)],
  };
}

export function toQuestionnaireForm(questionnaire?: Questionnaire): QuestionnaireForm {
  if (!questionnaire) return { title: '', questions: [blankQuestion()], published: false };
  const questions = questionnaire.questions.map((question) => ({
    ...question,
    options: question.options.map(({ label, domain, points }, place, [first]) => ({
      label,
      domain: place > 0 && domain === first?.domain ? null : domain,
      points: String(points),
    })),
  }));
  return { ...questionnaire, questions };
}

/** A domain that is still to be chosen is reported once, on the first answer, so here any will do. */
function toQuestion(question: QuestionForm): unknown {
  return {
    ...question,
    options: question.options.map((option) => ({
      ...option,
      domain: option.domain ?? question.options[0]?.domain ?? HEALTH_DOMAINS[0],
      points: typedOrNaN.parse(option.points) ?? NaN,
    })),
  };
}

const chosenDomainSchema = z.enum(HEALTH_DOMAINS, 'Choose the score that this counts towards.');

export const questionnaireFormSchema = formSchema((form: QuestionnaireForm, read) => {
  form.questions.forEach(({ options }, place) =>
    read(chosenDomainSchema, options[0]?.domain, 'questions', place, 'options', 0, 'domain'),
  );
  return read(questionnaireDraftSchema, { ...form, questions: form.questions.map(toQuestion) });
});
