import type { ReactElement } from 'react';
import type { NightAnalysis } from '@/core/night/night';
import { ReferencesButton } from '../shell/HeaderButtons';

export function NightActions(_: { night: NightAnalysis }): ReactElement {
  return <ReferencesButton />;
}
