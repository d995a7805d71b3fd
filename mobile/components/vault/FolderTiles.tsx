import { type Folder, FOLDERS } from '@mohar/domain/documents/folders';
import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { ActionTile, Grid, type IconName } from '@/components/common';
import type { Tone } from '@/constants/colors';

export const FOLDER_LOOKS: Record<Folder, { icon: IconName; tone: Tone }> = {
  certificates: { icon: 'ribbon-outline', tone: 'green' },
  applications: { icon: 'document-text-outline', tone: 'blue' },
  agreements: { icon: 'create-outline', tone: 'violet' },
  evidence: { icon: 'receipt-outline', tone: 'orange' },
  other: { icon: 'folder-outline', tone: 'teal' },
};

export function folderOptions(): { value: Folder; label: string }[] {
  return FOLDERS.map((value) => ({ value, label: say(`vault.folder.${value}`) }));
}

interface Props {
  counts?: { folder: Folder; count: number }[];
  selected?: Folder;
  onSelect: (folder?: Folder) => void;
}

export function FolderTiles({ counts, selected, onSelect }: Props): ReactNode {
  function holding(folder?: Folder): string {
    // A blank line keeps the tiles' height while the counts load.
    if (!counts) return ' ';
    const total = counts.reduce((sum, row) => sum + (!folder || row.folder === folder ? row.count : 0), 0);
    return say('vault.fileCount', { count: total });
  }

  return (
    <Grid minWidth={92} gap="sm">
      <ActionTile
        icon="albums-outline"
        label={say('common.all')}
        hint={holding()}
        selected={!selected}
        onPress={() => onSelect()}
      />
      {FOLDERS.map((folder) => (
        <ActionTile
          key={folder}
          {...FOLDER_LOOKS[folder]}
          label={say(`vault.folder.${folder}`)}
          hint={holding(folder)}
          selected={folder === selected}
          onPress={() => onSelect(folder)}
        />
      ))}
    </Grid>
  );
}
