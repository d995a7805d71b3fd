import { timeLeft } from '@mohar/domain/docket/wording';
import type { HomeOverview, OwnerNeed } from '@mohar/domain/overview/contract';
import { say } from '@mohar/domain/wording/phrase';
import { Fragment, type ReactNode, useState } from 'react';
import {
  AppText,
  Button,
  Divider,
  Icon,
  type IconName,
  Row,
  SideIcon,
  Stack,
  Touchable,
} from '@/components/common';
import { useDocketDay } from '@/hooks/useDocketDay';
import { navigate } from '@/lib/navigation/navigate';

const SHOWN_AT_FIRST = 3;

const ICONS: Partial<Record<OwnerNeed, IconName>> = {
  request: 'document-attach-outline',
  offer: 'card-outline',
  payment: 'card-outline',
  deadline: 'calendar-outline',
};

export function NeedsYou({ home: { needs, docket } }: { home: HomeOverview }): ReactNode {
  const today = useDocketDay(docket.today);
  const [isUnfolded, setIsUnfolded] = useState(false);
  const shown = isUnfolded ? needs.items : needs.items.slice(0, SHOWN_AT_FIRST);
  return (
    <>
      <AppText variant="heading" weight="bold" color="link" heading>
        {say('story.needs.title')}
      </AppText>
      {shown.map(({ matterId, title, niceClass, kind, what, dueOn }, index) => (
        <Fragment key={matterId}>
          {index > 0 && <Divider />}
          <Touchable onPress={() => navigate('Matter', { matterId })}>
            <Row>
              <SideIcon icon={ICONS[kind] ?? 'create-outline'} tone="orange" size={40} solid={index === 0} />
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
      {needs.count > shown.length && (
        <Button
          label={say('story.needs.more', { count: needs.count - shown.length })}
          variant="text"
          onPress={() => (isUnfolded ? navigate('Matters') : setIsUnfolded(true))}
        />
      )}
    </>
  );
}
