import type { FilingSheet } from '@mohar/domain/paperwork/contract';
import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { Accordion, AppText, SectionCard, Stack } from '@/components/common';
import { CopyRow } from '@/components/paperwork/CopyRow';

export function FormSheets({
  sheets,
  startsOpen,
}: {
  sheets: FilingSheet[];
  startsOpen: boolean;
}): ReactNode {
  return (
    <SectionCard icon="copy-outline" title={say('drafting.sheets.title')} hint={say('drafting.sheets.hint')}>
      {sheets.map(({ form, sections }) => (
        <Accordion key={form} title={form} startsOpen={startsOpen}>
          <Stack gap="lg">
            {sections.map(({ title, entries }) => (
              <Stack key={title} gap="sm">
                <AppText variant="subheading">{title}</AppText>
                {entries.map((entry) => (
                  <CopyRow key={entry.label} {...entry} />
                ))}
              </Stack>
            ))}
          </Stack>
        </Accordion>
      ))}
    </SectionCard>
  );
}
