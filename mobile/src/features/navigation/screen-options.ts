import type { NativeStackNavigationOptions } from 'expo-router';

import { FONT_FAMILIES } from '../../ui/theme/fonts';
import { RADII } from '../../ui/theme/metrics';
import type { Palette } from '../../ui/theme/palettes';

export function createStackOptions(palette: Palette): NativeStackNavigationOptions {
  return {
    contentStyle: { backgroundColor: palette.background },
    headerBackButtonDisplayMode: 'minimal',
    // The back button's history menu would bypass the prompt for unsaved edits.
    headerBackButtonMenuEnabled: false,
    headerShadowVisible: false,
    headerStyle: { backgroundColor: palette.background },
    headerTintColor: palette.accent,
    headerTitleAlign: 'center',
    headerTitleStyle: {
      color: palette.text,
      fontFamily: FONT_FAMILIES.semibold,
      fontSize: 17,
      fontWeight: 'normal',
    },
    headerTransparent: false,
    title: '',
  };
}

/** For editors. Unlike a form sheet, a modal can refuse to close on both platforms. */
export function createModalOptions(title: string): NativeStackNavigationOptions {
  return { title, presentation: 'modal' };
}

/** For a `SheetScreen` that opens at `heightRatio` of the window and can be pulled to full height. */
export function createSheetOptions(heightRatio: number): NativeStackNavigationOptions {
  return {
    presentation: 'formSheet',
    headerShown: false,
    sheetAllowedDetents: [heightRatio, 1],
    sheetCornerRadius: RADII.tile,
    sheetGrabberVisible: true,
  };
}
