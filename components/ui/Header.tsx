import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useGoBack } from '@/src/hooks/useGoBack';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface HeaderProps {
  title: string;
  accessory?: ReactNode;
}

/** The header of a tab. */
export function PageHeader({ title, accessory }: HeaderProps) {
  return (
    <View className="min-h-11 flex-row flex-wrap content-center items-center justify-between gap-x-3">
      <Text variant="pageTitle" role="heading">
        {title}
      </Text>
      {accessory}
    </View>
  );
}

interface BackHeaderProps extends HeaderProps {
  subtitle?: string;
  /** A modal screen closes with a cross. */
  isModal?: boolean;
}

/** The header of a screen above the tabs. */
export function BackHeader({ title, subtitle, accessory, isModal = false }: BackHeaderProps) {
  const goBack = useGoBack();
  return (
    <View className="flex-row items-center gap-3">
      <IconButton
        icon={isModal ? X : ChevronLeft}
        spokenLabel={isModal ? 'Close' : 'Back'}
        onPress={goBack}
      />
      <View className="flex-1">
        <Text variant="title" role="heading" numberOfLines={3}>
          {title}
        </Text>
        {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
      </View>
      {accessory}
    </View>
  );
}
