import type { MedicalDocument } from '@steadwell/domain/records';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ListRow } from '@/components';
import { dotted, formatDate } from '@/core/format';

import { CATEGORIES } from './categories';
import { areaLabel } from './documentFilter';

/** `4 May 2027 · Imaging · Cardiology`. A lab report's title has its date already. */
export function describeDocument({ title, docDate, category, area }: MedicalDocument): string {
  const date = formatDate(docDate);
  return dotted(!title.endsWith(` ${date}`) && date, CATEGORIES[category].label, areaLabel(area));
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
      maxLines={3}
      onPress={() => router.push(`/document/${document.id}`)}
    />
  );
}
