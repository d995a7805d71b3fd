import type { NameToCheck } from '@mohar/domain/name-check/contract';
import { type ReactNode, use, useEffect, useEffectEvent, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListRow, QueryState, RowGroup } from '@/components/common';
import { RevealContext } from '@/components/shell/ScrollArea';
import { space } from '@/constants/layout';
import { useNameCheck } from '@/hooks/useNameCheck';
import { ReportCards } from './ReportCards';

export function CheckPreview(): ReactNode {
  return (
    <RowGroup title="What we look for">
      <ListRow
        icon="hand-left-outline"
        tone="amber"
        title="Names that get refused"
        hint="Those that only describe or praise, places and protected names"
      />
      <ListRow
        icon="git-compare-outline"
        tone="violet"
        title="Marks like yours"
        hint="By spelling, sound and meaning, in Indian scripts too"
      />
      <ListRow
        icon="pricetags-outline"
        tone="blue"
        title="The wrong class"
        hint="Government fees are not refunded after a mistake"
      />
    </RowGroup>
  );
}

export function CheckResult({ name }: { name: NameToCheck }): ReactNode {
  const query = useNameCheck(name);
  const reveal = use(RevealContext);
  const view = useRef<View>(null);
  const scrollHere = useEffectEvent(() => view.current && reveal(view.current));
  // Again once it has loaded, since only then is the page long enough.
  useEffect(() => void scrollHere(), [query.isPending]);
  return (
    <View ref={view} collapsable={false} role="region" aria-label="Report" style={styles.cards}>
      <QueryState query={query}>{(report) => <ReportCards report={report} />}</QueryState>
    </View>
  );
}

const styles = StyleSheet.create({ cards: { gap: space.lg } });
