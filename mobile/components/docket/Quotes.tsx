import { rupees } from '@mohar/domain/contract/fields';
import { QUOTE_DAYS, quotesApi, subjectOf, takesQuotes } from '@mohar/domain/docket/quotes';
import { rupeesToPaise } from '@mohar/domain/india/money';
import type { MatterDetail } from '@mohar/domain/overview/contract';
import { say, word } from '@mohar/domain/wording/phrase';
import { type ReactNode, useState } from 'react';
import { AppText, Button, confirm, Row, SectionCard } from '@/components/common';
import { FormSheet, TextField } from '@/components/form';
import { useIsStaff, useMay } from '@/hooks/useAccess';
import { useAskForQuote, useDeclineQuoteRequest, useDropQuoteRequest, useGiveQuote } from '@/hooks/useDocket';
import type { DocketSheetProps } from './tasks';

interface AnswerProps extends DocketSheetProps {
  quoteRequestId: string;
  subject: string;
}

export function QuoteRequests({
  matter,
  onlyAbroad,
}: {
  matter: MatterDetail;
  onlyAbroad?: boolean;
}): ReactNode {
  const side = useIsStaff() ? 'firm' : 'client';
  const mayPrice = useMay('file');
  const drop = useDropQuoteRequest();
  const [answer, setAnswer] = useState<{ isPrice: boolean; quoteRequestId: string; subject: string } | null>(
    null,
  );
  const AnswerSheet = answer?.isPrice ? GiveQuoteSheet : DeclineSheet;

  async function askToDrop(quoteRequestId: string): Promise<void> {
    const question = { title: say('quotes.drop.title'), message: say('quotes.drop.message') };
    if (await confirm({ ...question, confirmLabel: say('quotes.drop'), cancelLabel: say('common.keepIt') }))
      await drop.mutateAsync({ params: { matterId: matter.id, quoteRequestId } });
  }

  if (!takesQuotes(matter)) return null;
  const requests = matter.docket.quoteRequests
    .filter(({ countries }) => countries || !onlyAbroad)
    .map((request) => ({
      quoteRequestId: request.id,
      subject: word(subjectOf(request)),
      particulars: request.particulars,
    }));
  return (
    <>
      {requests.map(({ particulars, ...request }) => (
        <SectionCard
          key={request.quoteRequestId}
          title={request.subject}
          hint={say('quotes.waiting', { side })}
          icon="pricetag-outline"
          tone="violet"
          stripe
        >
          {particulars ? <AppText color="body">{particulars}</AppText> : null}
          <Row gap="sm" wrap>
            {mayPrice && (
              <Button
                label={say('quotes.price')}
                compact
                onPress={() => setAnswer({ ...request, isPrice: true })}
              />
            )}
            <Button
              label={say(side === 'firm' ? 'quotes.decline' : 'quotes.drop')}
              variant="outlined"
              compact
              onPress={() =>
                side === 'firm'
                  ? setAnswer({ ...request, isPrice: false })
                  : askToDrop(request.quoteRequestId)
              }
            />
          </Row>
        </SectionCard>
      ))}
      {answer && <AnswerSheet {...answer} matter={matter} onClose={() => setAnswer(null)} />}
    </>
  );
}

function DeclineSheet({ matter, quoteRequestId, onClose }: AnswerProps): ReactNode {
  const decline = useDeclineQuoteRequest();
  return (
    <FormSheet
      title={say('quotes.decline')}
      message={say('quotes.decline.message')}
      submitLabel={say('quotes.decline.send')}
      schema={quotesApi.decline.body}
      onSubmit={(body) => decline.mutateAsync({ params: { matterId: matter.id, quoteRequestId }, body })}
      onClose={onClose}
    >
      {(form) => <TextField form={form} name="reason" label={say('common.reason')} multiline />}
    </FormSheet>
  );
}

export function AskForQuoteSheet({ matter, onClose }: DocketSheetProps): ReactNode {
  const ask = useAskForQuote();
  return (
    <FormSheet
      title={say('quotes.ask')}
      message={say('quotes.ask.message')}
      submitLabel={say('quotes.ask.send')}
      schema={quotesApi.ask.body}
      onSubmit={(body) => ask.mutateAsync({ params: { matterId: matter.id }, body })}
      onClose={onClose}
    >
      {(form) => (
        <>
          <TextField form={form} name="subject" label={say('quotes.subject')} />
          <TextField form={form} name="particulars" label={say('quotes.particulars')} multiline />
        </>
      )}
    </FormSheet>
  );
}

function GiveQuoteSheet({ matter, quoteRequestId, subject, onClose }: AnswerProps): ReactNode {
  const give = useGiveQuote();
  const amount = rupees(say('quotes.amount.invalid'));
  return (
    <FormSheet
      title={say('quotes.price')}
      message={say('quotes.price.message', { days: QUOTE_DAYS })}
      submitLabel={say('quotes.price.send')}
      schema={quotesApi.price.body.shape({ priceInr: amount, govFeeInr: amount })}
      defaultValues={{ name: subject }}
      onSubmit={(typed) =>
        give.mutateAsync({
          params: { matterId: matter.id, quoteRequestId },
          body: {
            ...typed,
            priceInr: rupeesToPaise(typed.priceInr),
            govFeeInr: rupeesToPaise(typed.govFeeInr),
          },
        })
      }
      onClose={onClose}
    >
      {(form) => (
        <>
          <TextField form={form} name="name" label={say('quotes.name')} />
          <TextField
            form={form}
            name="priceInr"
            label={say('quotes.total')}
            hint={say('quotes.total.hint')}
            inputMode="decimal"
          />
          <TextField form={form} name="govFeeInr" label={say('quotes.govFee')} inputMode="decimal" />
          <TextField form={form} name="note" label={say('quotes.note')} multiline />
        </>
      )}
    </FormSheet>
  );
}
