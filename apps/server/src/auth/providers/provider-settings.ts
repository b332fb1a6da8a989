import { createPrivateKey } from 'node:crypto';
import { attempt } from 'es-toolkit';
import Joi from 'joi';

/** A provider is enabled by its client id. */
export interface ProviderSettings {
  /** The id of the OAuth client of type "Web application", which the phone apps also use. */
  GOOGLE_CLIENT_ID?: string;
  GOOGLE_IOS_CLIENT_ID?: string;
  /** The iOS app's bundle identifier. */
  APPLE_CLIENT_ID?: string;
  APPLE_TEAM_ID?: string;
  APPLE_KEY_ID?: string;
  /** In PEM format. */
  APPLE_PRIVATE_KEY?: string;
}

const googleClientIdSchema = Joi.string()
  .pattern(/^[\w-]+\.apps\.googleusercontent\.com$/)
  .message('{{#label}} must end in .apps.googleusercontent.com');

const appleIdSchema = Joi.string().alphanum().length(10);

const applePrivateKeySchema = Joi.string().custom((value: string, helpers) => {
  // Many hosts cannot put a line break in an environment variable.
  const pem = value.replaceAll('\\n', '\n');
  const [, key] = attempt(() => createPrivateKey(pem));
  return key?.asymmetricKeyDetails?.namedCurve === 'prime256v1'
    ? pem
    : helpers.message({ custom: '{{#label}} must be the P-256 private key in a .p8 file' });
});

/** Gives `schema` the stated `presence` when `clientIdName` is set, and forbids it otherwise. */
function bindToClientId(
  schema: Joi.Schema,
  clientIdName: keyof ProviderSettings,
  presence: Joi.PresenceMode,
): Joi.Schema {
  return schema
    .when(clientIdName, {
      is: Joi.exist(),
      then: Joi.any().presence(presence),
      otherwise: Joi.forbidden(),
    })
    .messages({
      'any.required': `{{#label}} is required with ${clientIdName}`,
      'any.unknown': `{{#label}} requires ${clientIdName}`,
    });
}

export const PROVIDER_SETTING_SCHEMAS: Record<keyof ProviderSettings, Joi.Schema> = {
  GOOGLE_CLIENT_ID: googleClientIdSchema,
  GOOGLE_IOS_CLIENT_ID: bindToClientId(googleClientIdSchema, 'GOOGLE_CLIENT_ID', 'optional'),
  APPLE_CLIENT_ID: Joi.string(),
  APPLE_TEAM_ID: bindToClientId(appleIdSchema, 'APPLE_CLIENT_ID', 'required'),
  APPLE_KEY_ID: bindToClientId(appleIdSchema, 'APPLE_CLIENT_ID', 'required'),
  APPLE_PRIVATE_KEY: bindToClientId(applePrivateKeySchema, 'APPLE_CLIENT_ID', 'required'),
};
