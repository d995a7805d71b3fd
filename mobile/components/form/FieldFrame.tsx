import { type ReactNode, type Ref, use } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../common/AppText';
import { Row } from '../common/Stack';
import { EntryLookContext } from '../common/Input';
import { say } from '@mohar/domain/wording/phrase';

interface Props {
  label?: string;
  hint?: string;
  optional?: boolean;
  error?: string;
  anchor?: Ref<View>;
  children: ReactNode;
}

export function FieldFrame({ label, hint, optional, error, anchor, children }: Props): ReactNode {
  const onEntry = use(EntryLookContext);
  return (
    <View ref={anchor} collapsable={false} style={styles.frame}>
      {label ? (
        <Row gap="xs" align="flex-start" wrap={optional}>
          <AppText variant={onEntry ? 'strong' : 'overline'} color="body">
            {label}
          </AppText>
          {optional && (
            <AppText
              variant={onEntry ? 'small' : 'caption'}
              color={onEntry ? 'body' : 'muted'}
              style={styles.mark}
            >
              {say('shell.form.optional')}
            </AppText>
          )}
          {!optional && !onEntry && (
            <AppText aria-hidden variant="overline" color="accent" style={styles.mark}>
              *
            </AppText>
          )}
        </Row>
      ) : null}
      {children}
      {error ? (
        <AppText role="alert" aria-live="polite" variant="small" color="danger">
          {error}
        </AppText>
      ) : null}
      {hint ? (
        <AppText variant="caption" color={onEntry ? 'body' : 'muted'}>
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { gap: 6 }, mark: { flexShrink: 0 } });
