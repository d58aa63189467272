import { DOCUMENT_CATEGORIES, type DocumentCategory } from '@steadwell/domain/records';

import type { IconName, Option } from '@/components';

export const CATEGORIES: Record<DocumentCategory, { readonly label: string; readonly icon: IconName }> = {
  analysis: { label: 'Analysis', icon: 'flask-outline' },
  imaging: { label: 'Imaging', icon: 'scan-outline' },
  prescription: { label: 'Prescription', icon: 'receipt-outline' },
  discharge: { label: 'Discharge', icon: 'bed-outline' },
  certificate: { label: 'Certificate', icon: 'ribbon-outline' },
  other: { label: 'Other', icon: 'document-text-outline' },
};

export const CATEGORY_OPTIONS: readonly Option<DocumentCategory>[] = DOCUMENT_CATEGORIES.map((value) => ({
  value,
  label: CATEGORIES[value].label,
}));
