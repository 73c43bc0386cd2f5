import type { ActivityState } from '@classroom/domain/activity-state';

import type { ColorName } from './palettes';

export type DisplayState = ActivityState | 'noData';

export interface StateColors {
  fill: ColorName;
  text: ColorName;
  /** For thin shapes on a surface, where `fill` would be too faint. */
  mark: ColorName;
}

export const STATE_COLORS: Record<DisplayState, StateColors> = {
  calm: { fill: 'calm', text: 'onCalm', mark: 'calmMark' },
  low: { fill: 'low', text: 'onLow', mark: 'lowMark' },
  high: { fill: 'high', text: 'onHigh', mark: 'high' },
  noData: { fill: 'noData', text: 'onNoData', mark: 'border' },
};

export const PRIVACY_STATE_COLORS: Record<DisplayState, StateColors> = {
  calm: { fill: 'privacyCalm', text: 'onPrivacyCalm', mark: 'privacyLow' },
  low: { fill: 'privacyLow', text: 'onPrivacyLow', mark: 'border' },
  high: { fill: 'privacyHigh', text: 'onPrivacyHigh', mark: 'privacyHigh' },
  noData: STATE_COLORS.noData,
};
