import { useEffect, useRef, useState, type ReactElement } from 'react';
import { View, type ScrollView } from 'react-native';
import { Chip } from '@/design/components/Chip';
import { Confirm } from '@/design/components/Confirm';
import { Notice } from '@/design/components/Notice';
import { Scroller } from '@/design/components/Scroller';
import { sheetBody } from '@/design/components/Sheet';
import { Text } from '@/design/components/Text';
import { flow } from '@/design/layout';
import { coachText } from '@/i18n/catalogue/coach';
import { sentences } from '@/i18n/format';
import type { ModelAvailability } from '@/services/coach/coachModel';
import { NightSheetGate, type NightSheetProps } from '../night/NightSheetGate';
import { useApp } from '../shell/appContext';
import { SheetRoute } from '../shell/SheetRoute';
import { Bubble, ThinkingBubble } from './Bubble';
import { Composer } from './Composer';
import { useChat } from './useChat';

function ModelNotice(): ReactElement | null {
  const { coachModel } = useApp().services;
  const [model, setModel] = useState<ModelAvailability>({ available: true });
  useEffect(() => void coachModel.isAvailable().then(setModel), [coachModel]);
  if (model.available) return null;
  return <Notice text={sentences(coachText.absence[model.reason], coachText.byRules)} />;
}

function Conversation({ night, heading }: NightSheetProps): ReactElement {
  const { messages, thinking, fault, ask, clear } = useChat(night);
  const scroller = useRef<ScrollView>(null);
  const [deleting, setDeleting] = useState(false);
  const last = messages?.at(-1);
  const [presetsAskedAfter, setPresetsAskedAfter] = useState<string>();
  const showsPresets = !last || last.offersPresets || presetsAskedAfter === last.id;
  const latestStart = Math.max(
    0,
    messages?.findLastIndex((message) => message.role === 'user') ?? 0,
  );
  const bubbles = messages?.map((message) => <Bubble key={message.id} message={message} />) ?? [];

  const footer = deleting ? (
    <Confirm
      {...coachText.confirmDelete}
      onConfirm={() => clear().then(() => setDeleting(false))}
      onCancel={() => setDeleting(false)}
    />
  ) : (
    <>
      {fault && <Notice tone="problem" text={coachText.fault[fault]} />}
      <Composer ask={ask} />
    </>
  );
  return (
    <SheetRoute {...heading} tall footer={footer}>
      <Scroller ref={scroller} contentContainerStyle={sheetBody}>
        <ModelNotice />
        {messages?.length === 0 && <Text ink="muted">{coachText.invitation}</Text>}
        {bubbles.slice(0, latestStart)}
        {last && (
          // Scrolls to the latest question, not to the end: a low is at the top of its answer.
          <View
            key={last.id}
            style={flow.sections}
            onLayout={({ nativeEvent }) =>
              scroller.current?.scrollTo({ y: nativeEvent.layout.y, animated: false })
            }
          >
            {bubbles.slice(latestStart)}
            {thinking && <ThinkingBubble />}
          </View>
        )}
        {messages && !thinking && (
          <View style={flow.wrap}>
            {showsPresets &&
              coachText.presets.map((preset) => (
                <Chip key={preset} label={preset} onPress={() => ask(preset)} />
              ))}
            {!showsPresets && (
              <Chip label={coachText.moreQuestions} onPress={() => setPresetsAskedAfter(last.id)} />
            )}
            {last && <Chip label={coachText.delete} onPress={() => setDeleting(true)} />}
          </View>
        )}
      </Scroller>
    </SheetRoute>
  );
}

export function CoachSheet(): ReactElement {
  return <NightSheetGate title={coachText.title} Content={Conversation} />;
}
