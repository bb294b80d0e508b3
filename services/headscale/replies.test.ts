import { withoutSecrets } from './replies';

test.each(['"key":"s3cr3t"', '"key": "s3cr3t"'])(
  'the text that is kept of a reply loses %s, and nothing else',
  (key) => {
    expect(
      withoutSecrets(`{"machineKey":"mkey:1","preAuthKey":{"id":"2",${key}},"name":"\\"key\\":\\"x\\""}`),
    ).toBe('{"machineKey":"mkey:1","preAuthKey":{"id":"2",},"name":"\\"key\\":\\"x\\""}');
  },
);
