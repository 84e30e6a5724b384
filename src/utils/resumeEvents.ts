import { focusManager, onlineManager } from '@tanstack/react-query';

/** Calls listener on reconnection and on return to the foreground. Returns the unsubscriber. */
export function subscribeToResume(listener: () => void): () => void {
  function handleChange(isActive: boolean): void {
    if (isActive) listener();
  }
  const unsubscribeFromNetwork = onlineManager.subscribe(handleChange);
  const unsubscribeFromFocus = focusManager.subscribe(handleChange);
  return () => {
    unsubscribeFromNetwork();
    unsubscribeFromFocus();
  };
}
