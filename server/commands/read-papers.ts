import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import type { Finding } from '@mohar/domain/inbox/finding';
import { MAX_DROP_BYTES } from '@mohar/domain/inbox/limits';
import { Command } from 'commander';
import pLimit from 'p-limit';
import { readPaper, unpackPapers } from '../src/inbox/reader/read-paper';

const AT_ONCE = 2;

function lineFor(
  file: string,
  name: string,
  { kind, applicationNo, datedOn, hearingOn, dueOn, details }: Finding,
): string {
  const { citedMarks = [], ...more } = details;
  const cited = citedMarks?.map(({ number }) => number);
  const part = name.slice(file.length + 1) || undefined;
  return JSON.stringify({ file, part, kind, applicationNo, datedOn, hearingOn, cited, dueOn, ...more });
}

function report(file: string, { message }: Error): never[] {
  console.error(`${file}: ${message}`);
  process.exitCode = 1;
  return [];
}

async function readFile(path: string): Promise<string[]> {
  // One byte past the limit is enough to refuse a larger file.
  const { papers, skipped } = await unpackPapers(
    path,
    await buffer(createReadStream(path, { end: MAX_DROP_BYTES })),
  );
  for (const name of skipped) console.error(`${name}: This kind of file is not read.`);
  const lines = await pLimit(AT_ONCE).map(papers, (paper) =>
    readPaper(paper).then(
      ({ findings }) => findings.map((finding) => lineFor(path, paper.name, finding)),
      (error: Error) => report(paper.name, error),
    ),
  );
  return lines.flat();
}

export const readPapersCommand = new Command('read-papers')
  .description(
    "read the offices' papers as the inbox does: PDFs, photos, e-mails, saved pages, cause lists or ZIPs",
  )
  .argument('<file...>')
  .requiredOption('--dry-run', 'print each finding as JSON and docket nothing; needs no database')
  .action(async (paths: string[]) => {
    const inTurn = pLimit(AT_ONCE);
    const readings = paths.map((path) =>
      inTurn(() => readFile(path).catch((error: Error) => report(path, error))),
    );
    for (const reading of readings) for (const line of await reading) console.log(line);
  });
