import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';

// Only iOS tells of the keyboard before it moves.
const WHEN = Platform.OS === 'ios' ? 'Will' : 'Did';

export function useKeyboardShown(): boolean {
  const [shown, setShown] = useState(false);
  useEffect(() => {
    const listeners = (['Show', 'Hide'] as const).map(move =>
      Keyboard.addListener(`keyboard${WHEN}${move}`, () => setShown(move === 'Show')),
    );
    return () => listeners.forEach(listener => listener.remove());
  }, []);
  return shown;
}
