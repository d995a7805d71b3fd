import { formatDay, formatInstant } from '@mohar/domain/india/dates';
import type { AlertDetail } from '@mohar/domain/watch/alerts-contract';
import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { AppText, Facts, Icon, Notice, Row, SectionCard } from '@/components/common';
import { useTheme } from '@/hooks/useTheme';

/** Goes above any offer to oppose, since a correction may cancel the advertisement. */
export function AlertCorrection({ alert }: { alert: AlertDetail }): ReactNode {
  if (!alert.corrigenda) return null;
  return <Notice tone="amber" title={say('alerts.corrigendum')} message={alert.corrigenda} />;
}

export function AlertReasons({ alert }: { alert: AlertDetail }): ReactNode {
  const { colors } = useTheme();
  const { loggedBy, reasons, note, entry } = alert;
  if (reasons.length === 0 && !note) return null;
  const origin = loggedBy ? say('alerts.scoredBy', { name: loggedBy }) : say('alerts.automatic');
  return (
    <SectionCard title={say('alerts.why')} icon="git-compare-outline" tone="orange" hint={origin}>
      {reasons.map((reason) => (
        <Row key={reason} gap="sm" align="flex-start">
          <Icon name="checkmark-circle" size={20} color={colors.accent} />
          <AppText color="body" grow>
            {reason}
          </AppText>
        </Row>
      ))}
      {note ? (
        <AppText color="body" selectable>
          {note}
        </AppText>
      ) : null}
      {entry?.readFromPicture && <AppText variant="caption">{say('alerts.readFromPicture')}</AppText>}
    </SectionCard>
  );
}

export function AlertFacts({ alert }: { alert: AlertDetail }): ReactNode {
  const { entry, advertisedOn } = alert;
  return (
    <SectionCard title={say('alerts.facts')} icon="newspaper-outline" tone="blue">
      <Facts
        facts={[
          { label: say('alerts.source'), value: alert.source, wide: true },
          { label: say('opposing.proprietor'), value: entry?.proprietor, wide: true },
          { label: say('opposing.number'), value: alert.applicationNo },
          { label: say('alerts.registerStatus'), value: entry?.status },
          { label: say('alerts.filedOn'), value: entry?.filedOn && formatDay(entry.filedOn) },
          { label: say('alerts.advertisedOn'), value: advertisedOn && formatDay(advertisedOn) },
          { label: say('alerts.foundOn'), value: formatInstant(alert.foundAt, 'D MMM YYYY') },
          { label: say('alerts.foundBy'), value: alert.loggedBy },
          { label: say('people.alertAnsweredBy', { status: alert.status }), value: alert.answeredBy },
          { label: say('names.mark.goods'), value: entry?.goods, wide: true },
        ]}
      />
    </SectionCard>
  );
}
