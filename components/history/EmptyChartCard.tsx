import ChartLine from 'lucide-react-native/icons/chart-line';
import { View } from 'react-native';

import { Card, CardHeader } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useThemeColors } from '@/src/hooks/useTheme';

/** Stands in for a chart that has no data, and says how to get some. */
export function EmptyChartCard({ title, message }: { title: string; message: string }) {
  const colors = useThemeColors();
  return (
    <Card className="gap-2.5">
      <CardHeader title={title} />
      <View className="items-center gap-2 rounded-control border border-dashed border-border px-6 py-4">
        <ChartLine size={22} color={colors.muted} />
        <Text variant="caption" className="text-center">
          {message}
        </Text>
      </View>
    </Card>
  );
}
