import type { Review } from '@steadwell/domain/labs';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Banner, Card, Column, SectionLabel, space } from '@/components';
import { Paragraphs } from '@/features/labs';

interface SummaryCardProps {
  readonly review: Review;
  readonly onEdit: () => void;
  readonly onConfirm: () => void;
}

export function SummaryCard({ review, onEdit, onConfirm }: SummaryCardProps): ReactElement {
  return (
    <Column gap="sm">
      <SectionLabel
        title="Summary for the patient"
        action={{ label: 'Edit', 'aria-label': 'Edit the summary', onPress: onEdit }}
      />
      <Card style={styles.card}>
        <Paragraphs compact text={review.summary} />
        {review.summarySecondLook && (
          <Banner
            icon="eye"
            message="The results changed after this summary was edited. Check that it still holds."
            action={{ label: 'Confirm the summary', onPress: onConfirm }}
          />
        )}
      </Card>
    </Column>
  );
}

const styles = StyleSheet.create({ card: { padding: space.md } });
