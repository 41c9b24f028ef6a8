import { useCallback } from 'react';
import { useStore } from 'zustand';

import type { Settings, Units } from '@/src/domain/settings';

import { useApp } from './useApp';
import { useShowToast } from './useToast';

export function useSettings(): Settings {
  return useStore(useApp().settings.store);
}

export function useUnits(): Units {
  return useStore(useApp().settings.store, (settings) => settings.units);
}

/** The returned function resolves to false, after telling the rider, when the change was not stored. */
export function useUpdateSettings(): (changes: Partial<Settings>) => Promise<boolean> {
  const { settings } = useApp();
  const showToast = useShowToast();
  return useCallback(
    async (changes) => {
      try {
        await settings.update(changes);
        return true;
      } catch {
        showToast({
          tone: 'danger',
          message: 'That change wasn’t saved. Free up some storage and try again.',
        });
        return false;
      }
    },
    [settings, showToast],
  );
}
