import { awaitsFiling } from '@mohar/domain/matters/status';
import type { MatterDetail } from '@mohar/domain/overview/contract';
import type { Representation } from '@mohar/domain/rights/definition';
import { lines } from '@mohar/domain/wording/compose';
import { phrase, say, word } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { AppText, Button, Notice, Row, SectionCard, Touchable } from '@/components/common';
import { DocumentImage } from '@/components/files/DocumentImage';
import { radius, space } from '@/constants/layout';
import { useIsStaff } from '@/hooks/useAccess';
import { makeStyles } from '@/hooks/useTheme';
import { openFile } from '@/lib/files/linkedFiles';
import { navigate } from '@/lib/navigation/navigate';
import { printoutFile } from '@/lib/paperwork/printouts';

export function RepresentationCard({
  matter,
  views,
  missing,
}: Representation & { matter: MatterDetail }): ReactNode {
  const styles = useStyles();
  const reader = useIsStaff() ? 'expert' : 'owner';
  return (
    <SectionCard
      icon="images-outline"
      tone="violet"
      title={say('paperwork.sheets')}
      hint={say('paperwork.sheets.hint')}
    >
      <Row wrap gap="sm" align="flex-start">
        {views.map(({ name, documentId }) => (
          <Touchable
            key={documentId}
            aria-label={word(name)}
            onPress={() => navigate('Document', { documentId })}
            style={styles.view}
          >
            <DocumentImage documentId={documentId} label={word(name)} style={styles.picture} />
            <AppText variant="caption" center>
              {word(name)}
            </AppText>
          </Touchable>
        ))}
      </Row>
      {missing.length > 0 && awaitsFiling(matter.status) && (
        <Notice
          tone="amber"
          title={say('paperwork.sheets.missing', { count: missing.length })}
          message={word(lines(...missing, phrase(`paperwork.sheets.missing.${reader}`)))}
        />
      )}
      {matter.expert ? (
        <Button
          label={say('paperwork.sheets.open')}
          icon="eye-outline"
          variant="outlined"
          onPress={() => openFile(printoutFile(matter.id, 'representation'))}
        />
      ) : (
        awaitsFiling(matter.status) && <AppText variant="caption">{say('paperwork.sheets.later')}</AppText>
      )}
    </SectionCard>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  view: { width: 92, gap: space.xs, borderRadius: radius.control },
  picture: { height: 92, borderRadius: radius.control, backgroundColor: colors.sunken },
}));
