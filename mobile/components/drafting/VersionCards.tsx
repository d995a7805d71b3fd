import { findTables } from '@mohar/domain/drafting/find-tables';
import type { Version } from '@mohar/domain/drafting/matter-part';
import { MIME_TYPES } from '@mohar/domain/files/file-kinds';
import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { Accordion, AppText, Card, Notice, QueryState, SectionCard, Stack } from '@/components/common';
import { DocumentRow } from '@/components/files';
import { useIsStaff } from '@/hooks/useAccess';
import { useVersionText } from '@/hooks/useDrafting';
import { PaperMeaning } from './PaperMeaning';
import { PaperTable } from './PaperTable';
import { GapsNotice } from './VersionActions';
import { Opponent, VersionChip } from './VersionRow';

function VersionText({ matterId, versionId }: { matterId: string; versionId: string }): ReactNode {
  const text = useVersionText(matterId, versionId);
  return (
    <SectionCard icon="reader-outline" title={say('drafting.text.title')} hint={say('drafting.text.hint')}>
      <QueryState query={text}>
        {({ paragraphs }) => (
          <Stack gap="lg">
            {findTables(paragraphs).map((block, at) =>
              typeof block === 'string' ? (
                <AppText key={at} color="body" selectable>
                  {block}
                </AppText>
              ) : (
                <PaperTable key={at} rows={block} />
              ),
            )}
          </Stack>
        )}
      </QueryState>
    </SectionCard>
  );
}

export function VersionCards({ matterId, version }: { matterId: string; version: Version }): ReactNode {
  const isStaff = useIsStaff();
  const { id, status, document, gaps, summary, sha256, sentAt, answeredBy, answeredAt, askedChange } =
    version;
  return (
    <>
      <Card>
        <Stack gap="sm" align="flex-start">
          <VersionChip status={status} />
          <Opponent opponent={version.opponent} />
          <PaperMeaning manuscript={version.manuscript} />
          <AppText>{summary ?? say('drafting.versions.hint')}</AppText>
          {sentAt && <AppText variant="caption">{say('drafting.sentAt', { at: sentAt })}</AppText>}
          {answeredAt && answeredBy && (
            <AppText variant="caption">
              {say('drafting.answeredAt', { status, name: answeredBy, at: answeredAt })}
            </AppText>
          )}
          {status === 'pending' && !isStaff && (
            <AppText variant="caption">{say('drafting.answerSoon')}</AppText>
          )}
        </Stack>
      </Card>
      {askedChange && (
        <Notice
          tone="amber"
          icon="chatbubble-ellipses"
          title={say('drafting.askedChange')}
          message={askedChange}
        />
      )}
      <GapsNotice gaps={gaps} />
      {!document && <Notice message={say('drafting.fileGone')} />}
      {(document || sha256) && (
        <Card>
          {document && <DocumentRow document={document} />}
          {sha256 && (
            <Accordion title={say('drafting.fingerprint')}>
              <AppText variant="caption" selectable>
                {say('drafting.fingerprint.meaning', { digest: sha256.replace(/.{8}(?!$)/g, '$& ') })}
              </AppText>
            </Accordion>
          )}
        </Card>
      )}
      {document?.mime === MIME_TYPES.docx && <VersionText matterId={matterId} versionId={id} />}
    </>
  );
}
