import { DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from '../model/palette';

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADIUS = { control: 12, thumbnail: 4 } as const;
export const MIN_TARGET_SIZE = 48;

const LARGE_FONT_SCALE = 1.3;

function createPaperTheme(baseTheme: MD3Theme, palette: Palette): MD3Theme {
  const { paper } = palette;
  return {
    ...baseTheme,
    roundness: 3,
    colors: {
      ...baseTheme.colors,
      primary: palette.pen,
      onPrimary: paper,
      primaryContainer: palette.penSoft,
      onPrimaryContainer: palette.pen,
      secondaryContainer: palette.penSoft,
      onSecondaryContainer: palette.pen,
      background: palette.desk,
      onBackground: palette.ink,
      surface: paper,
      onSurface: palette.ink,
      surfaceVariant: palette.desk,
      onSurfaceVariant: palette.inkSoft,
      error: palette.danger,
      outline: palette.outline,
      outlineVariant: palette.rule,
      backdrop: 'rgba(8, 12, 16, 0.55)',
      elevation: {
        level0: 'transparent',
        level1: paper,
        level2: paper,
        level3: paper,
        level4: paper,
        level5: paper,
      },
    },
  };
}

function createNavigationTheme(isDark: boolean, palette: Palette): NavigationTheme {
  return {
    dark: isDark,
    fonts: DefaultTheme.fonts,
    colors: {
      primary: palette.pen,
      background: palette.desk,
      card: palette.desk,
      text: palette.ink,
      border: palette.rule,
      notification: palette.danger,
    },
  };
}

function createTheme(baseTheme: MD3Theme, palette: Palette) {
  return {
    palette,
    paperTheme: createPaperTheme(baseTheme, palette),
    navigationTheme: createNavigationTheme(baseTheme.dark, palette),
  };
}

const LIGHT_THEME = createTheme(MD3LightTheme, LIGHT_PALETTE);
const DARK_THEME = createTheme(MD3DarkTheme, DARK_PALETTE);

export function useAppTheme() {
  return useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
}

export function usePalette(): Palette {
  return useAppTheme().palette;
}

/** True when the system's text size is so large that side-by-side controls should stack. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
