import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ListRow, Sheet } from '@/components/common';
import { navigate } from '@/lib/navigation/navigate';
import { SERVICE_LOOKS } from '@/lib/serviceLooks';

export function MoreServicesSheet({ onClose }: { onClose: () => void }): ReactNode {
  const open: typeof navigate = (name, ...params) => {
    onClose();
    navigate(name, ...params);
  };
  return (
    <Sheet title={say('home.services.more')} onClose={onClose}>
      <View>
        <ListRow
          icon="compass-outline"
          tone="blue"
          title={say('guide.title')}
          hint={say('guide.hint')}
          onPress={() => open('Guide')}
        />
        <ListRow
          {...SERVICE_LOOKS.design}
          title={say('guide.more.design')}
          hint={say('guide.more.design.hint')}
          onPress={() => open('Packages', { service: 'design' })}
        />
        <ListRow
          icon="copy-outline"
          tone="amber"
          title={say('guide.reportCopy')}
          hint={say('guide.more.copy.hint')}
          onPress={() => open('ReportCopy')}
        />
        <ListRow
          icon="navigate-outline"
          tone="teal"
          title={say('screens.TrackApplication')}
          hint={say('home.services.track')}
          onPress={() => open('TrackApplication')}
        />
      </View>
    </Sheet>
  );
}
