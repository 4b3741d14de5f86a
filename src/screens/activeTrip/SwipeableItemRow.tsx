import { memo, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { ItemRow } from '../../components/trips/ItemRow';
import { RowStepper, useStepperWidth } from '../../components/trips/RowStepper';
import { useItemRow } from '../../components/trips/useItemRow';
import { Icon } from '../../components/ui/primitives/Icon';
import { useExclusiveAction } from '../../hooks/shared/useExclusiveAction';
import type { ItemRowActions } from '../../hooks/trips/useActiveTripScreen';
import { isCountedLine } from '../../modules/checkout/itemPricing';
import type { Item } from '../../modules/trips/types';
import { createStyleHook } from '../../theme/appTheme';
import { ANIMATION_DURATION_MS, radius, space } from '../../theme/tokens';

const DELETE_DISTANCE = 96;

interface SwipeableItemRowProps {
  item: Item;
  isNew: boolean;
  actions: ItemRowActions;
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
  ({ item, isNew, actions }: SwipeableItemRowProps) => {
    const styles = useStyles();
    const { t } = useTranslation();
    const row = useItemRow(item);
    const stepperWidth = useStepperWidth(item.quantity);
    const entranceStyle = useEntranceStyle({ isNew });
    const swipeable = useRef<SwipeableMethods>(null);
    // A browser also reports the end of a mouse drag as a click.
    const isSwiping = useRef(false);
    const editItem = () => !isSwiping.current && actions.editItem(item.id);

    const deleteItem = useExclusiveAction(async () => {
      if (!(await actions.deleteItem(item.id))) {
        swipeable.current?.close();
      }
    });

    const stepper = (
      <RowStepper
        name={row.title}
        quantity={item.quantity}
        onStep={step =>
          !isSwiping.current && actions.stepQuantity(item.id, step)
        }
        onRemove={() => !isSwiping.current && deleteItem()}
      />
    );
    return (
      <Animated.View style={entranceStyle}>
        <ReanimatedSwipeable
          ref={swipeable}
          rightThreshold={DELETE_DISTANCE}
          renderRightActions={renderDeleteBackground}
          onSwipeableWillOpen={deleteItem}
          onSwipeableOpenStartDrag={() => {
            isSwiping.current = true;
          }}
          onSwipeableClose={() => {
            isSwiping.current = false;
          }}
          containerStyle={styles.container}
        >
          <ItemRow
            row={row}
            control={
              isCountedLine(item)
                ? { element: stepper, width: stepperWidth }
                : undefined
            }
            accessibilityActions={[
              { name: 'activate' },
              { name: 'delete', label: t('common.delete') },
            ]}
            onAccessibilityAction={({ nativeEvent }) =>
              nativeEvent.actionName === 'delete' ? deleteItem() : editItem()
            }
            onPress={editItem}
          />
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
