import {
  coursesElsewhere,
  declaredJourney,
  type Handover,
  type Journey,
  journeyAnswer,
  type JourneyMove,
  placeOfZone,
  type Plan,
  recentJourney,
  timeIn,
} from '@steadwell/domain/plan';
import { type ReactElement, useMemo, useState } from 'react';

import { Badge, Banner, Button, Card, Column, Row, Text } from '@/components';
import { attempt } from '@/components/overlay/attempt';
import { formatList, formatNumber } from '@/core/format';
import { ASK_ABOUT_GAPS, HandoverChoice, handoverText } from '@/features/planItems';
import { useToday } from '@/hooks/useClock';
import { usePlanClock } from '@/hooks/usePlanClock';
import { savePlanRecords, writeContext } from '@/state/plan';

import { dismiss, useDismissals } from './useDismissals';

function journeyText({ shiftHours, keptOnHomeClock, moves }: Journey): string {
  const hours = Math.abs(shiftHours) === 1 ? '1 hour' : `${formatNumber(Math.abs(shiftHours))} hours`;
  const except =
    keptOnHomeClock.length > 0 ? `, but home time still holds for ${formatList(keptOnHomeClock)}` : '';
  const held = moves.filter(({ taken }) => !taken).map(({ course }) => course.item.title);
  const waiting =
    held.length > 0 ? ` The old times hold for ${formatList(held)} until you choose below.` : '';
  return `Your clock went ${shiftHours > 0 ? 'forward' : 'back'} ${hours}. Your plan follows it${except}.${waiting}`;
}

/** With more medicines than this, the choices are folded away, so that the day's doses stay near the top. */
const MOST_UNFOLDED = 2;

interface MoveRowProps {
  readonly move: JourneyMove;
  readonly startsFolded: boolean;
}

function MoveRow({ move: { course, taken, others, needsAnswer }, startsFolded }: MoveRowProps): ReactElement {
  const today = useToday();
  const [isFolded, setIsFolded] = useState(startsFolded && !needsAnswer);
  const { title } = course.item;
  const handovers = taken
    ? [taken, ...others].sort((a, b) => a.dueMs - b.dueMs || b.staying - a.staying)
    : others;
  const answer = (handover: Handover): Promise<boolean> =>
    attempt(savePlanRecords({ revisions: [journeyAnswer(course, handover, writeContext())] }));
  return (
    <Column gap="xs">
      <Row wrap>
        <Text weight="bold">{title}</Text>
        {needsAnswer && (
          <Badge
            label={taken ? 'Bedtime dose: please check' : 'Please choose'}
            tone="caution"
            icon="warning"
          />
        )}
      </Row>
      {taken && (others.length === 0 || isFolded) ? (
        <Row>
          <Column grow>
            <Text variant="label" weight="regular">
              {handoverText(taken, today)}
            </Text>
          </Column>
          {others.length > 0 && (
            <Button
              compact
              variant="plain"
              label="Change"
              aria-label={`Change the next dose of ${title}`}
              onPress={() => setIsFolded(false)}
            />
          )}
        </Row>
      ) : (
        <HandoverChoice
          label={`Next dose of ${title}`}
          handovers={handovers}
          value={taken}
          onChange={answer}
        />
      )}
    </Column>
  );
}

/** What a journey did to each medicine. On a device that made no journey, it offers to make one. */
export function TravelNotice({ plan }: { readonly plan: Plan }): ReactElement | null {
  const clock = usePlanClock();
  const dismissed = useDismissals();
  const journey = useMemo(() => recentJourney(plan, clock), [plan, clock]);
  const [elsewhere] = coursesElsewhere(plan, clock);
  const key = `${elsewhere?.zone} ${clock.zone}`;
  if (elsewhere && !dismissed.includes(key)) {
    const move = (): Promise<boolean> =>
      attempt(savePlanRecords({ revisions: declaredJourney(plan, writeContext()) }));
    return (
      <Banner
        icon="globe-outline"
        title={`Your plan is on ${placeOfZone(elsewhere.zone)} time`}
        message="This device shows it by its own clock. Nothing has moved."
        action={{ label: `Move it to ${placeOfZone(clock.zone)} time`, onPress: move }}
        onDismiss={() => dismiss(key)}
      />
    );
  }
  if (!journey || timeIn(clock.now, journey.zone) !== timeIn(clock.now, clock.zone)) return null;
  const isWaiting = journey.moves.some(({ taken }) => !taken);
  if (dismissed.includes(journey.at) && !isWaiting) return null;
  return (
    <>
      <Banner
        icon="airplane"
        tone={journey.moves.some(({ needsAnswer }) => needsAnswer) ? 'caution' : 'info'}
        title={`You are now on ${placeOfZone(journey.zone)} time`}
        message={journeyText(journey)}
        onDismiss={isWaiting ? undefined : () => dismiss(journey.at)}
      />
      {journey.moves.length > 0 && (
        <Card>
          {journey.moves.map((move) => (
            <MoveRow
              key={move.course.item.id}
              move={move}
              startsFolded={journey.moves.length > MOST_UNFOLDED}
            />
          ))}
          <Text variant="caption">{ASK_ABOUT_GAPS}</Text>
        </Card>
      )}
    </>
  );
}
