import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useIsCramped } from '@/hooks/useIsCramped';
import { useTheme } from '@/hooks/useTheme';
import { Input } from './Input';
import { IconButton } from './IconButton';
import { Row } from './Stack';
import { say } from '@mohar/domain/wording/phrase';

const PAUSE_MS = 250;

interface Props {
  label: string;
  value: string | undefined;
  /** Called with trimmed text once typing pauses. */
  onSearch: (text: string) => void;
  children?: ReactNode;
}

export function SearchBar({ label, value = '', onSearch, children }: Props): ReactNode {
  const { colors } = useTheme();
  const isCramped = useIsCramped();
  const [text, setText] = useState(value);
  const [seenValue, setSeenValue] = useState(value);
  const [reported, setReported] = useState(value);
  // A value that this bar did not report came from outside, such as a link, and replaces what is typed.
  if (value !== seenValue) {
    setSeenValue(value);
    if (value !== reported) {
      setText(value);
      setReported(value);
    }
  }

  const wanted = text.trim();
  const report = useEffectEvent(() => {
    setReported(wanted);
    onSearch(wanted);
  });
  useEffect(() => {
    if (wanted === reported) return;
    const timer = setTimeout(() => report(), wanted ? PAUSE_MS : 0);
    return () => clearTimeout(timer);
  }, [wanted, reported]);

  return (
    <Row gap="sm">
      <Input
        label={label}
        placeholder={isCramped ? say('shell.search') : label}
        icon="search-outline"
        value={text}
        onChangeText={setText}
        maxLength={100}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        frameStyle={[styles.frame, { backgroundColor: colors.card }]}
        trailing={
          text ? (
            <IconButton icon="close-circle" label={say('shell.clear')} onPress={() => setText('')} />
          ) : null
        }
      />
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, minHeight: 46 } });
