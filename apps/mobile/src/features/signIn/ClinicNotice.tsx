import type { ReactElement } from 'react';
import { Linking, View } from 'react-native';

import { Button, Row, showFailure, Text } from '@/components';
import { useClinic } from '@/state/access';

/** Who will hold the data. */
export function ClinicNotice(): ReactElement | null {
  const { name, privacyUrl } = useClinic() ?? {};
  if (!name && !privacyUrl) return null;
  return (
    <View>
      {Boolean(name) && (
        <Text variant="label" weight="regular" color="textSecondary" align="center">
          Your records are kept by{' '}
          <Text variant="label" weight="bold">
            {name}
          </Text>
        </Text>
      )}
      {typeof privacyUrl === 'string' && (
        <Row justify="center">
          <Button
            label="Privacy notice"
            icon="open-outline"
            variant="plain"
            compact
            onPress={() => Linking.openURL(privacyUrl).catch(showFailure)}
          />
        </Row>
      )}
    </View>
  );
}
