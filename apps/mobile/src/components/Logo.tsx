import type { ReactElement } from 'react';
import { Image } from 'react-native';

import logo from '../../assets/logo.png';

export function Logo({ size }: { readonly size: number }): ReactElement {
  return <Image source={logo} aria-hidden style={{ width: size, height: size }} />;
}
