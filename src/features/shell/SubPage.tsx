import type { ComponentProps, ReactElement } from 'react';
import { Page } from '@/design/components/Page';
import { BackButton, ReferencesButton } from './HeaderButtons';

/** A page that opens over the tabs. */
export function SubPage(props: ComponentProps<typeof Page>): ReactElement {
  return <Page leading={<BackButton />} trailing={<ReferencesButton />} {...props} />;
}
