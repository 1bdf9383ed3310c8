import { queryClient } from './queryClient';

const STORAGE_KEY = 'fillway.sessionToken';

const listeners = new Set<() => void>();

function notifyListeners(): void {
  queryClient.clear();
  listeners.forEach((listener) => listener());
}

// Follows a sign-in or sign-out in another tab.
window.addEventListener('storage', ({ key }) => {
  if (key === STORAGE_KEY) notifyListeners();
});

export function getSessionToken(): string | null {
  return localStorage.getItem(STORAGE_KEY);
}

export function startSession(token: string): void {
  localStorage.setItem(STORAGE_KEY, token);
  notifyListeners();
}

export function endSession(): void {
  localStorage.removeItem(STORAGE_KEY);
  notifyListeners();
}

export function subscribeToSession(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
