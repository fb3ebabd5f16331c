import { expect, it } from 'vitest';
import { readSettings } from './settings';

const required = {
  DATABASE_URL: 'postgres://caplamp:secret@localhost/caplamp',
  SMTP_URL: 'smtp://127.0.0.1:2525',
  MAIL_FROM: 'Caplamp <caplamp@mine.example>',
  PUBLIC_URL: 'https://caplamp.mine.example',
};

it('needs four settings, and takes an empty one as unset', () => {
  expect(readSettings({ ...required, PORT: '', PUSH_GATEWAY_URL: ' ' })).toMatchObject({
    port: 4000,
    host: undefined,
    trustProxy: 0,
    signupDomains: [],
    pushGatewayUrl: undefined,
  });
});

it('names every missing setting in one message', () => {
  expect(() => readSettings({})).toThrow(
    /^DATABASE_URL must.*\nSMTP_URL must.*\nMAIL_FROM must.*\nPUBLIC_URL must.*$/,
  );
});

it.each([
  ['DATABASE_URL', 'mysql://caplamp:secret@localhost/caplamp'],
  ['PUBLIC_URL', 'intranet:4000'],
  ['PORT', '70000'],
  ['TRUST_PROXY', 'true'],
  ['SIGNUP_DOMAINS', '@gold.example'],
])('refuses %s=%s in one line, without repeating the value', (name, value) => {
  const read = () => readSettings({ ...required, [name]: value });
  expect(read).toThrow(new RegExp(`^${name} must (?!.*${value}).*$`));
});

it('reads a list of sign-up domains in any case', () => {
  const { signupDomains } = readSettings({ ...required, SIGNUP_DOMAINS: 'Mine.example, drillers.example' });
  expect(signupDomains).toEqual(['mine.example', 'drillers.example']);
});
