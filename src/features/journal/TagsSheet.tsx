import { useState, type ReactElement } from 'react';
import type { Tag } from '@/core/journal/journal';
import { RoundButton } from '@/design/components/Button';
import { Confirm } from '@/design/components/Confirm';
import { Notice } from '@/design/components/Notice';
import { InfoRow } from '@/design/components/Rows';
import { Scroller } from '@/design/components/Scroller';
import { sheetBody } from '@/design/components/Sheet';
import { Text } from '@/design/components/Text';
import { tagsText } from '@/i18n/catalogue/journal';
import { nameTag, removeTag, type TagFault } from '@/state/tags';
import { useApp, useAppState } from '../shell/appContext';
import { SheetRoute } from '../shell/SheetRoute';
import { TagNameField } from './TagNameField';
import { useNewTag } from './useNewTag';

function OwnTag({ tag }: { tag: Tag }): ReactElement {
  const app = useApp();
  const [doing, setDoing] = useState<'rename' | 'remove' | null>(null);
  const [name, setName] = useState(tag.label);
  const [fault, setFault] = useState<TagFault | null>(null);

  async function rename(): Promise<void> {
    const outcome = await nameTag(app, tag.key, name);
    setFault(outcome);
    if (!outcome) setDoing(null);
  }

  async function remove(): Promise<void> {
    setFault(await removeTag(app, tag.key));
    setDoing(null);
  }

  if (doing === 'rename') {
    return (
      <TagNameField
        purpose="rename"
        name={name}
        fault={fault}
        onChange={setName}
        onSubmit={rename}
      />
    );
  }
  if (doing === 'remove') {
    return (
      <Confirm
        {...tagsText.confirmRemove(tag.label)}
        onConfirm={remove}
        onCancel={() => setDoing(null)}
      />
    );
  }
  return (
    <>
      <InfoRow title={tag.label}>
        <RoundButton
          icon="edit"
          label={tagsText.rename(tag.label)}
          onPress={() => setDoing('rename')}
        />
        <RoundButton
          icon="delete"
          tone="danger"
          label={tagsText.remove(tag.label)}
          onPress={() => setDoing('remove')}
        />
      </InfoRow>
      {fault && <Notice tone="problem" text={tagsText.fault[fault]} />}
    </>
  );
}

export function TagsSheet(): ReactElement {
  const own = useAppState((state) => state.tags).filter((tag) => !tag.builtIn);
  const newTag = useNewTag();
  return (
    <SheetRoute
      title={tagsText.title}
      footer={<TagNameField purpose="add" {...newTag} onSubmit={newTag.add} />}
    >
      <Scroller contentContainerStyle={sheetBody}>
        {own.length === 0 && <Text ink="muted">{tagsText.none}</Text>}
        {own.map((tag) => (
          <OwnTag key={tag.key} tag={tag} />
        ))}
      </Scroller>
    </SheetRoute>
  );
}
