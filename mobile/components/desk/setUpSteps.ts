import { formatInstant } from '@mohar/domain/india/dates';
import { deskApi, type SetUp } from '@mohar/domain/operations/desk-contract';
import { type Action, call, counted } from './kit';
import { change } from './requests';
import { goTo } from './sections';
import { serviceNames } from './words';

interface Step {
  title: string;
  hint: string;
  isDone: boolean;
  isOptional?: boolean;
  action?: Action;
}

function testStep(channel: 'sms' | 'mail', name: string, testedAt: string | null): Step {
  return {
    title: `Check that an ${name} arrives`,
    hint: testedAt
      ? `Your provider accepted a test on ${formatInstant(testedAt)}. See that it reached you.`
      : 'The test goes to you alone.',
    isDone: testedAt !== null,
    action: {
      label: `Send a test ${name}`,
      onPress: () =>
        change(call(deskApi.sendTest, { body: { channel } }), ({ sentTo }) => `Sent to ${sentTo}`),
    },
  };
}

function settingStep(title: string, isDone: boolean, isOptional: boolean, settings: string): Step {
  return {
    title,
    isDone,
    isOptional,
    hint: isDone ? 'This is set on the server.' : `Whoever runs the server sets ${settings}.`,
  };
}

export function setUpSteps(setUp: SetUp): Step[] {
  const { servicesWithoutExpert: unstaffed, servicesWithoutPackage: unsold, journalIssues, testedAt } = setUp;
  const { takesTransfers, hasGateway, smsFaults } = setUp;
  return [
    {
      title: 'Add an expert for every service',
      hint:
        unstaffed.length > 0
          ? `Nobody takes new work for: ${serviceNames(unstaffed)}.`
          : 'Every service has one.',
      isDone: unstaffed.length === 0,
      action: { label: 'Open Staff', onPress: () => goTo('staff') },
    },
    {
      title: 'Put packages on sale',
      hint:
        unsold.length > 0
          ? `Nothing is on sale for: ${serviceNames(unsold)}.`
          : 'Every service has some. Check their prices and government fees.',
      isDone: unsold.length === 0,
      isOptional: true,
      action: { label: 'Open Packages', onPress: () => goTo('packages') },
    },
    {
      title: 'Import the Journal',
      hint: `${counted(journalIssues, 'issue')} so far. Watches and name checks know only what you import.`,
      isDone: journalIssues > 0,
      action: { label: 'Open Imports', onPress: () => goTo('imports') },
    },
    testStep('sms', 'SMS', testedAt.sms),
    testStep('mail', 'e-mail', testedAt.mail),
    {
      title: 'Register the SMS templates',
      hint: smsFaults.join('\n') || 'Each has an id.',
      isDone: smsFaults.length === 0,
    },
    settingStep('Take bank transfers', takesTransfers, hasGateway, 'the account’s name, number and IFSC'),
    settingStep('Take cards and UPI', hasGateway, true, 'a payments module'),
    settingStep('Send push notifications', setUp.hasPush, true, 'a push module'),
    settingStep('Connect calls on mobile networks', setUp.hasRelay, true, 'a relay'),
  ];
}
