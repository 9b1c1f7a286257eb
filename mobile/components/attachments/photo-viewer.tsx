import type { ReactElement } from 'react';
import ImageViewing from 'react-native-image-viewing';

import type { PhotoViewerProps } from './photo-viewer-props';
import { ViewerHeader } from './viewer-header';

export function PhotoViewer(props: PhotoViewerProps): ReactElement {
  return (
    <ImageViewing
      visible
      images={[{ uri: props.photo.uri }]}
      imageIndex={0}
      onRequestClose={props.onClose}
      HeaderComponent={() => <ViewerHeader {...props} />}
    />
  );
}
