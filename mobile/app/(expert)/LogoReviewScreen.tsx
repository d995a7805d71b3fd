import {
  type Logo,
  LOGO_PILES,
  type LogoPile,
  MAX_REVIEWED_AT_ONCE,
} from '@mohar/domain/journal/logos-contract';
import {
  EMPTY_PILES,
  issueHeading,
  NO_WATCHES,
  PILE_HINTS,
  PILE_LABELS,
} from '@mohar/domain/journal/wording';
import { counted } from '@mohar/domain/wording/counted';
import { type ReactNode, useState } from 'react';
import { AppText, Button, confirm, CountedTabs, ListScreen, Pills } from '@/components/common';
import { LogoRow } from '@/components/logos/LogoRow';
import { LogoSheet } from '@/components/logos/LogoSheet';
import { useLogoCounts, useLogos, useReviewLogos } from '@/hooks/useLogos';
import { useResponsive } from '@/hooks/useResponsive';
import { arrangeInLines } from '@/lib/arrangeInLines';

export default function LogoReviewScreen(): ReactNode {
  const across = useResponsive().isDesktop ? 4 : 2;
  const [pile, setPile] = useState<LogoPile>('wordless');
  const [chosenClass, setChosenClass] = useState<number | null>(null);
  const [open, setOpen] = useState<Logo | null>(null);
  const counts = useLogoCounts(pile);
  const classes = counts.data?.classes ?? [];
  // A class that has just been emptied loses its pill.
  const niceClass = classes.find((each) => each.niceClass === chosenClass)?.niceClass ?? null;
  const { items: logos, ...query } = useLogos(pile, niceClass);
  const review = useReviewLogos();
  const entryIds = pile === 'reviewed' ? [] : logos.slice(0, MAX_REVIEWED_AT_ONCE).map(({ id }) => id);
  const markAll = `Mark ${counted(entryIds.length, 'logo')} as reviewed`;

  async function reviewListed(): Promise<void> {
    const isSure = await confirm({
      title: `${markAll}?`,
      message: 'No client is alerted. You can put any of them back from Reviewed.',
      confirmLabel: 'Mark',
    });
    if (isSure) await review.mutateAsync({ body: { entryIds, isReviewed: true } });
  }

  return (
    <>
      <ListScreen
        title="Logo review"
        subtitle="Logos in your clients’ classes"
        tabs={
          <CountedTabs
            label="Logos"
            options={LOGO_PILES.map((value) => ({
              value,
              label: PILE_LABELS[value],
              count: counts.data?.piles[value],
            }))}
            value={pile}
            onChange={setPile}
          />
        }
        header={
          classes.length > 0 && (
            <>
              <AppText variant="small">{PILE_HINTS[pile]}</AppText>
              <Pills
                label="Class"
                options={[
                  { value: null, label: 'All classes' },
                  ...classes.map(({ niceClass: value, count }) => ({
                    value,
                    label: `Class ${value}`,
                    count,
                  })),
                ]}
                value={niceClass}
                onChange={setChosenClass}
              />
            </>
          )
        }
        query={query}
        onRefresh={() => Promise.all([query.refetch(), counts.refetch()])}
        items={arrangeInLines(logos, across, issueHeading).map(({ items }) => items)}
        columns={1}
        keyOf={([first]) => first.id}
        groupOf={([first]) => issueHeading(first)}
        renderItem={(row) => <LogoRow logos={row} across={across} onOpen={setOpen} />}
        empty={{
          icon: 'images-outline',
          ...(counts.data?.hasWatches === false ? NO_WATCHES : EMPTY_PILES[pile]),
        }}
        footer={
          entryIds.length > 0 && <Button label={markAll} icon="checkmark-done" onPress={reviewListed} />
        }
      />
      {open && <LogoSheet logo={open} isReviewed={pile === 'reviewed'} onClose={() => setOpen(null)} />}
    </>
  );
}
