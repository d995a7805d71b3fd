import { PORTFOLIO_GUIDE, PORTFOLIO_LIMITS } from '@mohar/domain/portfolio/wording';
import type { ReactNode } from 'react';
import { AppText, Button, Facts, IconSquare, SectionCard, toast, Touchable } from '@/components/common';
import { DropZone } from '@/components/files';
import { radius, space } from '@/constants/layout';
import { makeStyles } from '@/hooks/useTheme';
import { SHARE_ICON, shareFile } from '@/lib/files/linkedFiles';
import type { PickedFile } from '@/lib/files/pickedFile';
import { pickOfTypes } from '@/lib/files/pickFiles';
import { portfolioTemplate } from '@/services/portfolioApi';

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

  async function pick(): Promise<void> {
    const [file] = await pickOfTypes(false, TABLE_TYPES);
    if (file) onChoose(file);
  }

  return (
    <>
      <DropZone prompt="Drop it here" onDrop={onChoose}>
        <Touchable onPress={() => pick().catch(toast.error)} style={styles.target}>
          <IconSquare icon="cloud-upload-outline" tone="orange" size={48} />
          <AppText variant="strong" center>
            Choose a spreadsheet
          </AppText>
          <AppText variant="caption" center>
            {`${PORTFOLIO_LIMITS}\nNothing is added until you confirm.`}
          </AppText>
        </Touchable>
      </DropZone>
      <SectionCard
        title="What the sheet needs"
        icon="grid-outline"
        tone="blue"
        hint="One row for each registration. IP India’s column names work too."
      >
        <Facts facts={PORTFOLIO_GUIDE.map((column) => ({ ...column, wide: true }))} />
        <Button
          label="Get the template"
          icon={SHARE_ICON}
          variant="outlined"
          onPress={() => shareFile(portfolioTemplate)}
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
