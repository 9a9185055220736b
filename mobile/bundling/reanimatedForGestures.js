// Gesture Handler requires all of Reanimated, which would keep any of it from being shaken out.
export { default, setGestureState, useEvent, useSharedValue } from 'react-native-reanimated';
