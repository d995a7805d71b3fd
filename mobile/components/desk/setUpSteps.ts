import { formatInstant } from '@mohar/domain/india/dates';
import { deskApi, type SetUp } from '@mohar/domain/operations/desk-contract';
import { type Action, call } from './kit';
import { change } from './requests';
import { goTo } from './sections';
import { addExpert } from './staffForms';
import { serviceNames } from './words';

export type Standing = 'due' | 'optional' | 'done';

export interface Step {
  title: string;
  standing: Standing;
  hint?: string;
  action?: Action;
}

/** A step that is done needs neither its hint nor its button. */
function unless(isDone: boolean, step: Step): Step {
  return isDone ? { title: step.title, standing: 'done' } : step;
}

function testStep(channel: 'sms' | 'mail', name: string, testedAt: string | null): Step {
  return {
    title: `Check that an ${name} arrives`,
    standing: testedAt ? 'done' : 'due',
    hint: testedAt
      ? `Your provider accepted a test on ${formatInstant(testedAt)}. See that it reached you.`
      : 'The test goes to you alone.',
    action: {
      label: `Send a test ${name}`,
      onPress: () =>
        change(call(deskApi.sendTest, { body: { channel } }), ({ sentTo }) => `Sent to ${sentTo}`),
    },
  };
}

function settingStep(title: string, standing: Standing, what: string): Step {
  return { title, standing, hint: `Ask whoever runs your server to add ${what}.` };
}

export function setUpSteps(setUp: SetUp): Step[] {
  const { servicesWithoutExpert: unstaffed, servicesWithoutPackage: unsold, hasGateway, testedAt } = setUp;
  return [
    unless(unstaffed.length === 0, {
      title: 'Add an expert for every service',
      standing: 'due',
      hint: `Nobody takes new work for: ${serviceNames(unstaffed)}.`,
      action: { label: 'Add an expert', onPress: addExpert },
    }),
    unless(
      setUp.takesTransfers,
      settingStep(
        'Take bank transfers',
        hasGateway ? 'optional' : 'due',
        'your bank account’s name, number and IFSC',
      ),
    ),
    unless(setUp.hasPhone, settingStep('Give clients a number to ring', 'due', 'your office’s phone number')),
    testStep('sms', 'SMS', testedAt.sms),
    testStep('mail', 'e-mail', testedAt.mail),
    unless(setUp.smsFaults.length === 0, {
      title: 'Register the SMS templates',
      standing: 'due',
      hint: setUp.smsFaults.join('\n'),
    }),
    unless(setUp.journalIssues > 0, {
      title: 'Import the Trade Marks Journal',
      standing: 'due',
      hint: 'Watches and name checks know only what you import.',
      action: { label: 'Open Imports', onPress: () => goTo('imports') },
    }),
    {
      title: 'Set your own prices',
      standing: 'optional',
      hint:
        unsold.length > 0
          ? `Nothing is on sale for: ${serviceNames(unsold)}.`
          : 'Every service has packages on sale. Check their prices and government fees.',
      action: { label: 'Open Packages', onPress: () => goTo('packages') },
    },
    unless(hasGateway, settingStep('Take cards and UPI', 'optional', 'a payments module')),
    unless(setUp.hasPush, settingStep('Send push notifications', 'optional', 'a push module')),
    unless(setUp.hasRelay, settingStep('Connect calls on mobile networks', 'optional', 'a call relay')),
  ];
}
