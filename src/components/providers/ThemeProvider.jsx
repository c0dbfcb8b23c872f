import { StatusBar, useColorScheme } from 'react-native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, PaperProvider } from 'react-native-paper';
import { DARK_COLORS, FONTS, LIGHT_COLORS } from '../../constants/theme.js';
import { ColorsContext } from '../../hooks/useColors.js';
import { Icon } from '../Icon.jsx';

function createPaperTheme(baseTheme, colors) {
  return {
    ...baseTheme,
    roundness: 3,
    fonts: configureFonts({ config: { fontFamily: FONTS.regular, fontWeight: 'normal', letterSpacing: 0 } }),
    colors: {
      ...baseTheme.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      background: colors.background,
      surface: colors.surface,
      surfaceVariant: colors.surfaceMuted,
      onSurface: colors.text,
      onSurfaceVariant: colors.textMuted,
      inverseSurface: colors.text,
      inverseOnSurface: colors.background,
      inversePrimary: colors.background,
      outline: colors.outline,
      error: colors.danger,
      backdrop: colors.backdrop,
      elevation: { ...baseTheme.colors.elevation, level2: colors.surface, level3: colors.surface },
    },
  };
}

const LIGHT_PAPER_THEME = createPaperTheme(MD3LightTheme, LIGHT_COLORS);
const DARK_PAPER_THEME = createPaperTheme(MD3DarkTheme, DARK_COLORS);
const PAPER_SETTINGS = { icon: ({ name, size, color }) => <Icon name={name} size={size} color={color} /> };

export function ThemeProvider({ children }) {
  const isDark = useColorScheme() === 'dark';
  return (
    <ColorsContext value={isDark ? DARK_COLORS : LIGHT_COLORS}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <PaperProvider theme={isDark ? DARK_PAPER_THEME : LIGHT_PAPER_THEME} settings={PAPER_SETTINGS}>
        {children}
      </PaperProvider>
    </ColorsContext>
  );
}
