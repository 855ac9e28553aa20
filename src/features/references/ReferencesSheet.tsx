import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from '@/design/components/Card';
import { Icon } from '@/design/components/Icon';
import { Notice } from '@/design/components/Notice';
import { Scroller } from '@/design/components/Scroller';
import { sheetBody } from '@/design/components/Sheet';
import { Text } from '@/design/components/Text';
import { Touchable } from '@/design/components/Touchable';
import { flow } from '@/design/layout';
import { useLook } from '@/design/theme';
import { corner, space } from '@/design/tokens';
import { commonText } from '@/i18n/catalogue/common';
import { legalText } from '@/i18n/catalogue/legal';
import { referenceTopics } from '@/i18n/catalogue/references';
import type { Source } from '@/i18n/catalogue/sources';
import { sentences } from '@/i18n/format';
import { useApp, useFormat } from '../shell/appContext';
import { SheetRoute } from '../shell/SheetRoute';

function Citation({ source, finding }: { source: Source; finding: string }): ReactElement {
  const { device } = useApp().services;
  const { palette } = useLook();
  return (
    <Touchable
      role="link"
      onPress={() => device.openUrl(source.url)}
      style={[flow.row, styles.citation, { backgroundColor: palette.page }]}
    >
      <View style={[flow.fill, flow.close]}>
        <Text size="caption" strong ink="text">
          {finding}
        </Text>
        <Text size="caption">{sentences(source.authors, source.title, source.place)}</Text>
      </View>
      <Icon name="external" size={18} />
    </Touchable>
  );
}

export function ReferencesSheet(): ReactElement {
  const format = useFormat();
  return (
    <SheetRoute tall title={commonText.references} trailing={null}>
      <Scroller contentContainerStyle={sheetBody}>
        {referenceTopics(format).map(({ title, summary, findings }) => (
          <Fragment key={title}>
            <View style={flow.stack}>
              <Text role="heading" aria-level={2} strong ink="accent">
                {title}
              </Text>
              <Text>{summary}</Text>
              {findings.map(([source, finding]) => (
                <Citation key={finding} source={source} finding={finding} />
              ))}
            </View>
            <Divider />
          </Fragment>
        ))}
        <Notice text={legalText.disclaimer} />
      </Scroller>
    </SheetRoute>
  );
}

const styles = StyleSheet.create({
  citation: { padding: space.snug, borderRadius: corner.notice },
});
