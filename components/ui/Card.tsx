import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { mergeClasses } from '@/src/utils/mergeClasses';

import { SpringPressable, type SpringPressableProps } from './SpringPressable';
import { Text } from './Text';

const CARD_CLASS = 'rounded-card border border-border bg-surface p-3.5';

export function Card({ className, ...props }: ViewProps) {
  return <View className={mergeClasses(CARD_CLASS, className)} {...props} />;
}

export function PressableCard({ className, ...props }: SpringPressableProps) {
  return <SpringPressable className={mergeClasses(CARD_CLASS, className)} {...props} />;
}

/** A card's label, with an optional badge or note at the other end. */
export function CardHeader({ title, accessory }: { title: string; accessory?: ReactNode }) {
  return (
    <View className="flex-row items-center justify-between gap-2">
      <Text variant="label" role="heading" className="shrink">
        {title}
      </Text>
      {accessory}
    </View>
  );
}

export function Divider() {
  return <View className="h-px bg-border" />;
}

/** A card of rows, with a divider between each two. */
export function RowGroup({ children }: { children: ReactNode }) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card className="py-0.5">
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
