import { useEffect, useRef, useState } from 'react';

export const HOLD_DURATION_MS = 1000;

/**
 * Distinguishes a tap from a hold. Pressable's `onLongPress` is unsuitable: it is cancelled by 10 dp of
 * movement, which a gloved finger on a vibrating handlebar exceeds.
 */
export function useHoldGesture({ onTap, onHold }: { onTap: () => void; onHold: () => void }) {
  const [isHolding, setIsHolding] = useState(false);
  const holdTimeout = useRef<ReturnType<typeof setTimeout>>(undefined);
  const hasCompletedHold = useRef(false);

  useEffect(() => () => clearTimeout(holdTimeout.current), []);

  function completeHold() {
    hasCompletedHold.current = true;
    setIsHolding(false);
    onHold();
  }

  const pressHandlers = {
    onPressIn: () => {
      // Pressable omits onPressOut between two quick taps.
      clearTimeout(holdTimeout.current);
      hasCompletedHold.current = false;
      holdTimeout.current = setTimeout(completeHold, HOLD_DURATION_MS);
      setIsHolding(true);
    },
    onPressOut: () => {
      clearTimeout(holdTimeout.current);
      setIsHolding(false);
    },
    onPress: () => {
      if (!hasCompletedHold.current) onTap();
      hasCompletedHold.current = false;
    },
  };

  return { isHolding, pressHandlers };
}
