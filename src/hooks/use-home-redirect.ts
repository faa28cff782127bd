import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { goHome } from '@/utils/navigation';

/** Returns to Home once `isActive` is true and the calling screen is focused. */
export function useHomeRedirect(isActive: boolean): void {
  useFocusEffect(
    useCallback(() => {
      if (isActive) goHome();
    }, [isActive]),
  );
}
