import { useIsFocused } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, type ReactNode, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import type { FoodArt } from '@presentation/components/art/food-art';
import { IconButton, type IconButtonProps } from '@presentation/components/controls/icon-button';
import { Pressable } from '@presentation/components/controls/pressable';
import { Cover } from '@presentation/components/photos/cover';
import { Text } from '@presentation/components/text/text';
import { texts } from '@presentation/i18n';
import { useAppNavigation } from '@presentation/navigation/routes';
import { COLUMN_STYLE, CONTROL_SIZES, GUTTER, RADII, SPACING } from '@presentation/theme/metrics';
import { createStylesHook } from '@presentation/theme/use-theme';

import { CONTENT_STYLE } from './scroll-content';

interface HeroScreenProps {
  /** Appears in the header once the hero has scrolled away. */
  title: string;
  photoIds: string[];
  art: FoodArt;
  actions: Omit<IconButtonProps, 'variant'>[];
  footer?: ReactNode;
  children: ReactNode;
}

const HEADER_HEIGHT = CONTROL_SIZES.touchTarget + 2 * SPACING.md;
const STATUS_BAR_SCRIM = ['rgba(0, 0, 0, 0.45)', 'rgba(0, 0, 0, 0)'] as const;

/** A detail screen: the first photo, or a cover, under an overlapping sheet of content. */
export function HeroScreen({
  title,
  photoIds,
  art,
  actions,
  footer,
  children,
}: HeroScreenProps): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const headerHeight = useSafeAreaInsets().top + HEADER_HEIGHT;
  const frame = useSafeAreaFrame();
  const [isCollapsed, setIsCollapsed] = useState(false);

  const hasPhoto = photoIds.length > 0;
  const heroHeight = Math.max(frame.height * (hasPhoto ? 0.38 : 0.28), headerHeight + 100);
  const variant = isCollapsed ? 'surface' : 'media';
  const cover = (
    <Cover
      photoId={photoIds[0]}
      variant="full"
      art={art}
      iconSize={80}
      style={{ height: heroHeight }}
    />
  );

  return (
    <View style={styles.screen}>
      {isFocused && !isCollapsed && <StatusBar style="light" />}
      <View style={[styles.header, { height: headerHeight }, isCollapsed && styles.solidHeader]}>
        {!isCollapsed && <LinearGradient colors={STATUS_BAR_SCRIM} style={styles.scrim} />}
        <View style={styles.headerRow}>
          <IconButton
            icon="chevron-back"
            label={texts.common.back}
            variant={variant}
            onPress={navigation.goBack}
          />
          <Text
            aria-hidden
            variant="cardTitle"
            maxScale={1.3}
            numberOfLines={1}
            style={styles.title}
          >
            {isCollapsed ? title : ''}
          </Text>
          {actions.map((action) => (
            <IconButton key={action.label} {...action} variant={variant} />
          ))}
        </View>
      </View>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setIsCollapsed(nativeEvent.contentOffset.y > heroHeight - RADII.sheet - headerHeight)
        }
      >
        {hasPhoto ? (
          <Pressable
            role="button"
            label={texts.photos.title}
            onPress={() => navigation.navigate('PhotoViewer', { photoIds, initialIndex: 0 })}
          >
            {cover}
          </Pressable>
        ) : (
          cover
        )}
        <View style={styles.sheet}>
          <View style={CONTENT_STYLE}>{children}</View>
        </View>
      </ScrollView>
      {footer}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: {
    position: 'absolute',
    zIndex: 1,
    top: 0,
    left: 0,
    right: 0,
    justifyContent: 'flex-end',
  },
  solidHeader: {
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.background,
  },
  scrim: { position: 'absolute', inset: 0 },
  headerRow: {
    ...COLUMN_STYLE,
    height: HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: GUTTER,
  },
  title: { flex: 1 },
  sheet: {
    marginTop: -RADII.sheet,
    paddingTop: SPACING.xl,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.background,
  },
}));
