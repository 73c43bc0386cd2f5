import type { StoreApi } from 'zustand/vanilla';

/** A zustand store as its consumers see it: only its owner can set the state. */
export type ReadonlyStore<State> = Omit<StoreApi<State>, 'setState'>;
