import { usePreference } from '../../services/app-context';
import {
  type DisplayState,
  PRIVACY_STATE_COLORS,
  STATE_COLORS,
  type StateColors,
} from '../../ui/theme/state-colors';
import type { CardStatus } from './card-status';

export const DISPLAY_STATES = ['calm', 'low', 'high', 'noData'] as const;

export const SHORT_STATE_LABELS: Record<DisplayState, string> = {
  calm: 'Calm',
  low: 'Low',
  high: 'High',
  noData: 'No data',
};

const STATUS_LABELS: Record<CardStatus, string> = {
  calm: 'Calm',
  low: 'Low fidgeting',
  high: 'High fidgeting',
  noWatch: 'No watch',
  notConnected: 'Not connected',
  waitingForData: 'Waiting for data',
  noRecentData: 'No recent data',
};

interface StateAppearance {
  isPrivacyModeEnabled: boolean;
  stateColors: Record<DisplayState, StateColors>;
  statusLabels: Record<CardStatus, string>;
}

const DEFAULT_APPEARANCE: StateAppearance = {
  isPrivacyModeEnabled: false,
  stateColors: STATE_COLORS,
  statusLabels: STATUS_LABELS,
};

const PRIVACY_APPEARANCE: StateAppearance = {
  isPrivacyModeEnabled: true,
  stateColors: PRIVACY_STATE_COLORS,
  statusLabels: { ...STATUS_LABELS, low: SHORT_STATE_LABELS.low, high: SHORT_STATE_LABELS.high },
};

/** Returns the colors and labels of the activity states, which depend on privacy mode. */
export function useStateAppearance(): StateAppearance {
  return usePreference('isPrivacyModeEnabled') ? PRIVACY_APPEARANCE : DEFAULT_APPEARANCE;
}
