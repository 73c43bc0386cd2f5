import type { Snapshot } from '@classroom/domain/snapshot';
import { createContext, use } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { ClassMonitorState } from '../activity/class-monitor';
import type { WatchMonitorState } from '../bluetooth/watch-monitor';
import type { RosterCommands } from '../sync/roster-commands';
import type { RosterState } from '../sync/roster-sync';
import type { AccountServices } from './account-services';

export const AccountContext = createContext<AccountServices | null>(null);

export function useAccountServices(): AccountServices {
  const accountServices = use(AccountContext);
  if (!accountServices) throw new Error('useAccountServices was called outside <AccountContext>');
  return accountServices;
}

// The selector hooks compare shallowly, so a selector can return a new flat array or object.

export function useRoster<Selection>(selector: (state: RosterState) => Selection): Selection {
  return useStore(useAccountServices().rosterSync.store, useShallow(selector));
}

export function useWatchMonitor<Selection>(
  selector: (state: WatchMonitorState) => Selection,
): Selection {
  return useStore(useAccountServices().watchMonitor.store, useShallow(selector));
}

export function useClassMonitor<Selection>(
  selector: (state: ClassMonitorState) => Selection,
): Selection {
  return useStore(useAccountServices().classMonitor.store, useShallow(selector));
}

export function useSnapshot(): Snapshot {
  return useRoster((state) => state.snapshot);
}

export function useRosterCommands(): RosterCommands {
  return useAccountServices().rosterSync.commands;
}
