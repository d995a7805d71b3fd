import { formatDay } from '@mohar/domain/india/dates';
import type { ConcernedWatch, Logo } from '@mohar/domain/journal/logos-contract';
import { lastDayToOppose } from '@mohar/domain/watch/opposition';
import { sourceOfEntry } from '@mohar/domain/watch/wording';
import { say, word } from '@mohar/domain/wording/phrase';
import { type ReactNode, useState } from 'react';
import { Button, Facts, Notice, Sheet } from '@/components/common';
import { useReviewLogos } from '@/hooks/useLogos';
import { ConcernedWatches } from './ConcernedWatches';
import { LogoAlertForm, LogoWordsForm } from './LogoForms';
import { LogoPicture } from './LogoPicture';

interface Props {
  logo: Logo;
  isReviewed: boolean;
  onClose: () => void;
}

export function LogoSheet({ logo, isReviewed, onClose }: Props): ReactNode {
  const [typing, setTyping] = useState(false);
  const [alerting, setAlerting] = useState<ConcernedWatch | null>(null);
  const review = useReviewLogos();
  const doubt = logo.problem ?? (logo.isUnsure && logo.mark ? 'unsure' : null);

  if (typing) return <LogoWordsForm logo={logo} onSaved={onClose} onClose={() => setTyping(false)} />;
  if (alerting) return <LogoAlertForm logo={logo} watch={alerting} onClose={() => setAlerting(null)} />;
  return (
    <Sheet
      title={`Application ${logo.applicationNo}`}
      onClose={onClose}
      footer={
        <Button
          label={isReviewed ? 'Put back for review' : 'Mark as reviewed'}
          onPress={() =>
            review.mutateAsync({ body: { entryIds: [logo.id], isReviewed: !isReviewed } }).then(onClose)
          }
        />
      }
    >
      <LogoPicture logo={logo} height={180} />
      {doubt && <Notice tone="amber" message={say(`logos.review.${doubt}`)} />}
      <Button
        label={logo.mark ? 'Correct its words' : 'Type its words'}
        icon="create-outline"
        variant="outlined"
        onPress={() => setTyping(true)}
      />
      <Facts
        facts={[
          {
            label: logo.readFromPicture ? 'Words read from the picture' : 'Words',
            value: logo.mark,
            wide: true,
          },
          { label: 'Applied for by', value: logo.proprietor },
          { label: 'Class', value: logo.classes.join(', ') },
          { label: 'Source', value: word(sourceOfEntry(logo)) },
          { label: 'Last day to oppose', value: formatDay(lastDayToOppose(logo.publishedOn)) },
        ]}
      />
      <ConcernedWatches entryId={logo.id} onAlert={setAlerting} />
      <Facts facts={[{ label: 'Goods and services applied for', value: logo.goods, wide: true }]} />
    </Sheet>
  );
}
