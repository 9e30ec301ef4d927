import { memo, useMemo, type ReactNode } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from '@/components/text';
import { pressedBy, Tick } from '@/components/tick';
import { describeLabel, type Label } from '@/lib/printing/labels/label';
import { layOutLabel } from '@/lib/printing/labels/lay-out';
import type { Media } from '@/lib/printing/labels/stocks';
import { colors, pressedLook, radii, shadows, space } from '@/lib/theme';
import { PagePreview } from './page-preview';

const EDGE = 2;
const MOST_POINTS_PER_MM = 4.6;
const TALLEST = 400;

interface Props {
  label: Label;
  media: Media;
  edge?: string;
}

/** A label as it will print, as large as the screen allows. */
export function LabelPreview({ label, media, edge = colors.white }: Props): ReactNode {
  const room = useWindowDimensions().width - 2 * (space.gutter + EDGE);
  const page = useMemo(() => layOutLabel(label, media), [label, media]);
  const width = Math.min(room, 480, media.width * MOST_POINTS_PER_MM, (TALLEST * media.width) / media.height);
  return (
    <View style={[styles.label, { borderColor: edge }]}>
      <PagePreview page={page} width={width} description={describeLabel(label)} />
    </View>
  );
}

interface ChoiceProps extends Omit<Props, 'edge'> {
  chosen: boolean;
  caption?: string;
  onChoose: (id: string, chosen: boolean) => void;
}

/** A preview that a tap takes into the print job, or out of it. */
export const LabelChoice = memo(function LabelChoice(props: ChoiceProps): ReactNode {
  const { label, media, chosen, caption, onChoose } = props;
  return (
    <Pressable
      role="checkbox"
      aria-checked={chosen}
      aria-label={describeLabel(label)}
      {...pressedBy(() => onChoose(label.id, !chosen))}
      style={({ pressed }) => [styles.choice, pressed && pressedLook]}
    >
      <View aria-hidden style={!chosen && styles.leftOut}>
        <LabelPreview label={label} media={media} edge={chosen ? colors.navy : colors.white} />
      </View>
      <Tick ticked={chosen} style={styles.tick} />
      {caption && (
        <Text variant="small" center style={styles.caption}>
          {caption}
        </Text>
      )}
    </Pressable>
  );
});

const styles = StyleSheet.create({
  label: { alignSelf: 'center', overflow: 'hidden', borderWidth: EDGE, borderRadius: 12, ...shadows.light },
  choice: { alignSelf: 'center', marginTop: space.sm },
  caption: { marginTop: space.xs },
  leftOut: { opacity: 0.55 },
  tick: { position: 'absolute', top: -10, right: -10, zIndex: 1, borderRadius: radii.pill },
});
