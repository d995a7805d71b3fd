import type { CSSProperties, ReactElement, ReactNode } from 'react';
import { space, TOUCH_TARGET } from '@/constants/layout';
import {
  type Action,
  AppText,
  Button,
  Card,
  IconButton,
  Row,
  Sheet,
  Stack,
  toast,
  useResponsive,
  useTheme,
} from './kit';
import { closeSheet, openSheet } from './sheets';
import { unbroken } from './words';

/** A pair is a line with a quieter one beneath it. */
type Cell = string | number | null | [string, string | null | false | undefined] | ReactElement;

export interface TableProps<Item> {
  /** By heading. The first names the row. */
  columns: Record<string, (item: Item) => Cell>;
  /** The first gets a button, and the rest wait behind another. */
  actions?: (item: Item) => (Action | false)[];
  /** A row that needs nothing has all its actions behind More. */
  isSettled?: (item: Item) => boolean;
}

function alignmentOf(heading: string = ''): 'left' | 'right' {
  return ['Amount', 'Price', 'Matters', 'Actions'].includes(heading) ? 'right' : 'left';
}

function CellContent({ cell, heading, leads }: { cell: Cell; heading?: string; leads: boolean }): ReactNode {
  const textAlign = alignmentOf(heading);
  const [main, note] = Array.isArray(cell) ? cell : [cell];
  return (
    <Stack gap="xxs">
      {typeof main === 'object' ? (
        <div style={{ minWidth: 'max-content' }}>{main}</div>
      ) : (
        <AppText variant="small" weight={leads ? 'semibold' : 'regular'} style={{ textAlign }}>
          {main}
        </AppText>
      )}
      {note ? (
        <AppText variant="caption" style={{ textAlign }}>
          {textAlign === 'right' ? unbroken(note) : note}
        </AppText>
      ) : null}
    </Stack>
  );
}

function offerActions(name: string, actions: Action[]): void {
  async function choose({ onPress }: Action): Promise<void> {
    closeSheet();
    await onPress();
  }
  openSheet(
    <Sheet title={name} onClose={closeSheet}>
      {actions.map((action) => (
        <Button
          key={action.label}
          {...action}
          variant="outlined"
          onPress={() => void choose(action).catch(toast.error)}
        />
      ))}
    </Sheet>,
  );
}

function RowActions({
  name,
  actions,
  keepsRoom,
  isSettled,
}: {
  name: string;
  actions: (Action | false)[];
  keepsRoom: boolean;
  isSettled?: boolean;
}): ReactNode {
  const offered = actions.filter((action) => action !== false);
  const first = isSettled ? undefined : offered[0];
  const rest = offered.filter((action) => action !== first);
  return (
    <Row gap="xs" justify="flex-end">
      {first && <Button {...first} aria-label={`${first.label}: ${name}`} variant="outlined" compact />}
      {keepsRoom && rest.length === 0 && <div style={{ width: TOUCH_TARGET }} />}
      {rest.length > 0 && (
        <IconButton
          icon="ellipsis-vertical"
          label={`More for ${name}`}
          onPress={() => offerActions(name, rest)}
        />
      )}
    </Row>
  );
}

type Filled<Item> = TableProps<Item> & { items: Item[] };

const HEADING_WIDTH = 84;

function Cards<Item>({ items, columns, actions, isSettled }: Filled<Item>): ReactNode {
  const headings = Object.keys(columns).slice(1);
  return items.map((item, row) => {
    const [first = null, ...rest] = Object.values(columns).map((cellOf) => cellOf(item));
    const offered = actions?.(item) ?? [];
    const isQuiet = isSettled?.(item);
    const buttons = offered.some(Boolean) && (
      <RowActions name={String([first].flat()[0])} actions={offered} keepsRoom={false} isSettled={isQuiet} />
    );
    return (
      <Card key={row}>
        <Row>
          <Stack grow>
            <CellContent cell={first} leads />
          </Stack>
          {isQuiet && buttons}
        </Row>
        {rest.map(
          (cell, at) =>
            cell !== null && (
              <Row key={at} gap="sm" align="flex-start">
                <AppText variant="small" color="muted" style={{ width: HEADING_WIDTH }}>
                  {headings[at]}
                </AppText>
                <Stack grow>
                  <CellContent cell={cell} leads={false} />
                </Stack>
              </Row>
            ),
        )}
        {!isQuiet && buttons}
      </Card>
    );
  });
}

/** A real table, so that columns size themselves and screen readers can follow them. */
function Rows<Item>({ items, columns, actions, isSettled }: Filled<Item>): ReactNode {
  const { colors } = useTheme();
  const headings = Object.keys(columns);
  const anyHasMore = items.some((item) => (actions?.(item).filter(Boolean).length ?? 0) > 1);
  const cellStyle = (heading?: string): CSSProperties => ({
    padding: space.md,
    textAlign: alignmentOf(heading),
    ...(heading === headings[0] && { paddingLeft: space.lg }),
  });
  return (
    <Card flush>
      <div tabIndex={0} style={{ overflowX: 'auto' }}>
        <table style={{ width: '100%', borderCollapse: 'collapse' }}>
          <thead>
            <tr>
              {[...headings, ...(actions ? ['Actions'] : [])].map((heading) => (
                <th key={heading} scope="col" style={cellStyle(heading)}>
                  <AppText variant="overline">{heading}</AppText>
                </th>
              ))}
            </tr>
          </thead>
          <tbody>
            {items.map((item, row) => {
              const cells = Object.values(columns).map((cellOf) => cellOf(item));
              return (
                <tr key={row} style={{ borderTop: `1px solid ${colors.divider}` }}>
                  {cells.map((cell, at) => (
                    <td key={at} style={cellStyle(headings[at])}>
                      <CellContent cell={cell} heading={headings[at]} leads={at === 0} />
                    </td>
                  ))}
                  {actions && (
                    <td style={{ ...cellStyle(), width: 1 }}>
                      <div style={{ width: 'max-content', marginLeft: 'auto' }}>
                        <RowActions
                          name={String(cells.flat()[0])}
                          actions={actions(item)}
                          keepsRoom={anyHasMore}
                          isSettled={isSettled?.(item)}
                        />
                      </div>
                    </td>
                  )}
                </tr>
              );
            })}
          </tbody>
        </table>
      </div>
    </Card>
  );
}

/** On a phone each row is a card, since its amount and button would lie off the screen. */
export function Table<Item>(props: Filled<Item>): ReactNode {
  return useResponsive().isWide ? <Rows {...props} /> : <Cards {...props} />;
}
