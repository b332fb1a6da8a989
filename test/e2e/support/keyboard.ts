const MAX_TAB_COUNT = 60;

/** Presses Tab until the control has the focus. */
async function tabToControl(page, name, role = 'button') {
  const control = page.getByRole(role, { name, exact: true });
  for (let tabCount = 0; tabCount < MAX_TAB_COUNT; tabCount++) {
    if (await control.evaluate((element) => element === document.activeElement)) return;
    await page.keyboard.press('Tab');
  }
  throw new Error(`${MAX_TAB_COUNT} presses of Tab did not reach the ${role} named ${name}`);
}

export async function pressKeyOnControl(page, key, name, role) {
  await tabToControl(page, name, role);
  await page.keyboard.press(key);
}

export async function typeIntoField(page, name, text) {
  await tabToControl(page, name, 'textbox');
  await page.keyboard.type(text);
}
