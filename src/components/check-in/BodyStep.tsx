import { StyleSheet, View } from 'react-native';

import { BODY_AREA_LABELS } from '../../data/bodyAreas';
import { toggleBodyArea } from '../../logic/check-in/draft';
import { illustrationColours, spacing } from '../../theme/tokens';
import { BODY_AREAS, type BodyArea } from '../../types/checkIn';
import { Chip } from '../common/Chip';
import { ScreenBody } from '../common/ScreenSections';
import { StepPrompt } from '../common/StepPrompt';

import { BodyMap } from './BodyMap';

interface Props {
  bodyAreas: BodyArea[];
  onChange: (bodyAreas: BodyArea[]) => void;
}

export function BodyStep({ bodyAreas, onChange }: Props) {
  function handleToggle(bodyArea: BodyArea) {
    onChange(toggleBodyArea(bodyAreas, bodyArea));
  }

  return (
    <ScreenBody>
      <StepPrompt text="Where do you" accentText={'feel\u00A0it?'} subtitle="Choose as many as you like." />
      <View style={styles.row}>
        <View style={styles.map}>
          <BodyMap bodyAreas={bodyAreas} onToggle={handleToggle} />
        </View>
        <View style={styles.chips}>
          {BODY_AREAS.map((bodyArea) => (
            <Chip
              key={bodyArea}
              label={BODY_AREA_LABELS[bodyArea]}
              isSelected={bodyAreas.includes(bodyArea)}
              selectedColour={illustrationColours.body}
              onPress={() => handleToggle(bodyArea)}
            />
          ))}
        </View>
      </View>
    </ScreenBody>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  map: { flex: 1 },
  chips: { gap: spacing.sm, minWidth: '39%' },
});
