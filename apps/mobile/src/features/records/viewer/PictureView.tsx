import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import ImageViewing from 'react-native-image-viewing';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Badge, IconButton, space, Touchable } from '@/components';

import type { FileViewProps } from './viewProps';

export function PictureView({ uri, title, onUnreadable }: FileViewProps): ReactElement {
  const [isEnlarged, setIsEnlarged] = useState(false);
  const { top } = useSafeAreaInsets();
  const close = (): void => setIsEnlarged(false);
  // The library's own close button has no label, and lies under Android's status bar.
  const closeButton = (
    <View style={[styles.close, { marginTop: top }]}>
      <IconButton icon="close" label="Close" onPress={close} />
    </View>
  );
  return (
    <>
      <Touchable aria-label={`Enlarge ${title}`} onPress={() => setIsEnlarged(true)} style={styles.fill}>
        {/* A copy in the image cache would outlast a sign-out. */}
        <Image
          source={{ uri }}
          cachePolicy="none"
          contentFit="contain"
          onError={onUnreadable}
          style={styles.fill}
        />
        <View style={styles.hint}>
          <Badge icon="expand-outline" label="Tap to zoom" />
        </View>
      </Touchable>
      <ImageViewing
        images={[{ uri }]}
        imageIndex={0}
        visible={isEnlarged}
        onRequestClose={close}
        HeaderComponent={() => closeButton}
      />
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hint: { position: 'absolute', right: space.sm, bottom: space.sm },
  close: { alignSelf: 'flex-end', padding: space.lg },
});
