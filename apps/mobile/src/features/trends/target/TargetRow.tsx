import { unitLabel } from '@steadwell/domain/labs';
import { targetLabel } from '@steadwell/domain/trends';
import { type ReactElement, useState } from 'react';

import { ListRow } from '@/components';

import { type TargetProps, TargetSheet } from './TargetSheet';

/** Says the person's own target, and opens its editor. */
export function TargetRow({ card, ...props }: TargetProps & { readonly card?: boolean }): ReactElement {
  const { target, unit } = props;
  const [isOpen, setIsOpen] = useState(false);
  const limits =
    target && `${targetLabel(target)}${target.high2 ? `/${target.high2}` : ''} ${unitLabel(unit)}`;
  return (
    <>
      <ListRow
        card={card}
        icon="locate-outline"
        title={limits ? `Your target: ${limits}` : 'Set a target'}
        subtitle={limits ? 'Drawn on the chart' : 'If your doctor gave you one'}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <TargetSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
