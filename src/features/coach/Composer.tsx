import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { QUESTION_LIMIT } from '@/core/coach/message';
import { RoundButton } from '@/design/components/Button';
import { Text } from '@/design/components/Text';
import { TextField } from '@/design/components/TextField';
import { flow } from '@/design/layout';
import { coachText } from '@/i18n/catalogue/coach';
import type { Chat } from './useChat';

const COUNTS_FROM = QUESTION_LIMIT - 60;

export function Composer({ ask }: Pick<Chat, 'ask'>): ReactElement {
  const [typed, setTyped] = useState('');
  const question = typed.trim();

  async function send(): Promise<void> {
    if (question === '') return;
    setTyped('');
    if (!(await ask(question))) setTyped((since) => since || question);
  }

  return (
    <>
      {typed.length >= COUNTS_FROM && <Text size="caption">{coachText.count(typed.length)}</Text>}
      <View style={flow.row}>
        <TextField
          label={coachText.input}
          placeholder={coachText.input}
          value={typed}
          maxLength={QUESTION_LIMIT}
          enterKeyHint="send"
          onChangeText={setTyped}
          onSubmitEditing={send}
          style={flow.fill}
        />
        <RoundButton
          icon="send"
          tone="main"
          label={coachText.send}
          disabled={question === ''}
          onPress={send}
        />
      </View>
    </>
  );
}
