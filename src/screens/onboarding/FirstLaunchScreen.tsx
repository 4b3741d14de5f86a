import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BackHandler,
  Platform,
  ScrollView,
  View,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';
import { Screen, ScreenScrollView } from '../../components/ui/layout/Screen';
import { ActionButton } from '../../components/ui/primitives/ActionButton';
import { useCurrencySymbolInput } from '../../hooks/settings/useCurrencySymbolInput';
import { useUpdatePreferences } from '../../hooks/settings/useUpdatePreferences';
import { useRuntime } from '../../hooks/shared/contexts';
import { useMeasuredSize } from '../../hooks/shared/useMeasuredSize';
import { useAppTheme } from '../../theme/appTheme';
import { BudgetIllustration } from './BudgetIllustration';
import { IntroPanel, PriceFormatPanel } from './Panels';
import { PrivacyIllustration } from './PrivacyIllustration';
import { ScanIllustration } from './ScanIllustration';
import { StepHeader } from './StepHeader';

const LAST_STEP_INDEX = 3;

export function FirstLaunchScreen() {
  const { t } = useTranslation();
  const { contentWidth, pageMargin } = useAppTheme();
  const updatePreferences = useUpdatePreferences();
  const symbolInput = useCurrencySymbolInput();
  const [pagerSize, handleLayout] = useMeasuredSize();
  const pager = useRef<ScrollView>(null);
  // After "Start afresh" the introduction is known, and only the price settings are missing.
  const { onboardingDone } = useRuntime().startupFlags;
  const [stepIndex, setStepIndex] = useState(
    onboardingDone ? LAST_STEP_INDEX : 0,
  );
  const isLastStep = stepIndex === LAST_STEP_INDEX;
  const width = contentWidth + 2 * pageMargin;

  const scrollToStep = (index: number) =>
    pager.current?.scrollTo({ x: index * width, animated: false });

  function showStep(index: number) {
    setStepIndex(index);
    scrollToStep(index);
  }

  const showPreviousStep = useEffectEvent(() => {
    if (stepIndex > 0) {
      showStep(stepIndex - 1);
    }
    return stepIndex > 0;
  });
  useEffect(() => {
    if (Platform.OS === 'android') {
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        showPreviousStep,
      );
      return () => subscription.remove();
    }
  }, []);

  function handleScroll({
    nativeEvent,
  }: NativeSyntheticEvent<NativeScrollEvent>) {
    setStepIndex(Math.round(nativeEvent.contentOffset.x / width));
  }

  const panels = [
    <IntroPanel topic="scanning" illustration={<ScanIllustration />} />,
    <IntroPanel topic="budget" illustration={<BudgetIllustration />} />,
    <IntroPanel topic="privacy" illustration={<PrivacyIllustration />} />,
    <PriceFormatPanel symbolInput={symbolInput} />,
  ];
  const header = (
    <StepHeader
      stepIndex={stepIndex}
      stepCount={panels.length}
      onSkip={isLastStep ? undefined : () => showStep(LAST_STEP_INDEX)}
    />
  );
  const footer = isLastStep ? (
    <ActionButton
      label={t('common.start')}
      disabled={symbolInput.error !== undefined}
      onPress={() => updatePreferences({ onboardingDone: true })}
    />
  ) : (
    <ActionButton
      label={t('onboarding.next')}
      onPress={() => showStep(stepIndex + 1)}
    />
  );

  return (
    <Screen header={header} footer={footer}>
      <ScrollView
        ref={pager}
        horizontal
        pagingEnabled
        bounces={false}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onLayout={handleLayout}
        onScroll={handleScroll}
        onContentSizeChange={() => scrollToStep(stepIndex)}
      >
        {panels.map((panel, index) => (
          <View
            key={index}
            aria-hidden={index !== stepIndex}
            style={{ width, height: pagerSize?.height }}
          >
            {/* The form is mounted only on its own step, so that its controls cannot take the focus earlier. */}
            {(index < LAST_STEP_INDEX || isLastStep) && (
              <ScreenScrollView>{panel}</ScreenScrollView>
            )}
          </View>
        ))}
      </ScrollView>
    </Screen>
  );
}
