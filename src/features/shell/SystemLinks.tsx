import { router } from 'expo-router';
import { useEffect } from 'react';
import { useApp } from './appContext';
import { openForNight } from './navigation';

/** Follows the system's requests to show a screen. It mounts once there is a navigator. */
export function SystemLinks(): null {
  const { notifier, device } = useApp().services;
  useEffect(() => notifier.onOpen((date) => openForNight('night', date)), [notifier]);
  useEffect(() => device.onPolicyRequest(() => router.navigate('/privacy')), [device]);
  return null;
}
