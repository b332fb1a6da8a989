import { isAbsolute } from 'node:path';
import { fileURLToPath } from 'node:url';
import Joi from 'joi';
import {
  PROVIDER_SETTING_SCHEMAS,
  type ProviderSettings,
} from './auth/providers/provider-settings';

const MIN_SECRET_LENGTH = 32;

export interface Settings extends ProviderSettings {
  DATABASE_URL: string;
  SMTP_URL: string;
  MAIL_FROM: string;
  /** An origin, with no trailing slash. */
  PUBLIC_URL: string;
  SECRET: string;
  CONTACT_EMAIL: string;
  /** The addresses or CIDR ranges of the reverse proxies, or false if there is none. */
  TRUST_PROXY: false | string[];
  PORT: number;
  HOST: string;
  /** The directory of the web build. */
  WEB_DIRECTORY: string;
  /** The limit for one client address in one server process. */
  REQUESTS_PER_MINUTE: number;
  /** The Apple team id and the bundle identifier, joined by a full stop. */
  IOS_APP_ID?: string;
  ANDROID_PACKAGE?: string;
  /** The SHA-256 fingerprints of the app's signing certificates, comma-separated. */
  ANDROID_CERT_FINGERPRINTS?: string;
}

const proxyAddressSchema = Joi.string().ip({ version: ['ipv4', 'ipv6'], cidr: 'optional' });

const trustProxySchema = Joi.string().custom((value: string, helpers) => {
  if (value === 'false') return false;
  const addresses = value.split(',').map((address) => address.trim());
  return addresses.every((address) => !proxyAddressSchema.validate(address).error)
    ? addresses
    : helpers.message({
        custom: '{{#label}} must be false or a comma-separated list of proxy addresses',
      });
});

const originSchema = Joi.string().custom((value: string, helpers) => {
  const origin = value.replace(/\/$/, '').toLowerCase();
  return origin.startsWith('http') && URL.canParse(origin) && new URL(origin).origin === origin
    ? origin
    : helpers.message({ custom: '{{#label}} must be an http or https origin with no path' });
});

const absolutePathSchema = Joi.string().custom((value: string, helpers) =>
  isAbsolute(value) ? value : helpers.message({ custom: '{{#label}} must be an absolute path' }),
);

const SETTING_SCHEMAS: Record<keyof Settings, Joi.Schema> = {
  DATABASE_URL: Joi.string()
    .pattern(/^postgres(ql)?:\/\//)
    .message('{{#label}} must be a postgres:// URL')
    .required(),
  SMTP_URL: Joi.string()
    .uri({ scheme: ['smtp', 'smtps'] })
    .required(),
  MAIL_FROM: Joi.string()
    .pattern(/@/)
    .message('{{#label}} must contain an e-mail address')
    .required(),
  PUBLIC_URL: originSchema.required(),
  SECRET: Joi.string().min(MIN_SECRET_LENGTH).required(),
  CONTACT_EMAIL: Joi.string().email({ tlds: false }).required(),
  TRUST_PROXY: trustProxySchema.required(),
  PORT: Joi.number().port().default(3000),
  HOST: Joi.string().default('0.0.0.0'),
  WEB_DIRECTORY: absolutePathSchema.default(
    fileURLToPath(new URL('../../mobile/dist', import.meta.url)),
  ),
  REQUESTS_PER_MINUTE: Joi.number().integer().min(1).default(6000),
  IOS_APP_ID: Joi.string()
    .pattern(/^[A-Z0-9]{10}\.[\w.-]+$/)
    .message('{{#label}} must be a team id and a bundle identifier, like ABCDE12345.com.example'),
  ANDROID_PACKAGE: Joi.string()
    .pattern(/^\w+(\.\w+)+$/)
    .message('{{#label}} must be a package name, like com.example'),
  ANDROID_CERT_FINGERPRINTS: Joi.string()
    .uppercase()
    .replace(/\s/g, '')
    .pattern(/^(([0-9A-F]{2}:){31}[0-9A-F]{2}(,(?!$)|$))+$/)
    .message('{{#label}} must be a comma-separated list of SHA-256 fingerprints, like AB:CD:...')
    .when('ANDROID_PACKAGE', { is: Joi.exist(), then: Joi.required(), otherwise: Joi.forbidden() })
    .messages({ 'any.unknown': '{{#label}} needs ANDROID_PACKAGE' }),
  ...PROVIDER_SETTING_SCHEMAS,
};

/** Reads the named settings from `environment`. Throws one error that lists every invalid one. */
export function readSettings<Name extends keyof Settings = keyof Settings>(
  environment: NodeJS.ProcessEnv,
  names = Object.keys(SETTING_SCHEMAS) as Name[],
): Pick<Settings, Name> {
  const keys = Object.fromEntries(names.map((name) => [name, SETTING_SCHEMAS[name].empty('')]));
  const result = Joi.object(keys).validate(
    { ...environment },
    { abortEarly: false, stripUnknown: true, errors: { wrap: { label: false } } },
  );
  if (result.error) {
    const lines = result.error.details.map(({ message }) => `  ${message}`);
    throw new Error(['Invalid settings:', ...lines].join('\n'));
  }
  return result.value as Pick<Settings, Name>;
}
