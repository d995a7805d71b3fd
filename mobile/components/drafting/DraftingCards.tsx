import type { DraftingDesk } from '@mohar/domain/drafting/contract';
import { type Manuscript, nameManuscript, PER_OPPOSITION } from '@mohar/domain/drafting/manuscripts';
import type { MatterDetail } from '@mohar/domain/overview/contract';
import { say, word } from '@mohar/domain/wording/phrase';
import { type ReactNode, useState } from 'react';
import { Columns, Pills, SectionCard } from '@/components/common';
import { UploadCard } from '@/components/files';
import { useAddVersion } from '@/hooks/useDrafting';
import { useResponsive } from '@/hooks/useResponsive';
import { fileIdOf } from '@/lib/intake/intakeForm';
import { EvidenceCard } from './EvidenceCard';
import { FirstDraftCard } from './FirstDraftCard';
import { FormSheets } from './FormSheets';
import { VersionRow } from './VersionRow';

const WORD_OR_PDF = ['docx', 'pdf'] as const;

export function DraftingCards({ matter, desk }: { matter: MatterDetail; desk: DraftingDesk }): ReactNode {
  const { id: matterId, versions } = matter;
  const add = useAddVersion();
  const { isDesktop } = useResponsive();
  const papers = new Set<Manuscript>([
    ...desk.frames,
    ...versions.map(({ manuscript }) => manuscript),
    'other_paper',
  ]);
  const inHand = versions.find(({ status, isLive }) => isLive || status === 'unsent');
  const [manuscript, setManuscript] = useState<Manuscript>(
    inHand?.manuscript ?? desk.frames[0] ?? 'other_paper',
  );
  const [chosenId, setChosenId] = useState(inHand?.oppositionId);
  const oppositions = PER_OPPOSITION.includes(manuscript) ? desk.oppositions : [];
  const oppositionId = (oppositions.find(({ id }) => id === chosenId) ?? oppositions[0])?.id;
  const frame = desk.frames.find((each) => each === manuscript);
  // A renewal has a form to file and nothing to write.
  const leadsWithSheets = desk.frames.length === 0 && desk.sheets.length > 0;
  const isUploadAside = leadsWithSheets || (isDesktop && frame !== undefined);
  const upload = (
    <SectionCard
      icon="reader-outline"
      title={say('drafting.versions.title')}
      hint={say('drafting.versions.hint')}
    >
      <UploadCard
        key={`${manuscript} ${oppositionId}`}
        compact
        label={say('drafting.versions.upload')}
        kinds={WORD_OR_PDF}
        folder="applications"
        threadId={matter.threadId}
        value={null}
        onChange={(file) =>
          file &&
          add.mutateAsync({
            params: { matterId },
            body: { manuscript, oppositionId, documentId: fileIdOf(file) },
          })
        }
      />
      {versions
        .filter((version) => version.manuscript === manuscript)
        .map((version) => (
          <VersionRow key={version.id} matterId={matterId} version={version} />
        ))}
    </SectionCard>
  );
  return (
    <>
      {papers.size > 1 && (
        <Pills
          wrap
          label={say('drafting.choose')}
          options={[...papers].map((value) => ({ value, label: word(nameManuscript(value)) }))}
          value={manuscript}
          onChange={setManuscript}
        />
      )}
      {oppositions.length > 1 && (
        <Pills
          wrap
          label={say('drafting.opposition')}
          options={oppositions.map(({ id, name }) => ({ value: id, label: name }))}
          value={oppositionId}
          onChange={setChosenId}
        />
      )}
      <Columns
        main={
          <>
            {frame && (
              <FirstDraftCard matter={matter} desk={desk} frame={frame} oppositionId={oppositionId} />
            )}
            {!isUploadAside && upload}
            {desk.evidence && <EvidenceCard matterId={matterId} {...desk.evidence} />}
            {desk.sheets.length > 0 && <FormSheets sheets={desk.sheets} startsOpen={leadsWithSheets} />}
          </>
        }
        side={isUploadAside && upload}
      />
    </>
  );
}
