import { router } from 'expo-router';

import { DEVICE_ICONS } from '@/components/devices/deviceAppearance';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { useLinkStatus } from '@/src/hooks/useDevices';

import { LinkStatusLine } from './LinkStatusLine';

export function HrSourceCard() {
  const { device } = useLinkStatus('hr');
  const actionLabel = device ? 'Change' : 'Add';

  return (
    <Card className="py-0">
      <Row
        {...(device ? DEVICE_ICONS[device.kind] : { ...DEVICE_ICONS.hrStrap, tone: 'muted' })}
        title={device?.name ?? 'No HR source'}
        subtitle={device ? <LinkStatusLine deviceRole="hr" /> : 'Strap or watch, optional'}
        accessory={
          <Button
            size="small"
            variant="secondary"
            label={actionLabel}
            spokenLabel={`${actionLabel} heart rate source`}
            onPress={() => router.navigate('/scan')}
          />
        }
      />
    </Card>
  );
}
