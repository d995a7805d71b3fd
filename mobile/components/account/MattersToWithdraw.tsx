import type { MatterDetail } from '@mohar/domain/overview/contract';
import { describeNature, statusName } from '@mohar/domain/matters/wording';
import { Fragment, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Button, Divider, ListRow, QueryState } from '@/components/common';
import { WithdrawSheet } from '@/components/matters/WithdrawSheet';
import { useMatters } from '@/hooks/useMatters';
import { navigate } from '@/lib/navigation/navigate';
import { overviewService } from '@/services/overviewApi';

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
                    label="Withdraw"
                    aria-label={`Withdraw ${matter.title}`}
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
        <Button label="Show more" variant="text" loading={active.isLoadingMore} onPress={active.loadMore} />
      )}
      {withdrawing && <WithdrawSheet matter={withdrawing} onClose={() => setWithdrawing(null)} />}
    </View>
  );
}
