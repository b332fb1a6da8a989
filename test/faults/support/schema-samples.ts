import { randomUUID } from 'node:crypto';
import { isEqual } from 'es-toolkit';
import { set } from 'es-toolkit/compat';

/** Every field of every schema must accept one of these, or one of its own listed values. */
function listCandidates() {
  return [
    'Sample',
    randomUUID(),
    '2025-03-01',
    'sample@example.com',
    '12345678',
    '261313',
    'https://immi.homeaffairs.gov.au/',
    1,
    2025,
    false,
  ];
}

/** Lists the scalar fields of a joi description. An array stands for its first item. */
export function listFields({ keys, items, allow = [] }, path = []) {
  if (items) return listFields(items[0], [...path, 0]);
  if (!keys) return [{ path, allowedValues: allow }];
  return Object.entries(keys).flatMap(([key, child]) => listFields(child, [...path, key]));
}

function isFieldValid(schema, input, path) {
  const { error } = schema.validate(input, { abortEarly: false });
  return !error?.details.some((detail) => isEqual(detail.path, path));
}

/** Of each group of keys that exclude one another, returns all but `keptKey` or else the first. */
function listExcludedKeys({ dependencies = [] }, keptKey) {
  return dependencies
    .filter(({ rel }) => rel === 'xor')
    .flatMap(({ peers }) =>
      peers.includes(keptKey) ? peers.filter((peer) => peer !== keptKey) : peers.slice(1),
    );
}

/** Builds an input that `schema` accepts, with every optional field that it can hold. */
export function buildValidInput(schema, valuesByName, keptKey) {
  const description = schema.describe();
  const excludedKeys = listExcludedKeys(description, keptKey);
  const input = {};
  for (const { path, allowedValues } of listFields(description)) {
    if (excludedKeys.includes(path[0])) continue;
    const name = path.at(-1);
    const candidates =
      name in valuesByName ? [valuesByName[name]] : [...listCandidates(), ...allowedValues];
    if (!candidates.some((value) => isFieldValid(schema, set(input, path, value), path))) {
      throw new Error(`No candidate value is valid for ${path.join('.')}`);
    }
  }
  return input;
}
