import type { Review } from '@steadwell/domain/labs';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card, Column, IconButton, Row, space, Text } from '@/components';
import { formatCount, formatDate } from '@/core/format';

const SEX_WORDS = { female: 'Female', male: 'Male', other: 'Other sex' } as const;

function describePatient({ sex, ageYears, pregnant }: Review['patient']): string {
  const age = ageYears === null ? 'age unknown' : formatCount(ageYears, 'year');
  return `${sex === null ? 'Sex unknown' : SEX_WORDS[sex]}, ${age}${pregnant ? ', pregnant' : ''}`;
}

function describeSample({ sampleDate, patient: { fasting } }: Review): string {
  const taken = `Sample taken ${formatDate(sampleDate)}`;
  if (fasting === null) return taken;
  return `${taken}, ${fasting ? 'fasting' : 'not fasting'}`;
}

function Remark({ label, text }: { readonly label: string; readonly text: string }): ReactElement {
  return (
    <Text variant="label" weight="regular">
      <Text variant="label" weight="bold">{`${label}: `}</Text>
      {text}
    </Text>
  );
}

interface PatientCardProps {
  readonly review: Review;
  readonly onEditDate: () => void;
}

export function PatientCard({ review, onEditDate }: PatientCardProps): ReactElement {
  const { comment, medicines } = review.patient;
  return (
    <Card role="group" aria-label="Patient" style={styles.card}>
      <Row>
        <Column grow style={styles.who}>
          <Text variant="heading">{describePatient(review.patient)}</Text>
          <Text variant="label" weight="regular" color="textSecondary">
            {describeSample(review)}
          </Text>
        </Column>
        <IconButton
          icon="calendar-outline"
          variant="tinted"
          label="Change the sample date"
          onPress={onEditDate}
        />
      </Row>
      {medicines !== null && (
        <Remark label="Medicines" text={medicines.map((medicine) => `\n${medicine}`).join('') || 'none'} />
      )}
      {comment !== null && <Remark label="Comment" text={comment} />}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: space.sm, padding: space.md }, who: { gap: 0 } });
