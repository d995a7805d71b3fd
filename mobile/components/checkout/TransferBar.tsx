import { optional, rupees, shape } from '@mohar/domain/contract/fields';
import { rupeesToPaise } from '@mohar/domain/india/money';
import { type Transfer, utrField } from '@mohar/domain/transfers/contract';
import { isShort, nextStepOf, payeeDetails } from '@mohar/domain/transfers/wording';
import { say, word } from '@mohar/domain/wording/phrase';
import { type ReactNode, useState } from 'react';
import { AppText, Button, Notice, Sheet } from '@/components/common';
import { FormSheet, TextField } from '@/components/form';
import { CopyRow } from '@/components/paperwork/CopyRow';
import { useReportTransfer } from '@/hooks/useTransfers';
import { openFile } from '@/lib/files/linkedFiles';
import { proformaFile } from '@/lib/payment/invoiceFile';
import { NearDeadline } from './NearDeadline';

interface Props {
  transfer: Transfer;
  onOtherWay?: () => void;
}

/** Takes the place of the Pay button while a transfer is on its way. */
export function TransferBar({ transfer, onOtherWay }: Props): ReactNode {
  const { orderId, state, code, bank, amountInr } = transfer;
  // The details open unasked only while the money is awaited, which a cached answer may wrongly say at first.
  const [chosen, setSheet] = useState<'details' | 'utr' | null>();
  const sheet = chosen === undefined && state === 'awaited' ? 'details' : chosen;
  const closeSheet = (): void => setSheet(null);
  const next = word(nextStepOf(transfer));
  const entered = isShort(transfer) ? { ...transfer, utr: null, tdsInr: 0 } : transfer;
  const enterUtr = (state !== 'held' || isShort(transfer)) && (
    <Button
      label={say('transfers.utr.enter', { isGiven: String(entered.utr !== null) })}
      variant={state === 'reported' ? 'outlined' : undefined}
      onPress={() => setSheet('utr')}
    />
  );
  return (
    <>
      <Notice
        icon="business-outline"
        tone={state === 'not_found' ? 'red' : undefined}
        title={say('transfers.state', { state })}
        message={next}
        action={{ label: say('transfers.showDetails'), onPress: () => setSheet('details') }}
      />
      {state !== 'reported' && enterUtr}
      {sheet === 'details' && (
        <Sheet title={say('transfers.title')} onClose={closeSheet} footer={enterUtr}>
          <NearDeadline transfer={transfer} />
          <AppText>{state === 'awaited' ? say('transfers.howTo', { amount: amountInr }) : next}</AppText>
          {payeeDetails(bank, code).map((detail) => (
            <CopyRow key={detail.label} {...detail} />
          ))}
          <Button
            label={say('transfers.proforma.open')}
            icon="document-text-outline"
            variant="outlined"
            onPress={() => openFile(proformaFile(orderId, code))}
          />
          {onOtherWay && <Button label={say('transfers.otherWay')} variant="text" onPress={onOtherWay} />}
        </Sheet>
      )}
      {sheet === 'utr' && <UtrSheet transfer={entered} onClose={closeSheet} />}
    </>
  );
}

function UtrSheet({
  transfer: { orderId, utr, tdsInr },
  onClose,
}: {
  transfer: Transfer;
  onClose: () => void;
}): ReactNode {
  const report = useReportTransfer();
  return (
    <FormSheet
      title={say('transfers.utr.enter', { isGiven: String(utr !== null) })}
      submitLabel={say('transfers.utr.send')}
      schema={shape({ utr: utrField, tdsInr: optional(rupees(say('transfers.tds.invalid'))) })}
      defaultValues={{ utr: utr ?? '', tdsInr: tdsInr / 100 || undefined }}
      onSubmit={(typed) =>
        report.mutateAsync({
          params: { orderId },
          body: { ...typed, tdsInr: rupeesToPaise(typed.tdsInr ?? 0) },
        })
      }
      onClose={onClose}
    >
      {(form) => (
        <>
          <TextField
            form={form}
            name="utr"
            label={say('transfers.utr.label')}
            hint={say('transfers.utr.hint')}
            autoCapitalize="characters"
            autoCorrect={false}
          />
          <TextField
            form={form}
            name="tdsInr"
            label={say('transfers.tds.label')}
            hint={say('transfers.tds.hint')}
            inputMode="decimal"
            optional
          />
        </>
      )}
    </FormSheet>
  );
}
