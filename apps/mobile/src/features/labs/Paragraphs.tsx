import type { ReactElement } from 'react';

import { Column, Text } from '@/components';

interface ParagraphsProps {
  readonly text: string;
  /** Smaller, for a reviewer's dense list. */
  readonly compact?: boolean;
}

export function Paragraphs({ text, compact = false }: ParagraphsProps): ReactElement {
  return (
    <Column gap={compact ? 'xs' : 'sm'}>
      {text.split(/\n\s*\n/).map((paragraph, index) => (
        <Text key={index} variant={compact ? 'label' : 'body'} weight="regular">
          {paragraph}
        </Text>
      ))}
    </Column>
  );
}
