import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `hasStep`, Android's Back undoes a step within the screen instead of leaving it. The latest step goes first. */
export function useBackButton(hasStep: boolean, undoStep: () => void): void {
  const navigation = use(NavigationContext);
  const onBack = useEffectEvent(() => {
    if (navigation?.isFocused() === false) return false;
    undoStep();
    return true;
  });

  useEffect(() => {
    if (!hasStep || Platform.OS !== 'android') return;
    const listening = BackHandler.addEventListener('hardwareBackPress', () => onBack());
    return () => listening.remove();
  }, [hasStep]);
}
