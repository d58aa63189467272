import type { CalculatedValue } from '@steadwell/domain/labs';
import { formatList } from '@steadwell/domain/text';
import type { ReactElement } from 'react';

import { Disclosure, ListGroup, ListRow, Text } from '@/components';

export function CalculatedValues({ values }: { readonly values: readonly CalculatedValue[] }): ReactElement {
  return (
    <Disclosure title="Calculated from your results" summary={formatList(values.map(({ name }) => name))}>
      <ListGroup>
        {values.map(({ id, name, result, note }) => (
          <ListRow key={id} title={`${name}: ${result}`} subtitle={note} />
        ))}
      </ListGroup>
      <Text variant="caption">Steadwell calculated these. They are not on your report.</Text>
    </Disclosure>
  );
}
