import type { ReactElement } from 'react';

import { BrowserZoom } from './BrowserZoom';
import type { FileViewProps } from './viewProps';

export function PictureView({ uri, title, onUnreadable }: FileViewProps): ReactElement {
  return (
    <BrowserZoom title={title}>
      <img src={uri} alt={title} onError={onUnreadable} style={{ width: '100%' }} />
    </BrowserZoom>
  );
}
