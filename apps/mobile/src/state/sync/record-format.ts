import Joi from 'joi';
import { type DeviceRecord, RECORD_VERSION } from './device-record';

// Structure only: a value that a later rule rejects must not make the whole record unreadable.

const milestonesSchema = Joi.array().items(
  Joi.object({ id: Joi.string(), stage: Joi.string(), date: Joi.string() }).optional(),
);

const queuedEditSchema = Joi.object({
  caseId: Joi.string(),
  savedAt: Joi.string(),
  edit: Joi.object({
    id: Joi.string(),
    details: Joi.object().optional(),
    put: milestonesSchema.optional(),
    remove: Joi.array().optional(),
  }),
}).optional();

const recordSchema = Joi.object<DeviceRecord>({
  version: Joi.valid(RECORD_VERSION),
  deviceId: Joi.string(),
  syncCount: Joi.number(),
  confirmed: Joi.object({
    id: Joi.string(),
    revision: Joi.number(),
    lastUpdatedAt: Joi.string(),
    visibilityWrites: Joi.array(),
    milestones: milestonesSchema,
  }).allow(null),
  pending: Joi.array().items(queuedEditSchema),
  refused: Joi.array().items(
    queuedEditSchema.keys({ error: Joi.object({ code: Joi.string(), message: Joi.string() }) }),
  ),
}).prefs({ presence: 'required', allowUnknown: true, convert: false });

/** Returns null if `text` is damaged or has a version that this release does not know. */
export function parseDeviceRecord(text: string): DeviceRecord | null {
  try {
    return Joi.attempt(JSON.parse(text), recordSchema);
  } catch {
    return null;
  }
}
