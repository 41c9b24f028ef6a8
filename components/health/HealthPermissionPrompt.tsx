import Activity from 'lucide-react-native/icons/activity';
import { useMemo } from 'react';

import { useDialog } from '@/src/hooks/useDialog';
import { useHealthPrompt, useHealthStore, useOpenHealthSettings } from '@/src/hooks/useHealthSync';
import { useUpdateSettings } from '@/src/hooks/useSettings';
import type { Dialog } from '@/src/store/dialogStore';

/** Opens a dialog when a ride was not saved for a reason that the rider can fix. */
export function HealthPermissionPrompt() {
  const { isPromptDue, dismissPrompt } = useHealthPrompt();
  const { storeName, settingsDirections, permission } = useHealthStore();
  const openHealthSettings = useOpenHealthSettings();
  const updateSettings = useUpdateSettings();
  const isUpdateRequired = permission?.status === 'updateRequired';

  const dialog = useMemo((): Dialog | null => {
    if (!isPromptDue) return null;
    const remedy = isUpdateRequired
      ? {
          title: `${storeName} is needed`,
          steps: 'Install or update it from Google Play.',
          label: `Get ${storeName}`,
        }
      : {
          title: `Allow ${storeName}?`,
          steps: `To save it there too, turn on access. ${settingsDirections}`,
          label: `Open ${storeName}`,
        };

    return {
      icon: Activity,
      tone: 'warning',
      title: remedy.title,
      message: `Your ride is safe in Squall, but isn’t in ${storeName} yet. ${remedy.steps}`,
      actions: [
        {
          label: remedy.label,
          variant: 'primary',
          onPress() {
            dismissPrompt();
            openHealthSettings();
          },
        },
        {
          label: 'Turn off health sync',
          onPress() {
            dismissPrompt();
            void updateSettings({ healthSync: false });
          },
        },
        { label: 'Not now', onPress: dismissPrompt },
      ],
      onDismiss: dismissPrompt,
    };
  }, [
    isPromptDue,
    isUpdateRequired,
    storeName,
    settingsDirections,
    dismissPrompt,
    openHealthSettings,
    updateSettings,
  ]);

  useDialog(dialog);
  return null;
}
