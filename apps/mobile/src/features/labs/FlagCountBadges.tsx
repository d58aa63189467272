import type { Biomarker } from '@steadwell/domain/labs';
import type { ReactElement, ReactNode } from 'react';

import { Badge, Row } from '@/components';

import { countFlags } from './reportSections';

interface FlagCountBadgesProps {
  readonly rows: readonly Biomarker[];
  /** Further badges, shown first. */
  readonly children?: ReactNode;
}

export function FlagCountBadges({ rows, children }: FlagCountBadgesProps): ReactElement {
  const { outOfRange, normal, unrated } = countFlags(rows);
  const critical = rows.filter((row) => row.critical).length;
  return (
    <Row wrap gap="xs">
      {children}
      {critical > 0 && (
        <Badge tone="error" icon="warning" label={`${outOfRange} out of range, ${critical} critical`} />
      )}
      {critical === 0 && outOfRange > 0 && (
        <Badge tone="caution" icon="swap-vertical" label={`${outOfRange} out of range`} />
      )}
      {normal > 0 && <Badge tone="good" icon="checkmark" label={`${normal} normal`} />}
      {unrated > 0 && <Badge icon="help-circle-outline" label={`${unrated} not rated`} />}
    </Row>
  );
}
