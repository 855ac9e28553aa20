import { useRef, type ReactElement, type Ref } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { NightAnalysis } from '@/core/night/night';
import { IconTile } from '@/design/components/Icon';
import { Text } from '@/design/components/Text';
import { Touchable } from '@/design/components/Touchable';
import type { IconName } from '@/design/icons';
import { useLayout } from '@/design/layout';
import { useLook } from '@/design/theme';
import { control, space } from '@/design/tokens';
import { commonText } from '@/i18n/catalogue/common';
import { nightText } from '@/i18n/catalogue/night';
import { reportText } from '@/i18n/catalogue/report';
import { nightReport } from '../report/nightReport';
import { useApp } from '../shell/appContext';
import { openReferences } from '../shell/HeaderButtons';
import { openForNight } from '../shell/navigation';
import { SharingRetry } from '../shell/SharingRetry';
import { useSharing } from '../shell/useSharing';

interface ActionProps {
  icon: IconName;
  label: string;
  onPress(): void;
  main?: boolean;
  busy?: boolean;
  ref?: Ref<View>;
}

function Action({ icon, label, main, busy, ...touch }: ActionProps): ReactElement {
  const { palette } = useLook();
  const { fontScale } = useLayout();
  return (
    <Touchable
      {...touch}
      aria-busy={busy}
      style={[styles.action, { width: fontScale > 1.1 ? '50%' : '25%' }]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={palette.accent} style={styles.spinner} />
      ) : (
        <IconTile
          name={icon}
          size={control.button}
          ground={main ? 'accent' : 'tint'}
          ink={main ? 'onAccent' : 'accent'}
        />
      )}
      <Text size="caption" strong centred ink="text">
        {label}
      </Text>
    </Touchable>
  );
}

export function NightActions({ night }: { night: NightAnalysis }): ReactElement {
  const { store } = useApp();
  const shareButton = useRef<View>(null);
  const sharing = useSharing(shareButton, (documents) =>
    documents.makePdf(nightReport(night, store.getState())),
  );
  const busy = sharing.status === 'working';
  const date = night.nightDate;
  return (
    <>
      <View style={styles.actions}>
        <Action
          main
          icon="coach"
          label={nightText.askCoach}
          onPress={() => openForNight('coach', date)}
        />
        <Action
          icon="journal"
          label={nightText.journal}
          onPress={() => openForNight('journal', date)}
        />
        <Action
          ref={shareButton}
          icon="share"
          label={busy ? reportText.export.working : nightText.sharePdf}
          busy={busy}
          onPress={sharing.start}
        />
        <Action icon="references" label={commonText.references} onPress={openReferences} />
      </View>
      <SharingRetry sharing={sharing} text={reportText.export.failed} />
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.base },
  action: { alignItems: 'center', gap: space.hair },
  spinner: { height: control.button },
});
