import { formatDay, formatInstant } from '@mohar/domain/india/dates';
import type { AlertDetail } from '@mohar/domain/watch/alerts-contract';
import type { ReactNode } from 'react';
import { AppText, Facts, Icon, Notice, Row, SectionCard } from '@/components/common';
import { useTheme } from '@/hooks/useTheme';

/** Goes above any offer to oppose, since a correction may cancel the advertisement. */
export function AlertCorrection({ alert }: { alert: AlertDetail }): ReactNode {
  if (!alert.corrigenda) return null;
  return (
    <Notice tone="amber" title="A later Journal corrected this application" message={alert.corrigenda} />
  );
}

export function AlertReasons({ alert }: { alert: AlertDetail }): ReactNode {
  const { colors } = useTheme();
  const { loggedBy, reasons, note, entry } = alert;
  if (reasons.length === 0 && !note) return null;
  const origin = loggedBy
    ? `Found and scored by ${loggedBy}`
    : 'Compared automatically. A score is not a legal opinion.';
  return (
    <SectionCard title="Why it was flagged" icon="git-compare-outline" tone="orange" hint={origin}>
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
      {entry?.readFromPicture && (
        <AppText variant="caption">
          The words were read from a picture and may be wrong, so check the logo itself.
        </AppText>
      )}
    </SectionCard>
  );
}

export function AlertFacts({ alert }: { alert: AlertDetail }): ReactNode {
  const { entry, advertisedOn } = alert;
  return (
    <SectionCard title="What was found" icon="newspaper-outline" tone="blue">
      <Facts
        facts={[
          { label: 'Source', value: alert.source, wide: true },
          { label: 'Applied for by', value: entry?.proprietor, wide: true },
          { label: 'Application number', value: alert.applicationNo },
          { label: 'Status on the register', value: entry?.status },
          { label: 'Filed on', value: entry?.filedOn && formatDay(entry.filedOn) },
          { label: 'Advertised on', value: advertisedOn && formatDay(advertisedOn) },
          { label: 'Found on', value: formatInstant(alert.foundAt, 'D MMM YYYY') },
          { label: 'Found by', value: alert.loggedBy },
          { label: 'Goods or services', value: entry?.goods, wide: true },
        ]}
      />
    </SectionCard>
  );
}
