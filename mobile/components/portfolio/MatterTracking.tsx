import type { Package } from '@mohar/domain/catalogue/contract';
import { isWithOffice } from '@mohar/domain/matters/status';
import type { MatterDetail } from '@mohar/domain/overview/contract';
import { takeOverPackages } from '@mohar/domain/portfolio/take-over';
import { say } from '@mohar/domain/wording/phrase';
import { type ReactNode, useState } from 'react';
import { AppText, Button, Divider, Notice, PriceRows, SectionCard } from '@/components/common';
import { AskForQuoteSheet } from '@/components/docket/Quotes';
import { useIsStaff } from '@/hooks/useAccess';
import { useCatalogue } from '@/hooks/useCatalogue';
import { useStartPurchase } from '@/hooks/useStartPurchase';
import { EntrySheet } from './EntrySheet';

interface Props {
  matter: MatterDetail;
}

/** It comes before all else on the screen, since nothing else can warn of the deadline. */
export function MissingDateNotice({ matter }: Props): ReactNode {
  const [isEntering, setIsEntering] = useState(false);
  const paper = matter.portfolio.missingDate;
  const mayEnter = useIsStaff() || matter.isTracked;
  return (
    <>
      {paper && (
        <Notice
          tone="red"
          title={say('tracking.missing.title', { paper })}
          message={say('tracking.missing', { paper })}
        >
          {mayEnter && (
            <Button
              label={say('tracking.missing.enter')}
              icon="calendar-outline"
              compact
              onPress={() => setIsEntering(true)}
            />
          )}
        </Notice>
      )}
      {isEntering && <EntrySheet matter={matter} onClose={() => setIsEntering(false)} />}
    </>
  );
}

/** Says who looks after a matter that began elsewhere. */
export function MatterTracking({ matter }: Props): ReactNode {
  const isStaff = useIsStaff();
  if (!matter.isTracked || matter.status === 'registered') return null;
  return isStaff ? (
    <Notice tone="amber" message={say('tracking.forExpert')} />
  ) : (
    <TrackedCard matter={matter} />
  );
}

function useTakeOver(matter: MatterDetail): { offers: Package[]; start?: () => unknown } {
  const startPurchase = useStartPurchase();
  const offers = takeOverPackages(useCatalogue().data ?? [], matter, matter.docket.running);
  const [offer] = offers;
  const purchase = { intake: { matterId: matter.id }, title: matter.title };
  return { offers, start: offer && (() => startPurchase({ ...purchase, offer })) };
}

function UpdateStatus({ matter, isMain }: Props & { isMain?: boolean }): ReactNode {
  const [isUpdating, setIsUpdating] = useState(false);
  return (
    <>
      <Button
        label={say('tracking.update')}
        icon="create-outline"
        variant={isMain ? 'primary' : 'outlined'}
        onPress={() => setIsUpdating(true)}
      />
      {isUpdating && <EntrySheet matter={matter} onClose={() => setIsUpdating(false)} />}
    </>
  );
}

/** While a date is missing, entering it is the one action. */
export function hasTrackedAction({ isTracked, status, portfolio }: MatterDetail): boolean {
  return isTracked && isWithOffice(status) && !portfolio.missingDate;
}

/** The owner's one action on a tracked application, for the foot of the screen. */
export function TrackedAction({ matter }: Props): ReactNode {
  const { start } = useTakeOver(matter);
  if (!start) return <UpdateStatus matter={matter} isMain />;
  return <Button label={say('tracking.takeOver')} variant="accent" onPress={start} />;
}

function TrackedCard({ matter }: Props): ReactNode {
  const { offers, start } = useTakeOver(matter);
  const isUndated = matter.portfolio.missingDate !== null;
  const hasAsked = matter.docket.quoteRequests.length + matter.docket.offers.length > 0;
  const [isAsking, setAsking] = useState(false);
  return (
    <SectionCard title={say('tracking.title')} icon="eye-outline" tone="amber" stripe>
      <AppText variant="small" color="body">
        {say('tracking.message')}
      </AppText>
      {(start || !hasTrackedAction(matter)) && <UpdateStatus matter={matter} />}
      {start && (
        <>
          <Divider />
          <AppText variant="small" color="body">
            {isUndated
              ? say('tracking.takeOver.undated')
              : say('tracking.takeOver.message', { due: offers.length - 1 })}
          </AppText>
          <PriceRows rows={offers.map(({ name, priceInr }) => ({ label: name, paise: priceInr }))} />
          {isUndated && <Button label={say('tracking.takeOver')} variant="outlined" onPress={start} />}
        </>
      )}
      {!start && !hasAsked && (
        <>
          <AppText variant="small" color="body">
            {say('tracking.byQuote')}
          </AppText>
          <Button label={say('quotes.ask')} variant="outlined" onPress={() => setAsking(true)} />
        </>
      )}
      {isAsking && <AskForQuoteSheet matter={matter} onClose={() => setAsking(false)} />}
    </SectionCard>
  );
}
