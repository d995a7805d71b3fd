import { formatSize } from '@mohar/domain/files/sizes';
import { MAX_PORTFOLIO_BYTES, MAX_PORTFOLIO_ROWS } from '@mohar/domain/portfolio/contract';
import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { AppText, Button, Facts, IconSquare, SectionCard, toast, Touchable } from '@/components/common';
import { DropZone } from '@/components/files';
import { radius, space } from '@/constants/layout';
import { useIsStaff } from '@/hooks/useAccess';
import { portfolioTemplate } from '@/hooks/usePortfolio';
import { makeStyles } from '@/hooks/useTheme';
import { SHARE_ICON, shareFile } from '@/lib/files/linkedFiles';
import type { PickedFile } from '@/lib/files/pickedFile';
import { pickOfTypes } from '@/lib/files/pickFiles';

// Android and Windows each have a name of their own for CSV.
const TABLE_TYPES = [
  'text/csv',
  'text/comma-separated-values',
  'application/vnd.ms-excel',
  'text/tab-separated-values',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
];

export function ChoosePortfolio({ onChoose }: { onChoose: (file: PickedFile) => void }): ReactNode {
  const styles = useStyles();
  const isStaff = useIsStaff();
  const guide = (['client', 'number', 'status', 'dates'] as const).filter(
    (part) => isStaff || part !== 'client',
  );

  async function pick(): Promise<void> {
    const [file] = await pickOfTypes(false, TABLE_TYPES);
    if (file) onChoose(file);
  }

  return (
    <>
      <DropZone prompt={say('portfolio.drop')} onDrop={onChoose}>
        <Touchable onPress={() => pick().catch(toast.error)} style={styles.target}>
          <IconSquare icon="cloud-upload-outline" tone="orange" size={48} />
          <AppText variant="strong" center>
            {say('portfolio.choose')}
          </AppText>
          <AppText variant="caption" center>
            {say('portfolio.limits', { rows: MAX_PORTFOLIO_ROWS, size: formatSize(MAX_PORTFOLIO_BYTES) })}
          </AppText>
        </Touchable>
      </DropZone>
      <SectionCard
        title={say('portfolio.guide')}
        icon="grid-outline"
        tone="blue"
        hint={say('portfolio.guide.hint')}
      >
        <Facts
          facts={guide.map((part) => ({
            label: say(`portfolio.guide.${part}`),
            value: say(`portfolio.guide.${part}.value`),
            wide: true,
          }))}
        />
        <Button
          label={say('portfolio.template')}
          icon={SHARE_ICON}
          variant="outlined"
          onPress={() => shareFile(portfolioTemplate(isStaff))}
        />
      </SectionCard>
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  target: {
    alignItems: 'center',
    gap: space.sm,
    padding: space.xl,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderRadius: radius.card,
    borderColor: colors.fieldOutline,
    backgroundColor: colors.card,
  },
}));
