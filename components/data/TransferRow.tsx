import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator } from 'react-native';

import { ActionRow } from '@/components/ui/Row';
import { useThemeColors } from '@/src/hooks/useTheme';
import { useTransferActivity } from '@/src/hooks/useTransfer';
import type { TransferActivity } from '@/src/services/transfer/transferService';
import type { Tone } from '@/src/theme/tokens';

import { ACTIVITY_LABELS } from './activityLabels';

interface TransferRowProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  subtitle: string;
  /** The activities that this row starts. It shows their progress, and is dimmed during any other. */
  activities: readonly TransferActivity[];
  onPress: () => void;
}

export function TransferRow({ activities, subtitle, ...props }: TransferRowProps) {
  const colors = useThemeColors();
  const activity = useTransferActivity();
  const isRunning = activity !== null && activities.includes(activity);
  return (
    <ActionRow
      {...props}
      subtitle={isRunning ? ACTIVITY_LABELS[activity] : subtitle}
      accessory={isRunning ? <ActivityIndicator aria-hidden color={colors.primary} /> : undefined}
      className={activity === null || isRunning ? undefined : 'opacity-40'}
      isDisabled={activity !== null}
    />
  );
}
