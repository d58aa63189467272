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
} from '@steadwell/domain/plan';
import { type ReactElement, useMemo } from 'react';

import { Badge, Banner, Card, Column, Row, Text } from '@/components';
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

function MoveRow({
  move: { course, taken, others, needsAnswer },
}: {
  readonly move: JourneyMove;
}): ReactElement {
  const today = useToday();
  const { title } = course.item;
  const handovers = [...(taken ? [taken] : []), ...others].sort(
    (a, b) => a.dueMs - b.dueMs || b.staying - a.staying,
  );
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
      {taken && others.length === 0 ? (
        <Text variant="label" weight="regular">
          {handoverText(taken, today)}
        </Text>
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
  if (elsewhere) {
    const key = `${elsewhere.zone} ${clock.zone}`;
    const move = (): Promise<boolean> =>
      attempt(savePlanRecords({ revisions: declaredJourney(plan, writeContext()) }));
    return dismissed.includes(key) ? null : (
      <Banner
        icon="globe-outline"
        title={`Your plan is on ${placeOfZone(elsewhere.zone)} time`}
        message="This device shows it by its own clock. Nothing has moved."
        action={{ label: `Move it to ${placeOfZone(clock.zone)} time`, onPress: move }}
        onDismiss={() => dismiss(key)}
      />
    );
  }
  const isWaiting = journey?.moves.some(({ taken }) => !taken);
  if (!journey || (dismissed.includes(journey.at) && !isWaiting)) return null;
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
            <MoveRow key={move.course.item.id} move={move} />
          ))}
          <Text variant="caption">{ASK_ABOUT_GAPS}</Text>
        </Card>
      )}
    </>
  );
}
