import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { Gesture, GestureDetector, type PanGesture } from "react-native-gesture-handler";
import Animated, {
  SlideInDown,
  SlideOutDown,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from "react-native-reanimated";

import { MIN_TOUCH_SIZE, Radius, Spacing } from "../../constants/Layout";
import { useBackHandler } from "../../hooks/useBackHandler";
import { useColors } from "../../hooks/useColors";
import { Touchable } from "../button/Touchable";
import { useTabBarInset } from "../screen/TabScreen";

const ACTIVATION_DISTANCE = 12;
const CLOSE_DISTANCE = 80;
const CLOSE_VELOCITY = 800;

type BottomPanelProps = { header: ReactNode; onClose: () => void; children: ReactNode };

/** A sheet without a backdrop, so that the screen behind it stays tappable. Swiping down closes it. */
export function BottomPanel({ header, onClose, children }: BottomPanelProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const paddingBottom = useTabBarInset();
  const [isScrolled, setIsScrolled] = useState(false);
  const dragDistance = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragDistance.get() }] }));
  useBackHandler(onClose);

  function createSwipeGesture(): PanGesture {
    return Gesture.Pan()
      .runOnJS(true)
      .activeOffsetY(ACTIVATION_DISTANCE)
      .failOffsetY(-ACTIVATION_DISTANCE)
      .onUpdate(({ translationY }) => dragDistance.set(Math.max(0, translationY)))
      .onEnd(({ translationY, velocityY }) => {
        if (translationY > CLOSE_DISTANCE || velocityY > CLOSE_VELOCITY) {
          onClose();
        } else {
          dragDistance.set(withSpring(0));
        }
      });
  }

  // On the list, a swipe down scrolls back to the top first and closes the panel only from there.
  const scrollGesture = Gesture.Native();
  const listSwipeGesture = createSwipeGesture()
    .enabled(!isScrolled)
    .simultaneousWithExternalGesture(scrollGesture);

  return (
    <Animated.View entering={SlideInDown} exiting={SlideOutDown} style={styles.position}>
      <Animated.View
        testID="bottom-panel"
        onAccessibilityEscape={onClose}
        style={[styles.panel, { backgroundColor: colors.surface }, dragStyle]}
      >
        <GestureDetector gesture={createSwipeGesture().withTestId("panel-swipe")}>
          <View collapsable={false} style={styles.inset}>
            <Touchable aria-label={t("common.close")} onPress={onClose} style={styles.handleArea}>
              <View style={[styles.handle, { backgroundColor: colors.outline }]} />
            </Touchable>
            {header}
          </View>
        </GestureDetector>
        <GestureDetector gesture={listSwipeGesture} touchAction="pan-y">
          <View collapsable={false} style={styles.list}>
            <GestureDetector gesture={scrollGesture} touchAction="pan-y">
              <ScrollView
                bounces={false}
                scrollEventThrottle={50}
                onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0)}
                contentContainerStyle={[styles.inset, { paddingBottom }]}
              >
                {children}
              </ScrollView>
            </GestureDetector>
          </View>
        </GestureDetector>
      </Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  position: { position: "absolute", left: 0, right: 0, bottom: 0, height: "64%" },
  panel: { flex: 1, borderTopLeftRadius: Radius.sheet, borderTopRightRadius: Radius.sheet },
  inset: { paddingHorizontal: Spacing.screen },
  handleArea: {
    alignSelf: "center",
    width: 88,
    height: MIN_TOUCH_SIZE,
    marginBottom: -Spacing.large,
    alignItems: "center",
    paddingTop: 10,
  },
  handle: { width: 44, height: 5, borderRadius: Radius.pill },
  list: { flex: 1 },
});
