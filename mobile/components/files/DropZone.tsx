import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import type { PickedFile } from '@/lib/files/pickedFile';

export interface DropZoneProps {
  /** Shown while files are dragged over it. */
  prompt: string;
  multiple?: boolean;
  onDrop: (file: PickedFile) => unknown;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Files are dropped only in a browser. */
export function DropZone({ style, children }: DropZoneProps): ReactNode {
  return <View style={style}>{children}</View>;
}
