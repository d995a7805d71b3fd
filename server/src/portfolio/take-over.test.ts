import { ordersApi } from '@mohar/domain/orders/contract';
import { paperworkApi } from '@mohar/domain/paperwork/contract';
import { renewalsApi } from '@mohar/domain/renewals/contract';
import { buy, orderBody, refund } from '@mohar/test/support/orders';
import { textOf } from '@mohar/test/support/pdf';
import { trackedApplication } from '@mohar/test/support/portfolio';
import { serverForFile } from '@mohar/test/support/server-for-file';
import { beforeEach, expect, test } from 'vitest';

const server = await serverForFile();
const expert = await server.expert();
const TAKE_OVER = { grants: 'add_on', variant: 'take_over' };
const REPLY = { grants: 'add_on', variant: 'examination_reply' };
const replyOn = ({ docket }) => docket.running.find(({ rule }) => rule === 'examination_reply');

beforeEach(() => server.clock.set('2027-01-15T10:00:00+05:30'));

test('a take-over gives the application an expert and an authorisation to sign, and its reply can then be bought', async () => {
  const { owner, params, body, read } = await trackedApplication(server);
  const refusalOf = async (wanted) =>
    (await owner.refusal(ordersApi.quote, { body: await orderBody(server, wanted, params) })).code;
  expect(await refusalOf(REPLY)).toBe('not_handled');

  expect(await buy(server, owner, TAKE_OVER, params)).toMatchObject({ status: 'paid', amountInr: 219_900 });
  const matter = await read(expert);
  expect(matter).toMatchObject({
    isTracked: false,
    status: 'objected',
    requests: { open: [{ paper: 'authorisation' }] },
  });
  expect(replyOn(matter)).toMatchObject({ dueOn: '2027-02-05', party: 'expert', isCovered: false });
  const { url } = await owner.call(paperworkApi.printoutLink, {
    params: { ...params, printout: 'authorisation' },
  });
  expect(await textOf(await server.bytesAt(url))).toContain(`No. ${body.registrationNo}`);
  expect(await refusalOf(TAKE_OVER)).toBe('already_paid');
  expect((await owner.refusal(renewalsApi.correct, { params, body })).code).toBe('with_expert');

  await buy(server, owner, REPLY, params);
  expect(replyOn(await read()).isCovered).toBe(true);
});

test('a refund before the change of agent is filed hands the deadlines back to the owner', async () => {
  const { owner, params, read } = await trackedApplication(server);
  const { id: orderId } = await buy(server, owner, TAKE_OVER, params);
  await refund(server, orderId);
  const matter = await read();
  expect(matter).toMatchObject({
    isTracked: true,
    expert: null,
    requests: { open: [] },
    docket: { running: [{ party: 'owner' }] },
  });
  await expect(read(expert)).rejects.toThrow();
});
