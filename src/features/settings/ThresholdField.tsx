import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SETTING_BOUNDS_MGDL } from '@/core/clinical';
import type { Thresholds } from '@/core/night/night';
import { steppedThreshold, typedThreshold } from '@/core/thresholdInput';
import { RoundButton } from '@/design/components/Button';
import { Notice } from '@/design/components/Notice';
import { Text } from '@/design/components/Text';
import { TextField } from '@/design/components/TextField';
import { flow, useLayout } from '@/design/layout';
import { face } from '@/design/tokens';
import { settingsText } from '@/i18n/catalogue/settings';
import { changeSettings } from '@/state/settings';
import { useApp, useAppState, useFormat } from '../shell/appContext';

export function ThresholdField({ setting }: { setting: keyof Thresholds }): ReactElement {
  const app = useApp();
  const format = useFormat();
  const { fontScale } = useLayout();
  const mgdl = useAppState((state) => state.settings[setting]);
  const [typed, setTyped] = useState<string | null>(null);
  const [refused, setRefused] = useState(false);
  const { title, detail } = settingsText.thresholds[setting];
  const { min, max } = SETTING_BOUNDS_MGDL[setting];

  function apply(value: number | null): void {
    setTyped(null);
    setRefused(value === null);
    if (value !== null && value !== mgdl) void changeSettings(app, { [setting]: value });
  }

  function stepButton(direction: 1 | -1): ReactElement {
    const next = steppedThreshold(setting, mgdl, direction, format.unit);
    return (
      <RoundButton
        icon={direction > 0 ? 'add' : 'subtract'}
        label={settingsText.step(title, direction)}
        disabled={next === null}
        onPress={() => apply(next)}
      />
    );
  }

  return (
    <View style={flow.stack}>
      <View style={flow.spread}>
        <View style={[styles.words, { flexBasis: 120 * fontScale }]}>
          <Text strong>{title}</Text>
          <Text size="caption">{detail}</Text>
        </View>
        <View style={[flow.row, flow.close]}>
          {stepButton(-1)}
          <TextField
            label={settingsText.inUnit(title, format.unit)}
            value={typed ?? format.figure(mgdl)}
            invalid={refused}
            inputMode={format.unit === 'mg/dL' ? 'numeric' : 'decimal'}
            enterKeyHint="done"
            maxLength={5}
            selectTextOnFocus
            onChangeText={setTyped}
            onBlur={() => typed !== null && apply(typedThreshold(setting, typed, format.unit))}
            style={[styles.value, { width: 60 * fontScale }]}
          />
          {stepButton(1)}
        </View>
      </View>
      {refused && <Notice tone="problem" text={settingsText.outOfBounds(min, max, mgdl, format)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  words: { flexGrow: 1, flexShrink: 1 },
  value: { fontFamily: face.bold, textAlign: 'center', paddingHorizontal: 0 },
});
