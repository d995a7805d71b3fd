import { say } from '@mohar/domain/wording/phrase';
import { type DragEvent, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { AppText, IconSquare, Row, toast } from '@/components/common';
import { radius } from '@/constants/layout';
import { makeStyles } from '@/hooks/useTheme';
import type { DropZoneProps } from './DropZone';

export function DropZone({ prompt, multiple, onDrop, style, children }: DropZoneProps): ReactNode {
  const styles = useStyles();
  const [isOver, setIsOver] = useState(false);

  function dragOver(event: DragEvent): void {
    if (!event.dataTransfer.types.some((type) => type === 'Files')) return;
    event.preventDefault();
    setIsOver(true);
  }

  function dragLeave({ currentTarget, relatedTarget }: DragEvent): void {
    if (!currentTarget.contains(relatedTarget as Node | null)) setIsOver(false);
  }

  function drop(event: DragEvent): void {
    const files = Array.from(event.dataTransfer.files);
    setIsOver(false);
    if (files.length > 0) event.preventDefault();
    if (files.length > 1 && !multiple) return toast.error(say('uploads.dropOne'));
    for (const file of files)
      onDrop({ uri: URL.createObjectURL(file), name: file.name, mime: file.type, sizeBytes: file.size });
  }

  return (
    <div style={{ display: 'contents' }} onDragOver={dragOver} onDragLeave={dragLeave} onDrop={drop}>
      <View style={style}>
        {children}
        {isOver && (
          <Row style={styles.target}>
            <IconSquare icon="cloud-upload" tone="orange" size={44} solid />
            <AppText variant="subheading" tone="orange">
              {prompt}
            </AppText>
          </Row>
        )}
      </View>
    </div>
  );
}

const useStyles = makeStyles(({ tones }) => ({
  target: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
    borderWidth: 2,
    borderStyle: 'dashed',
    borderRadius: radius.tile,
    borderColor: tones.orange.ink,
    backgroundColor: tones.orange.tint,
    opacity: 0.96,
  },
}));
