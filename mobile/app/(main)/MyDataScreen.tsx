import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { AppText, Button, ListRow, RowGroup, Screen, SectionCard } from '@/components/common';
import { useMay } from '@/hooks/useAccess';
import { navigate } from '@/lib/navigation/navigate';
import { downloadMyData } from '@/lib/privacy/downloadMyData';

export default function MyDataScreen(): ReactNode {
  const mayDelete = useMay('deleteAccount');
  return (
    <Screen title={say('screens.MyData')} narrow>
      <SectionCard title={say('myData.copy.title')} icon="archive" tone="blue">
        <AppText color="body">{say('myData.copy.message')}</AppText>
        <Button label={say('myData.download')} icon="download-outline" onPress={downloadMyData} />
      </SectionCard>
      <RowGroup>
        <ListRow
          icon="shield-checkmark"
          tone="green"
          title={say('myData.readNotice')}
          onPress={() => navigate('Legal', { document: 'privacy' })}
        />
        {mayDelete && (
          <ListRow
            icon="trash-outline"
            title={say('myData.delete')}
            onPress={() => navigate('DeleteAccount')}
            danger
          />
        )}
      </RowGroup>
    </Screen>
  );
}
