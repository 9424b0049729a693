import { BackHandler } from 'react-native';

/** Gives Android's Back to `handler` until the returned function is called. The newest handler wins. */
export function takeBackButton(handler: () => void, _path: string): () => void {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    handler();
    return true;
  });
  return () => subscription.remove();
}
