import BedSingle from 'lucide-react-native/icons/bed-single';
import Layers from 'lucide-react-native/icons/layers';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import PlugZap from 'lucide-react-native/icons/plug-zap';
import Scissors from 'lucide-react-native/icons/scissors';
import Spline from 'lucide-react-native/icons/spline';
import Syringe from 'lucide-react-native/icons/syringe';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SECTIONS } from '../../../domain/sections';
import { spacing } from '../../../shared/theme';
import { EditableTextCard } from '../../records/components/EditableTextCard';

const SECTION_PROPS = {
  positioning: { icon: BedSingle, placeholder: 'Bed, position, padding' },
  prepDrape: { icon: Layers, placeholder: 'Prep solution, drapes in order' },
  instruments: { icon: Scissors, placeholder: 'Trays and extras, one per line' },
  sutures: { icon: Spline, placeholder: 'Size, type, needle and layer' },
  medications: { icon: Syringe, placeholder: 'On the field, with strength' },
  equipment: { icon: PlugZap, placeholder: 'Machines, settings, supplies' },
  specialSteps: { icon: ListOrdered, placeholder: 'Anything to remember during the case' },
};

/** A card's sections, in as many columns as fit. `scrollViewRef` scrolls to `highlightedKey`. */
export function SectionGrid({ procedureId, highlightedKey, scrollViewRef }) {
  const [gridY, setGridY] = useState(null);
  const [sectionY, setSectionY] = useState(null);
  const hasScrolledRef = useRef(false);

  useEffect(() => {
    if (gridY === null || sectionY === null || hasScrolledRef.current) return;
    hasScrolledRef.current = true;
    scrollViewRef.current.scrollTo({ y: gridY + sectionY - spacing.lg, animated: false });
  }, [gridY, sectionY, scrollViewRef]);

  return (
    <View
      style={styles.grid}
      onLayout={highlightedKey && (({ nativeEvent }) => setGridY(nativeEvent.layout.y))}
    >
      {SECTIONS.map(({ key, field }) => (
        <View
          key={key}
          style={styles.cell}
          onLayout={
            key === highlightedKey
              ? ({ nativeEvent }) => setSectionY(nativeEvent.layout.y)
              : undefined
          }
        >
          <EditableTextCard
            collection="procedures"
            recordId={procedureId}
            field={field}
            isHighlighted={key === highlightedKey}
            {...SECTION_PROPS[key]}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  cell: { flexGrow: 1, flexShrink: 1, flexBasis: 300 },
});
