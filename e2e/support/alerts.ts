/** Lets the browser really play. Gives whether its last order was to play, and on how many players. */
export async function watchSound(page) {
  await page.evaluate(() => {
    const { play, pause } = HTMLMediaElement.prototype;
    const sound = (window.sound = { isRinging: false, players: new Set() });
    HTMLMediaElement.prototype.play = function () {
      sound.isRinging = true;
      sound.players.add(this);
      return play.call(this);
    };
    HTMLMediaElement.prototype.pause = function () {
      sound.isRinging = false;
      pause.call(this);
    };
  });
  return () => page.evaluate(() => ({ ...window.sound, players: window.sound.players.size }));
}

/** Refuses sound as a browser does whose settings forbid it. Gives the way to allow it again. */
export async function blockSound(page) {
  await page.evaluate(() => {
    Audio.prototype.play = () => Promise.reject(new DOMException('Blocked', 'NotAllowedError'));
  });
  return () => page.evaluate(() => delete Audio.prototype.play);
}

/** Chromium's headless shell says `denied` whatever was granted. Its Permissions API tells the truth. */
export async function followPermission(page) {
  await page.addInitScript(async () => {
    const status = await navigator.permissions.query({ name: 'notifications' });
    Object.defineProperty(Notification, 'permission', {
      get: () => (status.state === 'prompt' ? 'default' : status.state),
    });
  });
  await page.reload();
}
