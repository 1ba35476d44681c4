import { PHOTO_TAGS, type PhotoTag } from '@prepline/contract';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACING } from '@/constants/theme';
import { createStyles, useTheme } from '@/hooks/useTheme';

interface TagPickerProps {
  selectedTag: PhotoTag | null;
  takenTags: readonly (PhotoTag | null)[];
  /** Receives null when the selected tag is pressed. */
  onSelect: (tag: PhotoTag | null) => void;
}

export function TagPicker({ selectedTag, takenTags, onSelect }: TagPickerProps): ReactNode {
  const styles = useStyles();
  const { width: windowWidth } = useWindowDimensions();
  const scrollViewRef = useRef<ScrollView>(null);
  const [centersByTag, setCentersByTag] = useState<Partial<Record<PhotoTag, number>>>({});
  const selectedCenter = selectedTag && centersByTag[selectedTag];

  // The selection advances by itself, so it has to bring itself into view.
  useEffect(() => {
    if (selectedCenter)
      scrollViewRef.current?.scrollTo({ x: Math.max(0, selectedCenter - windowWidth / 2) });
  }, [selectedCenter, windowWidth]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {PHOTO_TAGS.map((tag) => (
        <View
          key={tag}
          onLayout={({ nativeEvent: { layout } }) =>
            setCentersByTag((centers) => ({ ...centers, [tag]: layout.x + layout.width / 2 }))
          }
        >
          <TagChip
            tag={tag}
            isSelected={tag === selectedTag}
            isTaken={takenTags.includes(tag)}
            onPress={() => onSelect(tag === selectedTag ? null : tag)}
          />
        </View>
      ))}
    </ScrollView>
  );
}

interface TagChipProps {
  tag: PhotoTag;
  isSelected: boolean;
  isTaken: boolean;
  onPress: () => void;
}

function TagChip({ tag, isSelected, isTaken, onPress }: TagChipProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors, tones } = useTheme();

  const label = t(`common.photoTag.${tag}`);
  const unselectedColor = isTaken ? tones.success.text : colors.textSecondary;
  const color = isSelected ? colors.onPrimary : unselectedColor;

  return (
    <Touchable
      role="radio"
      aria-label={isTaken ? t('photos.camera.takenTag', { tag: label }) : label}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        {isTaken && <Icon name="selected" size={16} color={color} />}
        <Text variant="label" style={{ color }}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexGrow: 0, marginHorizontal: -SPACING.lg },
  rowContent: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  target: { justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 40,
    paddingHorizontal: 14,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedChip: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
