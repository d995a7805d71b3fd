import type { MatterDetail } from '@mohar/domain/overview/contract';
import { describeNature, statusName } from '@mohar/domain/matters/wording';
import { Fragment, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Button, Divider, ListRow, QueryState } from '@/components/common';
import { WithdrawSheet } from '@/components/matters/WithdrawSheet';
import { useMatters } from '@/hooks/useMatters';
import { navigate } from '@/lib/navigation/navigate';
import { overviewService } from '@/services/overviewApi';
import { say } from '@mohar/domain/wording/phrase';

export function MattersToWithdraw(): ReactNode {
  const active = useMatters({ status: 'active' });
  const [withdrawing, setWithdrawing] = useState<MatterDetail | null>(null);
  return (
    <View>
      <QueryState query={active}>
        {() =>
          active.items.map((matter) => (
            <Fragment key={matter.id}>
              <ListRow
                title={matter.title}
                hint={`${describeNature(matter)} · ${statusName(matter)}`}
                onPress={() => navigate('Matter', { matterId: matter.id })}
                trailing={
                  <Button
                    label={say('myData.withdraw')}
                    aria-label={say('myData.withdraw.named', { title: matter.title })}
                    variant="dangerOutlined"
                    compact
                    onPress={() =>
                      overviewService.matter({ params: { matterId: matter.id } }).then(setWithdrawing)
                    }
                  />
                }
              />
              <Divider />
            </Fragment>
          ))
        }
      </QueryState>
      {active.hasMore && (
        <Button
          label={say('common.showMore')}
          variant="text"
          loading={active.isLoadingMore}
          onPress={active.loadMore}
        />
      )}
      {withdrawing && <WithdrawSheet matter={withdrawing} onClose={() => setWithdrawing(null)} />}
    </View>
  );
}
