import { useState } from 'react';
import { addTag, type TagFault } from '@/state/tags';
import { useApp } from '../shell/appContext';

export interface NewTag {
  name: string;
  fault: TagFault | null;
  onChange(name: string): void;
  /** Gives the tag's key, or null after a fault. */
  add(): Promise<string | null>;
}

export function useNewTag(): NewTag {
  const app = useApp();
  const [name, setName] = useState('');
  const [fault, setFault] = useState<TagFault | null>(null);

  function onChange(typed: string): void {
    setName(typed);
    setFault(null);
  }

  async function add(): Promise<string | null> {
    const outcome = await addTag(app, name);
    if ('fault' in outcome) {
      setFault(outcome.fault);
      return null;
    }
    onChange('');
    return outcome.key;
  }

  return { name, fault, onChange, add };
}
