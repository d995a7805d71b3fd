import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { AppText, Card, Divider, IconButton, ListScreen } from '@/components/common';
import { CopyHeading } from '@/components/copies/CopyHeading';
import { COPY_LOOK } from '@/components/copies/looks';
import { useCopies } from '@/hooks/useCopies';
import { navigate } from '@/lib/navigation/navigate';

export default function CopiesScreen(): ReactNode {
  const report = { label: say('copies.report'), onPress: () => navigate('ReportCopy') };
  return (
    <ListScreen
      title={say('copies.title')}
      subtitle={say('copies.subtitle')}
      actions={<IconButton {...report} icon="add" variant="header" />}
      query={useCopies()}
      empty={{
        icon: COPY_LOOK.icon,
        title: say('copies.empty'),
        message: say('copies.emptyHint'),
        action: report,
      }}
      renderItem={(copy) => (
        <Card onPress={() => navigate('Copy', { copyId: copy.id })} style={{ flexGrow: 1 }}>
          <CopyHeading copy={copy} />
          <Divider />
          <AppText variant="small" color="body" numberOfLines={2}>
            {say('copies.of', { subject: copy.subject })}
          </AppText>
        </Card>
      )}
    />
  );
}
