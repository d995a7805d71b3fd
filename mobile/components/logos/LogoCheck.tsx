import { nameClasses } from '@mohar/domain/classes/nice-classes';
import type { LogoCheck as Check } from '@mohar/domain/logos/contract';
import { ALERT_LIKENESS } from '@mohar/domain/logos/match';
import { formatSimilarity } from '@mohar/domain/watch/wording';
import { say } from '@mohar/domain/wording/phrase';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Notice, QueryState, Row, Sheet, Stack, StatusChip } from '@/components/common';
import { Finding } from '@/components/nameCheck/Finding';
import { EntryPicture } from '@/components/register/EntryPicture';
import type { Tone } from '@/constants/colors';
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

function verdictOn({ hasEmblem, compared, lookalikes }: Check): { message: string; tone: Tone } {
  if (!hasEmblem) return { tone: 'blue', message: say('logos.check.onlyLettering') };
  if (compared === 0) return { tone: 'blue', message: say('logos.check.nothingToCompare') };
  return lookalikes.length === 0
    ? { tone: 'blue', message: say('logos.check.none', { count: compared }) }
    : { tone: 'amber', message: say('logos.check.found', { count: lookalikes.length }) };
}

function Result({ check }: { check: Check }): ReactNode {
  return (
    <Stack>
      <Notice {...verdictOn(check)} />
      {check.lookalikes.map((logo) => (
        <Lookalike key={logo.id} logo={logo} />
      ))}
    </Stack>
  );
}

interface Props {
  documentId: string;
  /** With none, all are searched. */
  classes: number[];
}

/** Advertised logos that look like a picture in the vault. */
export function LogoCheck({ documentId, classes }: Props): ReactNode {
  const check = useLogoCheck(documentId, classes);
  return <QueryState query={check}>{(found) => <Result check={found} />}</QueryState>;
}

/** The same, inside a form. */
export function LogoFinding({ documentId, classes }: Props): ReactNode {
  const { data: check, error } = useLogoCheck(documentId, classes);
  const [isOpen, setOpen] = useState(false);
  if (!check)
    return (
      <Finding
        icon="image-outline"
        message={error ? say('logos.check.failed') : say('logos.check.running')}
      />
    );
  return (
    <>
      <Finding icon="image-outline" {...verdictOn(check)} onPress={() => setOpen(true)} />
      {isOpen && (
        <Sheet title={say('logos.check.result')} onClose={() => setOpen(false)}>
          <Result check={check} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ picture: { width: 96, height: 72 } });
