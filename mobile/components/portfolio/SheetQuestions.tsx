import {
  FIRM_FIELDS,
  type ImportChoices,
  type ImportReport,
  SHEET_FIELDS,
} from '@mohar/domain/portfolio/contract';
import { say } from '@mohar/domain/wording/phrase';
import { type ReactNode, useState } from 'react';
import {
  AppText,
  Button,
  ListRow,
  type Option,
  Pills,
  RowGroup,
  SectionCard,
  Stack,
} from '@/components/common';
import { OptionSheet } from '@/components/form/SelectField';
import { useIsStaff } from '@/hooks/useAccess';
import { statusOptions } from '@/lib/renewals/statusOptions';

interface Props {
  report: ImportReport;
  choices: ImportChoices;
  onAnswer: (choices: ImportChoices) => void;
}

/** What a preview asks of the person, the gravest first. */
export function SheetQuestions({ report, choices, onAnswer }: Props): ReactNode {
  const { questions, statuses, attorneys, experts } = report;
  const answer = (changes: ImportChoices): void => onAnswer({ ...choices, ...changes });
  const counting = (rows: number, unanswered: string) => (label?: string) =>
    say('portfolio.ask.answer', { answer: label ?? unanswered, rows });
  return (
    <>
      {questions.length > 0 && <ClientQuestions report={report} choices={choices} onAnswer={answer} />}
      {statuses.length > 0 && (
        <RowGroup title={say('portfolio.ask.statuses')}>
          {statuses.map(({ words, rows }) => (
            <ChoiceRow
              key={words}
              title={words}
              options={statusOptions()}
              value={choices.statuses?.find((chosen) => chosen.words === words)?.status}
              describe={counting(rows, say('portfolio.ask.unanswered'))}
              onChange={(status) =>
                answer({ statuses: replacing(choices.statuses, 'words', { words, status }) })
              }
            />
          ))}
        </RowGroup>
      )}
      {attorneys.length > 0 && (
        <RowGroup title={say('portfolio.ask.attorneys')}>
          {attorneys.map(({ name, rows }) => (
            <ChoiceRow
              key={name}
              title={name}
              options={experts.map((expert) => ({ value: expert.id, label: expert.name }))}
              value={choices.attorneys?.find((chosen) => chosen.name === name)?.expertId}
              describe={counting(rows, say('portfolio.ask.ownDesk'))}
              onChange={(expertId) =>
                answer({ attorneys: replacing(choices.attorneys, 'name', { name, expertId }) })
              }
            />
          ))}
        </RowGroup>
      )}
      <ColumnChoices report={report} choices={choices} onAnswer={answer} />
    </>
  );
}

function replacing<Item>(items: Item[] | null | undefined, key: keyof Item, item: Item): Item[] {
  return [...(items ?? []).filter((other) => other[key] !== item[key]), item];
}

function ClientQuestions({ report, choices, onAnswer }: Props): ReactNode {
  const options = [
    { value: 'sameClient', label: say('portfolio.ask.same') },
    { value: 'otherClient', label: say('portfolio.ask.other') },
  ] as const;

  function choose(key: string, chosen: 'sameClient' | 'otherClient'): void {
    const keysOf = (list: typeof chosen): string[] => [
      ...(choices[list] ?? []).filter((other) => other !== key),
      ...(list === chosen ? [key] : []),
    ];
    onAnswer({ sameClient: keysOf('sameClient'), otherClient: keysOf('otherClient') });
  }

  return (
    <SectionCard title={say('portfolio.ask.clients')} icon="people-outline" tone="red" stripe>
      {report.questions.map(({ key, name, message, rows }) => (
        <Stack key={key} gap="xxs">
          <AppText variant="strong">{say('portfolio.ask.answer', { answer: name, rows })}</AppText>
          <AppText variant="small" color="body">
            {message}
          </AppText>
          <Pills
            wrap
            label={name}
            options={options}
            value={options.find(({ value }) => choices[value]?.includes(key))?.value}
            onChange={(chosen) => choose(key, chosen)}
          />
        </Stack>
      ))}
    </SectionCard>
  );
}

function ColumnChoices({ report, choices, onAnswer }: Props): ReactNode {
  const isStaff = useIsStaff();
  const [showsAll, setShowsAll] = useState(false);
  const fields = SHEET_FIELDS.filter((field) => isStaff || !FIRM_FIELDS.some((own) => own === field));
  const skip = say('portfolio.columns.skip');
  const options = [
    { value: null, label: skip },
    ...fields.map((field) => ({ value: field, label: say('portfolio.field', { field }) })),
  ];
  const shown = report.columns.filter(
    ({ header, field }) => showsAll || !field || choices.columns?.some((chosen) => chosen.header === header),
  );
  return (
    <>
      {shown.length > 0 && (
        <RowGroup title={say(showsAll ? 'portfolio.columns' : 'portfolio.columns.unread')}>
          {shown.map(({ header, sample, field: read }) => (
            <ChoiceRow
              key={header}
              title={header}
              options={options}
              value={read}
              describe={(reading = skip) => say('portfolio.columns.reading', { reading, sample })}
              onChange={(field) => {
                const others = choices.columns?.filter((other) => !field || other.field !== field);
                onAnswer({ columns: replacing(others, 'header', { header, field }) });
              }}
            />
          ))}
        </RowGroup>
      )}
      {shown.length < report.columns.length && (
        <Button label={say('portfolio.columns')} variant="text" onPress={() => setShowsAll(true)} />
      )}
    </>
  );
}

interface ChoiceRowProps<Value> {
  title: string;
  options: Option<Value>[];
  value: Value | undefined;
  describe: (chosenLabel?: string) => string;
  onChange: (value: Value) => void;
}

function ChoiceRow<Value>({ title, describe, ...choice }: ChoiceRowProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const hint = describe(choice.options.find(({ value }) => value === choice.value)?.label);
  return (
    <>
      <ListRow title={title} hint={hint} onPress={() => setIsOpen(true)} />
      {isOpen && <OptionSheet label={title} {...choice} onClose={() => setIsOpen(false)} />}
    </>
  );
}
