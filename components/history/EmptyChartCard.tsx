import Svg, { Path } from 'react-native-svg';

import { Card, CardHeader } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useThemeColors } from '@/src/hooks/useTheme';

const OUTLINE_PATH = 'M4,40L52,31L100,35L148,21L196,25L244,12L296,6';

/** Stands in for a chart that has no data, and says how to get some. */
export function EmptyChartCard({ title, message }: { title: string; message: string }) {
  const colors = useThemeColors();
  return (
    <Card className="gap-2">
      <CardHeader title={title} />
      <Svg aria-hidden width="100%" height={46} viewBox="0 0 300 46">
        <Path
          d={OUTLINE_PATH}
          fill="none"
          stroke={colors.muted}
          strokeOpacity={0.4}
          strokeWidth={2}
          strokeDasharray="2 6"
          strokeLinecap="round"
        />
      </Svg>
      <Text variant="caption">{message}</Text>
    </Card>
  );
}
