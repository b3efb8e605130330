import { useEffect } from 'react';
import { useServices } from './services';

/** Keeps the screen on while `isActive`, since a phone that locks itself suspends the app. */
export function useWakeLock(isActive: boolean): void {
  const { system } = useServices();
  useEffect(() => (isActive ? system.acquireWakeLock() : undefined), [system, isActive]);
}
