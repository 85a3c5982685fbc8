/** The globals that our libraries expect and that neither Hermes nor React Native has. */

// A standard URL (for zod), TextDecoder and structuredClone.
import 'expo';
// crypto.getRandomValues, for uuid.
import 'react-native-get-random-values';
