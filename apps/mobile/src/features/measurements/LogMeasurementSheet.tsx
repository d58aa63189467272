import { adviceOn, metricLabel, readingText, warningFor } from '@steadwell/domain/measurements';
import type { Reading } from '@steadwell/domain/records';
import { DAY_MS } from '@steadwell/domain/time';
import { type ReactElement, useState } from 'react';

import { Button, Sheet, showToast } from '@/components';
import { dotted } from '@/core/format';
import { haptic } from '@/core/haptics';
import { useCircumstances } from '@/hooks/useCircumstances';
import { useMeasurementSeries } from '@/hooks/useMeasurementSeries';
import { useScreensHeld } from '@/state/display';

import { ReadingAdvice } from './ReadingAdvice';
import type { TimedReading } from './readingForm';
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
  const { series: known, loaded } = useMeasurementSeries();
  const [request, setRequest] = useState<LogRequest>(opened);
  const [alarming, setAlarming] = useState<Reading | null>(null);
  const circumstances = useCircumstances();
  useScreensHeld();

  function finish(reading: TimedReading): void {
    onSaved?.(reading);
    const isRecent = Date.now() - Date.parse(reading.takenAt) < DAY_MS;
    if (isRecent && adviceOn(reading, circumstances).length > 0) return setAlarming(reading);
    haptic('success');
    const saved = `${metricLabel(reading.metric)} saved: ${readingText(reading)}`;
    showToast(dotted(saved, warningFor(reading, circumstances)?.label));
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
        <ReadingAdvice advised={adviceOn(alarming, circumstances)} />
      </Sheet>
    );
  }
  return loaded ? <ReadingSheet request={request} known={known} onSaved={finish} onClose={onClose} /> : null;
}
