import { dateIn } from '@steadwell/domain/plan';
import type { CalendarDate } from '@steadwell/domain/records';
import { labsForVisit, medicineList, seriesWithin } from '@steadwell/domain/stats';
import { paperPoints } from '@steadwell/domain/text';
import type { Trend } from '@steadwell/domain/trends';

import { dotted, formatCount, formatDate, formatList } from '@/core/format';
import { type Content, html, type Markup } from '@/core/markup';
import { printContext, printedPage } from '@/features/reports';
import {
  type HomeContext,
  printedSeries,
  printedTrend,
  trendView,
  type ViewContext,
} from '@/features/trends';

import { shareOut, TYPE } from './fitPage';
import {
  backgroundParts,
  CELL_GAP,
  homePart,
  labParts,
  LABS_IN_A_ROW,
  medicineParts,
  type Part,
  questionPart,
  SPARKLINE_WIDTH,
} from './visitParts';

/** In points. `frame` is the page's header and footer, and `leftOut` the lines that say what didn't fit. */
const RESERVED = { sideMargins: 80, endMargins: 86, frame: 84, leftOut: 2 * TYPE.line + 6 };
/** iOS prints a page slightly larger than a browser does. */
const SAFE_SHARE = 0.96;
/** With less than this left beside the medicines, the page runs on to another. */
const LEAST_ROOM = 110;
const MOST_NAMED = 6;
const RESULTS_IN_DETAIL = 6;

const STYLE: Markup = {
  source: `<style>
header { padding-bottom: 3pt; } header p { margin: 0; } h1 { margin: 0; font-size: 15pt; line-height: 19pt; } footer { margin-top: 6pt; }
.visit { font-size: ${TYPE.size}pt; line-height: ${TYPE.line}pt; }
.visit h2 { margin: 7pt 0 1pt; font-size: 10.5pt; line-height: ${TYPE.heading - 8}pt; }
.visit p { margin: 6pt 0 0; }
.line { display: flex; padding: 1.1pt 0; border-bottom: 0.5pt solid #d5e3e1; break-inside: avoid; }
.line > * { min-width: 0; padding-right: ${CELL_GAP}pt; }
.lab { display: flex; align-items: center; width: ${100 / LABS_IN_A_ROW}%; }
.lab > div { flex: 1; min-width: 0; }
.lab svg { width: ${SPARKLINE_WIDTH}pt; margin: 0 ${CELL_GAP}pt 0 0; }
.details { break-before: page; }
</style>`,
};

export interface Visit {
  /** The appointment, if the page is for one. */
  readonly occasion: string | null;
  readonly since: CalendarDate;
  readonly questions: readonly string[];
  readonly withDetails: boolean;
}

export interface VisitRecords {
  readonly trends: readonly Trend[];
  readonly view: ViewContext;
  readonly home: HomeContext;
}

export interface VisitPage {
  readonly contents: string;
  /** Empty where all of it fits. */
  readonly leftOut: string;
  /** More than one only where allergies and medicines alone fill the first. */
  readonly pages: number;
  readonly document: () => string;
}

function section(title: string, parts: readonly Part[]): Content {
  return (
    parts.length > 0 &&
    html`<h2>${title}</h2>
      <div role="table">${parts.map(({ markup }) => markup)}</div>`
  );
}

/** A list's heading comes with its first entry. */
function heightsOf(parts: readonly Part[]): number[] {
  return parts.map(({ height }, index) => height + (index === 0 ? TYPE.heading : 0));
}

function namesOf(names: readonly string[], more: string): string[] {
  const rest = names.length - MOST_NAMED;
  return rest > 1 ? [...names.slice(0, MOST_NAMED), `${rest} more ${more}`] : [...names];
}

/** One page for a doctor. Allergies and medicines are always whole; of the rest it says what didn't fit. */
export function visitPage(
  { occasion, since, questions, withDetails }: Visit,
  { trends, view, home }: VisitRecords,
): VisitPage {
  const { plan, profile, clock } = view;
  const range = { from: since, to: dateIn(clock.now, clock.zone) };
  const medicines = medicineList(plan, range, clock);
  const labs = labsForVisit(trends, since, profile.targets);
  const series = seriesWithin(view.homeSeries, range, clock.zone);

  const width = (paperPoints().width - RESERVED.sideMargins) * SAFE_SHARE;
  const height = (paperPoints().height - RESERVED.endMargins) * SAFE_SHARE;
  const background = backgroundParts(profile, range.to, width);
  const medicineRows = medicineParts(medicines, range, view, width);
  const labRows = labParts(labs, range, view, width);
  const questionRows = questions.map((question, index) => questionPart(question, index + 1, width));
  const homeRows = series.map((each) => homePart(each, home, width));

  const fixed = heightsOf([...background, ...medicineRows]).reduce(
    (sum, each) => sum + each,
    RESERVED.frame + RESERVED.leftOut,
  );
  const pages = Math.ceil((fixed + LEAST_ROOM) / height);
  const [questionCount = 0, labCount = 0, homeCount = 0] = shareOut(
    pages * height - fixed,
    [questionRows, labRows, homeRows].map(heightsOf),
  );
  const unasked = questions.length - questionCount;
  const unshown = [
    ...labs.slice(labCount * LABS_IN_A_ROW).map(({ name }) => name),
    ...series.slice(homeCount).map(({ label }) => `${label} at home`),
  ];
  const leftOut = formatList([
    ...(unasked > 0 ? [formatCount(unasked, 'question')] : []),
    ...namesOf(unshown, 'values'),
  ]);

  const details = (): Markup =>
    html`<div class="details">
      <div class="visit">${section('More questions', questionRows.slice(questionCount))}</div>
      ${labs.map((trend) => printedTrend(trendView(trend, view), RESULTS_IN_DETAIL))}
      ${series.map((each) => printedSeries(each, range, home))}
    </div>`;
  const document = (): string => {
    const body = html`${STYLE}
      <div class="visit">
        <div role="table">${background.map(({ markup }) => markup)}</div>
        ${section('Medicines', medicineRows)} ${section('Home readings', homeRows.slice(0, homeCount))}
        ${section('Lab values that changed or are out of range', labRows.slice(0, labCount))}
        ${section('My questions', questionRows.slice(0, questionCount))}
        ${leftOut && html`<p><b>${withDetails ? 'On the next pages' : 'Did not fit'}:</b> ${leftOut}.</p>`}
      </div>`;
    const appendix = withDetails && labs.length + series.length + unasked > 0 && details();
    const subject = dotted(occasion, `Covers ${formatDate(since)} to ${formatDate(range.to)}`);
    return printedPage({ title: 'Summary for a visit', subject, body, appendix }, printContext(plan, clock));
  };
  const contents = dotted(
    medicines.length > 0 && formatCount(medicines.length, 'medicine'),
    labs.length > 0 && formatCount(labs.length, 'lab value'),
    series.length > 0 && 'your home readings',
  );
  return { contents, leftOut, pages, document };
}
