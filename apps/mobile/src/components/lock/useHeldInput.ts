import { useEffect } from 'react';
import { BackHandler, Keyboard } from 'react-native';

/** Keeps the keyboard and Android's back button from reaching the screens under the lock. */
export function useHeldInput(): void {
  useEffect(() => {
    Keyboard.dismiss();
    // A deep link can open a form that takes the focus.
    const keyboard = Keyboard.addListener('keyboardDidShow', () => Keyboard.dismiss());
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      BackHandler.exitApp();
      return true;
    });
    return () => {
      keyboard.remove();
      back.remove();
    };
  }, []);
}
