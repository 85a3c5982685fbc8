import { BackHandler, Platform } from 'react-native';

/** Has the system's Back call `close`, in place of leaving the screen. Gives the way to stop. */
export function backToClose(close: () => void): () => void {
  if (Platform.OS !== 'android') return () => {};
  const back = BackHandler.addEventListener('hardwareBackPress', () => {
    close();
    return true;
  });
  return () => back.remove();
}
