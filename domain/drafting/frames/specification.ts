import { isSameName } from '../../india/names';
import { postalAddressOf } from '../../intake/owner';
import { figuresOf } from '../disclosure';
import { gap } from '../gaps';
import { agentSignature, BLANK, type Brief, heading, numbered, type Passage, plain } from './parts';

// Form 2 wants the claims and the abstract on pages of their own.
const onNewPage = (text: string): Passage => ({ kind: 'page', text });

function told(answer: string | null | undefined, wanted: string): Passage[] {
  return (answer || gap(wanted))
    .split('\n')
    .filter((line) => line.trim())
    .map(numbered);
}

export function specification({ file }: Brief): Passage[] {
  if (!file.invention) return [];
  const { intake, answers } = file.invention;
  const isComplete = intake.specification === 'complete';
  const asInventor = intake.inventors.find(({ name }) => isSameName(name, intake.ownerName));
  const figures = figuresOf(answers, intake).map(({ caption }, at) =>
    numbered(`Figure ${at + 1}: ${caption || gap(`What figure ${at + 1} shows`)}`),
  );
  return [
    { kind: 'title', text: `Form 2\n${isComplete ? 'Complete' : 'Provisional'} specification` },
    {
      kind: 'centred',
      text: 'The Patents Act, 1970 (39 of 1970) and the Patents Rules, 2003\n(See section 10 and rule 13)',
    },
    heading('Title of the invention'),
    plain(intake.title),
    heading('Applicant'),
    {
      kind: 'table',
      shares: [2, 2, 3],
      rows: [
        ['Name', 'Nationality', 'Address'],
        [
          intake.ownerName,
          asInventor?.nationality ?? gap('The applicant’s nationality'),
          postalAddressOf(intake),
        ],
      ],
    },
    heading('Preamble to the description'),
    plain(
      isComplete
        ? 'The following specification particularly describes the invention and the manner in which it is to be performed.'
        : 'The following specification describes the invention.',
    ),
    heading('Field of the invention'),
    numbered(gap('The technical field')),
    heading('Background'),
    ...told(answers.problem, 'The problem, and what was known before'),
    heading('Summary of the invention'),
    ...told(answers.novelty, 'What is new'),
    ...(figures.length > 0 ? [heading('Brief description of the drawings'), ...figures] : []),
    heading('Detailed description'),
    ...told(answers.solution, 'How the invention works'),
    heading('Examples'),
    ...told(answers.examples, 'Examples, with the best method known to the applicant'),
    ...(isComplete
      ? [
          onNewPage('Claims'),
          plain(`${intake.applicantType === 'individual' ? 'I' : 'We'} claim:\n${gap('The claims')}`),
        ]
      : []),
    plain(`Dated ${BLANK}`),
    agentSignature(file),
    ...(isComplete ? [onNewPage('Abstract'), plain(`${intake.title}\n${intake.abstract}`)] : []),
  ];
}
