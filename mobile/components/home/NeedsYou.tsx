import { timeLeft } from '@mohar/domain/docket/wording';
import type { HomeOverview, OwnerNeed } from '@mohar/domain/overview/contract';
import { say } from '@mohar/domain/wording/phrase';
import { Fragment, type ReactNode } from 'react';
import {
  AppText,
  Button,
  Divider,
  Icon,
  type IconName,
  Row,
  SectionCard,
  SideIcon,
  Stack,
  Touchable,
} from '@/components/common';
import { useDocketDay } from '@/hooks/useDocketDay';
import { navigate } from '@/lib/navigation/navigate';

const ICONS: Partial<Record<OwnerNeed, IconName>> = {
  request: 'document-attach-outline',
  offer: 'card-outline',
  payment: 'card-outline',
  deadline: 'calendar-outline',
};

export function NeedsYou({ home: { needs, docket } }: { home: HomeOverview }): ReactNode {
  const today = useDocketDay(docket.today);
  if (needs.count === 0) return null;
  return (
    <SectionCard title={say('story.needs.title')} tone="orange" stripe>
      {needs.items.map(({ matterId, title, niceClass, kind, what, dueOn }, index) => (
        <Fragment key={matterId}>
          {index > 0 && <Divider />}
          <Touchable onPress={() => navigate('Matter', { matterId })}>
            <Row>
              <SideIcon icon={ICONS[kind] ?? 'create-outline'} tone="orange" size={44} />
              <Stack gap="xxs" grow>
                <AppText variant="strong">{say(`story.needs.${kind}`, { what: what ?? '' })}</AppText>
                <AppText variant="caption">
                  {niceClass ? say('matters.inClass', { name: title, niceClass }) : title}
                </AppText>
                {dueOn ? (
                  <AppText variant="caption" weight="semibold" tone={dueOn < today ? 'red' : 'orange'}>
                    {say('story.needs.by', { day: dueOn, left: timeLeft(dueOn, today) })}
                  </AppText>
                ) : null}
              </Stack>
              <Icon name="chevron-forward" size={18} />
            </Row>
          </Touchable>
        </Fragment>
      ))}
      {needs.count > needs.items.length && (
        <Button
          label={say('story.needs.more', { count: needs.count - needs.items.length })}
          variant="text"
          onPress={() => navigate('Matters')}
        />
      )}
    </SectionCard>
  );
}
