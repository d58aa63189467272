import { ReactNativeZoomableView } from '@openspacelabs/react-native-zoomable-view';
import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { Modal, PixelRatio, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Badge, IconButton, space, themedStyles, Touchable } from '@/components';

import type { FileViewProps } from './viewProps';

/** All of a 12-megapixel photo. Even a square of this side is below the 100 MB that Android can draw. */
const SHARP_PIXELS = 4096;
const MAX_ZOOM = 6;

/**
 * A picture is decoded at the size of its view. So the view is laid out as large as the photo and then shrunk to
 * the window, and zooming in finds the detail there.
 */
function SharpPicture({ uri, title }: Pick<FileViewProps, 'uri' | 'title'>): ReactElement {
  const { width, height } = useWindowDimensions();
  const excess = SHARP_PIXELS / PixelRatio.getPixelSizeForLayoutSize(Math.max(width, height));
  return (
    // Turning the phone starts afresh, with the whole page in view.
    <ReactNativeZoomableView
      key={width}
      minZoom={1}
      maxZoom={MAX_ZOOM}
      zoomStep={1.5}
      visualTouchFeedbackEnabled={false}
    >
      <Image
        source={{ uri }}
        accessibilityLabel={title}
        cachePolicy="none"
        contentFit="contain"
        style={{ width: width * excess, height: height * excess, transform: [{ scale: 1 / excess }] }}
      />
    </ReactNativeZoomableView>
  );
}

export function PictureView({ uri, title, onUnreadable }: FileViewProps): ReactElement {
  const styles = useStyles();
  const [isEnlarged, setIsEnlarged] = useState(false);
  const { top, right } = useSafeAreaInsets();
  const close = (): void => setIsEnlarged(false);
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
      <Modal
        visible={isEnlarged}
        animationType="fade"
        statusBarTranslucent
        navigationBarTranslucent
        supportedOrientations={['portrait', 'landscape']}
        onRequestClose={close}
      >
        <View style={styles.stage}>
          <SharpPicture uri={uri} title={title} />
          <View style={[styles.close, { top, right }]}>
            <IconButton icon="close" label="Close" onPress={close} />
          </View>
        </View>
      </Modal>
    </>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  fill: { flex: 1 },
  stage: { flex: 1, backgroundColor: colors.track },
  hint: { position: 'absolute', right: space.sm, bottom: space.sm },
  close: { position: 'absolute', padding: space.lg },
}));
