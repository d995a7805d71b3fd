import { MAX_MESSAGE_LENGTH } from '@mohar/domain/chat/contract';
import { describeLength } from '@mohar/domain/chat/wording';
import { say } from '@mohar/domain/wording/phrase';
import { type ReactNode, useState } from 'react';
import { Platform, type TextInputKeyPressEvent, type TextStyle, View } from 'react-native';
import { AppText, IconButton, Row } from '@/components/common';
import { FileSourceSheet } from '@/components/files';
import { Input } from '../common/Input';
import { space, TOUCH_TARGET } from '@/constants/layout';
import { useComposer } from '@/hooks/useComposer';
import { makeStyles } from '@/hooks/useTheme';
import { HAS_KEYBOARD } from '@/lib/hasKeyboard';
import { StagedFile } from './StagedFile';

// A phone's field grows with its text by itself.
const GROWS_IN_BROWSER = Platform.select({ web: { fieldSizing: 'content' } as TextStyle });

export function Composer({ threadId }: { threadId: string }): ReactNode {
  const styles = useStyles();
  const composer = useComposer(threadId);
  const [isChoosingFile, setChoosingFile] = useState(false);
  const lengthNote = describeLength(composer.length);
  const isTooLong = composer.length > MAX_MESSAGE_LENGTH;

  function sendOnEnter(event: TextInputKeyPressEvent): void {
    // Hindi and other input methods use Enter to accept a word.
    const { key, shiftKey, isComposing } = event.nativeEvent as unknown as KeyboardEvent;
    if (key !== 'Enter' || shiftKey || isComposing) return;
    event.preventDefault();
    void composer.send();
  }

  return (
    <View style={styles.composer}>
      <StagedFile composer={composer} />
      {lengthNote && (
        <AppText
          variant="caption"
          color={isTooLong ? 'danger' : 'muted'}
          role={isTooLong ? 'alert' : undefined}
        >
          {lengthNote}
        </AppText>
      )}
      <Row gap="sm" align="flex-end">
        <IconButton icon="attach" label={say('chat.attach')} onPress={() => setChoosingFile(true)} />
        <Input
          multiline
          label={say('chat.message')}
          placeholder={say('chat.write')}
          invalid={isTooLong}
          value={composer.text}
          onChangeText={composer.setText}
          autoFocus={HAS_KEYBOARD}
          // A touch keyboard has no Shift+Enter, so there Enter must start a new line.
          onKeyPress={HAS_KEYBOARD ? sendOnEnter : undefined}
          frameStyle={styles.field}
          style={[styles.text, GROWS_IN_BROWSER]}
        />
        <IconButton
          icon="send"
          label={say('chat.send')}
          variant="filled"
          disabled={!composer.canSend}
          onPress={composer.send}
        />
      </Row>
      {isChoosingFile && (
        <FileSourceSheet
          title={say('chat.attach')}
          onPick={composer.attachFile}
          onPickDocument={composer.attachDocument}
          onClose={() => setChoosingFile(false)}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  composer: {
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  field: { flex: 1, minHeight: TOUCH_TARGET, borderRadius: TOUCH_TARGET / 2 },
  text: { minHeight: TOUCH_TARGET, maxHeight: 140, paddingVertical: 10 },
}));
