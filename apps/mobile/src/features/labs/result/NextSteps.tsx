import { isSameDay, type LabResult, type NextStep } from '@steadwell/domain/labs';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Card, Column, type IconName, Row, Text } from '@/components';
import { LineIcon } from '@/components/Icon';
import { attempt } from '@/components/overlay/attempt';
import { formatDate } from '@/core/format';
import { useRecords } from '@/state/records';

import { plannedItem, planStep } from './plannedSteps';

const ICONS = { doctor_visit: 'calendar-outline', examination: 'flask-outline' } as const;

interface PlanButtonProps {
  readonly plan: NonNullable<NextStep['plan']>;
  readonly result: LabResult;
}

function PlanButton({ plan, result }: PlanButtonProps): ReactElement {
  const goals = useRecords('goals').records;
  const item = plannedItem(plan, result, useRecords('plan-items').records);
  const label = item ? `Planned for ${formatDate(item.startDate)}` : 'Add to plan';
  return (
    <Button
      compact
      variant={item ? 'outlined' : 'tinted'}
      icon={item ? 'checkmark' : 'add'}
      label={label}
      aria-label={`${label}: ${plan.title}`}
      onPress={() =>
        item ? router.push(`/item/${item.id}`) : attempt(planStep(plan, result, goals), 'Added to your plan')
      }
      style={styles.button}
    />
  );
}

interface StepProps {
  readonly icon: IconName;
  readonly text: string;
  readonly children?: ReactNode;
}

function Step({ icon, text, children }: StepProps): ReactElement {
  return (
    <Row align="flex-start" gap="md">
      <LineIcon name={icon} />
      <Column gap="sm" style={styles.words}>
        <Text>{text}</Text>
        {children}
      </Column>
    </Row>
  );
}

export function NextSteps({ result }: { readonly result: LabResult }): ReactElement | null {
  const { nextSteps = [], warningSigns = [], urgency } = result;
  // Those of an urgent result stand at the top.
  const signs = isSameDay(urgency) ? [] : warningSigns;
  if (nextSteps.length + signs.length === 0) return null;
  return (
    <Card role="group" aria-label="Next steps">
      <Text variant="overline" role="heading">
        Next steps
      </Text>
      {nextSteps.map(({ id, text, plan }) => (
        <Step key={id} icon={plan ? ICONS[plan.type] : 'arrow-forward-circle-outline'} text={text}>
          {plan && <PlanButton plan={plan} result={result} />}
        </Step>
      ))}
      {signs.map((sign) => (
        <Step key={sign} icon="alert-circle-outline" text={sign} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ words: { flex: 1 }, button: { alignSelf: 'flex-start' } });
