import type { NightDate } from '@/core/calendar/dates';
import type { CoachMessage } from '@/core/coach/message';
import { chatKind } from '@/db/kinds';
import { drop, put } from '@/db/recordKind';
import { withStorage, type App } from './app';

export function newMessage(
  app: App,
  message: Omit<CoachMessage, 'id' | 'createdAt'>,
): CoachMessage {
  const { device } = app.services;
  return { ...message, id: device.newId(), createdAt: device.now() };
}

export async function readChat(app: App, date: NightDate): Promise<CoachMessage[]> {
  let chat: CoachMessage[] | undefined;
  await withStorage(app, async () => (chat = await app.db.readOne(chatKind, date)));
  return chat ?? [];
}

export function addToChat(app: App, date: NightDate, messages: CoachMessage[]): Promise<boolean> {
  return withStorage(app, async () => {
    const earlier = (await app.db.readOne(chatKind, date)) ?? [];
    await app.db.commit([put(chatKind, date, [...earlier, ...messages])]);
  });
}

export function deleteChat(app: App, date: NightDate): Promise<boolean> {
  return withStorage(app, () => app.db.commit([drop(chatKind, date)]));
}
