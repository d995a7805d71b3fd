import { patentAppliedFor } from '@mohar/domain/drafting/disclosure';
import { nameVersion } from '@mohar/domain/drafting/manuscripts';
import { awaitsFiling } from '@mohar/domain/matters/status';
import type { MatterDetail } from '@mohar/domain/overview/contract';
import { say, word } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { AppText, Button, SectionCard } from '@/components/common';
import { useIsStaff } from '@/hooks/useAccess';
import { navigate } from '@/lib/navigation/navigate';
import { DisclosureCard } from './DisclosureCard';
import { VersionRow } from './VersionRow';

/** What waits for this reader. An owner's draft to approve is in the story instead. */
export function DraftsWaiting({ matter }: { matter: MatterDetail }): ReactNode {
  const isStaff = useIsStaff();
  const waiting = matter.versions.filter(
    ({ status, isLive }) => isStaff && isLive && status === 'change_asked',
  );
  return (
    <>
      {waiting.map((version) => (
        <SectionCard
          key={version.id}
          stripe
          icon="reader-outline"
          tone="orange"
          title={say('drafting.card.changeAsked')}
          hint={word(nameVersion(version))}
        >
          <AppText color="body">{version.askedChange}</AppText>
          <Button
            label={say('drafting.card.read')}
            variant="outlined"
            onPress={() => navigate('Version', { matterId: matter.id, versionId: version.id })}
          />
        </SectionCard>
      ))}
      {patentAppliedFor(matter) && awaitsFiling(matter.status) && <DisclosureCard matter={matter} />}
    </>
  );
}

export function MatterDrafts({
  matter: { id: matterId, versions, isClosed },
}: {
  matter: MatterDetail;
}): ReactNode {
  const mayPrepare = useIsStaff() && !isClosed;
  if (!mayPrepare && versions.length === 0) return null;
  return (
    <SectionCard
      icon="reader-outline"
      title={say('drafting.card.title')}
      hint={versions.length === 0 ? say('drafting.card.hint') : undefined}
    >
      {versions.map((version) => (
        <VersionRow key={version.id} matterId={matterId} version={version} />
      ))}
      {mayPrepare && (
        <Button
          label={say('drafting.card.open')}
          icon="create-outline"
          variant="outlined"
          onPress={() => navigate('Drafting', { matterId })}
        />
      )}
    </SectionCard>
  );
}
