import { Easing } from 'react-native-reanimated';

/** Reanimated skips a timing animation when the system's reduced-motion setting is on. */
export const TRANSITION = { duration: 240, easing: Easing.out(Easing.cubic) };
