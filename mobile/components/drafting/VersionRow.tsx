import { nameVersion, type VersionStatus } from '@mohar/domain/drafting/manuscripts';
import type { Version } from '@mohar/domain/drafting/matter-part';
import { say, word } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { AppText, Icon, Row, Stack, StatusChip, Touchable } from '@/components/common';
import { FileIcon } from '@/components/files';
import type { Tone } from '@/constants/colors';
import { navigate } from '@/lib/navigation/navigate';

const TONES: Partial<Record<VersionStatus, Tone>> = {
  pending: 'orange',
  approved: 'green',
  change_asked: 'amber',
};

export function VersionChip({ status }: Pick<Version, 'status'>): ReactNode {
  return <StatusChip label={say(`drafting.status.${status}`)} tone={TONES[status]} />;
}

export function Opponent({ opponent }: Pick<Version, 'opponent'>): ReactNode {
  return opponent ? <AppText variant="caption">{say('drafting.against', { opponent })}</AppText> : null;
}

export function VersionRow({ matterId, version }: { matterId: string; version: Version }): ReactNode {
  return (
    <Touchable role="button" onPress={() => navigate('Version', { matterId, versionId: version.id })}>
      <Row>
        {version.document && <FileIcon mime={version.document.mime} />}
        <Stack gap="xs" align="flex-start" grow>
          <AppText weight="medium">{word(nameVersion(version))}</AppText>
          <Opponent opponent={version.opponent} />
          <VersionChip status={version.status} />
        </Stack>
        <Icon name="chevron-forward" />
      </Row>
    </Touchable>
  );
}
