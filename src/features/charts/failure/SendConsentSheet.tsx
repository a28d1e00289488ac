import { useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { type Segment, SegmentedControl } from '@/components/SegmentedControl';
import { Sheet } from '@/components/Sheet';
import { RETENTION_DAYS } from '@/core/backend/chartPhotos';

const NETWORK_SEGMENTS: Segment<boolean>[] = [
  { value: false, label: 'Wi-Fi only' },
  { value: true, label: 'Wi-Fi or cellular' },
];

interface Props {
  onAgree(allowsCellular: boolean): void;
  onClose(): void;
}

export function SendConsentSheet({ onAgree, onClose }: Props) {
  const [allowsCellular, setAllowsCellular] = useState(false);
  return (
    <Sheet overline="Optional" title="Help improve Charts" onClose={onClose}>
      <AppText tone="secondary">
        Starwend’s developers study photos that couldn’t be matched, so that more of them work in future.
      </AppText>
      <RowGroup>
        <Row
          accessible
          icon="image-outline"
          title="What’s sent"
          subtitle="This photo, a random chart number and the app’s version"
        />
        <Row
          accessible
          icon="shield-checkmark-outline"
          title="What’s left out"
          subtitle="The location, time and camera details saved in the photo"
        />
        <Row
          accessible
          icon="hourglass-outline"
          title="How long it’s kept"
          subtitle={`Deleted from our server after ${RETENTION_DAYS} days`}
        />
      </RowGroup>
      <SegmentedControl
        label="Send over"
        segments={NETWORK_SEGMENTS}
        selectedValue={allowsCellular}
        onChange={setAllowsCellular}
      />
      <View>
        <Button label="Agree and send" onPress={() => onAgree(allowsCellular)} />
        <Button label="Not now" variant="plain" onPress={onClose} />
      </View>
    </Sheet>
  );
}
