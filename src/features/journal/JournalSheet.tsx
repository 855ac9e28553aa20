import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { NOTE_LIMIT, toggled } from '@/core/journal/journal';
import { Button } from '@/design/components/Button';
import { Confirm } from '@/design/components/Confirm';
import { Notice } from '@/design/components/Notice';
import { Scroller } from '@/design/components/Scroller';
import { sheetBody } from '@/design/components/Sheet';
import { Text } from '@/design/components/Text';
import { TextField } from '@/design/components/TextField';
import { flow } from '@/design/layout';
import { commonText } from '@/i18n/catalogue/common';
import { journalText } from '@/i18n/catalogue/journal';
import { EMPTY_DRAFT, saveJournal, type JournalDraft } from '@/state/journal';
import { NightSheetGate, type NightSheetProps } from '../night/NightSheetGate';
import { useApp, useAppState } from '../shell/appContext';
import { SheetRoute } from '../shell/SheetRoute';
import { SuggestionList, useSuggestions } from './SuggestionList';
import { TagNameField } from './TagNameField';
import { TagPicker } from './TagPicker';
import { useLeaveGuard } from './useLeaveGuard';
import { useNewTag } from './useNewTag';

function gist({ tags, note }: JournalDraft): string {
  return [...tags].sort().join() + note.trim();
}

function JournalForm({ night, heading }: NightSheetProps): ReactElement {
  const app = useApp();
  const entry = useAppState((state) => state.journal[night.nightDate]);
  const suggestions = useSuggestions(night);
  const newTag = useNewTag();
  const [draft, setDraft] = useState<JournalDraft>(entry ?? EMPTY_DRAFT);
  const scroller = useRef<ScrollView>(null);
  const [writing, setWriting] = useState(false);
  const [failed, setFailed] = useState(false);
  const [deleting, setDeleting] = useState(false);
  const hasTypedTag = newTag.name.trim() !== '';
  const guard = useLeaveGuard(hasTypedTag || gist(draft) !== gist(entry ?? EMPTY_DRAFT));

  // The keyboard shrinks the sheet after the note has taken focus.
  function keepNoteInView(): void {
    if (writing) scroller.current?.scrollToEnd();
  }

  function toggle(tag: string): void {
    setDraft((last) => ({ ...last, tags: toggled(last.tags, tag) }));
  }

  function toggleSuggestion(tag: string): void {
    toggle(tag);
    setDraft((last) => ({
      ...last,
      acceptedSuggestions: [...new Set([...last.acceptedSuggestions, tag])],
    }));
  }

  async function addTypedTag(): Promise<JournalDraft | null> {
    const key = await newTag.add();
    if (key === null) return null;
    const withTag = (last: JournalDraft): JournalDraft => ({
      ...last,
      tags: [...new Set([...last.tags, key])],
    });
    setDraft(withTag);
    return withTag(draft);
  }

  async function save(finished: JournalDraft | null): Promise<void> {
    const saved = finished !== null && (await saveJournal(app, night.nightDate, finished));
    setFailed(!saved);
    setDeleting(false);
    if (saved) guard.leave();
  }

  let footer = (
    <>
      {failed && <Notice tone="problem" text={commonText.notSaved} />}
      <Button
        label={commonText.save}
        onPress={async () => save(hasTypedTag ? await addTypedTag() : draft)}
      />
    </>
  );
  if (guard.asking) {
    footer = (
      <Confirm {...journalText.confirmDiscard} onConfirm={guard.leave} onCancel={guard.stay} />
    );
  } else if (deleting) {
    footer = (
      <Confirm
        {...journalText.confirmDelete}
        onConfirm={() => save(EMPTY_DRAFT)}
        onCancel={() => setDeleting(false)}
      />
    );
  }

  return (
    <SheetRoute {...heading} footer={footer}>
      <Scroller ref={scroller} contentContainerStyle={sheetBody} onLayout={keepNoteInView}>
        <SuggestionList {...suggestions} chosen={draft.tags} onToggle={toggleSuggestion} />
        <View style={flow.stack}>
          <Text strong>{journalText.tags}</Text>
          <TagPicker
            chosen={draft.tags}
            suggested={suggestions.offered.map(({ tag }) => tag)}
            onToggle={toggle}
          />
          <TagNameField purpose="add" {...newTag} onSubmit={addTypedTag} />
        </View>
        <View style={flow.stack}>
          <View style={flow.spread}>
            <Text strong>{journalText.note}</Text>
            <Text size="caption">{journalText.noteCount(draft.note.length)}</Text>
          </View>
          <TextField
            multiline
            label={journalText.note}
            placeholder={journalText.notePrompt}
            value={draft.note}
            maxLength={NOTE_LIMIT}
            onChangeText={(note) => setDraft((last) => ({ ...last, note }))}
            onFocus={() => setWriting(true)}
            onBlur={() => setWriting(false)}
            style={styles.note}
          />
        </View>
        {entry && (
          <Button
            tone="danger"
            icon="delete"
            label={journalText.delete}
            onPress={() => setDeleting(true)}
          />
        )}
      </Scroller>
    </SheetRoute>
  );
}

export function JournalSheet(): ReactElement {
  return <NightSheetGate title={journalText.title} Content={JournalForm} />;
}

const styles = StyleSheet.create({ note: { minHeight: 88, verticalAlign: 'top' } });
