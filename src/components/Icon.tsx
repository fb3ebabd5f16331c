import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAppTheme, type Tone } from '../theme/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
  soft?: boolean;
  color?: string;
}

/** Decoration: a glyph would otherwise be read out as part of its control's name. */
export function Icon({ name, size = 20, tone, soft, color }: IconProps): ReactElement {
  const theme = useAppTheme();
  const themed = tone ? theme.tone[tone].solid : theme.color[soft ? 'inkSoft' : 'ink'];
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Ionicons name={name} size={size} color={color ?? themed} style={{ lineHeight: size }} />
    </View>
  );
}

/** Fetches the icon font. True once it has arrived or failed: every icon has a word or a name beside it. */
export function useIconsSettled(): boolean {
  const [loaded, error] = useFonts(Ionicons.font);
  return loaded || error !== null;
}
