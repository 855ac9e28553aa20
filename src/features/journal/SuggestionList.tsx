import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { NightAnalysis } from '@/core/night/night';
import { Icon } from '@/design/components/Icon';
import { Notice } from '@/design/components/Notice';
import { InfoRow } from '@/design/components/Rows';
import { Text } from '@/design/components/Text';
import { Touchable } from '@/design/components/Touchable';
import { flow } from '@/design/layout';
import { useLook } from '@/design/theme';
import { corner, space } from '@/design/tokens';
import { builtInTagNames, journalText } from '@/i18n/catalogue/journal';
import { sentences } from '@/i18n/format';
import { suggestTags, type Suggestions } from '@/state/suggestions';
import { useApp } from '../shell/appContext';

const ICONS = { eveningExercise: 'workout', lateDinner: 'food', alcohol: 'drink' } as const;

export function useSuggestions(night: NightAnalysis): Suggestions {
  const app = useApp();
  const [suggestions, setSuggestions] = useState<Suggestions>({ offered: [], notes: [] });
  useEffect(() => void suggestTags(app, night).then(setSuggestions), [app, night]);
  return suggestions;
}

interface Props extends Suggestions {
  chosen: string[];
  onToggle(tag: string): void;
}

export function SuggestionList({ offered, notes, chosen, onToggle }: Props): ReactElement | null {
  const { palette } = useLook();
  if (offered.length + notes.length === 0) return null;
  return (
    <View style={flow.stack}>
      {offered.length > 0 && <Text strong>{journalText.suggested}</Text>}
      {offered.map(({ tag, reason }) => {
        const accepted = chosen.includes(tag);
        const look = accepted
          ? { backgroundColor: palette.tint, borderColor: palette.accent }
          : { backgroundColor: palette.dawnTint, borderColor: palette.dawnTint };
        return (
          <Touchable
            key={tag}
            role="checkbox"
            aria-checked={accepted}
            onPress={() => onToggle(tag)}
            style={[styles.suggestion, look]}
          >
            <InfoRow icon={ICONS[tag]} title={builtInTagNames[tag]} detail={reason}>
              <Icon
                name={accepted ? 'check' : 'add'}
                ink={accepted ? 'accent' : 'dawnText'}
                size={24}
              />
            </InfoRow>
          </Touchable>
        );
      })}
      {notes.length > 0 && <Notice text={sentences(...notes)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  suggestion: {
    paddingHorizontal: space.snug,
    paddingVertical: space.tight,
    borderWidth: 2,
    borderRadius: corner.notice,
  },
});
