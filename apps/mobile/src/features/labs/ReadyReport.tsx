import { DISCLAIMER, flagLabel, type LabResult, referenceOf } from '@steadwell/domain/labs';
import { daysBetween } from '@steadwell/domain/plan';
import { changeAt, trendKeyOf } from '@steadwell/domain/trends';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { Banner, Card, Divider, Icon, ListScreen, Row, SectionLabel, Text } from '@/components';
import { toCalendarDate } from '@/core/calendar';
import { formatDate } from '@/core/format';
import { useToday } from '@/hooks/useClock';
import { useTrends } from '@/state/trends';

import { BiomarkerCard } from './BiomarkerCard';
import { DeleteResultButton } from './DeleteResultButton';
import { FlagCountBadges } from './FlagCountBadges';
import { OriginalFiles } from './OriginalFiles';
import { Paragraphs } from './Paragraphs';
import { type ReportItem, reportItems } from './reportSections';

/** People upload and reread reports long after they were dealt with. */
const OLD_SAMPLE_DAYS = 30;

interface ResultProps {
  readonly result: LabResult;
}

function Warnings({ result: { biomarkers = [], amendedAt, sampleDate } }: ResultProps): ReactElement {
  const isOld = daysBetween(sampleDate, useToday()) > OLD_SAMPLE_DAYS;
  const call = isOld
    ? `This sample is from ${formatDate(sampleDate)}. Unless a clinician has already acted on it, call`
    : 'Call';
  const critical = biomarkers
    .filter((row) => row.critical)
    .map((row) => `${row.name} is ${flagLabel(row).toLowerCase()}.`);
  return (
    <>
      {critical.length > 0 && (
        <Banner
          tone="error"
          icon="warning"
          title="Contact a clinician now"
          message={`${[...new Set(critical)].join(' ')} ${call} your doctor or an urgent care line, even if you feel well. If you feel very ill, call emergency services.`}
        />
      )}
      {amendedAt !== undefined && (
        <Banner
          icon="create"
          title={`Amended on ${formatDate(toCalendarDate(amendedAt))}`}
          message="A specialist corrected this report after you first got it. This is the corrected version."
        />
      )}
    </>
  );
}

function Summary({ result }: ResultProps): ReactElement {
  const reviewDate = formatDate(toCalendarDate(result.reviewedAt ?? result.updatedAt));
  return (
    <Card role="group" aria-label="Summary">
      <Text variant="overline" role="heading">
        Summary
      </Text>
      <FlagCountBadges rows={result.biomarkers ?? []} />
      <Paragraphs text={result.summary ?? ''} />
      <Divider />
      <Row align="flex-start">
        <Icon name="shield-checkmark-outline" size={18} />
        <Text variant="caption" selectable style={styles.besideIcon}>
          {`Reviewed by a specialist on ${reviewDate}\nReference ${referenceOf(result.id)}`}
        </Text>
      </Row>
      <OriginalFiles result={result} />
    </Card>
  );
}

export function ReadyReport({
  result,
  notices,
}: ResultProps & { readonly notices: ReactNode }): ReactElement {
  const { trends } = useTrends();
  const items = useMemo(() => reportItems(result.biomarkers ?? []), [result.biomarkers]);

  function renderItem(item: ReportItem): ReactElement {
    if (typeof item === 'string') return <SectionLabel title={item} />;
    const trend = trends.get(trendKeyOf(item));
    return (
      <BiomarkerCard row={item} change={(trend && changeAt(trend, result.id, item.unit)?.sentence) ?? null} />
    );
  }

  return (
    <ListScreen
      title="Your results"
      subtitle={`Sample taken ${formatDate(result.sampleDate)}${result.fasting ? ', fasting' : ''}`}
      backTo="/labs"
      actions={<DeleteResultButton id={result.id} />}
      header={
        <>
          <Warnings result={result} />
          {notices}
          <Summary result={result} />
        </>
      }
      data={items}
      extraData={trends}
      keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
      getItemType={(item) => typeof item}
      renderItem={renderItem}
      footer={
        <Row justify="center" gap="xs">
          <Icon name="information-circle-outline" size={16} />
          <Text variant="caption" weight="semibold" style={styles.besideIcon}>
            {DISCLAIMER}
          </Text>
        </Row>
      }
    />
  );
}

const styles = StyleSheet.create({ besideIcon: { flexShrink: 1 } });
