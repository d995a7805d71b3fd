import { isInOtherScript } from '@mohar/domain/intake/fields';
import { setStringAsync } from 'expo-clipboard';
import { type ReactNode, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { AppText, IconButton, Row, Stack, toast } from '@/components/common';

/** Keeps its tick once copied, so that the expert can see how far down the form they are. */
export function CopyRow({ label, value }: { label: string; value: string }): ReactNode {
  const [copiedValue, setCopiedValue] = useState<string>();
  const isCopied = copiedValue === value;

  async function copy(): Promise<void> {
    if (!(await setStringAsync(value))) return toast.error('Could not copy. Select the text instead.');
    setCopiedValue(value);
    AccessibilityInfo.announceForAccessibility('Copied');
  }

  return (
    <Row>
      <Stack gap="xxs" grow>
        <AppText variant="caption">{isCopied ? `${label} · copied` : label}</AppText>
        <AppText weight="medium" selectable>
          {value}
        </AppText>
        {isInOtherScript(value) && (
          <AppText variant="caption" tone="amber">
            Not in English. Unless it is the mark or a title, amend it before you request papers.
          </AppText>
        )}
      </Stack>
      <IconButton
        icon={isCopied ? 'checkmark' : 'copy-outline'}
        label={`Copy ${label}`}
        variant={isCopied ? 'filled' : 'outlined'}
        onPress={copy}
      />
    </Row>
  );
}
