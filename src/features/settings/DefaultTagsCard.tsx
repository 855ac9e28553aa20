import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { BUILT_IN_TAGS, toggled } from '@/core/journal/journal';
import { Card } from '@/design/components/Card';
import { Chip } from '@/design/components/Chip';
import { LinkRow } from '@/design/components/Rows';
import { flow } from '@/design/layout';
import { builtInTagNames, tagsText } from '@/i18n/catalogue/journal';
import { changeSettings } from '@/state/settings';
import { useApp, useAppState } from '../shell/appContext';

export function DefaultTagsCard(): ReactElement {
  const app = useApp();
  const shown = useAppState((state) => state.settings.journalDefaultTags);
  return (
    <Card icon="tag" title={tagsText.defaults} caption={tagsText.defaultsNote}>
      <View style={flow.wrap}>
        {BUILT_IN_TAGS.map((tag) => (
          <Chip
            key={tag}
            role="checkbox"
            label={builtInTagNames[tag]}
            checked={shown.includes(tag)}
            onPress={() => changeSettings(app, { journalDefaultTags: toggled(shown, tag) })}
          />
        ))}
      </View>
      <LinkRow
        title={tagsText.title}
        detail={tagsText.manage}
        onPress={() => router.navigate('/tags')}
      />
    </Card>
  );
}
