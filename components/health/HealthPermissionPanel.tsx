import Activity from 'lucide-react-native/icons/activity';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { TEXT_CLASSES } from '@/components/ui/tones';
import { useShowDialog } from '@/src/hooks/useDialog';
import { useHealthStore, useOpenHealthSettings, useRequestHealthPermission } from '@/src/hooks/useHealthSync';
import { mergeClasses } from '@/src/utils/mergeClasses';

import { describePermission } from './describePermission';

/** The permission's status, and the action that changes it. */
export function HealthPermissionPanel() {
  const { storeName, settingsDirections, permission } = useHealthStore();
  const requestPermission = useRequestHealthPermission();
  const openHealthSettings = useOpenHealthSettings();
  const showDialog = useShowDialog();
  const { title, tone, detail, action } = describePermission(permission, storeName);

  /** Neither system reports that it has stopped asking, so a request that changes nothing leads to its settings. */
  async function requestAccess() {
    const result = await requestPermission();
    const isUnchanged =
      result?.status === 'denied' || (result?.status === 'partial' && permission?.status === 'partial');
    if (!isUnchanged) return;
    showDialog({
      icon: Activity,
      tone: 'primary',
      title: `Change it in ${storeName}`,
      message: `Your phone won’t keep asking, but you can turn on access yourself. ${settingsDirections}`,
      actions: [
        { label: `Open ${storeName}`, variant: 'primary', onPress: openHealthSettings },
        { label: 'Not now' },
      ],
    });
  }

  return (
    <View className="flex-row items-center gap-3">
      <View aria-live="polite" className="flex-1">
        <Text className={mergeClasses('font-bold text-[14px]', tone !== 'muted' && TEXT_CLASSES[tone])}>
          {title}
        </Text>
        <Text variant="caption">{detail}</Text>
      </View>
      {action && (
        <Button
          variant="secondary"
          size="small"
          label={action.label}
          spokenLabel={`${action.label}, ${storeName}`}
          onPress={action.kind === 'request' ? () => void requestAccess() : openHealthSettings}
        />
      )}
    </View>
  );
}
