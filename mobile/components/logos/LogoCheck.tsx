import { nameClasses } from '@mohar/domain/classes/nice-classes';
import type { LogoCheck as Check } from '@mohar/domain/logos/contract';
import { ALERT_LIKENESS } from '@mohar/domain/logos/match';
import { formatSimilarity } from '@mohar/domain/watch/wording';
import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Notice, QueryState, Row, Stack, StatusChip } from '@/components/common';
import { EntryPicture } from '@/components/register/EntryPicture';
import { useLogoCheck } from '@/hooks/useLogos';
import { Outlined } from './Outlined';

function Lookalike({ logo }: { logo: Check['lookalikes'][number] }): ReactNode {
  const { match, mark, proprietor } = logo;
  return (
    <Row>
      <Outlined outline={match.theirs}>
        <EntryPicture
          entry={logo}
          label={say('logos.check.picture', { proprietor })}
          style={styles.picture}
        />
      </Outlined>
      <Stack grow gap="xxs">
        <AppText variant="label" color="text">
          {mark || proprietor}
        </AppText>
        {mark ? <AppText variant="caption">{proprietor}</AppText> : null}
        <AppText variant="caption">
          {say('logos.check.application', {
            number: logo.applicationNo,
            classes: nameClasses(logo.classes) ?? '',
          })}
        </AppText>
        <Row>
          <StatusChip
            label={say('logos.check.likeness', { percent: formatSimilarity(match.likeness) })}
            tone={match.likeness >= ALERT_LIKENESS ? 'red' : 'amber'}
          />
        </Row>
      </Stack>
    </Row>
  );
}

function Verdict({ check: { hasEmblem, compared, lookalikes } }: { check: Check }): ReactNode {
  if (!hasEmblem) return <Notice message={say('logos.check.onlyLettering')} />;
  if (compared === 0) return <Notice message={say('logos.check.nothingToCompare')} />;
  if (lookalikes.length === 0) return <Notice message={say('logos.check.none', { count: compared })} />;
  return (
    <Stack>
      <Notice tone="amber" message={say('logos.check.found', { count: lookalikes.length })} />
      {lookalikes.map((logo) => (
        <Lookalike key={logo.id} logo={logo} />
      ))}
    </Stack>
  );
}

/** Advertised logos that look like a picture in the vault. With no classes, all are searched. */
export function LogoCheck({ documentId, classes }: { documentId: string; classes: number[] }): ReactNode {
  const check = useLogoCheck(documentId, classes);
  return <QueryState query={check}>{(found) => <Verdict check={found} />}</QueryState>;
}

const styles = StyleSheet.create({ picture: { width: 96, height: 72 } });
