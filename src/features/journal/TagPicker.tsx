import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Chip } from '@/design/components/Chip';
import { flow } from '@/design/layout';
import { tagsText } from '@/i18n/catalogue/journal';
import { useAppState } from '../shell/appContext';

interface Props {
  chosen: string[];
  /** Already on offer above, with their reasons. */
  suggested: string[];
  onToggle(tag: string): void;
}

export function TagPicker({ chosen, suggested, onToggle }: Props): ReactElement {
  const all = useAppState((state) => state.tags).filter(({ key }) => !suggested.includes(key));
  const defaults = useAppState<string[]>((state) => state.settings.journalDefaultTags);
  const [chosenAtFirst] = useState(chosen);
  const [showsAll, setShowsAll] = useState(false);
  const usual = [...defaults, ...chosenAtFirst, ...chosen];
  const shown = all.filter(({ key, builtIn }) => showsAll || !builtIn || usual.includes(key));
  return (
    <View style={flow.wrap}>
      {shown.map(({ key, label }) => (
        <Chip
          key={key}
          role="checkbox"
          label={label}
          checked={chosen.includes(key)}
          onPress={() => onToggle(key)}
        />
      ))}
      {shown.length < all.length && (
        <Chip label={tagsText.more} onPress={() => setShowsAll(true)} />
      )}
      {all.some((tag) => !tag.builtIn) && (
        <Chip label={tagsText.edit} onPress={() => router.navigate('/tags')} />
      )}
    </View>
  );
}
