import { describeDetails, detailsFor } from '@mohar/domain/docket/step-details';
import { STEPS } from '@mohar/domain/docket/steps';
import { actionTitle, isStep, needsDate, PAPER_ACTIONS } from '@mohar/domain/inbox/actions';
import { inboxApi, type Proposal } from '@mohar/domain/inbox/contract';
import { RIGHTS } from '@mohar/domain/rights/rights';
import { say, word } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { AppText, Button, Notice, Row, Stack } from '@/components/common';
import { DateField, FormError, SelectField, SubmitButton, TextField, useAppForm } from '@/components/form';
import { useCorrectProposal, useDismissProposal, useRestoreProposal } from '@/hooks/useInbox';
import { navigate } from '@/lib/navigation/navigate';
import { STATE_TONES } from './ProposalTable';

interface Props {
  proposal: Proposal;
  onDone: () => void;
}

function ProposalForm({ proposal, onDone }: Props): ReactNode {
  const { id, revision, applicationNo, action, happenedOn, fixedFor, registrationNo, matter } = proposal;
  const correct = useCorrectProposal();
  const form = useAppForm({
    schema: inboxApi.correct.body,
    defaultValues: {
      revision,
      applicationNo: applicationNo ?? '',
      action: action ?? undefined,
      happenedOn,
      fixedFor,
      registrationNo,
    },
    onSubmit: (body) => correct.mutateAsync({ params: { proposalId: id }, body }).then(onDone),
  });
  const chosen = useWatch({ control: form.control, name: 'action' });
  const fixes = isStep(chosen) && STEPS[chosen].fixes;
  return (
    <>
      <TextField
        form={form}
        name="applicationNo"
        label={say('inbox.field.applicationNo')}
        autoCorrect={false}
      />
      <SelectField
        form={form}
        name="action"
        label={say('inbox.field.action')}
        options={PAPER_ACTIONS.map((value) => ({ value, label: word(actionTitle(value)) }))}
        searchable
      />
      {needsDate(chosen) && (
        <DateField
          form={form}
          name="happenedOn"
          label={say('inbox.field.happenedOn', { action: String(chosen) })}
        />
      )}
      {fixes && <DateField form={form} name="fixedFor" label={say(`steps.fixes.${fixes}`)} />}
      {chosen === 'registered' && matter && !RIGHTS[matter.right].keepsApplicationNumber && (
        <TextField
          form={form}
          name="registrationNo"
          label={say('inbox.field.registrationNo')}
          autoCorrect={false}
        />
      )}
      <FormError form={form} />
      <SubmitButton form={form} label={say('inbox.save')} variant="outlined" />
    </>
  );
}

/** What was read from one paper, to check against it. */
export function ProposalReview({ proposal, isWaiting, onDone }: Props & { isWaiting: boolean }): ReactNode {
  const { id, revision, state, remark, follows, matter, action, details } = proposal;
  const [dismiss, restore] = [useDismissProposal(), useRestoreProposal()];
  const input = { params: { proposalId: id } };
  const particulars = isStep(action) && describeDetails({ ...detailsFor(action, details), citedMarks: null });
  const numbers = details.citedMarks?.map(({ number, mark }) => [number, mark].join(' ').trim()).join(', ');

  function openMatter(matterId: string): void {
    onDone();
    navigate('Matter', { matterId });
  }

  return (
    <Stack>
      {isWaiting && (
        <Notice
          tone={STATE_TONES[state]}
          message={remark ?? (follows.join('\n') || say('inbox.state.ready'))}
        />
      )}
      {particulars && <AppText variant="small">{word(particulars)}</AppText>}
      {numbers ? <AppText variant="small">{say('inbox.cites', { numbers })}</AppText> : null}
      {isWaiting && <ProposalForm key={revision} proposal={proposal} onDone={onDone} />}
      <Row wrap gap="xs">
        {isWaiting && (
          <Button
            label={say('inbox.setAside')}
            variant="text"
            compact
            onPress={() => dismiss.mutateAsync(input).then(onDone)}
          />
        )}
        {!isWaiting && state !== 'docketed' && (
          <Button
            label={say('inbox.bringBack')}
            variant="outlined"
            compact
            onPress={() => restore.mutateAsync(input).then(onDone)}
          />
        )}
        {matter && (
          <Button
            label={say('inbox.openMatter')}
            variant="text"
            compact
            onPress={() => openMatter(matter.id)}
          />
        )}
      </Row>
    </Stack>
  );
}
