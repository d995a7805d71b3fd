import { UNTICKED } from '@mohar/domain/drafting/argument-names';
import type { DraftingDesk } from '@mohar/domain/drafting/contract';
import type { Framed } from '@mohar/domain/drafting/manuscripts';
import type { MatterDetail } from '@mohar/domain/overview/contract';
import { say } from '@mohar/domain/wording/phrase';
import { type ReactNode, useState } from 'react';
import { Accordion, AppText, Button, SectionCard, Stack } from '@/components/common';
import { Checkbox } from '@/components/form';
import { firstDraftFile } from '@/lib/drafting/files';
import { SHARE_ICON, shareFile } from '@/lib/files/linkedFiles';

interface Props {
  matter: MatterDetail;
  desk: DraftingDesk;
  frame: Framed;
  oppositionId?: string;
}

export function FirstDraftCard({ matter, desk, frame, oppositionId }: Props): ReactNode {
  const [ticks, setTicks] = useState<Record<string, boolean>>({});
  const isReply = frame === 'examination_reply';
  const offered = isReply ? desk.arguments : [];
  const pleaded = offered.filter((argument) => ticks[argument] ?? !UNTICKED.includes(argument));
  const authorities = desk.authorities.filter(({ argument }) => pleaded.includes(argument));
  const ticked = [...pleaded, ...authorities.map(({ id }) => id).filter((id) => ticks[id])].join();
  const file = firstDraftFile(matter.title, {
    params: { matterId: matter.id, frame },
    query: { ticked, oppositionId },
  });
  const tick =
    (id: string) =>
    (checked: boolean): void =>
      setTicks({ ...ticks, [id]: checked });

  return (
    <SectionCard icon="create-outline" title={say('drafting.start.title')} hint={say('drafting.start.hint')}>
      {offered.length > 0 && (
        <Stack gap="xxs">
          <AppText weight="medium">{say('drafting.start.arguments')}</AppText>
          {offered.map((argument) => (
            <Checkbox
              key={argument}
              label={say(`drafting.argument.${argument}`)}
              checked={pleaded.includes(argument)}
              onChange={tick(argument)}
            />
          ))}
        </Stack>
      )}
      {authorities.length > 0 && (
        <Accordion title={say('drafting.start.authorities')}>
          <Stack gap="sm">
            <AppText color="body">{say('drafting.start.check')}</AppText>
            {authorities.map(({ id, citation, proposition }) => (
              <Stack key={id} gap="xxs">
                <Checkbox label={citation} checked={ticks[id] ?? false} onChange={tick(id)} />
                <AppText variant="caption">{proposition}</AppText>
              </Stack>
            ))}
          </Stack>
        </Accordion>
      )}
      <Button
        label={say('drafting.start.make')}
        icon={SHARE_ICON}
        variant={matter.versions.some(({ manuscript }) => manuscript === frame) ? 'outlined' : 'primary'}
        onPress={() => shareFile(file)}
      />
    </SectionCard>
  );
}
