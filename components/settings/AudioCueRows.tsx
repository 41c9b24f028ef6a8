import Play from 'lucide-react-native/icons/play';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { Platform, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ToggleRow } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useCuePreview } from '@/src/hooks/useCuePreview';
import { useSettings, useUpdateSettings } from '@/src/hooks/useSettings';

const VOLUME_NOTE =
  Platform.OS === 'ios'
    ? 'They play over your music. Your iPhone may silence them while it’s locked or in another app.'
    : 'They play over your music. Turn it up to hear them over the fan.';

export function AudioCueRows() {
  const { audioCues } = useSettings();
  const updateSettings = useUpdateSettings();
  const { isPlaying, playPreview } = useCuePreview();
  return (
    <View>
      <ToggleRow
        icon={Volume2}
        title="Audio cues"
        subtitle={audioCues ? 'Follow your media volume' : 'Flash and vibration only'}
        isOn={audioCues}
        onChange={(isOn) => void updateSettings({ audioCues: isOn })}
      />
      {audioCues && (
        <View className="flex-row items-center gap-3 pb-3">
          <Text variant="caption" className="flex-1">
            {VOLUME_NOTE}
          </Text>
          <Button
            label="Test"
            spokenLabel="Test audio cues"
            icon={Play}
            isIconFilled
            variant="secondary"
            size="small"
            isBusy={isPlaying}
            onPress={playPreview}
          />
        </View>
      )}
    </View>
  );
}
