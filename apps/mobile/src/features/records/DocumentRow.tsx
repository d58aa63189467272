import type { MedicalDocument } from '@steadwell/domain/records';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ListRow } from '@/components';
import { dotted, formatDate } from '@/core/format';

import { CATEGORIES } from './categories';
import { areaLabel } from './documentFilter';

/** `4 May 2027 · Imaging · Cardiology` */
export function describeDocument({ docDate, category, area }: MedicalDocument): string {
  return dotted(formatDate(docDate), CATEGORIES[category].label, areaLabel(area));
}

interface DocumentRowProps {
  readonly document: MedicalDocument;
  readonly card?: boolean;
}

export function DocumentRow({ document, card }: DocumentRowProps): ReactElement {
  return (
    <ListRow
      card={card}
      icon={CATEGORIES[document.category].icon}
      title={document.title}
      subtitle={describeDocument(document)}
      maxLines={2}
      onPress={() => router.push(`/document/${document.id}`)}
    />
  );
}
