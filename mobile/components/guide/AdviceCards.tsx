import { type Advice, lowestPrice, type Verdict } from '@mohar/domain/guide/advice';
import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import {
  type Action,
  AppText,
  Button,
  Card,
  Divider,
  Row,
  SideIcon,
  Stack,
  StatusChip,
} from '@/components/common';
import type { Tone } from '@/constants/colors';
import { useMayShop } from '@/hooks/useAccess';
import { useCatalogue } from '@/hooks/useCatalogue';
import { useLastOwner } from '@/hooks/usePaperwork';
import { navigate, openPath } from '@/lib/navigation/navigate';
import { SERVICE_LOOKS } from '@/lib/serviceLooks';

const VERDICT_TONES: Record<Verdict, Tone> = {
  urgent: 'orange',
  advised: 'green',
  doubtful: 'amber',
  extra: 'blue',
  impossible: 'grey',
};

/** By path, so that a visitor signs in on the way. */
function actionFor({ name, service }: Advice): Action | undefined {
  if (name === 'copy') return { label: say('guide.reportCopy'), onPress: () => openPath('/copies/report') };
  return (
    service && { label: say('guide.packages', { service }), onPress: () => openPath(`/packages/${service}`) }
  );
}

function AdviceCard({ advice, leads }: { advice: Advice; leads: boolean }): ReactNode {
  const { name, verdict, service } = advice;
  const price = lowestPrice(advice, useCatalogue().data ?? [], useLastOwner().data?.recent ?? []);
  const action = useMayShop() ? actionFor(advice) : undefined;
  const isName = name === 'name' || name === 'plain_name';
  const title = say(`guide.advice.${name}`);
  const tone = VERDICT_TONES[verdict];
  return (
    <Card>
      <Stack role="group" aria-label={title}>
        <Row align="flex-start">
          <SideIcon
            {...(service ? SERVICE_LOOKS[service] : { icon: 'information-circle-outline', tone })}
            size={44}
          />
          <Stack gap="xs" align="flex-start" grow>
            <AppText variant="subheading" heading>
              {title}
            </AppText>
            <StatusChip label={say('guide.verdict', { verdict })} tone={tone} />
          </Stack>
        </Row>
        <AppText color="body">{say(`guide.advice.${name}.why`)}</AppText>
        {(action || isName || price !== null) && (
          <>
            <Divider />
            <Row gap="sm" wrap justify="space-between">
              {price !== null && (
                <AppText variant="subheading" weight="bold" color="link">
                  {say('door.prices.from', { price })}
                </AppText>
              )}
              {action && <Button {...action} variant={leads ? 'accent' : 'outlined'} compact />}
              {isName && !action && (
                <Button
                  label={say('door.checkName')}
                  variant="outlined"
                  compact
                  onPress={() => navigate('NameCheck')}
                />
              )}
            </Row>
          </>
        )}
        {isName && action && (
          <Button label={say('guide.checkFirst')} variant="text" onPress={() => navigate('NameCheck')} />
        )}
      </Stack>
    </Card>
  );
}

export function AdviceCards({ advice }: { advice: Advice[] }): ReactNode {
  const leading = advice.find(actionFor);
  return advice.map((each) => <AdviceCard key={each.name} advice={each} leads={each === leading} />);
}
