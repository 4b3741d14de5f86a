import { memo, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Pressable } from 'react-native-gesture-handler';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { useItemRow } from '../../components/trips/useItemRow';
import { getRowLabel, ListRow } from '../../components/ui/layout/ListRow';
import { Icon } from '../../components/ui/primitives/Icon';
import { usePressedStyle } from '../../components/ui/primitives/Touchable';
import type { Item } from '../../modules/trips/types';
import { createStyleHook } from '../../theme/appTheme';
import { ANIMATION_DURATION_MS, radius, space } from '../../theme/tokens';

const DELETE_DISTANCE = 96;

export interface ItemRowActions {
  onEdit(item: Item): void;
  /** Resolves whether the item was deleted. */
  onDelete(itemId: string): Promise<boolean>;
}

function DeleteBackground({ progress }: { progress: SharedValue<number> }) {
  const styles = useStyles();
  const visibility = useAnimatedStyle(() => ({
    opacity: progress.value > 0 ? 1 : 0,
  }));
  return (
    <Animated.View style={[styles.deleteBackground, visibility]}>
      <Icon name="trash-can-outline" color="onBrand" size={26} />
    </Animated.View>
  );
}

function renderDeleteBackground(progress: SharedValue<number>) {
  return <DeleteBackground progress={progress} />;
}

function useEntranceStyle({ isNew }: { isNew: boolean }) {
  const progress = useSharedValue(isNew ? 0 : 1);
  useEffect(
    () => progress.set(withTiming(1, { duration: ANIMATION_DURATION_MS })),
    [progress],
  );
  return useAnimatedStyle(() => ({
    opacity: progress.value,
    transform: [{ translateY: (progress.value - 1) * space.lg }],
  }));
}

export const SwipeableItemRow = memo(
  ({
    item,
    isNew,
    onEdit,
    onDelete,
  }: ItemRowActions & { item: Item; isNew: boolean }) => {
    const styles = useStyles();
    const { t } = useTranslation();
    const row = useItemRow(item);
    const pressedStyle = usePressedStyle();
    const entranceStyle = useEntranceStyle({ isNew });
    const swipeable = useRef<SwipeableMethods>(null);

    async function deleteItem() {
      if (!(await onDelete(item.id))) {
        swipeable.current?.close();
      }
    }

    return (
      <Animated.View style={entranceStyle}>
        <ReanimatedSwipeable
          ref={swipeable}
          rightThreshold={DELETE_DISTANCE}
          renderRightActions={renderDeleteBackground}
          onSwipeableWillOpen={deleteItem}
          containerStyle={styles.container}
        >
          <Pressable
            role="button"
            // gesture-handler's Pressable maps no aria-* prop.
            accessibilityLabel={getRowLabel(row)}
            accessibilityActions={[
              { name: 'activate' },
              { name: 'delete', label: t('common.delete') },
            ]}
            onAccessibilityAction={({ nativeEvent }) =>
              nativeEvent.actionName === 'delete' ? deleteItem() : onEdit(item)
            }
            onPress={() => onEdit(item)}
          >
            {({ pressed }) => (
              <View style={pressed && pressedStyle}>
                <ListRow {...row} />
              </View>
            )}
          </Pressable>
        </ReanimatedSwipeable>
      </Animated.View>
    );
  },
);

const useStyles = createStyleHook(({ palette }) => ({
  container: { borderRadius: radius.card },
  deleteBackground: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: space.xl,
    backgroundColor: palette.destructiveFill,
  },
}));
