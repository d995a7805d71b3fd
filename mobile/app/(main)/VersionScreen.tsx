import { nameManuscript } from '@mohar/domain/drafting/manuscripts';
import { say, word } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { hasUsableData, QueryState, Screen } from '@/components/common';
import { NothingHere } from '@/components/drafting/NothingHere';
import { ClientAnswers, FirmActions } from '@/components/drafting/VersionActions';
import { VersionCards } from '@/components/drafting/VersionCards';
import { useIsStaff } from '@/hooks/useAccess';
import { useMatter } from '@/hooks/useMatters';
import type { ScreenProps } from '@/lib/navigation/screens';

export default function VersionScreen({ route: { params } }: ScreenProps<'Version'>): ReactNode {
  const { matterId, versionId } = params;
  const isStaff = useIsStaff();
  const query = useMatter(matterId);
  const matter = hasUsableData(query) ? query.data : undefined;
  const version = matter?.versions.find(({ id }) => id === versionId);

  function actions(): ReactNode {
    if (!version || matter?.isClosed) return undefined;
    if (isStaff) return <FirmActions params={params} version={version} />;
    return version.status === 'pending' ? <ClientAnswers params={params} /> : undefined;
  }

  return (
    <Screen
      narrow
      title={version ? word(nameManuscript(version.manuscript)) : say('drafting.card.title')}
      subtitle={
        matter && version && say('drafting.versionOf', { number: version.number, matter: matter.title })
      }
      footer={actions()}
      onRefresh={query.refetch}
    >
      <QueryState query={query}>
        {() =>
          version ? (
            <VersionCards matterId={matterId} version={version} />
          ) : (
            <NothingHere matterId={matterId} because="gone" />
          )
        }
      </QueryState>
    </Screen>
  );
}
