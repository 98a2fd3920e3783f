import { expect } from './app';

export async function typePin(app, pin) {
  await expect(app.role('img', '0 of 4 digits entered')).toBeVisible();
  for (const digit of pin) await app.press(digit);
}

export async function choosePin(app, pin) {
  await expect(app.role('heading', 'Choose a PIN')).toBeVisible();
  await typePin(app, pin);
  await typePin(app, pin);
}

/** From any tab to Security, with the PIN set and the lock on. */
export async function setPin(app, pin = '1234') {
  await app.tab('Profile');
  await app.press(/^Security/);
  await app.press('Set PIN');
  await choosePin(app, pin);
  await expect(app.text('The lock is on')).toBeVisible();
}

/** Who the face recognition stand-in sees: "owner", "stranger" or "unavailable". */
export const showFace = (app, face) => app.page.evaluate((value) => localStorage.setItem('dev.face', value), face);

export function setVisibility(app, value) {
  return app.page.evaluate((state) => {
    Object.defineProperty(document, 'visibilityState', { value: state, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, value);
}

export async function leaveFor(app, seconds) {
  await setVisibility(app, 'hidden');
  await app.page.clock.fastForward(seconds * 1000);
  await setVisibility(app, 'visible');
}
