import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { FONTS, PLATE_COLORS } from '@/constants/theme';
import { createStyles } from '@/hooks/useTheme';

const FONT_SIZES = { small: 13, medium: 16, large: 24 };

interface PlateProps {
  regNo: string;
  size?: keyof typeof FONT_SIZES;
}

/** A registration number drawn as a number plate. */
export function Plate({ regNo, size = 'medium' }: PlateProps): ReactNode {
  const styles = useStyles();
  const fontSize = FONT_SIZES[size];

  return (
    <View style={[styles.plate, { borderRadius: fontSize / 3 }]}>
      <View style={[styles.band, { width: fontSize / 2 }]} />
      <Text
        maxFontSizeMultiplier={1.4}
        numberOfLines={1}
        style={[
          styles.regNo,
          {
            fontSize,
            lineHeight: fontSize * 1.4,
            letterSpacing: fontSize / 18,
            paddingHorizontal: fontSize * 0.45,
          },
        ]}
      >
        {regNo}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors, isDark }) => ({
  plate: {
    flexDirection: 'row',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: isDark ? PLATE_COLORS.fill : PLATE_COLORS.text,
    backgroundColor: PLATE_COLORS.fill,
  },
  band: { backgroundColor: colors.primary },
  regNo: { fontFamily: FONTS.black, color: PLATE_COLORS.text },
}));
