import { unitLabel } from '@steadwell/domain/labs';
import type { Course } from '@steadwell/domain/plan';
import { courseHistory, unitsOfTrend } from '@steadwell/domain/trends';
import type { ReactElement } from 'react';

import { Card, ChipGroup, Disclosure, SectionLabel, showFailure, SwitchRow, Text } from '@/components';
import { formatList } from '@/core/format';
import { saveTrendChoice } from '@/state/trendChoices';

import type { TrendView } from '../trendView';

/** Enough to tell two courses of one medicine apart. */
const HISTORY_LINES = 4;

export function LaneChoice({ view }: { readonly view: TrendView }): ReactElement | null {
  const { trend, courses, lanes, clock } = view;
  if (courses.length === 0) return null;

  const toggle = (course: Course, isOn: boolean): void => {
    const chosen = isOn ? [...lanes, course] : lanes.filter((lane) => lane !== course);
    saveTrendChoice(trend.key, { laneItemIds: chosen.map(({ item }) => item.id) }).catch(showFailure);
  };
  return (
    <Disclosure
      title="Your plan on the chart"
      summary={formatList(lanes.map(({ item }) => item.title)) || 'Choose medicines and habits'}
    >
      <Card>
        {courses.map((course) => (
          <SwitchRow
            key={course.item.id}
            label={course.item.title}
            hint={courseHistory(course, clock).slice(-HISTORY_LINES).join('\n')}
            value={lanes.includes(course)}
            onChange={(isOn) => toggle(course, isOn)}
          />
        ))}
        <Text variant="caption">
          The chart shows what happened at the same time, not what caused a change.
        </Text>
      </Card>
    </Disclosure>
  );
}

export function UnitChoice({ view: { trend, scale } }: { readonly view: TrendView }): ReactElement | null {
  const units = unitsOfTrend(trend, scale);
  if (units.length < 2) return null;
  return (
    <>
      <SectionLabel title="Show in" />
      <ChipGroup
        label="Unit"
        options={units.map((unit) => ({ value: unit, label: unitLabel(unit) || 'No unit' }))}
        value={scale.unit}
        onChange={(unit) => saveTrendChoice(trend.key, { unit }).catch(showFailure)}
      />
    </>
  );
}
