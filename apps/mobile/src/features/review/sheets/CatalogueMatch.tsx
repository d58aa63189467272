import type { CatalogueChoice } from '@steadwell/domain/labs';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import { Banner, Column, ListGroup, ListRow, SearchField, Text } from '@/components';
import { describeError } from '@/core/errors';
import { reviewApi } from '@/services/api/reviewApi';

const MAX_CHOICES = 6;
const NO_MATCH = 'No catalogue match';

function CatalogueSearch({
  onChoose,
}: {
  readonly onChoose: (choice: CatalogueChoice | null) => void;
}): ReactElement {
  const [typed, setTyped] = useState('');
  const { data = [], error } = useQuery({
    queryKey: ['lab-catalogue', typed],
    queryFn: () => (typed.trim() === '' ? [] : reviewApi.catalogue(typed)),
    placeholderData: keepPreviousData,
  });
  return (
    <>
      <SearchField label="Search the catalogue" value={typed} onChange={setTyped} />
      {error && <Banner tone="error" message={describeError(error)} />}
      <ListGroup>
        {data.slice(0, MAX_CHOICES).map((choice) => (
          <ListRow
            key={choice.code}
            title={choice.name}
            subtitle={[choice.panel, choice.units.join(', ')].filter(Boolean).join(' · ')}
            maxLines={2}
            onPress={() => onChoose(choice)}
          />
        ))}
        <ListRow
          title={NO_MATCH}
          subtitle="Keep the test under its printed name"
          onPress={() => onChoose(null)}
        />
      </ListGroup>
    </>
  );
}

interface CatalogueMatchProps {
  /** Null for a row without a match, and undefined for a new row, which the server matches by its name. */
  readonly initialName: string | null | undefined;
  readonly onChange: (code: string | null) => void;
}

export function CatalogueMatch({ initialName, onChange }: CatalogueMatchProps): ReactElement {
  const [name, setName] = useState(initialName);
  const [isSearching, setIsSearching] = useState(false);

  function choose(choice: CatalogueChoice | null): void {
    setName(choice?.name ?? null);
    setIsSearching(false);
    onChange(choice?.code ?? null);
  }

  return (
    <Column gap="sm">
      <ListRow
        card
        title={name === undefined ? 'Found from the name' : (name ?? NO_MATCH)}
        subtitle="Catalogue match"
        onPress={() => setIsSearching(!isSearching)}
        trailing={
          <Text variant="label" weight="bold" color="action">
            {isSearching ? 'Keep' : 'Change'}
          </Text>
        }
      />
      {isSearching && <CatalogueSearch onChoose={choose} />}
    </Column>
  );
}
