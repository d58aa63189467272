import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { corners, MIN_TARGET, space, Text, themedStyles } from '@/components';

import type { Crop } from './useCrops';

/** Points on screen for each pixel of a crop. A short line is not blown up beyond this. */
const MAX_SCALE = 0.7;

/** A row's line as the laboratory printed it. */
export function CropPicture({ crop }: { readonly crop: Crop }): ReactElement {
  const styles = useStyles();
  return (
    <View aria-busy={crop === 'loading'} style={styles.mat}>
      {typeof crop === 'string' ? (
        <Text variant="caption" align="center">
          {crop === 'loading' ? 'Loading the original…' : 'The original is not available'}
        </Text>
      ) : (
        <Image
          source={crop.uri}
          recyclingKey={crop.uri}
          accessibilityLabel="This row in the original"
          cachePolicy="none"
          contentFit="contain"
          style={[
            styles.picture,
            { aspectRatio: crop.width / crop.height, maxWidth: crop.width * MAX_SCALE },
          ]}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  mat: {
    justifyContent: 'center',
    minHeight: MIN_TARGET,
    padding: space.sm,
    borderRadius: corners.control,
    backgroundColor: colors.track,
  },
  picture: { width: '100%', borderRadius: 3 },
}));
