import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { FIELD_HEIGHT } from '@/constants/layout';
import { useResponsive } from '@/hooks/useResponsive';
import { AppText } from '../common/AppText';
import type { Action } from '@/lib/controls';
import { Button } from '../common/Button';
import { Row } from '../common/Stack';
import { FormError, SubmitButton, type Submittable } from '../form/Submit';

export function EntrySubmit({ form, label }: { form: Submittable; label: string }): ReactNode {
  const { isWide } = useResponsive();
  return (
    <>
      <FormError form={form} />
      <SubmitButton form={form} label={label} variant={isWide ? 'accent' : 'primary'} style={styles.pill} />
    </>
  );
}

export function EntryAlternative(action: Action): ReactNode {
  return <Button {...action} variant="outlined" style={styles.pill} />;
}

export function EntryLink({ question, ...action }: Action & { question?: string }): ReactNode {
  return (
    <Row gap="xxs" justify="center" wrap>
      {question ? <AppText color="body">{question}</AppText> : null}
      <Button {...action} variant="text" />
    </Row>
  );
}

const styles = StyleSheet.create({ pill: { minHeight: FIELD_HEIGHT, borderRadius: FIELD_HEIGHT / 2 } });
