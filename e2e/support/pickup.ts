export const codeField = page => page.getByRole('textbox', { name: 'Six-digit code' });

export const scanAny = page => page.getByRole('button', { name: 'Scan any code' }).click();

export const wrongCodeFor = order => (order.pickupCode === '111111' ? '222222' : '111111');

/** Restarts the app with a socket that seems alive and brings no hints. */
export async function deafen(page) {
  await page.routeWebSocket('**/live', socket =>
    socket.onMessage(() => socket.send(JSON.stringify({ type: 'beat' }))),
  );
  await page.reload();
}
