export const checkout = {
  'checkout.changeFee':
    '{change, select, name {A change of name} owner {A change of owner} other {This change}} has its own government fee.',
  'checkout.noPackage': '{reason} No package on sale covers that. Ask your expert.',
  'checkout.subtitle': 'Check your order and pay',
  'checkout.notIncluded': 'Not included',
  'checkout.alreadyPaid': 'There is no need to pay again',
  'checkout.paymentFound': 'Your earlier payment has arrived, so you have not been charged again.',
  'checkout.editDetails': 'Edit details',

  'checkout.begun.title': 'Carry on where you left off?',
  'checkout.begun.message':
    'You have {count, plural, one {an unfinished application} other {# unfinished applications}} of this kind on this device.',
  'checkout.begun.saved': 'Saved on {at, date} at {at, time}',
  'checkout.begun.startNew': 'Start a new application',
  'checkout.discard.message': 'What you entered will be deleted from this device.',
  'checkout.discard.withOrder':
    'What you entered will be deleted from this device, and its unpaid order will be cancelled. If your bank has already paid, the order goes ahead.',
  'checkout.fileGone': '“{name}” is no longer in the vault.',

  'checkout.repeats.mark': 'You have already paid to register “{title}” in class {niceClass} for {owner}.',
  'checkout.repeats.work':
    'You have already paid to register “{title}” for {owner}. If this is a different work, give it a title of its own.',
  'checkout.repeats.invention':
    'You have already paid to apply for “{title}” for {owner}. If this is a different invention, give it a title of its own.',
  'checkout.resembles.mark':
    'You have already applied for “{title}” in class {niceClass}, and only the logo differs. Pay only if you want both applications.',
  'checkout.resembles.work':
    'This file is already in your application for “{title}”. Pay only if you are registering a different work.',
  'checkout.otherOwner':
    'You have already applied for “{title}” in the name of {owner}. If you want to correct the owner, ask your expert instead of paying again.',

  'checkout.authorDiffers':
    'The author is {author}, but the owner is {owner}. Answer No, or give the same name for both.',
  'checkout.provisional.choose':
    'You have filed a provisional application for “{title}”. Choose it under “Your provisional” to keep its date, or give a different invention a title of its own.',
  'checkout.provisional.unfiled':
    'Your provisional application for “{title}” has not been filed yet. Complete it once it is filed, so that you keep its date.',
  'checkout.provisional.unlinked':
    'This is not linked to your provisional application for “{title}”. If it is the same invention, edit the details and choose that application, or you will lose its date.',
  'checkout.provisional.lapsed':
    'The 12 months from your provisional ended on {dueOn, date}, so its date is lost. Ask your expert before you pay.',

  'checkout.billing.invoice': 'Invoice',
  'checkout.billing.change': 'Change billing details',
  'checkout.billing.address': 'Billing address',
  'checkout.billing.remove': 'Remove billing details',
  'checkout.billing.add': 'Add GSTIN or billing details',
  'checkout.billing.title': 'Billing details',
  'checkout.billing.why':
    'With your GSTIN on the invoice, your business can claim input tax credit. An invoice cannot be changed after payment.',
  'checkout.billing.name': 'Name on the invoice',
  'checkout.billing.name.hint': 'As on the GST certificate, if you have one',
  'checkout.billing.madeOutTo': 'Made out to {name}',
  'checkout.billing.name.missing': 'Enter the name for the invoice',
  'checkout.billing.address.missing': 'Enter the billing address',
  'checkout.choosePackage': 'Choose a package',
  'checkout.gstin.invalid': 'Enter the 15-character GSTIN, like 27AAAAA0000A1Z2',
  'checkout.gstin.mistyped': 'This GSTIN has a typing mistake. Check it against your GST certificate.',
  'checkout.gstin.noState': 'No state has the code {code}. Check the GSTIN.',
  'checkout.draft.notPaid': 'Not paid',
  'checkout.draft': 'Draft',
  'checkout.draft.named': 'Draft: {title}',
  'checkout.draft.discard': 'Discard {title}',
  'checkout.draft.continue': 'Continue {title}',
  'checkout.draft.saved': 'Saved {day}, {at, time}',
  'checkout.confirming': 'Confirming your payment…',
  'checkout.switchPackage': 'Switch to this package',
  'checkout.pay': 'Pay {amount, number, currency}',
  'checkout.pay.again': 'Retry paying {amount, number, currency}',
  'checkout.waiting': 'Waiting for your payment',
  'checkout.waiting.message': 'Finish paying by card or UPI on the payment page.',
  'checkout.waiting.close': 'Close the payment page',
  'checkout.offline.paid':
    'If you have just paid, do not pay again. We will confirm it when you are back online.',
  'checkout.offline.saved': 'Your draft is saved on this device.',
  'checkout.unpaid.still': 'Nothing from your bank yet',
  'checkout.unpaid': 'No payment received yet',
  'checkout.unpaid.message':
    'If you have just paid, there is no need to pay again. We will tell you when your bank confirms it.',
  'checkout.unpaid.check': 'Check again',
  'checkout.setback.declined': 'Payment declined',
  'checkout.setback.declined.message':
    'Your bank did not approve it. Your details are saved, so you can retry by card or UPI.',
  'checkout.setback.wrong_amount': 'The wrong amount was charged',
  'checkout.setback.wrong_amount.message':
    'We are refunding it in full. Your details are saved, so you can retry.',
  'checkout.setback.timed_out': 'The payment timed out',
  'checkout.setback.timed_out.message':
    'No payment arrived within {minutes} minutes. If money has left your account, we will complete this order when it reaches us. A second charge is always refunded.',
  'checkout.setback.unfulfillable': 'We could not complete this order',
  'checkout.setback.unfulfillable.message':
    'Something changed while you were paying, so we are refunding you in full.',
  'checkout.paidBeforeChange': '{title} was already paid for',
  'checkout.paidBeforeChange.message': 'Your later changes are not in it. Tell your expert in chat.',
  'checkout.edit': 'Edit',
  'checkout.warning': 'Before you pay',
  'checkout.summary': 'Order summary',
  'checkout.fees': 'Fee breakdown',
  'checkout.fees.total': 'Total',
  // The fee stays untaxed only if the client authorised its payment (CGST Rules, rule 33).
  'checkout.fees.authority':
    'By paying, you authorise us to pay the government fee on your behalf. We pass it on at cost, with no GST.',
  'checkout.fees.government': 'Government fee',
  'checkout.fees.service': 'Service fee',
  'checkout.fees.tax': '{head} at {percent}%',
  'checkout.refused.open': 'Open it',
  'checkout.refused': 'This cannot be ordered',
  'checkout.refused.details': 'Some details need another look',
  'checkout.refused.package': 'Your details need a different package',
  'checkout.gone': 'Nothing to pay here',
  'checkout.gone.message': 'This draft was paid for or discarded, or it was started on another device.',
  'checkout.gone.action': 'See your payments',
  'checkout.packages': 'Packages',
  'checkout.packages.title': '{service} packages',
  'checkout.packages.owner': 'Who is the owner?',
  'checkout.packages.owner.kind':
    '{feeTier, select, small {One person, startup or MSME} other {{service, select, trademark {Other company or joint owners} other {Any other company}}}}',
  'checkout.packages.allIn': 'Prices include all taxes. Nothing is added at checkout.',
  'checkout.packages.renewal': 'Start from the registration',
  'checkout.packages.renewal.why':
    'Its dates decide the government fee, so we pick the right package for you.',
  'checkout.packages.renewal.choose': 'Choose what to renew',
  'checkout.packages.later': 'What you may need later',
  'checkout.packages.govFee': '{govFee, number, currency} government fees included',
  'checkout.packages.noGovFee': 'No government fee',
  'checkout.packages.none': 'No package on sale covers this. Ask your expert.',
  'checkout.priceChanged':
    'The price has just changed to {amount, number, currency}. Check it before you pay.',
  'checkout.billing.needed': 'An invoice of this size needs your address. Add billing details.',
} as const;
