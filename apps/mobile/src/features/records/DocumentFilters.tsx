import type { MedicalDocument } from '@steadwell/domain/records';
import { type ReactElement, useMemo } from 'react';

import { ChipGroup, Column, SearchField } from '@/components';

import { CATEGORY_OPTIONS } from './categories';
import { areaOptions, type DocumentFilter } from './documentFilter';

interface DocumentFiltersProps {
  readonly documents: readonly MedicalDocument[];
  readonly filter: DocumentFilter;
  readonly onChange: (filter: DocumentFilter) => void;
}

/** Offers only the categories and areas that some document has. */
export function DocumentFilters({ documents, filter, onChange }: DocumentFiltersProps): ReactElement {
  const categories = useMemo(
    () => CATEGORY_OPTIONS.filter(({ value }) => documents.some(({ category }) => category === value)),
    [documents],
  );
  const areas = useMemo(
    () => areaOptions(documents.map(({ area }) => area)).sort((a, b) => (a.value < b.value ? -1 : 1)),
    [documents],
  );
  return (
    <Column gap="sm">
      <SearchField
        label="Search by title"
        value={filter.query}
        onChange={(query) => onChange({ ...filter, query })}
      />
      <ChipGroup
        scroll
        label="Filter by category"
        options={[{ value: null, label: 'All categories' }, ...categories]}
        value={filter.category}
        onChange={(category) => onChange({ ...filter, category })}
      />
      {areas.length > 0 && (
        <ChipGroup
          scroll
          label="Filter by area"
          options={[{ value: null, label: 'All areas' }, ...areas]}
          value={filter.area}
          onChange={(area) => onChange({ ...filter, area })}
        />
      )}
    </Column>
  );
}
