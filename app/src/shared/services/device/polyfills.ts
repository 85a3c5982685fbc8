/** The globals that our libraries expect and that neither Hermes nor React Native has. */

// A standard URL (for zod), TextDecoder and structuredClone.
import 'expo';
// crypto.getRandomValues, for uuid.
import 'react-native-get-random-values';

// partysocket copies every message that it receives into a new MessageEvent.
class MessageEvent extends Event {
  readonly data: unknown;

  constructor(type: string, init?: { data?: unknown }) {
    super(type);
    this.data = init?.data;
  }
}

Object.assign(globalThis, { MessageEvent });
