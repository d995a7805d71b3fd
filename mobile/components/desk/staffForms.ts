import { id, shape } from '@mohar/domain/contract/fields';
import type { Expert } from '@mohar/domain/experts/contract';
import type { DeskCover, NamedPerson } from '@mohar/domain/teams/contract';
import { call, consoleApi, counted, expertsApi, staffApi, operationsApi } from './kit';
import { pickExpert, pickFrom } from './Picker';
import { askFor, openForm } from './RecordForm';
import { changeIfSure } from './requests';
import { inWords, serviceName } from './words';

const PERSON = {
  name: 'Name',
  phone: 'Mobile number',
  email: 'E-mail address',
  state: { label: 'State', wordOption: String },
};

const PRACTICE = {
  credential: {
    label: 'Credential',
    hint: 'Trade marks agents get no patents, and patent agents no trademarks.',
  },
  credentialNo: 'Enrolment or agent number',
  services: { label: 'Services', wordOption: serviceName },
};

const ADDING = {
  message: 'They sign in with their mobile number.',
  submitLabel: 'Add',
  done: ({ name }: NamedPerson): string => `${name} can now sign in`,
};

export function addExpert(): void {
  askFor(expertsApi.add, {
    ...ADDING,
    title: 'Add an expert',
    fields: { ...PERSON, ...PRACTICE },
    values: { takesNewWork: true },
  });
}

export function addStaff(role: 'paralegal' | 'accounts' | 'admin', title: string): void {
  if (role === 'admin') askFor(operationsApi.addAdmin, { ...ADDING, title, fields: PERSON });
  else askFor(staffApi.add, { ...ADDING, title, fields: PERSON, values: { role } });
}

export function editExpert(expert: Expert): void {
  askFor(expertsApi.change, {
    params: { expertId: expert.id },
    title: expert.name,
    fields: { ...PRACTICE, takesNewWork: 'Takes new work' },
    values: expert,
    onlyEdited: true,
    done: 'Saved',
  });
}

export function correctDetails({ id: userId, name, email }: NamedPerson & { email: string | null }): void {
  askFor(operationsApi.correctStaff, {
    params: { userId },
    title: name,
    fields: {
      name: PERSON.name,
      email: { label: PERSON.email, hint: 'A new address clears their password and signs them out.' },
    },
    values: { name, email },
    onlyEdited: true,
    done: 'Saved',
  });
}

export function handOver({ id: expertId, name }: Expert): void {
  askFor(consoleApi.handOver, {
    params: { expertId },
    title: `Hand over ${name}’s work`,
    message:
      'Their matters, watches and calls move, and they get no new work. If they are leaving, you can remove them afterwards.',
    fields: { toExpertId: pickExpert('Successor', { except: expertId }) },
    submitLabel: 'Hand over',
    done: ({ matters, otherThreads, left }) =>
      `Moved ${counted(matters + otherThreads, 'piece')} of work.${left ? ` The successor may not hold the other ${left}, so hand over again to someone else.` : ''}`,
  });
}

export function removeStaff({ id: userId, name }: NamedPerson): Promise<void> {
  return changeIfSure(
    {
      title: `Remove ${name}?`,
      message: 'They are signed out for good. Their name stays on what they did.',
      confirmLabel: 'Remove',
      destructive: true,
    },
    () => call(operationsApi.removeStaff, { params: { userId } }),
    `${name} is removed`,
  );
}

export function joinTeam({ id: personId, name }: NamedPerson): void {
  openForm(
    shape({ expertId: id() }),
    ({ expertId }) => call(staffApi.joinTeam, { params: { expertId, personId } }),
    {
      title: `Put ${name} on a team`,
      message: 'A paralegal can be on several teams, and sees all of their matters.',
      fields: { expertId: pickExpert('Whose team') },
      done: `${name} has joined the team`,
    },
  );
}

export function leaveTeam(person: NamedPerson, expert: NamedPerson): Promise<void> {
  return changeIfSure(
    {
      title: `Take ${person.name} off ${expert.name}’s team?`,
      message: 'They lose sight of its matters at once.',
      confirmLabel: 'Take off',
    },
    () => call(staffApi.leaveTeam, { params: { expertId: expert.id, personId: person.id } }),
    `${person.name} has left the team`,
  );
}

export function arrangeCover(): void {
  askFor(staffApi.addCover, {
    title: 'Arrange cover',
    fields: {
      startsOn: 'First day',
      endsOn: 'Last day',
      expertId: pickExpert('Who is away'),
      personId: pickFrom('Who covers', {
        from: staffApi.list,
        optionOf: ({ id: value, name, role }) =>
          ['expert', 'paralegal'].includes(role) ? { value, label: name, hint: inWords(role) } : null,
        none: 'Add an expert or a paralegal first.',
      }),
    },
    done: 'Cover is arranged',
  });
}

export function endCover({ id: coverId, person, expert }: DeskCover): Promise<void> {
  return changeIfSure(
    { title: `End ${person.name}’s cover for ${expert.name}?`, confirmLabel: 'End cover' },
    () => call(staffApi.endCover, { params: { coverId } }),
    'The cover has ended',
  );
}
