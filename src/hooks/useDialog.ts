import { useCallback, useEffect, useRef } from 'react';
import { useStore } from 'zustand';

import type { Dialog } from '@/src/store/dialogStore';

import { useApp } from './useApp';

/** The returned function opens a dialog. The dialog closes if the calling component unmounts first. */
export function useShowDialog(): (dialog: Dialog) => void {
  const { showDialog, closeDialog } = useApp().dialogStore.getState();
  const lastDialog = useRef<Dialog | null>(null);

  useEffect(
    () => () => {
      if (lastDialog.current) closeDialog(lastDialog.current);
    },
    [closeDialog],
  );

  return useCallback(
    (dialog) => {
      lastDialog.current = dialog;
      showDialog(dialog);
    },
    [showDialog],
  );
}

/** Opens a dialog that follows state: it is withdrawn when `dialog` becomes null. Memoize `dialog`. */
export function useDialog(dialog: Dialog | null): void {
  const { showDialog, closeDialog } = useApp().dialogStore.getState();
  useEffect(() => {
    if (!dialog) return undefined;
    showDialog(dialog);
    return () => void closeDialog(dialog);
  }, [dialog, showDialog, closeDialog]);
}

export function useVisibleDialog() {
  const { dialogStore } = useApp();
  const dialog = useStore(dialogStore, (state) => state.openDialogs.at(-1));
  return { dialog, closeDialog: dialogStore.getState().closeDialog };
}
