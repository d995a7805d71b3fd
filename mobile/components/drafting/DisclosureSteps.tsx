import {
  type Disclosure,
  ESSENTIAL_QUESTIONS,
  type Figure,
  figuresOf,
  MAX_ANSWER_LETTERS,
  MAX_CAPTION_LETTERS,
  QUESTIONS,
} from '@mohar/domain/drafting/disclosure';
import { MAX_DRAWINGS, type PatentIntake } from '@mohar/domain/intake/patent';
import { say } from '@mohar/domain/wording/phrase';
import { type ReactNode, useState } from 'react';
import {
  AppText,
  Button,
  Grid,
  IconButton,
  LoadingState,
  ProgressBar,
  Row,
  SectionCard,
  Stack,
} from '@/components/common';
import { UploadCard } from '@/components/files';
import { FieldFrame, Input } from '@/components/form';
import { useBackButton } from '@/hooks/useBackButton';
import { useSendDisclosure } from '@/hooks/useDrafting';
import { useUnsentDisclosure } from '@/hooks/useUnsentDisclosure';
import { fileIdOf } from '@/lib/intake/intakeForm';
import { navigate, returnTo } from '@/lib/navigation/navigate';

const STEPS = [...QUESTIONS, 'figures'] as const;
const DRAWINGS = ['jpg', 'png', 'pdf'] as const;

interface FiguresProps {
  figures: Figure[];
  onChange: (change: (figures: Figure[]) => Figure[]) => void;
}

function Figures({ figures, onChange }: FiguresProps): ReactNode {
  const add = (documentId: string): void =>
    onChange((all) => (all.some((each) => each.documentId === documentId) ? all : [...all, { documentId }]));
  return (
    <>
      {figures.map(({ documentId, caption }, at) => {
        const figure = { number: at + 1 };
        return (
          <Stack key={documentId} gap="xs">
            <Row gap="xs">
              <AppText weight="medium" grow>
                {say('drafting.figure.caption', figure)}
              </AppText>
              <IconButton
                icon="open-outline"
                label={say('drafting.figure.open', figure)}
                onPress={() => navigate('Document', { documentId })}
              />
              <IconButton
                icon="close"
                label={say('drafting.figure.remove', figure)}
                onPress={() => onChange((all) => all.filter((_, nth) => nth !== at))}
              />
            </Row>
            <Input
              label={say('drafting.figure.caption', figure)}
              maxLength={MAX_CAPTION_LETTERS}
              value={caption ?? ''}
              onChangeText={(text) =>
                onChange((all) => all.map((each, nth) => (nth === at ? { documentId, caption: text } : each)))
              }
            />
          </Stack>
        );
      })}
      {figures.length < MAX_DRAWINGS && (
        <UploadCard
          compact
          label={say('drafting.figure.add')}
          kinds={DRAWINGS}
          folder="applications"
          value={null}
          onChange={(file) => file && add(fileIdOf(file))}
        />
      )}
    </>
  );
}

interface Props {
  matterId: string;
  intake: PatentIntake;
  sent: Disclosure;
}

export function DisclosureSteps({ matterId, intake, sent }: Props): ReactNode {
  const { edits, edit, forget } = useUnsentDisclosure(matterId);
  const sendDisclosure = useSendDisclosure();
  const [at, setAt] = useState(0);
  useBackButton(at > 0, () => setAt(at - 1));
  if (!edits) return <LoadingState />;
  const answers = { ...sent, ...edits };
  const step = STEPS[at] ?? 'figures';
  const progress = say('drafting.disclosure.step', { number: at + 1, count: STEPS.length });
  const isTooLong = step !== 'figures' && (answers[step]?.length ?? 0) > MAX_ANSWER_LETTERS;

  async function send(body: Disclosure): Promise<void> {
    await sendDisclosure.mutateAsync({ params: { matterId }, body });
    await forget();
    returnTo('Matter', { matterId });
  }

  return (
    <>
      <Stack gap="xs">
        <AppText variant="caption">{progress}</AppText>
        <ProgressBar label={progress} value={(at + 1) / STEPS.length} />
      </Stack>
      <SectionCard
        stripe
        icon="bulb-outline"
        title={say(`drafting.disclosure.${step}`)}
        hint={say(`drafting.disclosure.${step}.hint`)}
      >
        {step === 'figures' ? (
          <Figures
            figures={figuresOf(answers, intake)}
            onChange={(change) =>
              edit((former) => ({ figures: change(figuresOf({ ...sent, ...former }, intake)) }))
            }
          />
        ) : (
          <FieldFrame
            optional={!ESSENTIAL_QUESTIONS.some((question) => question === step)}
            label={say('drafting.disclosure.answer')}
            error={isTooLong ? say('drafting.disclosure.tooLong', { most: MAX_ANSWER_LETTERS }) : undefined}
          >
            <Input
              key={step}
              multiline
              label={say('drafting.disclosure.answer')}
              value={answers[step] ?? ''}
              onChangeText={(text) => edit(() => ({ [step]: text }))}
            />
          </FieldFrame>
        )}
        <AppText variant="caption">{say('drafting.disclosure.kept')}</AppText>
      </SectionCard>
      <Grid minWidth={200}>
        {at > 0 && (
          <Button
            label={say('drafting.disclosure.back')}
            variant="outlined"
            disabled={isTooLong}
            onPress={() => setAt(at - 1)}
          />
        )}
        {step === 'figures' ? (
          <Button
            label={say('drafting.ask.submit')}
            disabled={Object.keys(edits).length === 0}
            onPress={() => send(edits)}
          />
        ) : (
          <Button
            label={say('drafting.disclosure.next')}
            disabled={isTooLong}
            onPress={() => setAt(at + 1)}
          />
        )}
      </Grid>
    </>
  );
}
