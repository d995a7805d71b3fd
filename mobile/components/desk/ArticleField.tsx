import { type ReactNode, useRef, useState } from 'react';
import { fonts } from '@/constants/fonts';
import { radius, space } from '@/constants/layout';
import { Button, FieldFrame, Row, useField, useTheme } from './kit';
import type { ControlProps } from './RecordField';

const FORMATS: Record<string, [command: string, value?: string]> = {
  Heading: ['formatBlock', 'h2'],
  Text: ['formatBlock', 'p'],
  Bold: ['bold'],
  Italic: ['italic'],
  List: ['insertUnorderedList'],
};

/** Holds HTML, which the server cleans before storing, and shows it as the reader will see it. */
export function ArticleField({ form, name, ...frame }: ControlProps): ReactNode {
  const { colors } = useTheme();
  const { value, onChange, error, anchor } = useField(form, name);
  // Set once: writing it back on each key would lose the caret.
  const [opening] = useState({ __html: String(value ?? '') });
  const page = useRef<HTMLDivElement>(null);

  function format(command: string, argument?: string): void {
    page.current?.focus();
    document.execCommand(command, false, argument);
  }

  return (
    <FieldFrame {...frame} error={error} anchor={anchor}>
      <Row gap="xs" wrap>
        {Object.entries(FORMATS).map(([label, command]) => (
          <Button
            key={label}
            label={label}
            aria-label={`${label}, ${frame.label}`}
            variant="text"
            compact
            onPress={() => format(...command)}
          />
        ))}
      </Row>
      <div
        ref={page}
        contentEditable
        role="textbox"
        aria-multiline
        aria-label={frame.label}
        dangerouslySetInnerHTML={opening}
        onFocus={() => document.execCommand('defaultParagraphSeparator', false, 'p')}
        onInput={({ currentTarget }) => onChange(currentTarget.innerHTML)}
        style={{
          minHeight: 160,
          padding: space.md,
          border: `1px solid ${error ? colors.danger : colors.fieldOutline}`,
          borderRadius: radius.field,
          color: colors.text,
          font: `0.875rem/1.6 ${fonts.regular}`,
        }}
      />
    </FieldFrame>
  );
}
