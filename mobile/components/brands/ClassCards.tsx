import type { Brand } from '@mohar/domain/brands/contract';
import { formOf } from '@mohar/domain/brands/gaps';
import { byClass } from '@mohar/domain/brands/group-by-brand';
import { classTitle } from '@mohar/domain/classes/nice-classes';
import type { MatterSummary } from '@mohar/domain/matters/contract';
import { isUnderWay } from '@mohar/domain/matters/status';
import { stepsOf } from '@mohar/domain/matters/steps';
import { say, word } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { AppText, Grid, SectionCard, SplitRow, Stack, Touchable } from '@/components/common';
import { MatterStatusChip } from '@/components/matters/MatterStatusChip';
import { StepSegments } from '@/components/matters/StepSegments';
import { radius, space } from '@/constants/layout';
import { makeStyles } from '@/hooks/useTheme';
import { navigate } from '@/lib/navigation/navigate';

function MarkTile({ mark, brandName }: { mark: MatterSummary; brandName: string }): ReactNode {
  const styles = useStyles();
  const number = mark.registrationNo ?? mark.applicationNo;
  return (
    <Touchable onPress={() => navigate('Matter', { matterId: mark.id })} style={styles.tile}>
      <SplitRow gap="sm" minWidth={100} end={<MatterStatusChip matter={mark} />}>
        <Stack gap="xxs" grow>
          <AppText variant="strong">{say('brands.markForm', { form: formOf(mark) })}</AppText>
          {mark.title !== brandName && <AppText variant="caption">{mark.title}</AppText>}
          {number ? <AppText variant="caption">{say('brands.number', { number })}</AppText> : null}
        </Stack>
      </SplitRow>
      {isUnderWay(mark) && <StepSegments steps={stepsOf(mark)} />}
    </Touchable>
  );
}

/** A brand's marks by class and stage. */
export function ClassCards({ brand }: { brand: Brand }): ReactNode {
  const marks = byClass(brand.marks);
  return [...new Set(marks.map(({ niceClass }) => niceClass))].map((niceClass) => (
    <SectionCard
      key={niceClass}
      icon="pricetags-outline"
      tone="blue"
      title={niceClass ? say('brands.class', { niceClass }) : say('brands.noClass')}
      hint={niceClass ? word(classTitle(niceClass)) : undefined}
    >
      <Grid minWidth={260} maxColumns={2}>
        {marks
          .filter((mark) => mark.niceClass === niceClass)
          .map((mark) => (
            <MarkTile key={mark.id} mark={mark} brandName={brand.name} />
          ))}
      </Grid>
    </SectionCard>
  ));
}

const useStyles = makeStyles(({ colors }) => ({
  tile: {
    flexGrow: 1,
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.tile,
    borderWidth: 1,
    borderColor: colors.divider,
  },
}));
