import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useOpenNewTrip } from '../components/trips/NewTripProvider';
import { useBottomMargin } from '../components/ui/layout/Screen';
import { AppText } from '../components/ui/primitives/AppText';
import { Icon } from '../components/ui/primitives/Icon';
import { Touchable } from '../components/ui/primitives/Touchable';
import { useStackNavigation, type TabRoutes } from '../hooks/shared/routes';
import { useHasActiveTrip } from '../hooks/trips/useActiveTrip';
import { useCapacityCheck } from '../hooks/trips/useCapacityCheck';
import { createStyleHook, useAppTheme } from '../theme/appTheme';
import { radius, size, space } from '../theme/tokens';

const TABS = [
  { name: 'Shop', icon: 'cart' },
  { name: 'History', icon: 'clock' },
  { name: 'Analytics', icon: 'chart-box' },
  { name: 'Settings', icon: 'cog' },
] as const satisfies { name: keyof TabRoutes; icon: string }[];

const CENTER_BUTTON_SIZE = 54;
/** The content width at which the longest label fits its tab at the default text size. */
const FULL_LABEL_WIDTH = 310;

interface TabProps {
  tab: (typeof TABS)[number];
  isSelected: boolean;
  onPress(): void;
}

function Tab({ tab: { name, icon }, isSelected, onPress }: TabProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { contentWidth } = useAppTheme();
  const color = isSelected ? 'brandText' : 'mutedText';
  return (
    <Touchable
      role="tab"
      aria-label={t(`tabs.${name}`)}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={[styles.iconPill, isSelected && styles.selectedPill]}>
        <Icon name={isSelected ? icon : `${icon}-outline`} color={color} />
      </View>
      <AppText
        variant="small"
        color={color}
        maxScale={Math.min(contentWidth / FULL_LABEL_WIDTH, 1.3)}
      >
        {t(`tabs.${name}`)}
      </AppText>
    </Touchable>
  );
}

function CenterButton() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useStackNavigation();
  const hasActiveTrip = useHasActiveTrip();
  const checkCapacity = useCapacityCheck();
  const openNewTrip = useOpenNewTrip();

  function openPriceScanner() {
    navigation.navigate('ActiveTrip', undefined, { pop: true });
    if (checkCapacity()) {
      navigation.navigate('PriceScanner', { target: 'trip' });
    }
  }

  return (
    <Touchable
      aria-label={hasActiveTrip ? t('trip.scanPrice') : t('home.startTrip')}
      onPress={hasActiveTrip ? openPriceScanner : openNewTrip}
      style={styles.centerButton}
    >
      <Icon
        name={hasActiveTrip ? 'line-scan' : 'plus'}
        color="onBrand"
        size={28}
      />
    </Touchable>
  );
}

export function FloatingTabBar({ state, navigation }: BottomTabBarProps) {
  const styles = useStyles();
  const bottom = useBottomMargin();

  function selectTab(name: keyof TabRoutes, index: number) {
    navigation.navigate(name);
    navigation.emit({
      type: 'tabPress',
      target: state.routes[index]?.key,
      canPreventDefault: true,
    });
  }

  return (
    <View style={[styles.bar, { bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {TABS.map((tab, index) => (
          <Fragment key={tab.name}>
            {index === TABS.length / 2 && <View style={styles.centerGap} />}
            <Tab
              tab={tab}
              isSelected={index === state.index}
              onPress={() => selectTab(tab.name, index)}
            />
          </Fragment>
        ))}
      </View>
      <CenterButton />
    </View>
  );
}

const useStyles = createStyleHook(({ palette, contentWidth }) => ({
  bar: {
    position: 'absolute',
    width: contentWidth + space.md,
    height: size.tabBar,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: palette.tabBarBorder,
    backgroundColor: palette.tabBar,
    boxShadow: `0 8px 24px ${palette.shadow}`,
  },
  tabs: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    paddingHorizontal: 6,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
  iconPill: {
    paddingHorizontal: 11,
    paddingVertical: 2,
    borderRadius: radius.full,
  },
  selectedPill: { backgroundColor: palette.brandTint },
  centerGap: { width: CENTER_BUTTON_SIZE + space.xs },
  centerButton: {
    position: 'absolute',
    width: CENTER_BUTTON_SIZE,
    height: CENTER_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: palette.brandFill,
    boxShadow: `0 4px 14px ${palette.brandShadow}`,
  },
}));
