/** Apple's sign-in exists on iOS alone. */
export function AppleButton(_props: { onPress: () => void }): null {
  return null;
}
