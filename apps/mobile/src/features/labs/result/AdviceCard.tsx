import { isSameDay, type LabResult, type Urgency } from '@steadwell/domain/labs';
import { daysBetween } from '@steadwell/domain/plan';
import { formatList } from '@steadwell/domain/text';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card, Icon, type IconName, Row, space, Text, type Tone, toneColor } from '@/components';
import { toCalendarDate } from '@/core/calendar';
import { formatDate } from '@/core/format';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useToday } from '@/hooks/useClock';

/** People reread reports long after they were dealt with. */
const OLD_AFTER_DAYS = 30;

interface Look {
  readonly title: string;
  readonly tone: Tone;
  readonly icon: IconName;
}

const LOOKS: Readonly<Record<Urgency, Look>> = {
  emergency: { title: 'Get medical help now', tone: 'error', icon: 'warning' },
  today: { title: 'Contact a clinician today', tone: 'error', icon: 'call' },
  days: { title: 'Follow this up soon', tone: 'caution', icon: 'time' },
  routine: { title: 'Worth a talk, with no hurry', tone: 'info', icon: 'chatbubble-ellipses' },
  none: { title: 'No action needed', tone: 'good', icon: 'checkmark-circle' },
};
const NOT_ALL_CLEAR: Look = {
  title: 'Nothing urgent was found',
  tone: 'neutral',
  icon: 'information-circle',
};
const HISTORY: Look = { title: 'An older report', tone: 'neutral', icon: 'archive' };

/** Green is kept for a report that rates every row and warns of nothing. */
function lookOf({ isHistory, biomarkers = [], warningSigns = [] }: LabResult, urgency: Urgency): Look {
  if (isHistory) return HISTORY;
  const isAllClear = warningSigns.length === 0 && biomarkers.every(({ flag }) => flag !== null);
  return urgency === 'none' && !isAllClear ? NOT_ALL_CLEAR : LOOKS[urgency];
}

/** A result that was released without an urgency still has its critical values. */
function adviceOnCriticalValues(
  { biomarkers = [], sampleDate }: LabResult,
  today: string,
): string | undefined {
  const names = [...new Set(biomarkers.filter((row) => row.critical).map((row) => row.name))];
  if (names.length === 0) return undefined;
  const call =
    daysBetween(sampleDate, today) > OLD_AFTER_DAYS
      ? `This sample is from ${formatDate(sampleDate)}. Unless a clinician has already acted on it, call`
      : 'Call';
  return `At a critical level: ${formatList(names)}. ${call} your doctor or an urgent care line, even if you feel well. If you feel very ill, call emergency services.`;
}

/** How soon to act. */
export function AdviceCard({ result }: { readonly result: LabResult }): ReactElement | null {
  const today = useToday();
  const { urgency = 'emergency', advice = adviceOnCriticalValues(result, today), warningSigns = [] } = result;
  const isUrgent = isSameDay(urgency);
  useAnnouncement(isUrgent ? advice : undefined);
  if (advice === undefined) return null;

  const { title, tone, icon } = lookOf(result, urgency);
  const givenOn = toCalendarDate(result.amendedAt ?? result.reviewedAt ?? result.updatedAt);
  const isOld =
    result.advice !== undefined && urgency !== 'none' && daysBetween(givenOn, today) > OLD_AFTER_DAYS;
  return (
    <Card tone={tone} role={isUrgent ? 'alert' : 'group'} aria-label="How soon to act" style={styles.card}>
      <Row>
        <Icon name={icon} size={22} color={toneColor(tone)} />
        <Text variant="heading" role="heading" color={toneColor(tone)} style={styles.title}>
          {title}
        </Text>
      </Row>
      <Text>{advice}</Text>
      {isUrgent &&
        warningSigns.map((sign) => (
          <Text key={sign} weight="bold">
            {sign}
          </Text>
        ))}
      {isOld && (
        <Text variant="label">{`This advice is from ${formatDate(givenOn)}. It no longer applies if a clinician has acted on it.`}</Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: space.sm }, title: { flex: 1 } });
