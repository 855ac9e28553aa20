import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';
import { goBack } from '../shell/navigation';

export interface LeaveGuard {
  /** The user tried to leave, and must now say whether to. */
  asking: boolean;
  stay(): void;
  leave(): void;
}

/** Catches every way out of a screen while it holds unsaved work. */
export function useLeaveGuard(hasUnsavedWork: boolean): LeaveGuard {
  const navigation = useNavigation();
  const [attempt, setAttempt] = useState<NavigationAction | null>(null);
  const [leaving, setLeaving] = useState(false);
  usePreventRemove(hasUnsavedWork && !leaving, ({ data }) => setAttempt(data.action));

  useEffect(() => {
    if (leaving && attempt) navigation.dispatch(attempt);
    else if (leaving) goBack();
  }, [leaving, attempt, navigation]);

  return { asking: attempt !== null, stay: () => setAttempt(null), leave: () => setLeaving(true) };
}
