import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { ListRow, RowGroup } from '@/components/common';
import { navigate } from '@/lib/navigation/navigate';
import { SERVICE_LOOKS } from '@/lib/serviceLooks';

/** What fewer people need, as quiet rows beneath the tiles. */
export function MoreHelp(): ReactNode {
  return (
    <RowGroup>
      <ListRow
        icon="compass-outline"
        tone="blue"
        title={say('guide.title')}
        hint={say('guide.hint')}
        onPress={() => navigate('Guide')}
      />
      <ListRow
        {...SERVICE_LOOKS.design}
        title={say('guide.more.design')}
        hint={say('guide.more.design.hint')}
        onPress={() => navigate('Packages', { service: 'design' })}
      />
      <ListRow
        icon="copy-outline"
        tone="amber"
        title={say('guide.reportCopy')}
        hint={say('guide.more.copy.hint')}
        onPress={() => navigate('ReportCopy')}
      />
    </RowGroup>
  );
}
