import { serverForFile } from '@mohar/test/support/server-for-file';
import { expect, test } from 'vitest';

const server = await serverForFile();

test('no default or empty type hides a request’s fields on the API page', async () => {
  const text = await (await fetch(`${server.url}/api/docs/json`)).text();
  expect(text.match(/"default":\{|"type":\[\]/g)).toBeNull();
  const { content } = JSON.parse(text).paths['/api/auth/phone/code'].post.requestBody;
  expect(content['application/json'].schema.properties.phone.examples).toEqual(['+919876543210']);
});
