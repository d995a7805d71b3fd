import { actionTitle } from '@mohar/domain/inbox/actions';
import type { Proposal, ProposalState } from '@mohar/domain/inbox/contract';
import { say, word } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText, Card, SplitRow, Stack, StatusChip, Touchable } from '@/components/common';
import type { Tone } from '@/constants/colors';
import { space } from '@/constants/layout';
import { makeStyles } from '@/hooks/useTheme';

interface Props {
  proposals: Proposal[];
  hasColumns: boolean;
  openId?: string;
  onOpen: (id: string) => void;
}

const COLUMN_SHARES = { matter: 3, step: 3, dated: 1.7, follows: 4.3, state: 2.1 };
type Column = keyof typeof COLUMN_SHARES;
const COLUMNS = Object.keys(COLUMN_SHARES) as Column[];

export const STATE_TONES: Record<ProposalState, Tone> = {
  check: 'amber',
  unmatched: 'red',
  ready: 'green',
  repeat: 'grey',
  docketed: 'blue',
  dismissed: 'grey',
};

export function headingOf({ matter, applicationNo: number }: Proposal): string {
  return matter?.title ?? (number ? say('inbox.number', { number }) : say('inbox.noNumber'));
}

function cellsOf(proposal: Proposal): Record<Column, ReactNode> {
  const { matter, applicationNo, action, kind, source, happenedOn, follows, remark, state } = proposal;
  return {
    matter: (
      <Stack gap="xxs" grow>
        <AppText variant="strong">{headingOf(proposal)}</AppText>
        {matter && (
          <AppText variant="caption">
            {say('inbox.whose', {
              client: matter.clientName,
              number: applicationNo ?? '',
              niceClass: matter.niceClass ?? 0,
            })}
          </AppText>
        )}
      </Stack>
    ),
    step: (
      <Stack gap="xxs">
        <AppText variant="label">
          {action ? word(actionTitle(action)) : say('inbox.noAction', { kind })}
        </AppText>
        <AppText variant="caption">{source}</AppText>
      </Stack>
    ),
    dated: (
      <AppText variant="label" color={happenedOn ? 'text' : 'muted'}>
        {happenedOn ? say('common.day', { day: happenedOn }) : say('inbox.noDate')}
      </AppText>
    ),
    follows: (remark || follows.length > 0) && (
      <AppText variant="small">{remark ?? follows.join('\n')}</AppText>
    ),
    state: <StatusChip label={say(`inbox.state.${state}`)} tone={STATE_TONES[state]} />,
  };
}

function InColumns({
  columns,
  cellOf,
}: {
  columns: Column[];
  cellOf: (column: Column) => ReactNode;
}): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.columns}>
      {columns.map((column) => (
        <View key={column} style={[{ flex: COLUMN_SHARES[column] }, column === 'state' && styles.chipCell]}>
          {cellOf(column)}
        </View>
      ))}
    </View>
  );
}

function ProposalCells({ proposal, columns }: { proposal: Proposal; columns?: Column[] }): ReactNode {
  const cells = cellsOf(proposal);
  if (columns) return <InColumns columns={columns} cellOf={(column) => cells[column]} />;
  return (
    <>
      <SplitRow end={cells.state} align="flex-start">
        {cells.matter}
      </SplitRow>
      <SplitRow end={cells.dated} align="flex-start">
        <Stack grow>{cells.step}</Stack>
      </SplitRow>
      {cells.follows}
    </>
  );
}

export function ProposalTable({ proposals, hasColumns, openId, onOpen }: Props): ReactNode {
  const styles = useStyles();
  const hasSequel = proposals.some(({ remark, follows }) => remark ?? follows.length > 0);
  const columns = hasColumns ? COLUMNS.filter((column) => hasSequel || column !== 'follows') : undefined;
  return (
    <Card flush style={styles.table}>
      {columns && (
        <View style={[styles.row, styles.head]}>
          <InColumns
            columns={columns}
            cellOf={(column) => <AppText variant="overline">{say(`inbox.column.${column}`)}</AppText>}
          />
        </View>
      )}
      {proposals.map((proposal) => (
        <Touchable
          key={proposal.id}
          current={proposal.id === openId}
          onPress={() => onOpen(proposal.id)}
          style={[styles.row, proposal.id === openId && styles.open]}
        >
          <ProposalCells proposal={proposal} columns={columns} />
        </Touchable>
      ))}
    </Card>
  );
}

const useStyles = makeStyles(({ colors, tones }) => ({
  table: { gap: 0, overflow: 'hidden' },
  row: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  head: { backgroundColor: colors.sunken },
  open: { backgroundColor: tones.navy.tint },
  columns: { flexDirection: 'row', gap: space.md },
  chipCell: { alignItems: 'flex-start' },
}));
