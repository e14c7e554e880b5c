import type { ReactElement } from 'react';
import type { RemoteImageProps } from './RemoteImage';

// The browser already does all that expo-image is here for.
export const RemoteImage = ({ url, fit, onError }: RemoteImageProps): ReactElement => (
  <img
    src={url}
    alt=""
    onError={onError}
    style={{ position: 'absolute', width: '100%', height: '100%', objectFit: fit }}
  />
);
