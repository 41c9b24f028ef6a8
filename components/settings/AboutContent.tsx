import Type from 'lucide-react-native/icons/type';
import Shapes from 'lucide-react-native/icons/shapes';
import { View } from 'react-native';

import { Card, CardHeader, RowGroup } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { SquallMark } from '@/components/ui/SquallMark';
import { Text } from '@/components/ui/Text';
import { version } from '@/package.json';

import { PrivacyRow } from './PrivacyRow';

const CREDITS = [
  { icon: Type, title: 'Inter', subtitle: '© 2020 The Inter Project Authors. SIL Open Font License 1.1' },
  {
    icon: Type,
    title: 'Barlow Semi Condensed',
    subtitle: '© 2017 The Barlow Project Authors. SIL Open Font License 1.1',
  },
  { icon: Shapes, title: 'Lucide icons', subtitle: '© Lucide Icons and Contributors. ISC License' },
];

export function AboutContent() {
  return (
    <>
      <View className="items-center gap-1 pb-3 pt-2">
        <SquallMark size={76} />
        <Text variant="pageTitle" className="pt-2">
          Squall
        </Text>
        <Text variant="caption">Version {version}</Text>
        <Text className="max-w-[300px] pt-1 text-center">
          A training display and interval tracker for the Rogue Echo Bike V3.
        </Text>
      </View>
      <Card className="gap-1.5">
        <CardHeader title="An independent app" />
        <Text>
          Squall isn’t made, endorsed or supported by Rogue Fitness. “Rogue” and “Echo Bike” belong to their
          owner, and appear here only to name the bike that Squall works with.
        </Text>
      </Card>
      <RowGroup>
        <PrivacyRow />
      </RowGroup>
      <SectionLabel title="Credits" />
      <RowGroup>
        {CREDITS.map((credit) => (
          <Row key={credit.title} tone="muted" {...credit} />
        ))}
      </RowGroup>
    </>
  );
}
