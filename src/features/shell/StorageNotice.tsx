import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RoundButton } from '@/design/components/Button';
import { Notice } from '@/design/components/Notice';
import { useLook } from '@/design/theme';
import { space } from '@/design/tokens';
import { commonText } from '@/i18n/catalogue/common';
import { useApp, useAppState } from './appContext';

/** Takes its own room under the screens, so that it covers none of them. */
export function StorageNotice(): ReactElement | null {
  const { store } = useApp();
  const { palette } = useLook();
  const { bottom } = useSafeAreaInsets();
  const fault = useAppState((state) =>
    (['storageFailed', 'foundUnreadable'] as const).find((each) => state[each]),
  );
  if (!fault) return null;
  return (
    <View
      style={[styles.bar, { paddingBottom: bottom + space.tight, backgroundColor: palette.card }]}
    >
      <Notice tone="problem" text={commonText[fault]}>
        <RoundButton
          icon="close"
          tone="danger"
          label={commonText.dismiss}
          onPress={() => store.update({ [fault]: false })}
        />
      </Notice>
    </View>
  );
}

const styles = StyleSheet.create({ bar: { padding: space.tight } });
