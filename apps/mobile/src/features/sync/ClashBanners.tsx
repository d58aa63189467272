import { measurementSchema, noteSchema, planActionSchema } from '@steadwell/domain/records';
import { router } from 'expo-router';
import type { ComponentProps, ReactElement } from 'react';

import { Banner, showFailure } from '@/components';
import type { ClashNotice } from '@/data/clashLog';
import { dismissClash, saveChanges, useClashes, useRecord } from '@/state/records';

import { KIND_LABELS, wordsOf } from './wording';

const MOST_SHOWN = 2;
const NAME_LENGTH = 40;

function nameOf({ kind, version }: ClashNotice): string {
  const [words] = (wordsOf(version) ?? '').trim().split('\n');
  if (!words) return `Your ${KIND_LABELS[kind].toLowerCase()}`;
  return `“${words.length > NAME_LENGTH ? `${words.slice(0, NAME_LENGTH)}…` : words}”`;
}

function messageOf(notice: ClashNotice, itemTitle = 'A dose'): string {
  switch (notice.clash) {
    case 'bothTexts':
      return `The note ${nameOf(notice)} was edited on two devices. Both texts were kept.`;
    case 'deleted':
      return `${nameOf(notice)} was deleted on another device, so your change to it was not kept.`;
    case 'erased':
      return `${nameOf(notice)} had been changed on another device when you deleted it here.`;
    case 'changed':
      return `${nameOf(notice)} was changed later on another device, and that version was kept.`;
    case 'taken':
      return `${itemTitle} had already been ticked, so it stays ticked.`;
  }
}

function actionOf(notice: ClashNotice): ComponentProps<typeof Banner>['action'] {
  const { kind, clash, version } = notice;
  const isGone = clash === 'deleted' || clash === 'erased';
  const note = kind === 'notes' ? noteSchema.safeParse(version).data : undefined;
  const reading = kind === 'measurements' && isGone ? measurementSchema.safeParse(version).data : undefined;
  if (!note && !reading) return undefined;
  const follow = async (): Promise<void> => {
    if (reading) await saveChanges([{ kind: 'measurements', save: reading }]);
    if (note && isGone) await saveChanges([{ kind: 'notes', save: note }]);
    if (note) router.push({ pathname: '/notes/edit', params: { id: note.id } });
    await dismissClash(notice);
  };
  return {
    label: isGone ? `Bring my ${KIND_LABELS[kind].toLowerCase()} back` : 'Open the note',
    onPress: () => follow().catch(showFailure),
  };
}

function ClashBanner({ notice }: { readonly notice: ClashNotice }): ReactElement {
  const { record: item } = useRecord(
    'plan-items',
    planActionSchema.safeParse(notice.version).data?.planItemId,
  );
  return (
    <Banner
      icon="git-merge-outline"
      message={messageOf(notice, item?.title)}
      action={actionOf(notice)}
      onDismiss={() => void dismissClash(notice).catch(showFailure)}
    />
  );
}

/** Tells of this device's edits that met another device's. */
export function ClashBanners({ kind }: { readonly kind?: ClashNotice['kind'] }): ReactElement[] {
  return useClashes()
    .filter((notice) => kind === undefined || notice.kind === kind)
    .slice(0, MOST_SHOWN)
    .map((notice) => <ClashBanner key={notice.version.id} notice={notice} />);
}
