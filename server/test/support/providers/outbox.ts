/**
 * A provider's webhooks. None goes out by itself, so a test decides their order and timing. Those
 * that name no address of their own go to `endpoint`, as set on a dashboard.
 */
export function openOutbox({ isTaken, switchesOffAfterMs = Infinity }, now) {
  let failingSince;
  const outbox = {
    endpoint: undefined,
    isOn: true,
    messages: [],
    /** `request` is `{headers, body}`. `answers` will have the status of each try. */
    add: message => void outbox.messages.push({ ...message, answers: [] }),
    about: paymentId => outbox.messages.filter(message => message.paymentId === paymentId),
    waiting: () => outbox.messages.filter(({ answers }) => !answers.some(isTaken)),
    async send(message, url = message.url ?? outbox.endpoint) {
      const response = await fetch(url, { method: 'POST', ...message.request });
      await response.arrayBuffer();
      message.answers.push(response.status);
      failingSince = isTaken(response.status) ? undefined : (failingSince ?? now());
      if (failingSince !== undefined && now() - failingSince >= switchesOffAfterMs) {
        outbox.isOn = false;
      }
      return response.status;
    },
    /** One try of each that has not been taken, oldest first. */
    async sendWaiting(url) {
      for (const message of outbox.waiting()) {
        if (outbox.isOn) await outbox.send(message, url);
      }
    },
  };
  return outbox;
}

export const isAnySuccess = status => status >= 200 && status < 300;
