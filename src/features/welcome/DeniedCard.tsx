import type { ReactElement, ReactNode } from 'react';
import { Button } from '@/design/components/Button';
import { MessageCard } from '@/design/components/MessageCard';
import { Notice } from '@/design/components/Notice';
import { commonText } from '@/i18n/catalogue/common';
import { healthText } from '@/i18n/catalogue/health';
import { useApp } from '../shell/appContext';

export function PermissionSteps({ tone }: { tone?: 'quiet' }): ReactElement {
  const { health } = useApp().services;
  return (
    <>
      <Notice text={healthText.permissionSteps[health.store]} />
      <Button
        tone={tone}
        icon="settings"
        label={commonText.openSettings}
        onPress={() => health.openSettings()}
      />
    </>
  );
}

export function DeniedCard({ children }: { children?: ReactNode }): ReactElement {
  const { health } = useApp().services;
  return (
    <MessageCard icon="lock" {...healthText.problem('denied', health.store)}>
      <PermissionSteps />
      {children}
    </MessageCard>
  );
}
