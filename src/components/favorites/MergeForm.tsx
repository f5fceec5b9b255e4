// The form that resolves each line that both versions changed. Both are kept unless the user unchecks one.
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CORNER_RADIUS, LAYOUT } from '../../config/designTokens';
import { useAppTranslation } from '../../context/TranslationContext';
import { toReadableText } from '../../domain/favorite/noteText';
import type { LineConflict } from '../../domain/favorite/threeWayMerge';
import type { MergeChoice } from '../../services/favorites/conflictResolution';
import { ActionButton } from '../common/ActionButton';
import { CheckMark } from '../common/CheckMark';
import { GlassCard } from '../common/GlassCard';
import { PressableSurface } from '../common/PressableSurface';
import { ScrollColumn } from '../common/ScrollColumn';
import { ThemedText } from '../common/ThemedText';

const SIDES = ['left', 'right'] as const;

export function MergeForm({
  conflicts,
  onSubmit,
}: {
  conflicts: LineConflict[];
  onSubmit(choices: MergeChoice[]): void;
}): ReactNode {
  const { t } = useAppTranslation();
  const [choices, setChoices] = useState<MergeChoice[]>(() => conflicts.map(() => ({ left: true, right: true })));
  const toggleSide = (conflictIndex: number, side: keyof MergeChoice): void =>
    setChoices(
      choices.map((choice, index) => (index === conflictIndex ? { ...choice, [side]: !choice[side] } : choice)),
    );
  return (
    <>
      <ScrollColumn>
        {conflicts.map((conflict, index) => (
          <GlassCard key={index} style={styles.card}>
            {SIDES.map((side) => {
              const line = conflict[side];
              const isChecked = line !== null && choices[index]![side];
              return (
                <PressableSurface
                  key={side}
                  role="checkbox"
                  aria-checked={isChecked}
                  disabled={line === null}
                  onPress={() => toggleSide(index, side)}
                  style={styles.option}
                >
                  <CheckMark isChecked={isChecked} />
                  <View style={styles.fill}>
                    <ThemedText variant="captionStrong" tone="secondary">
                      {t(side === 'left' ? 'favorites.bodyLabel' : 'favorites.merge.copyLabel')}
                    </ThemedText>
                    <ThemedText>{line === null ? t('favorites.merge.deletedLine') : toReadableText(line)}</ThemedText>
                  </View>
                </PressableSurface>
              );
            })}
          </GlassCard>
        ))}
      </ScrollColumn>
      <ActionButton
        icon="git-merge"
        label={t('favorites.merge.action')}
        onPress={() => onSubmit(choices)}
        style={styles.submit}
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: 6 },
  option: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 8, borderRadius: CORNER_RADIUS.control },
  fill: { flex: 1 },
  submit: { margin: LAYOUT.listGutter },
});
