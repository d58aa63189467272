import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton, Row, space } from '@/components';

const MAX_ZOOM = 4;

interface BrowserZoomProps {
  readonly title: string;
  readonly children: ReactNode;
}

/** Buttons in place of a pinch, for the web views. Its children fill the zoomed width. */
export function BrowserZoom({ title, children }: BrowserZoomProps): ReactElement {
  const [zoom, setZoom] = useState(1);
  return (
    <>
      <div
        role="document"
        aria-label={title}
        tabIndex={0}
        style={{ position: 'absolute', inset: 0, overflow: 'auto' }}
      >
        <div
          style={{
            display: 'grid',
            gap: space.sm,
            alignContent: 'center',
            minHeight: '100%',
            width: `${zoom * 100}%`,
          }}
        >
          {children}
        </div>
      </div>
      <Row style={styles.buttons}>
        <IconButton
          icon="remove"
          label="Zoom out"
          repeats
          disabled={zoom === 1}
          onPress={() => setZoom(zoom - 1)}
        />
        <IconButton
          icon="add"
          label="Zoom in"
          repeats
          disabled={zoom === MAX_ZOOM}
          onPress={() => setZoom(zoom + 1)}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ buttons: { position: 'absolute', right: space.md, bottom: space.md } });
