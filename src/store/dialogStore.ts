import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { createStore } from 'zustand/vanilla';

import type { Tone } from '@/src/theme/tokens';

export interface DialogAction {
  label: string;
  variant?: 'primary' | 'secondary' | 'danger' | 'dangerSolid';
  /** Runs after the dialog has closed. */
  onPress?: () => void;
}

export interface Dialog {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  message?: string;
  /** Drawn between the message and the actions. */
  content?: ReactNode;
  /** From top to bottom. */
  actions: readonly DialogAction[];
  /** When true, the backdrop and Android's back button do not close the dialog. */
  requiresChoice?: boolean;
  /** Runs when the backdrop or Android's back button closes the dialog. */
  onDismiss?: () => void;
}

interface DialogState {
  /** Only the last one is drawn. */
  openDialogs: readonly Dialog[];
  /** Replaces an open dialog with the same title, so that a double tap opens one. */
  showDialog(dialog: Dialog): void;
  /** Returns false when `dialog` was already closed. */
  closeDialog(dialog: Dialog): boolean;
}

export function createDialogStore() {
  return createStore<DialogState>((set, get) => ({
    openDialogs: [],
    showDialog(dialog) {
      set({ openDialogs: [...get().openDialogs.filter(({ title }) => title !== dialog.title), dialog] });
    },
    closeDialog(dialog) {
      const { openDialogs } = get();
      if (!openDialogs.includes(dialog)) return false;
      set({ openDialogs: openDialogs.filter((openDialog) => openDialog !== dialog) });
      return true;
    },
  }));
}
