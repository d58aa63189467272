import { searchCatalogue } from '@steadwell/catalogue/biomarkers';
import { type ReactElement, useDeferredValue, useState } from 'react';

import { ListGroup, ListRow, SearchField, Text } from '@/components';

const MAX_CHOICES = 8;

interface TestPickerProps {
  readonly onChoose: (test: { readonly code: string | null; readonly name: string }) => void;
}

export function TestPicker({ onChoose }: TestPickerProps): ReactElement {
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed.trim());
  return (
    <>
      <SearchField autoFocus label="Search for the test" value={typed} onChange={setTyped} />
      {query === '' ? (
        <Text variant="caption">Type its name as your report has it, such as HbA1c or LDL.</Text>
      ) : (
        <ListGroup>
          {searchCatalogue(query, MAX_CHOICES).map(({ code, name, panel }) => (
            <ListRow key={code} title={name} subtitle={panel} onPress={() => onChoose({ code, name })} />
          ))}
          <ListRow
            title={`Use “${query}”`}
            subtitle="For a test that is not listed"
            maxLines={2}
            onPress={() => onChoose({ code: null, name: query })}
          />
        </ListGroup>
      )}
    </>
  );
}
