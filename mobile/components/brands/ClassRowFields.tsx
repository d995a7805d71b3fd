import { MARK_FORMS, type MarkForm } from '@mohar/domain/brands/brand-form';
import { classTitle } from '@mohar/domain/classes/nice-classes';
import { say, word } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { AppText, Divider, Icon, Row, SplitRow, Stack, Touchable } from '@/components/common';
import { TextField, useField } from '@/components/form';
import { radius, space } from '@/constants/layout';
import { makeStyles, useTheme } from '@/hooks/useTheme';
import type { BrandFormProps } from './useClassRows';

type Props = BrandFormProps & { index: number; niceClass: number };

function TickBox({ form, index, niceClass, markForm }: Props & { markForm: MarkForm }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { value, onChange } = useField(form, `classes.${index}.${markForm}`);
  const isTicked = value === true;
  return (
    <Touchable
      role="checkbox"
      aria-label={say('brands.mark', { form: markForm, niceClass })}
      aria-checked={isTicked}
      onPress={() => onChange(!isTicked)}
      style={[styles.box, isTicked && styles.ticked]}
    >
      <Icon
        name={isTicked ? 'checkmark-circle' : 'ellipse-outline'}
        size={20}
        color={isTicked ? colors.accentBright : colors.fieldOutline}
      />
      <AppText variant="caption" weight="medium" color={isTicked ? 'onHeader' : 'body'}>
        {say('brands.markForm', { form: markForm })}
      </AppText>
    </Touchable>
  );
}

export function ClassRowFields(row: Props): ReactNode {
  const { form, index, niceClass } = row;
  const ticks = useWatch({
    control: form.control,
    name: [`classes.${index}.name`, `classes.${index}.logo`],
  });
  return (
    <>
      <Divider />
      <SplitRow
        minWidth={120}
        end={
          <Row gap="sm">
            {MARK_FORMS.map((markForm) => (
              <TickBox key={markForm} {...row} markForm={markForm} />
            ))}
          </Row>
        }
      >
        <Stack gap="xxs" grow>
          <AppText variant="strong">{say('brands.class', { niceClass })}</AppText>
          <AppText variant="caption">{word(classTitle(niceClass))}</AppText>
        </Stack>
      </SplitRow>
      {ticks.some(Boolean) && (
        <TextField
          form={form}
          name={`classes.${index}.description`}
          label={say('brands.form.goods', { niceClass })}
          multiline
        />
      )}
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  box: {
    minWidth: 64,
    alignItems: 'center',
    padding: space.sm,
    borderRadius: radius.tile,
    borderWidth: 1.5,
    borderColor: colors.fieldOutline,
  },
  ticked: { borderColor: colors.primary, backgroundColor: colors.header },
}));
