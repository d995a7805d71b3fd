import type { NameToCheck } from '@mohar/domain/name-check/contract';
import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { AppText, Button, Card, Stack, StatusChip } from '@/components/common';
import { space } from '@/constants/layout';
import { useNameCheck } from '@/hooks/useNameCheck';
import { makeStyles } from '@/hooks/useTheme';
import { messageOf } from '@/lib/api/errors';
import { RISK_LOOKS } from '@/lib/nameCheck/looks';

interface Props {
  name: NameToCheck;
  /** Absent for the name that the others are compared with. */
  actions?: { choose: () => void; remove: () => void };
}

export function ComparedName({ name, actions }: Props): ReactNode {
  const styles = useStyles();
  const { data, error, refetch } = useNameCheck(name);
  const risk = data?.risk;
  const { markText } = name;
  return (
    <Card aria-label={markText} stripe={risk ? RISK_LOOKS[risk.level].tone : 'grey'} style={styles.card}>
      <Stack gap="sm" style={styles.findings}>
        <AppText variant="subheading">{markText}</AppText>
        {risk && <StatusChip label={say(`names.risk.${risk.level}`)} tone={RISK_LOOKS[risk.level].tone} />}
        <AppText variant="small" color="body" aria-live="polite">
          {risk?.level === 'unknown'
            ? say('names.compare.nothingFound')
            : (risk?.reasons[0] ?? (error ? messageOf(error) : say('names.checking')))}
        </AppText>
      </Stack>
      {error && !risk && (
        <Button label={say('names.compare.retry')} variant="text" compact onPress={() => refetch()} />
      )}
      {actions ? (
        <Stack gap="xxs">
          <Button
            label={say('names.compare.choose')}
            aria-label={say('names.compare.chooseNamed', { markText })}
            variant="outlined"
            compact
            style={styles.action}
            onPress={actions.choose}
          />
          <Button
            label={say('names.compare.remove')}
            aria-label={say('names.compare.removeNamed', { markText })}
            variant="text"
            compact
            style={styles.action}
            onPress={actions.remove}
          />
        </Stack>
      ) : (
        <AppText variant="caption">{say('names.compare.first')}</AppText>
      )}
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: { flexGrow: 1, paddingHorizontal: space.md, borderWidth: 1, borderColor: colors.divider },
  findings: { flexGrow: 1 },
  action: { alignSelf: 'stretch' },
}));
