import type { NightDate } from '../calendar/dates';

export const QUESTION_LIMIT = 300;

export const REPLY_KINDS = ['answer', 'dosing', 'emergency', 'unknown'] as const;
export type ReplyKind = (typeof REPLY_KINDS)[number];

export interface CoachReply {
  kind: ReplyKind;
  text: string;
  /** The nights that it draws on. */
  nights: NightDate[];
  /** Nothing fitted, or the data was too thin. */
  offersPresets: boolean;
}

export interface CoachMessage extends Partial<CoachReply> {
  id: string;
  nightDate: NightDate;
  role: 'user' | 'coach';
  text: string;
  createdAt: number;
}
