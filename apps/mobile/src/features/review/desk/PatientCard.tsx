import type { Review } from '@steadwell/domain/labs';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Card, Column, IconButton, Row, space, Text } from '@/components';
import { dotted, formatCount, formatDate } from '@/core/format';

import { type Remark, sharedRemarks } from './sharedWords';

/** More medicines in full would push the results off a phone's first screen. */
const MOST_IN_FULL = 3;

const SEX_WORDS = { female: 'Female', male: 'Male', other: 'Other sex' } as const;

function describePatient({ sex, ageYears, pregnant }: Review['patient']): string {
  const age = ageYears === null ? 'age unknown' : formatCount(ageYears, 'year');
  return `${sex === null ? 'Sex unknown' : SEX_WORDS[sex]}, ${ageYears === 0 ? 'under a year' : age}${pregnant ? ', pregnant' : ''}`;
}

function describeSample({ sampleDate, doubts, patient: { fasting } }: Review): string {
  const isUndated = doubts.some(({ kind }) => kind === 'undated');
  const taken = isUndated ? 'Sample date unknown' : `Sample taken ${formatDate(sampleDate)}`;
  if (fasting === null) return taken;
  return `${taken}, ${fasting ? 'fasting' : 'not fasting'}`;
}

function SharedRemark({ label, lines }: Remark): ReactElement {
  const [showsAll, setShowsAll] = useState(false);
  const isFolded = !showsAll && lines.filter(({ detail }) => detail).length > MOST_IN_FULL;
  const separator = isFolded ? '; ' : '\n';
  return (
    <>
      <Text variant="caption" color="text" weight="bold">
        {`${label}:${isFolded || lines.length === 1 ? ' ' : '\n'}`}
        {lines.map(({ text, detail }, place) => (
          <Text key={place} variant="caption" color="text" weight={detail ? 'semibold' : 'regular'}>
            {`${place > 0 ? separator : ''}${text}`}
            {detail !== undefined && !isFolded && <Text variant="caption">{` · ${detail}`}</Text>}
          </Text>
        ))}
      </Text>
      {isFolded && (
        <Button
          compact
          variant="tinted"
          label="Schedules and doses taken"
          onPress={() => setShowsAll(true)}
        />
      )}
    </>
  );
}

interface PatientCardProps {
  readonly review: Review;
  readonly onEditDate?: () => void;
}

/** The patient as they were when the sample was taken. */
export function PatientCard({ review, onEditDate }: PatientCardProps): ReactElement {
  const { shared } = review;
  const contact = dotted(shared?.name, shared?.phone);
  return (
    <Card role="group" aria-label="Patient" style={styles.card}>
      <Row>
        <Column grow style={styles.who}>
          <Text variant="heading">{describePatient(review.patient)}</Text>
          <Text variant="caption">{describeSample(review)}</Text>
          {contact !== '' && (
            <Text variant="caption" color="text" selectable>
              {contact}
            </Text>
          )}
        </Column>
        {onEditDate && (
          <IconButton
            icon="calendar-outline"
            variant="tinted"
            label="Change the sample date"
            onPress={onEditDate}
          />
        )}
      </Row>
      {sharedRemarks(review).map((remark) => (
        <SharedRemark key={remark.label} {...remark} />
      ))}
      {shared === null && <Text variant="caption">The patient has not shared their profile and plan.</Text>}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 6, padding: space.md }, who: { gap: 0 } });
