import type { NameToCheck } from '@mohar/domain/name-check/contract';
import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Row } from '@/components/common';
import { useMayShop } from '@/hooks/useAccess';
import { useFileName } from '@/hooks/useFileName';
import { useResponsive } from '@/hooks/useResponsive';
import { useSession } from '@/hooks/useSession';
import { SHARE_ICON, shareFile, shareLabel } from '@/lib/files/linkedFiles';
import { checkFile } from '@/lib/nameCheck/reportFiles';

export function ReportActions({ name }: { name: NameToCheck }): ReactNode {
  const { isWide } = useResponsive();
  const session = useSession();
  const canFile = useMayShop();
  const fileName = useFileName();
  const pdfLabel = shareLabel('PDF');
  const { markText, niceClass } = name;
  const intake = { markText, niceClass, description: name.description ?? '' };
  return (
    <Row wrap justify="flex-end">
      {session && (
        <Button
          label={canFile ? 'PDF' : pdfLabel}
          aria-label={pdfLabel}
          icon={SHARE_ICON}
          variant="outlined"
          onPress={() => shareFile(checkFile(name))}
          style={!isWide && styles.lesser}
        />
      )}
      {canFile && (
        <Button
          label={say('door.file')}
          variant="accent"
          onPress={() => fileName({ intake, title: markText })}
          style={!isWide && styles.main}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ main: { flexGrow: 3 }, lesser: { flexGrow: 1 } });
