import { type Action, agendaOn } from '@steadwell/domain/plan';
import type { CalendarDate } from '@steadwell/domain/records';
import { router } from 'expo-router';
import { type ReactElement, useCallback, useEffect, useMemo, useState } from 'react';
import { AppState } from 'react-native';

import { Button, IconButton, Screen, SkeletonList } from '@/components';
import { formatDay } from '@/core/format';
import { ReadyNotice } from '@/features/labs';
import { LogMeasurementSheet } from '@/features/measurements';
import { ActionSheet, PlanLinks } from '@/features/planItems';
import { RemindersBanner } from '@/features/reminders';
import { QueueNotice } from '@/features/review';
import { FirstPullBanner, SyncBanners, SyncStatus } from '@/features/sync';
import { useToday } from '@/hooks/useClock';
import { useIsFirstFrame } from '@/hooks/useIsFirstFrame';
import { usePlanClock } from '@/hooks/usePlanClock';
import { usePlan } from '@/state/plan';
import { useSession } from '@/state/session';
import { runSync } from '@/state/sync';

import { AddMenu } from './AddMenu';
import { AlertEntry } from './AlertEntry';
import { DayPlan } from './DayPlan';
import { DayStrip } from './DayStrip';
import { GoalEndNotices, SetAsideNotices } from './PlanNotices';
import { SummaryCard } from './SummaryCard';
import { SupplyNotice } from './SupplyNotice';
import { TravelNotice } from './TravelNotice';

/** Returns to today at midnight and on leaving the app, so that a dose is never ticked on a day left in view. */
function useChosenDay(today: CalendarDate): [CalendarDate, (day: CalendarDate) => void] {
  const [choice, setChoice] = useState<{ day: CalendarDate; madeOn: CalendarDate } | null>(null);
  useEffect(() => {
    const changes = AppState.addEventListener('change', (state) => {
      if (state === 'background') setChoice(null);
    });
    return () => changes.remove();
  }, []);
  const choose = useCallback((day: CalendarDate) => setChoice({ day, madeOn: today }), [today]);
  return [choice?.madeOn === today ? choice.day : today, choose];
}

export function TodayScreen(): ReactElement {
  const clock = usePlanClock();
  const today = useToday();
  const isReviewer = useSession(({ profile }) => profile?.role === 'reviewer');
  const [day, chooseDay] = useChosenDay(today);
  const { plan, loaded } = usePlan({ from: day, to: day });
  const agenda = useMemo(() => (loaded ? agendaOn(plan, day, clock) : undefined), [loaded, plan, day, clock]);
  const [opened, setOpened] = useState<Action | null>(null);
  const [logging, setLogging] = useState<{ action?: Action } | null>(null);
  const [isRefreshing, setIsRefreshing] = useState(false);
  // The first frame is for the doses. What it leaves out is below them, or has nothing to say yet.
  const isFirstFrame = useIsFirstFrame();
  const log = useCallback((action: Action) => setLogging({ action }), []);

  function refresh(): void {
    setIsRefreshing(true);
    void runSync().then(() => setIsRefreshing(false));
  }

  function openItem({ item }: Action): void {
    setOpened(null);
    router.push(`/item/${item.id}`);
  }

  const actions =
    day === today ? (
      <>
        <IconButton icon="pulse-outline" label="Log a measurement" onPress={() => setLogging({})} />
        <AddMenu onLogReading={() => setLogging({})} />
      </>
    ) : (
      <Button compact variant="tinted" label="Back to today" onPress={() => chooseDay(today)} />
    );
  return (
    <>
      <Screen
        kind="tab"
        title={formatDay(day, today)}
        actions={actions}
        onRefresh={refresh}
        refreshing={isRefreshing}
      >
        <SummaryCard day={day} planned={agenda?.planned} />
        {plan.length > 0 && <DayStrip plan={plan} day={day} onSelect={chooseDay} />}
        <SyncBanners />
        {isReviewer && <QueueNotice />}
        {!isFirstFrame && <ReadyNotice />}
        <TravelNotice plan={plan} />
        <SetAsideNotices plan={plan} />
        <GoalEndNotices plan={plan} />
        <RemindersBanner plan={plan} />
        {agenda && day === today && <SupplyNotice plan={plan} />}
        {agenda ? (
          <DayPlan plan={plan} day={day} agenda={agenda} onOpen={setOpened} onLog={log} />
        ) : (
          <SkeletonList />
        )}
        <FirstPullBanner />
        {!isFirstFrame && <PlanLinks />}
        {!isFirstFrame && <SyncStatus />}
      </Screen>
      {opened && (
        <ActionSheet action={opened} onClose={() => setOpened(null)} onOpenItem={() => openItem(opened)} />
      )}
      {logging && <LogMeasurementSheet {...logging} onClose={() => setLogging(null)} />}
      <AlertEntry />
    </>
  );
}
