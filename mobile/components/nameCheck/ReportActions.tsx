import { feeTierOf } from '@mohar/domain/intake/needed-package';
import type { NameToCheck } from '@mohar/domain/name-check/contract';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Row } from '@/components/common';
import { useDrafts } from '@/hooks/useDrafts';
import { useLastOwner } from '@/hooks/usePaperwork';
import { useResponsive } from '@/hooks/useResponsive';
import { useUser } from '@/hooks/useSession';
import { useStartPurchase } from '@/hooks/useStartPurchase';
import { openDraft } from '@/lib/drafts/draftActions';
import { SHARE_ICON, SHARE_LABEL, shareFile } from '@/lib/files/linkedFiles';
import { checkFile } from '@/lib/nameCheck/reportFiles';

function FileButton({ name: { markText, niceClass, description } }: { name: NameToCheck }): ReactNode {
  const { isWide } = useResponsive();
  const startPurchase = useStartPurchase();
  const feeTier = feeTierOf(useLastOwner().data?.owner?.applicantType ?? 'individual');
  const intake = { markText, niceClass, description: description ?? '' };
  const begun = useDrafts()?.find(
    (draft) =>
      draft.grants === 'filing' &&
      Object.entries(intake).every(([key, value]) => draft.intake[key] === value),
  );

  async function file(): Promise<void> {
    if (begun) return openDraft(begun);
    await startPurchase({ offer: { grants: 'filing', variant: 'mark', feeTier }, intake, title: markText });
  }

  return <Button label="File this name" variant="accent" onPress={file} style={!isWide && styles.main} />;
}

export function ReportActions({ name }: { name: NameToCheck }): ReactNode {
  const { isWide } = useResponsive();
  const canFile = useUser().role === 'applicant';
  const shareLabel = `${SHARE_LABEL} PDF`;
  return (
    <Row wrap justify="flex-end">
      <Button
        label={canFile ? 'PDF' : shareLabel}
        aria-label={shareLabel}
        icon={SHARE_ICON}
        variant="outlined"
        onPress={() => shareFile(checkFile(name))}
        style={!isWide && styles.lesser}
      />
      {canFile && <FileButton name={name} />}
    </Row>
  );
}

const styles = StyleSheet.create({ main: { flexGrow: 3 }, lesser: { flexGrow: 1 } });
