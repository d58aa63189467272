import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  type CloserDoses,
  type Journey,
  placeOfZone,
  type Plan,
  recentJourney,
} from '@steadwell/domain/plan';
import type { CalendarDate } from '@steadwell/domain/records';
import type { ReactElement } from 'react';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { Banner } from '@/components';
import { formatCount, formatList, formatMoment } from '@/core/format';
import { useToday } from '@/hooks/useClock';
import { usePlanClock } from '@/hooks/usePlanClock';

const useDismissed = create<{ journeyAt: unknown }>()(
  persist((): { journeyAt: unknown } => ({ journeyAt: null }), {
    name: 'travel-notice',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

function hours(count: number): string {
  return formatCount(Math.round(Math.abs(count) * 100) / 100, 'hour');
}

function closerText(
  { earlier, later, hoursApart, usualHoursApart }: CloserDoses,
  today: CalendarDate,
): string {
  const moments = `${formatMoment(earlier.dueAt, today)} and ${formatMoment(later.dueAt, today)}`;
  return `${later.item.title}: two doses are ${hours(hoursApart)} apart, not the usual ${hours(usualHoursApart)} (${moments}).`;
}

function journeyText({ shiftHours, keptOnHomeClock, closerDoses }: Journey, today: CalendarDate): string {
  const except =
    keptOnHomeClock.length > 0 ? `, but home time still holds for ${formatList(keptOnHomeClock)}` : '';
  const news = `Your clock went ${shiftHours > 0 ? 'forward' : 'back'} ${hours(shiftHours)}. Your plan follows it${except}.`;
  if (closerDoses.length === 0) return news;
  const advice = 'If that seems too close, ask a pharmacist or your clinician.';
  return [news, ...closerDoses.map((doses) => closerText(doses, today)), advice].join('\n\n');
}

export function TravelNotice({ plan }: { readonly plan: Plan }): ReactElement | null {
  const today = useToday();
  const journey = recentJourney(plan, usePlanClock());
  const dismissed = useDismissed((state) => state.journeyAt);
  if (!journey || journey.at === dismissed) return null;
  return (
    <Banner
      icon="airplane"
      tone={journey.closerDoses.length > 0 ? 'caution' : 'info'}
      title={`You are now on ${placeOfZone(journey.zone)} time`}
      message={journeyText(journey, today)}
      onDismiss={() => useDismissed.setState({ journeyAt: journey.at })}
    />
  );
}
