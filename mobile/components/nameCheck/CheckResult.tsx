import type { NameToCheck } from '@mohar/domain/name-check/contract';
import { say } from '@mohar/domain/wording/phrase';
import { type ReactNode, use, useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListRow, QueryState, RowGroup } from '@/components/common';
import { RevealContext } from '../common/frame/ScrollArea';
import { space } from '@/constants/layout';
import { useNameCheck } from '@/hooks/useNameCheck';
import { CompareButton, CompareNames } from './CompareNames';
import { ReportCards } from './ReportCards';

export function CheckPreview(): ReactNode {
  return (
    <RowGroup title={say('names.preview.title')}>
      <ListRow
        icon="hand-left-outline"
        tone="amber"
        title={say('names.preview.grounds')}
        hint={say('names.groundsHint')}
      />
      <ListRow
        icon="git-compare-outline"
        tone="violet"
        title={say('names.preview.marks')}
        hint={say('names.preview.marksHint')}
      />
      <ListRow
        icon="pricetags-outline"
        tone="blue"
        title={say('names.preview.class')}
        hint={say('names.preview.classHint')}
      />
    </RowGroup>
  );
}

export function CheckResult({
  name,
  onChangeMark,
  children,
}: {
  name: NameToCheck;
  onChangeMark: (markText: string) => void;
  children: ReactNode;
}): ReactNode {
  const query = useNameCheck(name);
  const [isComparing, setComparing] = useState(false);
  const reveal = use(RevealContext);
  const view = useRef<View>(null);
  const scrollHere = useEffectEvent(() => view.current && reveal(view.current));
  // Again once it has loaded, since only then is the page long enough.
  useEffect(() => void scrollHere(), [query.isPending]);
  return (
    <View
      ref={view}
      collapsable={false}
      role="region"
      aria-label={say('names.report.region')}
      style={styles.cards}
    >
      <QueryState query={query}>
        {(report) => (
          <ReportCards report={report} wayOn={<CompareButton onPress={() => setComparing(true)} />}>
            {children}
          </ReportCards>
        )}
      </QueryState>
      {query.error && !query.data && children}
      <CompareNames
        name={name}
        isOpen={isComparing}
        onChoose={onChangeMark}
        onClose={() => setComparing(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ cards: { gap: space.lg } });
