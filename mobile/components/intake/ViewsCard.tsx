import { fieldOf, isEssential, VIEWS, viewsFor } from '@mohar/domain/designs/views';
import { IMAGE_KINDS } from '@mohar/domain/files/file-kinds';
import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { AppText, Grid, Notice, SectionCard } from '@/components/common';
import { isKept } from '@/lib/files/pickedFile';
import type { IntakeSectionProps } from '@/lib/intake/intakeForm';
import { useStore } from '@/lib/store';
import { FileField } from './FileFields';
import { ViewFigure } from './ViewFigure';

export function ViewsCard({ form, files }: IntakeSectionProps): ReactNode {
  const novelty = useWatch({ control: form.control, name: 'novelty' });
  const pictures = useWatch({ control: form.control, name: VIEWS.map(fieldOf) });
  const waiting = useStore(files.chosen).filter(isKept);
  const isFlat = novelty === 'flat';
  // A picture uploads only while its card is shown, and Checkout waits for it.
  const views = VIEWS.filter(
    (view, at) => viewsFor(novelty).includes(view) || waiting.some(({ keptId }) => keptId === pictures[at]),
  );
  const given = pictures.filter(Boolean).length;
  return (
    <SectionCard
      stripe
      icon="camera-outline"
      tone="blue"
      title={say('design.photos')}
      hint={say('design.photos.hint')}
    >
      <Notice icon="bulb-outline" message={say('design.photos.advice')} />
      <Grid minWidth={260} maxColumns={2} gap="lg">
        {views.map((view) => (
          <FileField
            key={view}
            form={form}
            files={files}
            name={fieldOf(view)}
            label={say(`design.view.${view}`)}
            prompt={say(`design.view.${isFlat ? 'flat' : view}.how`)}
            figure={isFlat ? undefined : <ViewFigure view={view} />}
            kinds={IMAGE_KINDS}
            optional={!isEssential(view)}
            compact
          />
        ))}
      </Grid>
      {!isFlat && (
        <AppText variant="caption">
          {given < VIEWS.length
            ? say('design.photos.count', { given, count: VIEWS.length })
            : say('design.photos.done')}
        </AppText>
      )}
    </SectionCard>
  );
}
