import clamp from 'lodash/clamp';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../shared/components/AppText';
import { spacing } from '../../../shared/theme';
import { INDEX_LETTERS } from '../groupSurgeons';

export const ALPHABET_INDEX_WIDTH = 28;
const LETTER_HEIGHT = 16;
const MIN_LEGIBLE_LETTER_HEIGHT = 12;
const STEPS = { increment: 1, decrement: -1, ArrowDown: 1, ArrowUp: -1 };

/** The A–Z strip beside a long list. It is one slider: tap or drag to a letter. */
export function AlphabetIndex({ onSelectLetter }) {
  const [letterHeight, setLetterHeight] = useState(LETTER_HEIGHT);
  const [selectedIndex, setSelectedIndex] = useState(0);
  const stripTopRef = useRef(0);
  const labelInterval = Math.ceil(MIN_LEGIBLE_LETTER_HEIGHT / letterHeight);

  function selectIndex(index) {
    const letterIndex = clamp(index, 0, INDEX_LETTERS.length - 1);
    setSelectedIndex(letterIndex);
    onSelectLetter(INDEX_LETTERS[letterIndex]);
  }

  // During a move, Android's locationY is relative to whichever view is under the finger.
  function handleTouchMove({ nativeEvent }) {
    selectIndex(Math.floor((nativeEvent.pageY - stripTopRef.current) / letterHeight));
  }

  function handleTouchStart(event) {
    stripTopRef.current = event.nativeEvent.pageY - event.nativeEvent.locationY;
    handleTouchMove(event);
  }

  const handleStep = (stepName) =>
    stepName in STEPS && selectIndex(selectedIndex + STEPS[stepName]);

  return (
    <View style={styles.container}>
      <View
        accessible
        accessibilityRole="adjustable"
        tabIndex={0}
        aria-label="A to Z index"
        aria-valuemin={0}
        aria-valuemax={INDEX_LETTERS.length - 1}
        aria-valuenow={selectedIndex}
        aria-valuetext={INDEX_LETTERS[selectedIndex]}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) => handleStep(nativeEvent.actionName)}
        onKeyDown={({ key }) => handleStep(key)}
        onLayout={({ nativeEvent }) =>
          setLetterHeight(nativeEvent.layout.height / INDEX_LETTERS.length)
        }
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={handleTouchStart}
        onResponderMove={handleTouchMove}
        style={styles.strip}
      >
        {INDEX_LETTERS.map((letter, letterIndex) => (
          <View key={letter} style={styles.letter}>
            <AppText variant="caption" color="accent" allowFontScaling={false} selectable={false}>
              {letterIndex % labelInterval === 0 ? letter : ''}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The bottom offset keeps the strip clear of the add button.
  container: {
    position: 'absolute',
    top: spacing.lg,
    right: 0,
    bottom: 84,
    justifyContent: 'center',
  },
  strip: {
    flexShrink: 1,
    width: ALPHABET_INDEX_WIDTH,
    height: INDEX_LETTERS.length * LETTER_HEIGHT,
    // locationY is relative to the touched view, so the letters must not receive touches.
    pointerEvents: 'box-only',
    cursor: 'pointer',
  },
  letter: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
