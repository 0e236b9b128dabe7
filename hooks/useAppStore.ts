import { createContext } from 'react';
import { useStore } from 'zustand';

import type { AppActions, AppState, AppStore } from 'store/AppStore';

import { useRequiredContext } from './useRequiredContext';

export const AppStoreContext = createContext<AppStore | null>(null);

function useAppStore(): AppStore {
  return useRequiredContext(AppStoreContext, 'AppStoreContext');
}

export function useAppState(): AppState {
  return useStore(useAppStore().store);
}

export function useAppActions(): AppActions {
  return useAppStore().actions;
}
