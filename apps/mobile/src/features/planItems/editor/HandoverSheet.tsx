import type { Handover, Preview } from '@steadwell/domain/plan';
import { type ReactElement, useState } from 'react';

import { Button, Card, ChipGroup, Sheet, SwitchRow, Text } from '@/components';
import { FieldFrame } from '@/components/form';
import { formatMoment } from '@/core/format';
import { useToday } from '@/hooks/useClock';

import { HandoverChoice } from '../HandoverChoice';
import { ASK_ABOUT_GAPS, handoverText } from '../handoverText';

interface HandoverSheetProps {
  readonly preview: Preview;
  /** Null goes back to the editor. */
  readonly onAnswer: (handover: Handover | null) => void;
}

interface FirstDoseProps {
  readonly handovers: readonly Handover[];
  readonly value: Handover;
  readonly onChange: (handover: Handover) => void;
}

function FirstDoseFields({ handovers, value, onChange }: FirstDoseProps): ReactElement {
  const today = useToday();
  const moments = [...new Set(handovers.map(({ dueMs }) => dueMs))].sort((a, b) => a - b);
  const startingAt = (dueMs: number): Handover[] => handovers.filter((handover) => handover.dueMs === dueMs);
  const keepsOld = value.staying > 0;

  function change(dueMs: number, keeps: boolean): void {
    onChange(startingAt(dueMs).find(({ staying }) => staying > 0 === keeps) ?? startingAt(dueMs)[0] ?? value);
  }

  return (
    <>
      <FieldFrame label="First new dose">
        <ChipGroup
          label="First new dose"
          options={moments.map((dueMs) => ({ value: dueMs, label: formatMoment(new Date(dueMs), today) }))}
          value={value.dueMs}
          onChange={(dueMs) => change(dueMs, keepsOld)}
        />
      </FieldFrame>
      {startingAt(value.dueMs).length > 1 && (
        <Card>
          <SwitchRow
            label="Keep the old doses until then"
            value={keepsOld}
            onChange={(keeps) => change(value.dueMs, keeps)}
          />
        </Card>
      )}
      <Text weight="semibold">{handoverText(value, today)}.</Text>
    </>
  );
}

/** Asks how a new prescription begins, or how to reach times that no safe step leads to. */
export function HandoverSheet({ preview: { taken, others }, onAnswer }: HandoverSheetProps): ReactElement {
  const handovers = taken ? [taken, ...others] : others;
  const [value, setValue] = useState(handovers[0]);
  const isMove = Boolean(value?.choice.insteadOf);
  return (
    <Sheet
      visible
      title={isMove ? 'When is the next dose?' : 'When does the new schedule start?'}
      onClose={() => onAnswer(null)}
      footer={<Button label="Confirm and save" onPress={() => onAnswer(value ?? null)} />}
    >
      {value && !isMove && <FirstDoseFields handovers={handovers} value={value} onChange={setValue} />}
      {isMove && <HandoverChoice label="Next dose" handovers={handovers} value={value} onChange={setValue} />}
      <Text variant="caption">{ASK_ABOUT_GAPS}</Text>
    </Sheet>
  );
}
