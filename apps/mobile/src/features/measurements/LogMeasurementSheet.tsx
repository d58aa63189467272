import {
  isPressureCrisis,
  measurementSeries,
  metricLabel,
  readingText,
} from '@steadwell/domain/measurements';
import type { Reading } from '@steadwell/domain/records';
import { type ReactElement, useMemo, useState } from 'react';

import { Button, Sheet, showToast } from '@/components';
import { haptic } from '@/core/haptics';
import { useRecords } from '@/state/records';

import { CrisisAdvice } from './CrisisAdvice';
import { type LogRequest, ReadingSheet } from './ReadingSheet';

interface LogMeasurementSheetProps extends LogRequest {
  readonly onSaved?: (reading: Reading) => void;
  readonly onClose: () => void;
}

/** Takes a reading. After a dangerous one it stays open, with what to do. */
export function LogMeasurementSheet({
  onSaved,
  onClose,
  ...opened
}: LogMeasurementSheetProps): ReactElement | null {
  const { records, loaded } = useRecords('measurements');
  const known = useMemo(() => measurementSeries(records), [records]);
  const [request, setRequest] = useState<LogRequest>(opened);
  const [alarming, setAlarming] = useState<Reading | null>(null);

  function finish(reading: Reading): void {
    onSaved?.(reading);
    if (isPressureCrisis(reading)) return setAlarming(reading);
    haptic('success');
    showToast(`${metricLabel(reading.metric)} saved: ${readingText(reading)}`);
    onClose();
  }

  function measureAgain({ metric }: Reading): void {
    setRequest({ metric, goalId: opened.action?.item.goalId ?? opened.goalId });
    setAlarming(null);
  }

  if (alarming) {
    const footer = <Button label="Measure again" onPress={() => measureAgain(alarming)} />;
    return (
      <Sheet visible title="Reading saved" onClose={onClose} footer={footer}>
        <CrisisAdvice reading={alarming} />
      </Sheet>
    );
  }
  return loaded ? <ReadingSheet request={request} known={known} onSaved={finish} onClose={onClose} /> : null;
}
