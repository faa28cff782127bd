import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '@/contexts/services-context';

import { useAppStateChange } from './use-app-state';

/** Connects React Query to the device's state, and deletes the cached files that a killed process left. */
export function useAppLifecycle(): void {
  const { imagePicker, microphone, watchConnection } = useServices();

  useAppStateChange((status) => focusManager.setFocused(status === 'active'));

  useEffect(() => onlineManager.setEventListener(watchConnection), [watchConnection]);

  useEffect(() => {
    microphone.deleteRecordings();
    imagePicker.deletePickedImages();
  }, [imagePicker, microphone]);
}
