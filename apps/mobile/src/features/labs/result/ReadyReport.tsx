import { DISCLAIMER, isSameDay, type LabResult, referenceOf } from '@steadwell/domain/labs';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { Banner, Card, Icon, Row, SectionLabel, Text } from '@/components';
import { ListScreen } from '@/components/screen/ListScreen';
import { toCalendarDate } from '@/core/calendar';
import { formatDate } from '@/core/format';
import { ShareResultButton } from '@/features/reports';
import { useTrends } from '@/state/trends';

import { DeleteResultButton } from '../DeleteResultButton';
import { FlagCountBadges } from '../FlagCountBadges';
import { OriginalFiles } from '../OriginalFiles';
import { Paragraphs } from '../Paragraphs';
import { AdviceCard } from './AdviceCard';
import { BiomarkerCard } from './BiomarkerCard';
import { CalculatedValues } from './CalculatedValues';
import { FindingHeader } from './FindingHeader';
import { NextSteps } from './NextSteps';
import { comparisonOf, type ReportItem, reportItems, stillHolds } from './reportItems';
import { ReviewerNote } from './ReviewerNote';

interface ResultProps {
  readonly result: LabResult;
}

function Signature({ result }: ResultProps): ReactElement {
  const reviewDate = formatDate(toCalendarDate(result.reviewedAt ?? result.updatedAt));
  return (
    <Row align="flex-start">
      <Icon name="shield-checkmark-outline" size={18} />
      <Text variant="caption" selectable style={styles.besideIcon}>
        {`Reviewed by ${result.reviewerName ?? 'a specialist'}\n${reviewDate} · Reference ${referenceOf(result.id)}`}
      </Text>
    </Row>
  );
}

function Meaning({ result }: ResultProps): ReactElement {
  const { summary = '', note, reviewerName, biomarkers = [], urgency } = result;
  return (
    <Card role="group" aria-label="Summary">
      <Text variant="overline" role="heading">
        What it means
      </Text>
      <Paragraphs text={summary} />
      <ReviewerNote note={note} reviewerName={reviewerName} />
      {/* "8 normal" would talk an urgent result down. */}
      {!isSameDay(urgency) && <FlagCountBadges rows={biomarkers} />}
      <Signature result={result} />
    </Card>
  );
}

interface ReadyReportProps extends ResultProps {
  readonly notices: ReactNode;
  readonly conversation: ReactNode;
}

export function ReadyReport({ result, notices, conversation }: ReadyReportProps): ReactElement {
  const { trends, loaded } = useTrends();
  const items = useMemo(() => reportItems(result), [result]);
  // A finding that only mentions a change drops that sentence. One that is about the change can't.
  const isOutdated =
    loaded && result.findings?.some((finding) => !finding.change && !stillHolds(finding, trends));

  function renderItem(item: ReportItem): ReactElement {
    if (item.kind === 'calculated') return <CalculatedValues values={item.values} />;
    if (item.kind === 'section') return <SectionLabel title={item.key} />;
    if (item.kind === 'finding')
      return <FindingHeader finding={item.finding} holds={stillHolds(item.finding, trends)} />;
    return (
      <BiomarkerCard
        row={item.row}
        change={comparisonOf(item.row, result.id, trends)}
        reviewerName={result.reviewerName}
      />
    );
  }

  return (
    <ListScreen
      title="Your results"
      subtitle={`Sample taken ${formatDate(result.sampleDate)}${result.fasting ? ', fasting' : ''}`}
      backTo="/labs"
      actions={
        <>
          <ShareResultButton result={result} />
          <DeleteResultButton id={result.id} />
        </>
      }
      header={
        <>
          <AdviceCard result={result} />
          {notices}
          {isOutdated && (
            <Banner
              tone="caution"
              message="An earlier result that this summary rests on has since been changed or deleted. The comparison under each result is up to date."
            />
          )}
          <Meaning result={result} />
          <NextSteps result={result} />
          {conversation}
          <OriginalFiles result={result} />
        </>
      }
      data={items}
      extraData={trends}
      keyExtractor={({ kind, key }) => `${kind}/${key}`}
      getItemType={({ kind }) => kind}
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
