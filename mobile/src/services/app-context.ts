import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { Preferences } from '../device/preferences';
import type { AppController } from './app-controller';
import type { Services } from './services';

export const AppContext = createContext<AppController | null>(null);

export function useAppController(): AppController {
  const appController = use(AppContext);
  if (!appController) throw new Error('useAppController was called outside <AppContext>');
  return appController;
}

export function useServices(): Services {
  return useAppController().services;
}

export function usePreference<Key extends keyof Preferences>(key: Key): Preferences[Key] {
  return useStore(useAppController().preferences.store, (preferences) => preferences[key]);
}
