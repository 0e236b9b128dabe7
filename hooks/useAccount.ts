import { createContext } from 'react';
import { useStore } from 'zustand';

import type { Account, AccountActions } from 'store/Account';
import type { AccountState } from 'store/AccountState';

import { useRequiredContext } from './useRequiredContext';

export const SignedInAccountContext = createContext<Account | null>(null);

/** For reading the state in an event handler; a render uses `useAccountState`. */
export function useAccount(): Account {
  return useRequiredContext(SignedInAccountContext, 'SignedInAccountContext');
}

/** `selector` must return a primitive or a stored reference; derive other values with `useMemo`. */
export function useAccountState<Selection>(
  selector: (state: AccountState) => Selection,
): Selection {
  return useStore(useAccount().store, selector);
}

export function useAccountActions(): AccountActions {
  return useAccount().actions;
}
