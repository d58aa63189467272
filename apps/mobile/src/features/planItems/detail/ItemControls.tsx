import { type Course, isInForce, type Standing, stateRevision } from '@steadwell/domain/plan';
import type { RunningState } from '@steadwell/domain/records';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Banner, Button, confirm } from '@/components';
import { FieldPair } from '@/components/form/FieldPair';
import { attempt } from '@/components/overlay/attempt';
import { goBack } from '@/core/navigation';
import { currentPlan, deleteItem, savePlanRecords, writeContext } from '@/state/plan';

import { ingredientQuery } from '../ingredientQuery';
import { STANDING_LABELS } from '../looks';

interface ControlProps {
  readonly course: Course;
  readonly standing: Standing;
}

async function setState(course: Course, state: RunningState): Promise<void> {
  const latest = currentPlan().find(({ item }) => item.id === course.item.id) ?? course;
  const revisions = [...latest.unsaved, stateRevision(latest, state, writeContext())];
  await attempt(
    savePlanRecords({ revisions }),
    `${course.item.title} ${state === 'running' ? 'resumed' : state}`,
  );
}

async function stop(course: Course): Promise<void> {
  const isSure = await confirm({
    title: `Stop ${course.item.title}?`,
    message: 'It leaves your plan and its reminders end. Its history stays.',
    confirmLabel: 'Stop',
  });
  if (isSure) await setState(course, 'stopped');
}

/** Another medicine may have taken its place since it was stopped. */
async function startAgain(course: Course): Promise<void> {
  const query = ingredientQuery(course.item, course.item.id);
  if (!query || (await confirm({ ...query, confirmLabel: 'Start anyway' })))
    await setState(course, 'running');
}

export async function confirmDeletion({ item, goal }: Course): Promise<void> {
  const isSure = await confirm({
    title: `Delete ${item.title}?`,
    message: 'Its whole history is deleted too, and this cannot be undone. To keep the history, use Stop.',
    confirmLabel: 'Delete',
    destructive: true,
  });
  if (!isSure) return;
  goBack(goal ? `/goal/${goal.id}` : '/');
  await attempt(deleteItem(item.id), `${item.title} deleted`);
}

/** Says why nothing is planned, and offers the way back. */
export function StandingBanner({ course, standing }: ControlProps): ReactElement | null {
  if (isInForce(standing)) return null;
  const title = STANDING_LABELS[standing];
  if (standing === 'finished')
    return (
      <Banner tone="neutral" title={title} message="Its last day has passed. Edit the dates to carry on." />
    );
  const { goal } = course;
  if (standing === 'inactive' && goal) {
    const action = { label: 'Open the goal', onPress: (): void => router.push(`/goal/${goal.id}`) };
    return <Banner title={title} message="Nothing is planned until you restore the goal." action={action} />;
  }
  const { taper, cycle } = course.item;
  const calendarNote = (taper ?? cycle) ? ' Its days keep counting from the start date.' : '';
  return (
    <Banner
      title={title}
      icon="pause-circle"
      message={`Nothing is planned, and nothing counts as missed.${calendarNote}`}
    />
  );
}

export function ItemControls({ course, standing }: ControlProps): ReactElement | null {
  if (standing === 'finished' || (standing === 'inactive' && course.goal)) return null;
  if (standing === 'stopped' || standing === 'inactive')
    return <Button variant="tinted" icon="play" label="Start again" onPress={() => startAgain(course)} />;
  return (
    <FieldPair minWidth={130}>
      {standing === 'paused' ? (
        <Button icon="play" label="Resume" onPress={() => setState(course, 'running')} />
      ) : (
        <Button variant="tinted" icon="pause" label="Pause" onPress={() => setState(course, 'paused')} />
      )}
      <Button variant="tinted" icon="stop" label="Stop" onPress={() => stop(course)} />
    </FieldPair>
  );
}
