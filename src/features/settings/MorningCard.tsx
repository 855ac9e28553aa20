import type { ReactElement } from 'react';
import { Button } from '@/design/components/Button';
import { Card } from '@/design/components/Card';
import { Notice } from '@/design/components/Notice';
import { SwitchRow } from '@/design/components/Rows';
import { commonText } from '@/i18n/catalogue/common';
import { morningText } from '@/i18n/catalogue/morning';
import { switchMorningNotification } from '@/state/morning';
import { changeSettings } from '@/state/settings';
import { useApp, useAppState } from '../shell/appContext';

export function MorningCard(): ReactElement {
  const app = useApp();
  const { device, health } = app.services;
  const isOn = useAppState((state) => state.settings.notificationsOn);
  const discreet = useAppState((state) => state.settings.discreetNotification);
  const block = useAppState((state) => state.morningBlock);
  return (
    <Card icon="bell" title={morningText.title}>
      <SwitchRow
        {...morningText.toggle}
        value={isOn}
        onChange={(on) => switchMorningNotification(app, on)}
      />
      {isOn && block && (
        <>
          <Notice tone="problem" text={morningText.block[block]} />
          <Button label={morningText.allow} onPress={() => switchMorningNotification(app, true)} />
          <Button
            tone="quiet"
            label={commonText.openSettings}
            onPress={() =>
              block === 'background' ? health.openSettings() : device.openAppSettings()
            }
          />
        </>
      )}
      {isOn && (
        <SwitchRow
          {...morningText.discreet}
          value={discreet}
          onChange={(discreetNotification) => changeSettings(app, { discreetNotification })}
        />
      )}
    </Card>
  );
}
