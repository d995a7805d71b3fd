import { crc32 } from 'node:zlib';
import { pathOf } from '@mohar/domain/contract/endpoint';
import { listFailedJobs } from '@mohar/server/src/operations/failed-jobs';
import fc from 'fast-check';
import { afterAll, describe, expect, test } from 'vitest';
import { isEndpoint, nameOf } from './caller';
import { declaredFields, filledFields, valueAt, withValue } from './fields';
import { EFFORT, oddValueFor, SEED, writeJson } from './odd-values';
import { fillIn } from './rule';
import { RULES } from './rules/index';
import { buildWorld } from './world';

const VALUES_PER_FIELD = 3 * EFFORT;

const { server, common, owners, stranger, rewind, leaveCalls } = await buildWorld();
afterAll(() => server.close());

const callerOf = ({ allowed }) => (Array.isArray(allowed) ? owners[allowed[0]] : stranger);
const inputOf = (rule) => fillIn(rule, owners.records, common).input;

/** Those that no earlier sample of the same endpoint has. */
function fieldsOf(rule) {
  const allOf = (each) => [...declaredFields(each.target), ...filledFields(inputOf(each))];
  const earlier = RULES.slice(0, RULES.indexOf(rule)).filter(({ target }) => target === rule.target);
  const covered = ['params', 'query', ...earlier.flatMap(allOf)];
  return [...new Set(allOf(rule))].filter((field) => !covered.includes(field));
}

/** A call that gets no answer in time throws. */
function send(rule, input) {
  if (rule.allowed !== 'signed_link') return callerOf(rule).try(rule.target, input, writeJson);
  return stranger.request('GET', server.links.make(rule.target, input, server.beginWork()).url);
}

/** An address holds only text. */
function asSent(field, value) {
  if (field.startsWith('body') || value === undefined) return value;
  return (typeof value === 'string' ? value : JSON.stringify(value)).toWellFormed();
}

describe.each([
  ['a socket event', false],
  ['an endpoint', true],
])('%s', (_kind, overHttp) => {
  const rules = RULES.filter((rule) => isEndpoint(rule.target) === overHttp && fieldsOf(rule).length > 0);
  if (!overHttp) afterAll(() => leaveCalls());

  test.each(rules.map((rule) => [nameOf(rule.target), rule]))(
    '%s bears an odd value in each field',
    async (name, rule) => {
      const valid = inputOf(rule);
      const faults = [];
      let hasChanged = false;
      async function startAfresh() {
        await server.settle();
        const { items } = await listFailedJobs(server.beginWork(), {});
        faults.push(...items.map((job) => `${job.name} failed: ${job.error}`));
        await rewind();
        hasChanged = false;
      }

      for (const field of fieldsOf(rule)) {
        const draw = { seed: crc32(`${name} ${field}`, SEED), numRuns: VALUES_PER_FIELD, unbiased: true };
        for (const value of fc.sample(oddValueFor(field, valueAt(valid, field)), draw)) {
          const input = withValue(inputOf(rule), field, asSent(field, value));
          let { status } = await send(rule, input);
          // An earlier value that was accepted may have used the record up.
          if (hasChanged && status > 400 && status < 500) {
            await startAfresh();
            ({ status } = await send(rule, input));
          }
          if (status >= 500) faults.push(`${field} = ${JSON.stringify(value)?.slice(0, 80)} got ${status}`);
          hasChanged ||= status === 200 && rule.target.method !== 'GET';
        }
      }
      if (hasChanged) await startAfresh();
      expect(faults).toEqual([]);
    },
    60_000 * EFFORT,
  );
});

const PART = '--edge\r\nContent-Disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n%PDF-1.4\r\n';
const MULTIPART = 'multipart/form-data; boundary=edge';
const BROKEN_BODIES = [
  ['{"a":', 'application/json'],
  ['text', 'text/plain'],
  [`${PART}--edge--`, MULTIPART],
];
const BROKEN_UPLOADS = [
  ['{}', 'application/json'],
  ['', MULTIPART],
  ['--edge--', MULTIPART],
  [PART, MULTIPART],
  [PART, 'multipart/form-data'],
  [PART.slice(0, 30), MULTIPART],
  [`${PART}${PART}--edge--`, MULTIPART],
  [`${PART.replace('; filename="a.pdf"', '')}--edge--`, MULTIPART],
  [`${PART.replace('filename="a.pdf"', "filename*=utf-8''%00%0d%0a%ff")}--edge--`, MULTIPART],
];

test('a body that is cut short or of the wrong kind is answered', async () => {
  const writers = new Map(
    RULES.filter(({ target }) => isEndpoint(target) && (target.body || target.upload)).map((rule) => [
      rule.target,
      rule,
    ]),
  );
  const faults = [];
  for (const [target, rule] of writers) {
    for (const [body, type] of target.upload ? BROKEN_UPLOADS : BROKEN_BODIES) {
      const { status } = await callerOf(rule).request(
        target.method,
        pathOf(target, inputOf(rule)),
        body,
        type,
      );
      if (status >= 500)
        faults.push(`${nameOf(target)} got ${status} for ${JSON.stringify(body)} as ${type}`);
    }
  }
  expect(faults).toEqual([]);
});

test('a socket refuses a frame that is no event, and stays open', async () => {
  const events = [...server.sockets.handlers.keys(), 'constructor', '__proto__', null, 'raw:deep-list'];
  const frames = [
    '',
    '{',
    'null',
    '[]',
    '1e999',
    '\0',
    Uint8Array.of(255, 0, 254),
    ...events.map((event) => writeJson({ event })),
  ];
  for (const frame of frames) expect((await owners.applicant.sendFrame(frame)).status).toBe(400);
});
