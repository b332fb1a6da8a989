import { getOwnerEmail } from '../../../dev/sample-accounts';
import { buildCase } from '../../support/case-builders';
import { createBackend, createDevice, enterText, pressControl, renderApp } from './render-app';

/** Renders the app signed in as the owner of `buildCase(fields)`. */
export async function renderOwnCase(fields = {}, initialUrl = '/', otherRecords = []) {
  const record = buildCase(fields);
  const backend = createBackend([record, ...otherRecords]);
  const device = await createDevice(backend, getOwnerEmail(record));
  await renderApp(device, initialUrl);
  return { record, backend, device };
}

export async function addMilestone(stageLabel, dateText) {
  await pressControl('Add milestone');
  await pressControl(stageLabel, 'radio');
  await enterText('Date', dateText);
  await pressControl('Save');
}
