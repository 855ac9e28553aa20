import { SymbolView } from 'expo-symbols';
import type { ReactElement } from 'react';
import { PixelRatio, Platform, View } from 'react-native';
import { ICONS, type IconName } from '../icons';
import { flow } from '../layout';
import { useLook } from '../theme';
import type { Ink } from '../tokens';

interface Props {
  name: IconName;
  ink?: Ink;
  size?: number;
}

/** Always decoration: the words beside it, or its control's label, carry the meaning. */
export function Icon({ name, ink = 'accent', size = 20 }: Props): ReactElement {
  const { palette } = useLook();
  const [ios, material] = ICONS[name];
  // Android draws the symbol as text, which would outgrow its box at a large text size.
  const growth = Platform.OS === 'android' ? PixelRatio.getFontScale() : 1;
  return (
    <View aria-hidden>
      <SymbolView
        name={{ ios, android: material, web: material }}
        size={size / growth}
        style={{ width: size, height: size }}
        tintColor={palette[ink]}
      />
    </View>
  );
}

export function IconTile({
  name,
  ink,
  size = 36,
  ground = 'tint',
}: Props & { ground?: Ink }): ReactElement {
  const { palette } = useLook();
  const tile = { width: size, height: size, borderRadius: size / 3 };
  return (
    <View style={[flow.centre, tile, { backgroundColor: palette[ground] }]}>
      <Icon name={name} ink={ink} size={Math.max(20, Math.round(size * 0.46))} />
    </View>
  );
}
