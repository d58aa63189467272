import { Children, type ComponentProps, type ReactElement, useState } from 'react';

import { Button } from './Button';
import { ListGroup } from './ListRow';

const FIRST_ROWS = 5;
const MORE_ROWS = 25;

interface FoldedGroupProps extends ComponentProps<typeof ListGroup> {
  /** What the rows are, in the plural. */
  readonly noun: string;
}

/** A list among other sections, which shows its first rows and the rest on request. */
export function FoldedGroup({ noun, children, ...group }: FoldedGroupProps): ReactElement {
  const [count, setCount] = useState(FIRST_ROWS);
  const rows = Children.toArray(children);
  return (
    <>
      <ListGroup {...group}>{rows.slice(0, count)}</ListGroup>
      {rows.length > count && (
        <Button
          variant="plain"
          label={`More ${noun} (${rows.length - count})`}
          onPress={() => setCount(count + MORE_ROWS)}
        />
      )}
    </>
  );
}
