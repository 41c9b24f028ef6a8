import CircleCheck from 'lucide-react-native/icons/circle-check';
import { ActivityIndicator } from 'react-native';

import { describeLastUse } from '@/components/devices/describeLastUse';
import { DEVICE_ICONS, DEVICE_KIND_LABELS } from '@/components/devices/deviceAppearance';
import { ACTIVE_LINK_STATUSES, StatusLine } from '@/components/devices/StatusLine';
import { ActionRow } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { formatDeviceName, getDeviceRole, type Device } from '@/src/domain/device';
import { useAnnouncement } from '@/src/hooks/useAnnouncement';
import { useConnectDevice } from '@/src/hooks/useConnectDevice';
import { useLinkStatus, useRememberedDevices } from '@/src/hooks/useDevices';
import { useNowMs } from '@/src/hooks/usePlatform';
import { useThemeColors } from '@/src/hooks/useTheme';

import { SignalBars } from './SignalBars';

const FAILURE_MESSAGES = { timeout: 'Timed out.', failed: 'Couldn’t connect.' };
const RETRY_ADVICE = {
  bike: 'Hold CONNECT, then tap to try again.',
  hrStrap: 'Put the strap on, then tap to try again.',
  watch: 'Turn on broadcast, then tap to try again.',
};

export function DeviceRow({ device, rssiDbm }: { device: Device; rssiDbm: number | null }) {
  const colors = useThemeColors();
  const nowMs = useNowMs();
  const link = useLinkStatus(getDeviceRole(device.kind));
  const rememberedDevice = useRememberedDevices().find(({ id }) => id === device.id);
  const { connect, failure } = useConnectDevice();
  const failureMessage = failure && `${FAILURE_MESSAGES[failure]} ${RETRY_ADVICE[device.kind]}`;
  useAnnouncement(failureMessage);
  const state = link.device?.id === device.id ? link.state : 'off';
  const rowProps = {
    ...DEVICE_ICONS[device.kind],
    title: formatDeviceName(device.name),
    onPress: () => void connect(device),
  };

  if (state === 'connected') {
    return (
      <ActionRow
        {...rowProps}
        isDisabled
        tone="success"
        subtitle={<StatusLine {...ACTIVE_LINK_STATUSES.connected} />}
        accessory={<CircleCheck size={22} color={colors.success} />}
      />
    );
  }
  if (state === 'connecting' || state === 'lost') {
    return (
      <ActionRow
        {...rowProps}
        isDisabled
        subtitle={<StatusLine {...ACTIVE_LINK_STATUSES[state]} />}
        accessory={<ActivityIndicator aria-hidden color={colors.primary} />}
      />
    );
  }

  const failureText = failureMessage && (
    <Text variant="caption" className="text-danger">
      {failureMessage}
    </Text>
  );
  const detail = rememberedDevice ? describeLastUse(rememberedDevice, nowMs) : 'Tap to connect';
  const kindPrefix = device.kind === 'bike' ? '' : `${DEVICE_KIND_LABELS[device.kind]} · `;
  return (
    <ActionRow
      {...rowProps}
      subtitle={failureText ?? kindPrefix + detail}
      accessory={
        rssiDbm === null ? <Text variant="caption">Not seen</Text> : <SignalBars rssiDbm={rssiDbm} />
      }
    />
  );
}
