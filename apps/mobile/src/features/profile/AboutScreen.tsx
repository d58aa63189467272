import { DISCLAIMER } from '@steadwell/domain/labs';
import type { ReactElement } from 'react';

import { Banner, Card, Column, Row, Screen, SectionLabel, Text } from '@/components';
import { Logo } from '@/components/Logo';
import { settings } from '@/core/settings';

import { NOTICES } from './notices';

export function AboutScreen(): ReactElement {
  return (
    <Screen title="About" backTo="/profile">
      <Card>
        <Row gap="md">
          <Logo size={56} />
          <Column gap="xs" grow>
            <Text variant="heading">Steadwell {settings.version}</Text>
            <Text variant="caption">Server: {settings.serverUrl}</Text>
          </Column>
        </Row>
      </Card>
      <Banner
        title={DISCLAIMER}
        message="Steadwell doesn’t replace your doctor. In an emergency, call your local emergency number."
      />
      <SectionLabel title="Sources of data" />
      {NOTICES.map(({ source, paragraphs }) => (
        <Card key={source}>
          <Text variant="heading" role="heading">
            {source}
          </Text>
          {paragraphs.map((paragraph) => (
            <Text key={paragraph} variant="label" weight="regular" color="textSecondary" selectable>
              {paragraph}
            </Text>
          ))}
        </Card>
      ))}
    </Screen>
  );
}
