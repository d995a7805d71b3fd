import { INBOX_PILES, type InboxPile, PROPOSAL_STATES } from '@mohar/domain/inbox/contract';
import { PAPERS_KEPT_DAYS } from '@mohar/domain/inbox/limits';
import { say } from '@mohar/domain/wording/phrase';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, confirm, CountedTabs, EmptyState, QueryState, Screen, toast } from '@/components/common';
import { DropZone } from '@/components/files';
import { AddPapers } from '@/components/inbox/AddPapers';
import { PaperPane } from '@/components/inbox/PaperPane';
import { ProposalTable } from '@/components/inbox/ProposalTable';
import { useDocketProposals, useInbox, usePaperSender } from '@/hooks/useInbox';
import { useResponsive } from '@/hooks/useResponsive';

export default function InboxScreen(): ReactNode {
  const { isDesktop } = useResponsive();
  const [pile, setPile] = useState<InboxPile>('waiting');
  const [openId, setOpenId] = useState<string>();
  const inbox = useInbox(pile);
  const sender = usePaperSender();
  const docket = useDocketProposals();

  const isWaiting = pile === 'waiting';
  const open = inbox.items.find(({ id }) => id === openId);
  const sure = inbox.items.filter(({ state }) => isWaiting && (state === 'ready' || state === 'repeat'));
  const count = sure.filter(({ state }) => state === 'ready').length;
  const { waiting, beingRead = 0 } = inbox.data ?? {};

  async function docketSure(): Promise<void> {
    const question = {
      title: say('inbox.confirm.title', { count }),
      message: say('inbox.confirm.message'),
      confirmLabel: say('inbox.confirm.yes'),
    };
    if (count > 0 && !(await confirm(question))) return;
    const tally = await docket.mutateAsync(sure, { onError: inbox.refetch });
    if (!Object.values(tally).some(Boolean)) return toast.info(say('inbox.docketedMeanwhile'));
    toast[tally.left > 0 ? 'info' : 'success'](say('inbox.docketed', tally));
  }

  return (
    <DropZone
      prompt={say('inbox.dropHere')}
      multiple
      onDrop={(file) => {
        setPile('waiting');
        sender.send(file);
      }}
      style={styles.fill}
    >
      <View style={styles.panes}>
        <View style={styles.fill}>
          <Screen
            title={say('inbox.title')}
            subtitle={say('inbox.subtitle')}
            onRefresh={inbox.refetch}
            tabs={
              <CountedTabs
                label={say('inbox.title')}
                options={INBOX_PILES.map((value) => ({
                  value,
                  label: say(`inbox.pile.${value}`),
                  count: value === 'waiting' ? waiting : undefined,
                }))}
                value={pile}
                onChange={setPile}
              />
            }
            footer={
              sure.length > 0 && (
                <Button
                  label={
                    count > 0
                      ? say('inbox.docket', { count })
                      : say('inbox.clearRepeats', { count: sure.length })
                  }
                  icon="checkmark-done"
                  onPress={docketSure}
                />
              )
            }
          >
            {isWaiting && !(open && isDesktop) && <AddPapers sender={sender} beingRead={beingRead} />}
            <QueryState query={inbox}>
              {() =>
                inbox.items.length > 0 ? (
                  <ProposalTable
                    proposals={PROPOSAL_STATES.flatMap((shown) =>
                      inbox.items.filter(({ state }) => state === shown),
                    )}
                    hasColumns={isDesktop && !open}
                    openId={openId}
                    onOpen={setOpenId}
                  />
                ) : (
                  beingRead + sender.sending === 0 && (
                    <EmptyState
                      icon="file-tray-outline"
                      title={say('inbox.empty', { pile })}
                      message={say('inbox.emptyHint', { pile, days: PAPERS_KEPT_DAYS })}
                    />
                  )
                )
              }
            </QueryState>
            {inbox.hasMore && (
              <Button
                label={say('inbox.showMore')}
                variant="text"
                loading={inbox.isLoadingMore}
                onPress={inbox.loadMore}
              />
            )}
          </Screen>
        </View>
        {open && (
          <PaperPane
            key={open.id}
            proposal={open}
            isWaiting={isWaiting}
            onClose={() => setOpenId(undefined)}
          />
        )}
      </View>
    </DropZone>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, panes: { flex: 1, flexDirection: 'row' } });
