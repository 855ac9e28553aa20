import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import type { CoachMessage } from '@/core/coach/message';
import type { NightAnalysis } from '@/core/night/night';
import { addToChat, deleteChat, newMessage, readChat } from '@/state/chat';
import { coachReply, prepareCoach } from '@/state/coachReply';
import { useApp } from '../shell/appContext';

/** Once the sheet has risen. */
const PREPARE_AFTER_MS = 400;

export interface Chat {
  /** Null until the stored chat has been read. */
  messages: CoachMessage[] | null;
  thinking: boolean;
  fault: 'noAnswer' | 'notSaved' | null;
  /** Says whether an answer came. */
  ask(question: string): Promise<boolean>;
  clear(): Promise<void>;
}

export function useChat(night: NightAnalysis): Chat {
  const app = useApp();
  const { nightDate } = night;
  const [stored, setStored] = useState<CoachMessage[] | null>(null);
  const [pending, setPending] = useState<CoachMessage[]>([]);
  const [fault, setFault] = useState<Chat['fault']>(null);
  useEffect(() => void readChat(app, nightDate).then(setStored), [app, nightDate]);

  useEffect(() => {
    const timer = setTimeout(() => void prepareCoach(app, night), PREPARE_AFTER_MS);
    return () => clearTimeout(timer);
  }, [app, night]);

  // Questions may overlap: an urgent one must not wait for a model that is still thinking.
  async function ask(text: string): Promise<boolean> {
    const question = newMessage(app, { nightDate, role: 'user', text });
    setPending((waiting) => [...waiting, question]);
    const reply = await coachReply(app, night, text).catch(() => null);
    setPending((waiting) => waiting.filter((each) => each !== question));
    setFault(reply ? null : 'noAnswer');
    if (!reply) return false;

    const exchange = [question, newMessage(app, { nightDate, role: 'coach', ...reply })];
    setStored((earlier) => [...(earlier ?? []), ...exchange]);
    AccessibilityInfo.announceForAccessibility(reply.text);
    if (!(await addToChat(app, nightDate, exchange))) setFault('notSaved');
    return true;
  }

  async function clear(): Promise<void> {
    const deleted = await deleteChat(app, nightDate);
    setFault(deleted ? null : 'notSaved');
    if (deleted) setStored([]);
  }

  return {
    messages: stored && [...stored, ...pending],
    thinking: pending.length > 0,
    fault,
    ask,
    clear,
  };
}
