import type { ReactElement } from 'react';
import { Image } from 'react-native';

const MARK = require('../../../assets/mark.png');
const WIDTH_TO_HEIGHT = 1.6;

/** Drawn to lie on the sky. */
export function BrandMark({ height }: { height: number }): ReactElement {
  return <Image aria-hidden source={MARK} style={{ height, width: height * WIDTH_TO_HEIGHT }} />;
}
